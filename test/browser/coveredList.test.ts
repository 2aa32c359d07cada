import { expect } from '@playwright/test';

import { test } from '@/test/support/browser/fixtures';
import { openAs } from '@/test/support/browser/session';
import { createProject } from '@/test/support/builders';

test('shows a list that became shorter while a form covered it', async ({ page, administrator }) => {
  await createProject(administrator);
  await createProject(administrator);
  await openAs(page, administrator, '/projects');
  await expect(page.getByText('Fascia rollout')).toHaveCount(2);

  await page.getByRole('button', { name: 'New project' }).click();
  await page.getByLabel('Project name').fill('Winter boards');
  await page.getByLabel('Client', { exact: true }).fill('Verdant Tea');
  await page.getByLabel('Cost cap').fill('1000');
  await page.getByRole('button', { name: 'Save as draft' }).click();

  await expect(page.getByRole('table', { name: 'Projects' })).toContainText('Winter boards');
});
