import { expect, type Page } from '@playwright/test';

import { createMember, type Actor } from '@/test/support/actors';
import { PHONE_VIEWPORT, test } from '@/test/support/browser/fixtures';
import { openAs } from '@/test/support/browser/session';
import { createProject, createSite, SITE_LOCATION } from '@/test/support/builders';
import { createUniqueJpeg } from '@/test/support/sampleFiles';

test.use({ viewport: PHONE_VIEWPORT, geolocation: SITE_LOCATION, permissions: ['geolocation'] });

/** Submits a recce with 3 photos while the browser is offline, and opens the outbox. */
async function queueRecce(page: Page, administrator: Actor) {
  const surveyor = await createMember(administrator, 'Field executive');
  const site = await createSite(administrator, await createProject(administrator), { storeId: 'ST-101' });
  await openAs(page, surveyor, `/sites/${site.id}/recce`);
  await page.getByLabel('Width (cm)').fill('366');
  await page.context().setOffline(true);

  await page.getByLabel('Height (cm)').fill('91');
  await page.getByRole('button', { name: 'Check in' }).click();
  await page.getByRole('button', { name: /^Type/ }).click();
  await page.getByRole('radio', { name: 'Glow sign board' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Gallery' }).click();
  const photos = ['a.jpg', 'b.jpg', 'c.jpg'].map((name) => ({
    name,
    mimeType: 'image/jpeg',
    buffer: createUniqueJpeg(),
  }));
  await (await fileChooser).setFiles(photos);
  await expect(page.getByLabel(/^View photo/)).toHaveCount(3);
  await page.getByRole('button', { name: 'Submit recce' }).click();
  await page.getByRole('button', { name: 'Open outbox' }).click();
  await expect(page.getByText('Recce · ST-101')).toBeVisible();
  return site;
}

/** Reconnects the browser, but keeps the outbox from sending until `unrouteAll`. */
async function reconnectWithoutUploads(page: Page): Promise<void> {
  await page.context().route('**/api/photos', (route) => route.abort());
  await page.context().setOffline(false);
}

test('a recce with 3 photos that is submitted offline arrives exactly once', async ({ page, administrator }) => {
  const site = await queueRecce(page, administrator);

  await page.context().setOffline(false);
  await expect(page.getByText('Nothing waiting to send')).toBeVisible();

  expect(await administrator.call('getSite', { id: site.id })).toMatchObject({ recceStatus: 'submitted' });
  expect((await administrator.call('listApprovals', {})).items).toHaveLength(1);
});

test('queued photos are sent after the page is reloaded', async ({ page, administrator }) => {
  const site = await queueRecce(page, administrator);
  await reconnectWithoutUploads(page);

  await page.reload();
  await expect(page.getByText('0 of 3 photos sent')).toBeVisible();
  await page.context().unrouteAll();
  await expect(page.getByText('Nothing waiting to send')).toBeVisible();

  const { elements } = await administrator.call('getSite', { id: site.id });
  expect(elements[0]?.photos).toHaveLength(3);
});

test("an old tab never sends its user's work under another user's cookie", async ({ page, context, administrator }) => {
  const site = await queueRecce(page, administrator);
  await page.route('**/api/**', (route) => route.abort());
  await reconnectWithoutUploads(page);
  const newTab = await context.newPage();
  await newTab.goto('/profile');
  await newTab.getByRole('button', { name: 'Sign out', exact: true }).click();
  await newTab.getByRole('button', { name: 'Sign out anyway' }).click();
  await openAs(newTab, administrator);

  await context.unrouteAll();
  await page.unrouteAll();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();

  expect(await administrator.call('getSite', { id: site.id })).toMatchObject({ recceStatus: 'not_started' });
});

test('the browser keeps its session token only in an HttpOnly cookie', async ({ page, context, administrator }) => {
  await openAs(page, administrator);

  const { cookies, origins } = await context.storageState({ indexedDB: true });

  expect(cookies).toMatchObject([{ httpOnly: true, sameSite: 'Strict' }]);
  expect(JSON.stringify(origins)).not.toContain(cookies[0]?.value);
});

test('a session that is signed out offline is revoked on reconnection', async ({ page, context, administrator }) => {
  await openAs(page, administrator, '/profile');
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('button', { name: 'Sign in' }).waitFor();

  await context.setOffline(false);

  await expect.poll(async () => (await page.request.get('/api/me')).status()).toBe(401);
});
