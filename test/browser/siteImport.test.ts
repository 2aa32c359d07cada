import { expect, type Page } from '@playwright/test';

import type { Actor } from '@/test/support/actors';
import { PHONE_VIEWPORT, test } from '@/test/support/browser/fixtures';
import { openAs } from '@/test/support/browser/session';
import { createProject, createVendor } from '@/test/support/builders';

async function dropStoreList(page: Page, administrator: Actor, content: string): Promise<void> {
  const project = await createProject(administrator);
  await openAs(page, administrator, `/projects/${project.id}/import`);
  const dataTransfer = await page.evaluateHandle((text) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([text], 'stores.csv'));
    return transfer;
  }, content);
  await page.getByText('Drop a store list here').dispatchEvent('drop', { dataTransfer });
}

test('imports a dropped list once its store ID column is mapped', async ({ page, administrator }) => {
  await dropStoreList(page, administrator, 'SAP ref;Outlet Name;Town\n0071;Corner Mart;Pune');

  await page.getByRole('button', { name: /^Store ID/ }).click();
  await page.getByRole('radio', { name: 'SAP ref' }).click();
  await page.getByRole('button', { name: 'Import 1 site' }).click();
  await page.getByRole('button', { name: 'View sites' }).click();

  await expect(page.getByRole('row', { name: /0071.*Corner Mart.*Not started/ })).toBeVisible();
});

test('imports its own error report once the cause is removed', async ({ page, administrator }) => {
  await dropStoreList(page, administrator, 'Store ID,Name,Vendor\n0071,=Corner Mart,Sunrise Signs');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download error report' }).click();
  const reportPath = await (await download).path();
  await createVendor(administrator, { name: 'Sunrise Signs' });

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose another file' }).click();
  await (await fileChooser).setFiles(reportPath);

  await expect(page.getByRole('table', { name: 'Accepted rows' })).toContainText('0071=Corner Mart');
});

test('reports the first result when an import is retried after a lost response', async ({ page, administrator }) => {
  await dropStoreList(page, administrator, 'Store ID,Name\n0071,Corner Mart');
  // page.route cannot forward the file of a multipart request, so the response is dropped through CDP.
  const session = await page.context().newCDPSession(page);
  session.on('Fetch.requestPaused', ({ requestId }) =>
    session.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' }),
  );
  await session.send('Fetch.enable', { patterns: [{ urlPattern: '*/sites/import', requestStage: 'Response' }] });
  await page.getByRole('button', { name: 'Import 1 site' }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await session.detach();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('group', { name: '1 imported' })).toBeVisible();
});

test('shows a long column heading in full at phone width', async ({ page, administrator }) => {
  const heading = 'Outlet reference in the accounting system';
  await page.setViewportSize(PHONE_VIEWPORT);
  await dropStoreList(page, administrator, `${heading},Name\n0071,Corner Mart`);
  const storeIdField = page.getByRole('button', { name: /^Store ID/ });

  await storeIdField.click();
  await page.getByRole('radio', { name: heading }).click();

  const overflow = await storeIdField
    .getByText(heading)
    .evaluate((text) => ({ x: text.scrollWidth - text.clientWidth, y: text.scrollHeight - text.clientHeight }));
  expect(overflow).toEqual({ x: 0, y: 0 });
});
