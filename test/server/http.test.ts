import Fastify from 'fastify';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';

import { endpoints } from '@/domain/api';
import { createWebBuildPlugin } from '@/server/http/webBuild';
import { setUpServer } from '@/test/support/setUpServer';

const INDEX_HTML = '<!doctype html><title>Frontage</title>';
const BUNDLE_NAME = 'index-0123456789abcdef0123456789abcdef.js';

const webBuildDirectory = await mkdtemp(path.join(tmpdir(), 'frontage-web-'));
await writeFile(path.join(webBuildDirectory, 'index.html'), INDEX_HTML);
await writeFile(path.join(webBuildDirectory, BUNDLE_NAME), 'console.log(1);'.repeat(1000));
afterAll(() => rm(webBuildDirectory, { recursive: true }));

const { app, config } = await setUpServer({ webBuildDirectory });

describe('the API', () => {
  test('reports its health without a session', async () => {
    expect((await app.inject('/api/health')).statusCode).toBe(200);
  });

  test('forbids caching of its responses', async () => {
    expect((await app.inject('/api/health')).headers['cache-control']).toBe('no-store');
  });

  test('documents every endpoint in openapi.json', async () => {
    const { paths } = (await app.inject('/api/openapi.json')).json<{
      paths: Record<string, Record<string, { operationId?: string }>>;
    }>();

    const operationIds = Object.values(paths).flatMap((operations) =>
      Object.values(operations).flatMap(({ operationId }) => operationId ?? []),
    );

    expect(operationIds.sort()).toEqual(Object.keys(endpoints).sort());
  });

  test.each(['GET', 'POST'] as const)('answers a %s to an unknown path with a catalogue error', async (method) => {
    expect((await app.inject({ method, url: '/api/unknown' })).json().code).toBe('not_found');
  });
});

describe('the web build', () => {
  test.each(['/', '/projects/42?tab=map'])('serves the app at %s, to be revalidated on each load', async (url) => {
    const response = await app.inject(url);

    expect(response).toMatchObject({ body: INDEX_HTML, headers: { 'cache-control': 'no-cache' } });
  });

  test('lets a hashed asset be cached for a year', async () => {
    const { headers } = await app.inject(`/${BUNDLE_NAME}`);

    expect(headers['cache-control']).toBe('public, max-age=31536000, immutable');
  });

  test('answers 404 to a missing asset', async () => {
    expect((await app.inject('/missing.js')).statusCode).toBe(404);
  });

  test('allows scripts only from its own origin', async () => {
    const { headers } = await app.inject('/');

    expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
  });

  test.each([false, true])('names Google in its policy only with a Maps key (key: %s)', async (isGoogleMapsEnabled) => {
    const webApp = Fastify().register(createWebBuildPlugin(webBuildDirectory, { ...config, isGoogleMapsEnabled }));

    const { headers } = await webApp.inject('/');

    expect(String(headers['content-security-policy']).includes('googleapis.com')).toBe(isGoogleMapsEnabled);
  });
});

test('compresses an API response', async () => {
  const { headers } = await app.inject({ url: '/api/openapi.json', headers: { 'accept-encoding': 'gzip' } });

  expect(headers['content-encoding']).toBe('gzip');
});
