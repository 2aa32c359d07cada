import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { PHONE_VIEWPORT, test } from '@/test/support/browser/fixtures';
import { openAs } from '@/test/support/browser/session';
import { createProject, createSite, submitRecce } from '@/test/support/builders';

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
}

test('has no serious accessibility violation on the sign-in screen', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Sign in' }).waitFor();

  expect(await listSeriousViolations(page)).toEqual([]);
});

for (const viewport of [PHONE_VIEWPORT, { width: 1440, height: 900 }]) {
  test(`has no serious accessibility violation on the main screens at ${viewport.width} px`, async ({
    page,
    administrator,
  }) => {
    const project = await createProject(administrator);
    const site = await createSite(administrator, project);
    const { approvalId } = await submitRecce(administrator, site);
    await page.setViewportSize(viewport);
    await openAs(page, administrator);
    await page.getByText(project.name).waitFor();

    for (const path of [`/projects/${project.id}?tab=sites`, `/sites/${site.id}`, `/approvals/${approvalId}`]) {
      await page.goto(path);
      await page.getByText(site.name).first().waitFor();
      expect(await listSeriousViolations(page), path).toEqual([]);
    }
  });
}
