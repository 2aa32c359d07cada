import { expect, test } from 'vitest';

import { createMember, createOrganisation } from '@/test/support/actors';
import {
  approveSubmission,
  createCost,
  createProject,
  createSite,
  createVendor,
  rejectSubmission,
} from '@/test/support/builders';
import { setUpServer } from '@/test/support/setUpServer';

const server = await setUpServer();
const administrator = await createOrganisation(server);
const vendor = await createVendor(administrator, { name: 'Apex Print' });
const vendorMember = await createMember(administrator, 'Vendor', { vendorId: vendor.id });
const project = await createProject(administrator);
const { id: siteId } = await createSite(administrator, project, { vendorId: vendor.id });

await createCost(administrator, project, { category: 'transport', amount: '50.25' });
await createCost(administrator, project, { siteId, category: 'printing', amount: '100' });
await approveSubmission(
  administrator,
  await createCost(vendorMember, project, { siteId, category: 'printing', amount: '400' }),
);
await rejectSubmission(
  administrator,
  await createCost(vendorMember, project, { siteId, category: 'labour', amount: '900' }),
);

test('totals the committed costs by status, category and vendor', async () => {
  expect(await administrator.call('getCostSummary', { id: project.id })).toEqual({
    approvedAmount: '400',
    pendingAmount: '150.25',
    categories: [
      { category: 'printing', approvedAmount: '400', pendingAmount: '100' },
      { category: 'transport', approvedAmount: '0', pendingAmount: '50.25' },
    ],
    vendors: [
      { vendorId: vendor.id, vendorName: 'Apex Print', approvedAmount: '400', pendingAmount: '0' },
      { vendorId: null, vendorName: null, approvedAmount: '0', pendingAmount: '150.25' },
    ],
  });
});

test("lists only a vendor's own costs for that vendor", async () => {
  const page = await vendorMember.call('listCosts', { id: project.id });

  expect(page).toMatchObject({ items: [{ amount: '900' }, { amount: '400' }], totalCount: 2, committedAmount: '400' });
});

test.each([
  ['site', { siteId }, ['900', '400', '100']],
  ['status', { status: 'pending' }, ['100', '50.25']],
  ['category', { category: 'printing' }, ['400', '100']],
  ['vendor', { vendorId: vendor.id }, ['900', '400']],
  ['having no vendor', { vendorId: 'none' }, ['100', '50.25']],
] as const)('filters the ledger by %s', async (_filterName, query, expectedAmounts) => {
  const { items } = await administrator.call('listCosts', { id: project.id, query });

  expect(items.map((cost) => cost.amount)).toEqual(expectedAmounts);
});

test('continues the ledger from a cursor', async () => {
  const { nextCursor } = await administrator.call('listCosts', { id: project.id, query: { limit: 3 } });

  const page = await administrator.call('listCosts', { id: project.id, query: { cursor: nextCursor ?? undefined } });

  expect(page).toMatchObject({ items: [{ amount: '50.25' }], nextCursor: null });
});

test('lists the cap changes, newest first', async () => {
  const { id } = await createProject(administrator, { costCap: '1000' });
  await administrator.call('updateProject', { id, body: { costCap: '2500' } });

  const { items } = await administrator.call('listCapChanges', { id });

  expect(items).toMatchObject([
    { previousCap: '1000', newCap: '2500', changedByName: 'Asha Rao' },
    { previousCap: null, newCap: '1000' },
  ]);
});
