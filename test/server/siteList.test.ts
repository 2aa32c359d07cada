import { describe, expect, test } from 'vitest';

import { siteListFilterSchema, type SiteListFilter } from '@/domain/api/sites';
import { createMember, createOrganisation } from '@/test/support/actors';
import {
  approveSubmission,
  buildCheckInBody,
  createProject,
  createSite,
  createVendor,
  rejectSubmission,
  submitRecce,
  uploadPhoto,
} from '@/test/support/builders';
import { setUpServer } from '@/test/support/setUpServer';

const server = await setUpServer();
const administrator = await createOrganisation(server);
const executive = await createMember(administrator, 'Field executive');
const vendor = await createVendor(administrator);
const project = await createProject(administrator);

const approvedSite = await createSite(administrator, project, {
  storeId: 'A1',
  name: 'zenith 100% Tea',
  assigneeId: executive.userId,
});
const rejectedSite = await createSite(administrator, project, {
  storeId: 'a2',
  name: 'Bay Stores',
  city: 'MÁLAGA',
  vendorId: vendor.id,
});
const closedSite = await createSite(administrator, project, { storeId: 'A3', name: 'corner Mart', region: 'South' });
await createSite(administrator, project, { storeId: 'A4', name: 'Depot', region: '', location: null });
const cancelledSite = await createSite(administrator, project, { storeId: 'A10', name: 'Old Kiosk' });

await approveSubmission(administrator, await submitRecce(executive, approvedSite));
await rejectSubmission(administrator, await submitRecce(executive, rejectedSite));
const outcome = { type: 'store_closed' as const, note: 'Shutters down', photos: [await uploadPhoto(executive)] };
await executive.call('submitVisit', { body: { ...buildCheckInBody(closedSite, 'recce'), outcome } });
await administrator.call('cancelSites', { id: project.id, body: { siteIds: [cancelledSite.id] } });

/** Follows the cursors to the last page. */
async function listStoreIds(
  query: SiteListFilter & { limit?: number; cursor?: string },
  actor = administrator,
): Promise<string[]> {
  const { items, nextCursor } = await actor.call('listSites', { id: project.id, query });
  const laterStoreIds = nextCursor ? await listStoreIds({ ...query, cursor: nextCursor }, actor) : [];
  return [...items.map((site) => site.storeId), ...laterStoreIds];
}

describe("a project's site list", () => {
  test.each<[SiteListFilter, string[]]>([
    [{}, ['A1', 'a2', 'A3', 'A4']],
    [{ search: 'a1' }, ['A1', 'A10']],
    [{ search: 'CORNER' }, ['A3']],
    [{ search: 'málaga' }, ['a2']],
    [{ search: '%' }, ['A1']],
    [{ storeId: ' a1 ' }, ['A1']],
    [{ storeId: ' ' }, []],
    [{ recceStatus: 'draft' }, ['a2', 'A3']],
    [{ recceStatus: 'rejected' }, ['a2']],
    [{ deployStatus: 'pending' }, ['A1']],
    [{ deployStatus: 'rejected' }, []],
    [{ assigneeId: 'none' }, ['a2', 'A3', 'A4']],
    [{ assigneeId: executive.userId }, ['A1']],
    [{ vendorId: vendor.id }, ['a2']],
    [{ region: 'south' }, ['A3']],
    [{ region: 'none' }, ['A4']],
    [{ outcome: 'any' }, ['A3']],
    [{ outcome: 'store_refused' }, []],
    [{ hasLocation: 'false' }, ['A4']],
    [{ isRejected: 'true' }, ['a2']],
    [{ isCancelled: 'true' }, ['A10']],
    [{ sort: 'name' }, ['a2', 'A3', 'A4', 'A1']],
    [{ sort: 'deployStatus', direction: 'desc' }, ['A1', 'A4', 'A3', 'a2']],
  ])('answers %o with %o', async (query, expectedStoreIds) => {
    expect(await listStoreIds(query)).toEqual(expectedStoreIds);
  });

  describe.each(['asc', 'desc'] as const)('in %s order', (direction) => {
    test.each(siteListFilterSchema.shape.sort.unwrap().options)(
      'pages by %s without a gap or a repeat',
      async (sort) => {
        expect(await listStoreIds({ sort, direction, limit: 1 })).toEqual(await listStoreIds({ sort, direction }));
      },
    );
  });

  test('counts every match beyond the page', async () => {
    expect((await administrator.call('listSites', { id: project.id, query: { limit: 1 } })).totalCount).toBe(4);
  });

  test('refuses the cursor of another sort order', async () => {
    const { nextCursor } = await administrator.call('listSites', { id: project.id, query: { limit: 1 } });

    const response = await administrator.send('listSites', {
      id: project.id,
      query: { sort: 'recceStatus', cursor: String(nextCursor) },
    });

    expect(response.statusCode).toBe(400);
  });
});

test('a search across projects finds a store ID in each of them', async () => {
  await createSite(administrator, await createProject(administrator, { name: 'Window vinyls' }), { storeId: 'A2' });

  const { items } = await administrator.call('searchSites', { query: { storeId: 'A2' } });

  expect(items.map((site) => site.projectName).sort()).toEqual(['Fascia rollout', 'Window vinyls']);
});
