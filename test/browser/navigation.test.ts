import { expect } from '@playwright/test';

import { createOrganisation } from '@/test/support/actors';
import { PHONE_VIEWPORT, test } from '@/test/support/browser/fixtures';
import { openAs } from '@/test/support/browser/session';
import { createProject } from '@/test/support/builders';

test('opens an e-mailed link in its own organisation after sign-in', async ({ page, server, administrator }) => {
  const otherMembership = await createOrganisation(server, { email: administrator.email, name: 'Southgate Signs' });
  const project = await createProject(otherMembership, { name: 'Dealer Boards' });

  await openAs(page, administrator, `/projects/${project.id}?orgId=${otherMembership.orgId}`);

  await expect(page).toHaveTitle('Dealer Boards · Frontage');
});

test('returns to the previous section on Back', async ({ page, administrator }) => {
  await openAs(page, administrator, '/roles');
  await page.getByRole('button', { name: 'Projects', exact: true }).click();
  await page.waitForURL('/projects');

  await page.goBack();

  await expect(page.getByRole('heading', { name: 'Roles' })).toBeVisible();
});

test('keeps at most six visited pages mounted', async ({ page, administrator }) => {
  await openAs(page, administrator, '/projects');

  for (const name of ['Roles', 'Vendors', 'Roles', 'Vendors', 'Roles', 'Vendors', 'Audit log']) {
    await page.getByRole('button', { name, exact: true }).click();
  }

  await expect(page).toHaveTitle(/^Audit log/);
  await expect(page.getByRole('main', { includeHidden: true })).toHaveCount(6);
});

test('skips the controls of an inactive tab in the Tab order', async ({ page, administrator }) => {
  await openAs(page, administrator, '/projects');
  await page.getByRole('button', { name: /^Profile/ }).press('Enter');
  await page.waitForURL('/profile');

  await page.getByRole('button', { name: 'Notifications' }).press('Tab');

  await expect(page.getByRole('button', { name: 'Change name' })).toBeFocused();
});

test('asks before a form with typed text is closed', async ({ page, administrator }) => {
  await page.setViewportSize(PHONE_VIEWPORT);
  await openAs(page, administrator, '/projects/new');
  await page.getByLabel('Project name').fill('Dealer Boards');

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
});

test('asks before the sidebar leaves a form with typed text', async ({ page, administrator }) => {
  await openAs(page, administrator, '/projects/new');
  await page.getByLabel('Project name').fill('Dealer Boards');

  await page.getByRole('button', { name: 'Vendors' }).click();

  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
});

test('returns the focus to a field when Escape closes its dialog', async ({ page, administrator }) => {
  await openAs(page, administrator, '/projects/new');
  const currencyField = page.getByRole('button', { name: /^Currency/ });
  await currencyField.press('Enter');
  await page.getByRole('dialog', { name: 'Currency' }).waitFor();

  await page.keyboard.press('Escape');

  await expect(currencyField).toBeFocused();
});
