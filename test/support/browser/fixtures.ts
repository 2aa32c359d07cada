import { test as baseTest, expect } from '@playwright/test';

import { createOrganisation, type Actor } from '@/test/support/actors';

import { startBuiltServer, type BuiltServer } from './builtServer';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

// Chromium itself logs each refused or offline request, which tests cause on purpose.
const NETWORK_LOG_PREFIX = 'Failed to load resource';

/** Playwright's `test`, with the built server, a new organisation, and a failure on any console error. */
export const test = baseTest.extend<{ administrator: Actor }, { server: BuiltServer }>({
  server: [
    async ({}, provideFixture) => {
      const server = await startBuiltServer();
      await provideFixture(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provideFixture) => provideFixture(server.origin),
  administrator: async ({ server }, provideFixture) => provideFixture(await createOrganisation(server)),
  context: async ({ context }, provideFixture) => {
    const errors: string[] = [];
    context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
    context.on('console', (message) => {
      if (message.type() === 'error' && !message.text().startsWith(NETWORK_LOG_PREFIX)) errors.push(message.text());
    });
    await provideFixture(context);
    expect(errors).toEqual([]);
  },
});
