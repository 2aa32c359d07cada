import { defineConfig } from '@playwright/test';

import { findChromium } from './test/support/browser/chromium';

export default defineConfig({
  testDir: 'test/browser',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 2,
  fullyParallel: true,
  reporter: 'list',
  forbidOnly: true,
  use: {
    launchOptions: { executablePath: findChromium() },
    locale: 'en-IN',
    viewport: { width: 1440, height: 900 },
    screenshot: 'only-on-failure',
  },
});
