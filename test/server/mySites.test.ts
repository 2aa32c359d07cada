import { describe, expect, test } from 'vitest';

import { LIMITS } from '@/domain/limits';
import { createMember, createOrganisation, type Actor } from '@/test/support/actors';
import {
  approveSubmission,
  createProject,
  createSite,
  createVendor,
  rejectSubmission,
  submitRecce,
  uploadDocument,
} from '@/test/support/builders';
import { setUpServer } from '@/test/support/setUpServer';
import { createAssignedSites } from '@/test/support/siteLists';

const server = await setUpServer();
const administrator = await createOrganisation(server);

async function createAssignment() {
  const executive = await createMember(administrator, 'Field executive');
  const project = await createProject(administrator);
  return { executive, project, site: await createSite(administrator, project, { assigneeId: executive.userId }) };
}

async function listManifestSites(actor: Actor) {
  const { manifest } = await actor.call('getMySitesManifest', {});
  return manifest?.sites;
}

describe('the manifest', () => {
  test("lists the member's assigned sites and no others", async () => {
    const { executive, project, site } = await createAssignment();
    await createSite(administrator, project);

    expect(await listManifestSites(executive)).toEqual([{ id: site.id, updatedAt: site.updatedAt }]);
  });

  test("lists the sites of the member's vendor", async () => {
    const vendorId = (await createVendor(administrator)).id;
    const { id } = await createSite(administrator, await createProject(administrator), { vendorId });

    expect(await listManifestSites(await createMember(administrator, 'Vendor', { vendorId }))).toMatchObject([{ id }]);
  });

  test('lists an unassigned site that the member has visited', async () => {
    const executive = await createMember(administrator, 'Field executive');
    const site = await createSite(administrator, await createProject(administrator));
    await submitRecce(executive, site);

    expect(await listManifestSites(executive)).toMatchObject([{ id: site.id }]);
  });

  test('omits the sites of a closed project', async () => {
    const { executive, project } = await createAssignment();
    await administrator.call('updateProject', { id: project.id, body: { status: 'closed' } });

    expect(await listManifestSites(executive)).toEqual([]);
  });

  test("omits an assigned site that has left the member's scope", async () => {
    const { executive } = await createAssignment();
    await administrator.call('updateMembership', {
      id: executive.membershipId,
      body: { scopeType: 'region', scopeIds: ['South'] },
    });

    expect(await listManifestSites(executive)).toEqual([]);
  });

  test('is not sent again while its revision is current', async () => {
    const { executive } = await createAssignment();
    const { revision } = await executive.call('getMySitesManifest', {});

    expect(await executive.call('getMySitesManifest', { query: { revision } })).toEqual({ revision, manifest: null });
  });

  test("is sent again after a site's design is approved", async () => {
    const { executive, site } = await createAssignment();
    await approveSubmission(administrator, await submitRecce(executive, site));
    const design = await administrator.call('submitDesign', { id: site.id, body: await uploadDocument(administrator) });
    const { revision } = await executive.call('getMySitesManifest', {});

    await approveSubmission(await createMember(administrator, 'Approver'), design);

    expect((await executive.call('getMySitesManifest', { query: { revision } })).manifest).not.toBeNull();
  });

  test('drops waiting work first when the member holds more sites than the limit', async () => {
    const { executive, project, site } = await createAssignment();
    await submitRecce(executive, site);
    await createAssignedSites(administrator, project, executive, LIMITS.offlineSiteCount);

    const siteIds = (await listManifestSites(executive))?.map(({ id }) => id);

    expect(siteIds).toHaveLength(LIMITS.offlineSiteCount);
    expect(siteIds).not.toContain(site.id);
  });
});

describe('the download', () => {
  test("holds a site's elements and rejection", async () => {
    const { executive, site } = await createAssignment();
    await rejectSubmission(administrator, await submitRecce(executive, site), 'Show both edges');

    const { sites } = await executive.call('downloadSites', { query: { ids: site.id } });

    expect(sites).toMatchObject([
      { rejection: { kind: 'recce', comment: 'Show both edges' }, elements: [{ type: 'Glow sign board' }] },
    ]);
  });

  test('omits a site that the caller cannot see', async () => {
    const { site } = await createAssignment();
    const outsider = await createOrganisation(server);

    expect(await outsider.call('downloadSites', { query: { ids: site.id } })).toEqual({ sites: [] });
  });
});
