import { expect, type Page } from '@playwright/test';

import { test } from '@/test/support/browser/fixtures';
import { openAs } from '@/test/support/browser/session';
import { createProject } from '@/test/support/builders';
import { createAssignedSites } from '@/test/support/siteLists';

test.beforeEach(async ({ page, administrator }) => {
  const project = await createProject(administrator);
  await createAssignedSites(administrator, project, administrator, 250);
  await openAs(page, administrator, `/projects/${project.id}?tab=sites`);
});

async function scrollToLastSite(page: Page): Promise<void> {
  await page.getByRole('table', { name: 'Sites' }).hover();

  // Store IDs sort as text, so ST-99 is the last.
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('ST-99', { exact: true })).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

test('mounts fewer than 100 rows after scrolling through 250 sites', async ({ page }) => {
  await scrollToLastSite(page);

  expect(await page.getByRole('row').count()).toBeLessThan(100);
});

test('shows the first match of a search that starts at the end of the table', async ({ page }) => {
  await scrollToLastSite(page);

  await page.getByRole('searchbox').fill('st-2');

  await expect(page.getByText('ST-2', { exact: true })).toBeInViewport();
});

test('loads no further page while a site covers the table', async ({ page }) => {
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await page.getByText('ST-1', { exact: true }).click();
  await page.getByText('Site assigned').waitFor();
  await page.goBack();

  await page.getByRole('table', { name: 'Sites' }).waitFor();
  expect(requestUrls.filter((url) => url.includes('cursor='))).toEqual([]);
});

test('keeps the search and the sort order after a reload', async ({ page }) => {
  await page.getByRole('button', { name: 'Sort by Store ID' }).click();
  await page.getByRole('searchbox').fill('st-12');
  await page.waitForURL(/search=st-12/);

  await page.reload();

  await expect(page.getByRole('row').nth(1)).toContainText('ST-129');
});
