import { expect } from '@playwright/test';

import { test } from '@/test/support/browser/fixtures';
import { openAs } from '@/test/support/browser/session';
import { createProject, createSite, submitRecce, uploadPhoto } from '@/test/support/builders';

const ELEMENT_TYPES = Array.from({ length: 24 }, (_, index) => `Vinyl ${index + 1}`);

test.beforeEach(async ({ page, administrator }) => {
  const site = await createSite(administrator, await createProject(administrator));
  const elements = await Promise.all(
    ELEMENT_TYPES.map(async (type) => {
      const photos = await Promise.all(Array.from({ length: 3 }, () => uploadPhoto(administrator)));
      return { type, widthCm: 300, heightCm: 90, qty: 1, photos };
    }),
  );
  const { approvalId } = await submitRecce(administrator, site, { elements });
  await openAs(page, administrator, `/approvals/${approvalId}`);
  await page.getByRole('heading', { name: 'Vinyl 1', exact: true }).hover();
});

test('mounts only the first elements of a large recce', async ({ page }) => {
  expect(await page.getByRole('heading', { name: /^Vinyl/ }).count()).toBeLessThan(10);
});

test('shows every element of a large recce while scrolling', async ({ page }) => {
  const shownTypes = new Set<string>();

  await expect(async () => {
    for (const type of await page.getByRole('heading', { name: /^Vinyl/ }).allTextContents()) shownTypes.add(type);
    await page.mouse.wheel(0, 400);
    expect(shownTypes).toEqual(new Set(ELEMENT_TYPES));
  }).toPass({ intervals: [50] });
});
