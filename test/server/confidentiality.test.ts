import { describe, expect, test } from 'vitest';

import { type EndpointName, endpoints } from '@/domain/api';
import { createRecords, MARKERS, type Records } from '@/test/support/access/records';
import { ROUTES, sendRouteRequest } from '@/test/support/access/routeTable';
import { type Actor, createMember, createOrganisation } from '@/test/support/actors';
import { createCost, createProject, createSite, createVendor } from '@/test/support/builders';
import { setUpServer } from '@/test/support/setUpServer';

const READ_NAMES = ROUTES.map((route) => route.name).filter((name) => endpoints[name].method === 'GET');
const BUDGET_FIGURES = Object.entries({ cap: MARKERS.costCap, rate: MARKERS.rate, 'vendor price': MARKERS.costAmount });

const server = await setUpServer();

/** Calls every read, and returns the names of those whose response contains `text`. */
async function findReadsContaining(actor: Actor, records: Records, text: string): Promise<EndpointName[]> {
  const responses = await Promise.all(READ_NAMES.map((name) => sendRouteRequest(actor, name, records)));
  return READ_NAMES.filter((_, index) => responses[index]?.text.includes(text));
}

/** `records` belong to a competitor of the returned `vendor`, in a project that they share. */
async function createCompetingVendor() {
  const administrator = await createOrganisation(server);
  const vendor = await createVendor(administrator);
  const member = await createMember(administrator, 'Vendor', { vendorId: vendor.id });
  const records = await createRecords(administrator);
  const site = await createSite(administrator, records.project, { vendorId: vendor.id });
  await createCost(member, records.project, { siteId: site.id, amount: '1000' });
  return { administrator, vendor, member, records, site };
}

describe('a vendor', async () => {
  const { administrator, vendor, member, records, site } = await createCompetingVendor();
  const hiddenTexts = [
    ...BUDGET_FIGURES,
    ...Object.entries({ 'amount spent': '92334.56', 'other site': MARKERS.site, 'other vendor': MARKERS.vendor }),
  ];

  test.each(hiddenTexts)('finds the %s in no read, although an administrator does', async (_label, text) => {
    expect(await findReadsContaining(administrator, records, text)).not.toEqual([]);
    expect(await findReadsContaining(member, records, text)).toEqual([]);
  });

  test('gets counts of its own sites and approvals only', async () => {
    const project = await member.call('getProject', { id: records.project.id });
    const sites = await member.call('listSites', { id: records.project.id });
    const approvals = await member.call('listApprovals', {});

    expect(project).toMatchObject({ siteCount: 1, pendingApprovalCount: 1, recceCounts: { approved: 0 } });
    expect([sites.totalCount, approvals.totalCount]).toEqual([1, 1]);
  });

  test('gets totals of its own costs only', async () => {
    const summary = await member.call('getCostSummary', { id: records.project.id });

    expect(summary).toMatchObject({ pendingAmount: '1000', vendors: [{ vendorId: vendor.id }] });
  });

  test('is not warned when spending nears the cap', async () => {
    const [ownNotifications, administratorNotifications] = await Promise.all(
      [member, administrator].map((actor) => actor.call('listNotifications', {})),
    );

    expect(administratorNotifications?.items).toMatchObject([{ kind: 'cap_warning' }]);
    expect(ownNotifications?.items.map((notification) => notification.kind)).not.toContain('cap_warning');
  });

  test.each([
    ['quote', { id: records.quote.id }],
    ['photo', { id: records.photo.id }],
    ['thumbnail', { id: records.photo.id, query: { size: 'thumbnail' as const } }],
  ])("cannot download another vendor's %s by its address", async (_label, request) => {
    const response = await member.send('downloadFile', request);

    expect(response.statusCode).toBe(404);
  });

  test("sees a colleague's cost", async () => {
    const colleague = await createMember(administrator, 'Vendor', { vendorId: vendor.id });

    const costs = await colleague.call('listCosts', { id: records.project.id });

    expect(costs.items).toMatchObject([{ siteId: site.id, amount: '1000' }]);
  });

  test('sees its own cost in the timeline', async () => {
    const timeline = await member.call('listSiteTimeline', { id: site.id });

    expect(timeline.items[0]).toMatchObject({ action: 'cost.create', newValues: { amount: '1000' } });
  });
});

describe("a vendor that takes over a competitor's site", async () => {
  const { administrator, vendor, member, records } = await createCompetingVendor();
  await administrator.call('updateSite', { id: records.site.id, body: { vendorId: vendor.id } });

  test.each([...BUDGET_FIGURES, ['other vendor', MARKERS.vendor]])('finds the %s in no read', async (_label, text) => {
    expect(await findReadsContaining(member, records, text)).toEqual([]);
  });

  test("cannot download the competitor's quote", async () => {
    const response = await member.send('downloadFile', { id: records.quote.id });

    expect(response.statusCode).toBe(404);
  });

  test('takes the site out of every read of the competitor', async () => {
    expect(await findReadsContaining(records.installer, records, MARKERS.site)).toEqual([]);
  });
});

describe("a client's approver", async () => {
  const administrator = await createOrganisation(server);
  const records = await createRecords(administrator);
  const otherProject = await createProject(administrator);
  const approver = await createMember(administrator, 'Approver', { projectIds: [records.project.id] });
  const otherApprover = await createMember(administrator, 'Approver', { projectIds: [otherProject.id] });

  test('lists their own project only', async () => {
    const projects = await approver.call('listProjects', {});

    expect(projects.items).toMatchObject([{ id: records.project.id, costCap: null, committedCost: null }]);
  });

  test.each(BUDGET_FIGURES)('finds the %s of their project in no read', async (_label, text) => {
    expect(await findReadsContaining(approver, records, text)).toEqual([]);
  });

  test.each([MARKERS.project, MARKERS.site, MARKERS.vendor])("finds another client's %s in no read", async (text) => {
    expect(await findReadsContaining(otherApprover, records, text)).toEqual([]);
  });

  test("cannot open a cost's approval", async () => {
    const response = await approver.send('getApproval', { id: records.cost.approvalId });

    expect(response.statusCode).toBe(404);
  });

  test('cannot download a quote', async () => {
    const response = await approver.send('downloadFile', { id: records.quote.id });

    expect(response.statusCode).toBe(404);
  });

  test.each(BUDGET_FIGURES)('finds the %s in no read when they may also read the audit log', async (_label, text) => {
    const manager = await createMember(administrator, ['approve.recce', 'user.manage'], {
      projectIds: [records.project.id],
    });

    expect(await findReadsContaining(manager, records, text)).toEqual([]);
  });
});
