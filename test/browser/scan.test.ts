import { expect } from '@playwright/test';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createMember } from '@/test/support/actors';
import { writeBarcodeVideo } from '@/test/support/browser/barcodeVideo';
import { findChromium } from '@/test/support/browser/chromium';
import { PHONE_VIEWPORT, test } from '@/test/support/browser/fixtures';
import { openAs } from '@/test/support/browser/session';
import { createProject, createSite } from '@/test/support/builders';

const VIDEO_PATH = path.join(tmpdir(), `frontage-barcode-${process.pid}.mjpeg`);

test.use({
  viewport: PHONE_VIEWPORT,
  permissions: ['camera'],
  launchOptions: {
    executablePath: findChromium(),
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${VIDEO_PATH}`],
  },
});

test.beforeAll(() => writeBarcodeVideo(VIDEO_PATH, 'ST-101'));
test.afterAll(() => rm(VIDEO_PATH));

test('a barcode in front of the camera opens the site with that store ID', async ({ page, administrator }) => {
  const project = await createProject(administrator);
  await createSite(administrator, project, { storeId: 'ST-101', name: 'River Road Stores' });
  await openAs(page, administrator, `/projects/${project.id}?tab=sites`);

  await page.getByRole('button', { name: 'Scan store ID' }).click();

  await expect(page.getByRole('heading', { name: 'River Road Stores' })).toBeVisible();
});

test('an assigned site is scanned in a tab that went offline before its first scan', async ({
  page,
  administrator,
}) => {
  const surveyor = await createMember(administrator, 'Field executive');
  const project = await createProject(administrator);
  await createSite(administrator, project, {
    storeId: 'ST-101',
    name: 'River Road Stores',
    assigneeId: surveyor.userId,
  });
  const decoderDownload = page.waitForEvent('requestfinished', (request) => request.url().endsWith('.wasm'));
  await openAs(page, surveyor, '/my-sites');
  await decoderDownload;
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Scan store ID' }).click();

  await expect(page.getByRole('heading', { name: 'River Road Stores' })).toBeVisible();
});
