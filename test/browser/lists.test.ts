import { expect } from '@playwright/test';

import { PHONE_VIEWPORT, test } from '@/test/support/browser/fixtures';
import { openAs } from '@/test/support/browser/session';
import { createProject, createVendor } from '@/test/support/builders';

test('shows a list that became shorter while a form covered it', async ({ page, administrator }) => {
  await createProject(administrator);
  await createProject(administrator);
  await openAs(page, administrator, '/projects');
  await expect(page.getByText('Fascia rollout')).toHaveCount(2);

  await page.getByRole('button', { name: 'New project' }).click();
  await page.getByLabel('Project name').fill('Winter boards');
  await page.getByLabel('Client', { exact: true }).fill('Valley Tea');
  await page.getByLabel('Cost cap').fill('1000');
  await page.getByRole('button', { name: 'Save as draft' }).click();

  await expect(page.getByRole('table', { name: 'Projects' })).toContainText('Winter boards');
});

test("keeps a card's height when two columns become one", async ({ page, administrator }) => {
  for (const name of ['Apex Signs', 'Crest Prints and Neon Works']) await createVendor(administrator, { name });
  await page.setViewportSize({ width: 768, height: 900 });
  await openAs(page, administrator, '/vendors');
  const getCardBox = (name: RegExp) => page.getByRole('button', { name }).boundingBox();
  await expect.poll(async () => (await getCardBox(/^Crest/))?.x).toBeGreaterThan(300);
  const firstCardBox = await getCardBox(/^Apex/);

  await page.setViewportSize(PHONE_VIEWPORT);

  await expect.poll(() => getCardBox(/^Crest/)).toMatchObject({ x: firstCardBox?.x, height: firstCardBox?.height });
});
