import { expect } from '@playwright/test';

import { signIn } from '@/test/support/actors';
import { PHONE_VIEWPORT, test } from '@/test/support/browser/fixtures';
import { openAs } from '@/test/support/browser/session';
import { createProject, createSite } from '@/test/support/builders';

test("keeps a form's text in the phone layout", async ({ page, administrator }) => {
  await openAs(page, administrator, '/projects/new');
  await page.getByLabel('Project name').fill('Dealer Boards');

  await page.setViewportSize(PHONE_VIEWPORT);

  await page.getByRole('button', { name: 'Back' }).waitFor();
  await expect(page.getByLabel('Project name')).toHaveValue('Dealer Boards');
});

test('keeps an unsent comment in the phone layout', async ({ page, administrator }) => {
  const site = await createSite(administrator, await createProject(administrator));
  await openAs(page, administrator, `/sites/${site.id}`);
  await page.getByLabel('Add a comment').fill('Opens at eleven');

  await page.setViewportSize(PHONE_VIEWPORT);

  await page.getByRole('button', { name: 'Back' }).waitFor();
  await expect(page.getByLabel('Add a comment')).toHaveValue('Opens at eleven');
});

test('keeps the selected sites in the phone layout', async ({ page, administrator }) => {
  const site = await createSite(administrator, await createProject(administrator));
  await openAs(page, administrator, `/projects/${site.projectId}?tab=sites`);
  await page.getByRole('checkbox', { name: `Select ${site.storeId}` }).click();

  await page.setViewportSize(PHONE_VIEWPORT);

  await expect(page.getByRole('button', { name: `Deselect ${site.name}` })).toBeVisible();
});

test('submits a sheet that was filled in before the window narrowed', async ({ page, server }) => {
  const user = await signIn(server);
  await user.call('updateProfile', { body: { displayName: 'Asha Rao' } });
  await openAs(page, user);
  await page.getByRole('button', { name: 'Create organisation' }).click();
  await page.getByLabel('Organisation name').fill('Southgate Signs');

  await page.setViewportSize(PHONE_VIEWPORT);
  await page.getByRole('button', { name: 'Create', exact: true }).click();

  await expect(page.getByRole('main')).toContainText('Southgate Signs');
});

test('changes the layout once the open sheet closes', async ({ page, administrator }) => {
  await openAs(page, administrator, '/stakeholders');
  await page.getByRole('button', { name: 'Role filter' }).click();
  await page.setViewportSize(PHONE_VIEWPORT);

  await page.getByRole('radio', { name: 'Approver' }).click();

  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
});
