import { describe, expect, test } from 'vitest';

import type { SiteInput } from '@/domain/api/sites';
import { createMember, createOrganisation } from '@/test/support/actors';
import { buildSiteBody, createCost, createProject, createSite, submitRecce } from '@/test/support/builders';
import { setUpServer } from '@/test/support/setUpServer';

const server = await setUpServer();
const administrator = await createOrganisation(server);
const project = await createProject(administrator);
const northEditor = await createMember(administrator, ['site.create'], { scopeType: 'region', scopeIds: ['North'] });

function sendNewSite(fields: Partial<SiteInput>, actor = administrator) {
  return actor.send('createSite', { id: project.id, body: buildSiteBody(fields) });
}

describe('adding a site', () => {
  test.each([
    ['ST-101', ' st-101 '],
    ['ÉTÉ-1', 'été-1'],
    ['Straße 1', 'STRASSE\u00a01'],
  ])('treats "%s" and "%s" as the same store ID', async (storeId, duplicateStoreId) => {
    await createSite(administrator, project, { storeId });

    expect((await sendNewSite({ storeId: duplicateStoreId })).body.code).toBe('duplicate_store_id');
  });

  test('accepts one of several concurrent requests for a store ID', async () => {
    const responses = await Promise.all([1, 2, 3].map(() => sendNewSite({ storeId: 'ST-200' })));

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409, 409]);
  });

  test("accepts another project's store ID", async () => {
    const { storeId } = await createSite(administrator, await createProject(administrator));

    expect((await sendNewSite({ storeId })).statusCode).toBe(200);
  });

  test('stores the coordinates 0,0 as missing', async () => {
    expect((await sendNewSite({ location: { latitude: 0, longitude: 0 } })).body.location).toBeNull();
  });

  test("refuses a site outside the member's scope", async () => {
    expect((await sendNewSite({ region: 'South' }, northEditor)).statusCode).toBe(403);
  });

  test('needs site.assign to give the site to someone else', async () => {
    expect((await sendNewSite({ assigneeId: administrator.userId }, northEditor)).statusCode).toBe(403);
  });

  test('lets a member without site.assign keep the site for themselves', async () => {
    const response = await sendNewSite({ assigneeId: northEditor.userId }, northEditor);

    expect(response.body.assigneeId).toBe(northEditor.userId);
  });
});

describe('editing a site', () => {
  test('keeps the fields that the request omits', async () => {
    const site = await createSite(administrator, project, { assigneeId: administrator.userId });

    const editedSite = await administrator.call('updateSite', { id: site.id, body: { name: 'Renamed' } });

    expect(editedSite).toEqual({ ...site, name: 'Renamed', updatedAt: expect.any(String) });
  });

  test('audits the old and new values', async () => {
    const { id } = await createSite(administrator, project, { city: 'Pune' });

    await administrator.call('updateSite', { id, body: { city: 'Surat' } });

    const { items } = await administrator.call('listSiteTimeline', { id });
    expect(items[0]).toMatchObject({
      action: 'site.update',
      oldValues: { city: 'Pune' },
      newValues: { city: 'Surat' },
    });
  });

  test("refuses to move the site outside the member's scope", async () => {
    const { id } = await createSite(administrator, project, { region: 'North' });

    expect((await northEditor.send('updateSite', { id, body: { region: 'South' } })).statusCode).toBe(403);
  });

  test('needs site.assign to change the assignee', async () => {
    const { id } = await createSite(administrator, project, { assigneeId: administrator.userId });

    expect((await northEditor.send('updateSite', { id, body: { assigneeId: null } })).statusCode).toBe(403);
  });
});

describe('deleting a site', () => {
  test('removes a site that has only comments', async () => {
    const { id } = await createSite(administrator, project);
    await administrator.call('createComment', { id, body: { text: 'Listed twice' } });

    await administrator.call('deleteSite', { id, body: {} });

    expect((await administrator.send('getSite', { id })).statusCode).toBe(404);
  });

  test('refuses a site with a visit', async () => {
    const site = await createSite(administrator, project);
    await submitRecce(administrator, site);

    expect((await administrator.send('deleteSite', { id: site.id, body: {} })).body.code).toBe('in_use');
  });

  test('refuses a site with a cost', async () => {
    const { id } = await createSite(administrator, project);
    await createCost(administrator, project, { siteId: id });

    expect((await administrator.send('deleteSite', { id, body: {} })).body.code).toBe('in_use');
  });
});

describe('comments', () => {
  test('need no right', async () => {
    const viewer = await createMember(administrator, [], { displayName: 'Mala Naik' });
    const { id } = await createSite(administrator, project);

    await viewer.call('createComment', { id, body: { text: ' Opens at 11 ' } });

    expect((await administrator.call('listComments', { id })).items).toMatchObject([
      { text: 'Opens at 11', userName: 'Mala Naik' },
    ]);
  });

  test('are refused in a closed project', async () => {
    const { id, projectId } = await createSite(administrator, await createProject(administrator));
    await administrator.call('updateProject', { id: projectId, body: { status: 'closed' } });

    expect((await administrator.send('createComment', { id, body: { text: 'Too late' } })).body.code).toBe(
      'project_not_active',
    );
  });
});
