import { describe, expect, test } from 'vitest';

import { createMember, createOrganisation } from '@/test/support/actors';
import { createProject, createSite, createVendor } from '@/test/support/builders';
import { setUpServer } from '@/test/support/setUpServer';

const server = await setUpServer();
const administrator = await createOrganisation(server);
const vendor = await createVendor(administrator);

async function createRollout() {
  const project = await createProject(administrator);
  const northSite = await createSite(administrator, project, { region: 'North' });
  const southSite = await createSite(administrator, project, { region: 'South' });
  await createSite(administrator, project, { region: 'South' });
  return { id: project.id, northSite, southSite };
}

function createNorthMember(role: 'Field executive' | 'Project manager') {
  return createMember(administrator, role, { scopeType: 'region', scopeIds: ['North'] });
}

describe('assigning sites', () => {
  test('changes the sites that match the filter', async () => {
    const { id } = await createRollout();

    await administrator.call('assignSites', { id, body: { filter: { region: 'South' }, vendorId: vendor.id } });

    const { items } = await administrator.call('listSites', { id, query: { vendorId: vendor.id } });
    expect(items.map((site) => site.region)).toEqual(['South', 'South']);
  });

  test('sends the assignee one notification for the batch', async () => {
    const { id } = await createRollout();
    const executive = await createMember(administrator, 'Field executive');

    await administrator.call('assignSites', { id, body: { filter: {}, assigneeId: executive.userId } });

    expect((await executive.call('listNotifications', {})).items).toMatchObject([{ title: '3 sites assigned to you' }]);
  });

  test('clears a null field and keeps an omitted one', async () => {
    const site = await createSite(administrator, await createProject(administrator), {
      assigneeId: administrator.userId,
      vendorId: vendor.id,
    });

    await administrator.call('assignSites', { id: site.projectId, body: { siteIds: [site.id], assigneeId: null } });

    expect(await administrator.call('getSite', { id: site.id })).toMatchObject({
      assigneeId: null,
      vendorId: vendor.id,
    });
  });

  test('audits the old and new names', async () => {
    const { id, northSite } = await createRollout();

    await administrator.call('assignSites', { id, body: { filter: {}, vendorId: vendor.id } });

    const { items } = await administrator.call('listSiteTimeline', { id: northSite.id });
    expect(items[0]).toMatchObject({ oldValues: { vendorName: null }, newValues: { vendorName: vendor.name } });
  });

  test('refuses the whole batch, with the count, when the assignee could not see some sites', async () => {
    const { id, northSite } = await createRollout();
    const executive = await createNorthMember('Field executive');

    const response = await administrator.send('assignSites', {
      id,
      body: { filter: {}, assigneeId: executive.userId },
    });

    expect(response.body).toMatchObject({ code: 'assignee_out_of_scope', message: expect.stringContaining('2 sites') });
    expect((await administrator.call('getSite', { id: northSite.id })).assigneeId).toBeNull();
  });

  test("accepts a vendor's member together with their vendor", async () => {
    const { id } = await createRollout();
    const installer = await createMember(administrator, 'Vendor', { vendorId: vendor.id });

    const result = await administrator.call('assignSites', {
      id,
      body: { filter: {}, assigneeId: installer.userId, vendorId: vendor.id },
    });

    expect(result.updatedCount).toBe(3);
  });

  test("applies a filter only within the assigner's scope", async () => {
    const { id } = await createRollout();
    const manager = await createNorthMember('Project manager');

    expect(await manager.call('assignSites', { id, body: { filter: {}, vendorId: vendor.id } })).toEqual({
      updatedCount: 1,
    });
  });

  test("refuses a site ID outside the assigner's scope", async () => {
    const { id, southSite } = await createRollout();
    const manager = await createNorthMember('Project manager');

    const response = await manager.send('assignSites', { id, body: { siteIds: [southSite.id], vendorId: vendor.id } });

    expect(response.statusCode).toBe(404);
  });

  test("refuses to move a site outside the assigner's scope", async () => {
    const site = await createSite(administrator, await createProject(administrator), { vendorId: vendor.id });
    const supervisor = await createMember(administrator, ['site.assign'], { vendorId: vendor.id });

    const response = await supervisor.send('assignSites', { id: site.projectId, body: { filter: {}, vendorId: null } });

    expect(response.statusCode).toBe(403);
  });

  test("refuses another organisation's vendor", async () => {
    const { id } = await createRollout();
    const foreignVendor = await createVendor(await createOrganisation(server));

    expect(
      (await administrator.send('assignSites', { id, body: { filter: {}, vendorId: foreignVendor.id } })).statusCode,
    ).toBe(404);
  });

  test.each([{ vendorId: null }, { siteIds: [], filter: {}, vendorId: null }, { filter: {} }])(
    'refuses the ambiguous request %o',
    async (body) => {
      const { id } = await createProject(administrator);

      expect((await administrator.send('assignSites', { id, body })).statusCode).toBe(400);
    },
  );
});

describe('cancelling sites', () => {
  test('removes them from the counts', async () => {
    const { id } = await createRollout();

    await administrator.call('cancelSites', { id, body: { filter: { region: 'South' } } });

    expect((await administrator.call('getProject', { id })).siteCount).toBe(1);
  });

  test('is undone by restoring them', async () => {
    const { id, southSite } = await createRollout();
    await administrator.call('cancelSites', { id, body: { siteIds: [southSite.id] } });

    await administrator.call('restoreSites', { id, body: { filter: { isCancelled: 'true' } } });

    expect((await administrator.call('getSite', { id: southSite.id })).isCancelled).toBe(false);
  });

  test('is audited', async () => {
    const { id, southSite } = await createRollout();

    await administrator.call('cancelSites', { id, body: { siteIds: [southSite.id] } });

    const { items } = await administrator.call('listSiteTimeline', { id: southSite.id });
    expect(items[0]).toMatchObject({ action: 'site.cancel', newValues: { isCancelled: true } });
  });
});
