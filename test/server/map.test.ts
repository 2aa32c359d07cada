import { describe, expect, test } from 'vitest';

import type { MapContent } from '@/domain/api/map';
import { MAX_LISTED_PROJECT_SITE_COUNT } from '@/server/features/map/service';
import { createMember, createOrganisation } from '@/test/support/actors';
import {
  approveSubmission,
  createProject,
  createSite,
  rejectSubmission,
  SITE_LOCATION,
  submitDeployment,
  submitRecce,
} from '@/test/support/builders';
import { buildPuneRows, CHENNAI, importSiteRows } from '@/test/support/mapSites';
import { setUpServer } from '@/test/support/setUpServer';

const WORLD = { west: -180, south: -90, east: 180, north: 90 };

const administrator = await createOrganisation(await setUpServer());

function countSites({ sites, cells }: MapContent): number {
  return cells.flatMap((cell) => Object.values(cell.counts)).reduce((total, count) => total + count, sites.length);
}

describe('a small project', async () => {
  const { id } = await createProject(administrator);
  const blockedSite = await createSite(administrator, { id }, { storeId: 'ST-1' });
  const rejectedSite = await createSite(administrator, { id }, { storeId: 'ST-2', ...CHENNAI });
  const cancelledSite = await createSite(administrator, { id }, { storeId: 'ST-3' });
  await createSite(administrator, { id }, { region: 'South', location: null });
  await administrator.call('cancelSites', { id, body: { siteIds: [cancelledSite.id] } });
  const installer = await createMember(administrator, 'Field executive');
  await approveSubmission(administrator, await submitRecce(installer, rejectedSite));
  await rejectSubmission(administrator, await submitDeployment(installer, rejectedSite));
  const map = await administrator.call('getProjectMap', { id });

  test('lists a site with its location and deployment status', () => {
    expect(map.sites[0]).toMatchObject({ id: blockedSite.id, location: SITE_LOCATION, status: 'blocked' });
  });

  test('gives a rejected deployment the status rejected', () => {
    expect(map.sites[1]).toMatchObject({ id: rejectedSite.id, status: 'rejected' });
  });

  test('omits cancelled sites', () => {
    expect(map.sites.map((site) => site.id)).not.toContain(cancelledSite.id);
  });

  test('counts the sites without coordinates', () => {
    expect(map.missingLocationCount).toBe(1);
  });

  test('does not find a rejected deployment under in_progress', async () => {
    const area = await administrator.call('getMapArea', { id, query: { ...WORLD, statuses: 'in_progress,blocked' } });

    expect(area.sites).toMatchObject([{ id: blockedSite.id }]);
  });

  test('tells a vendor scoped to North nothing about South sites through its bounds or counts', async () => {
    const vendor = await createMember(administrator, 'Vendor', { scopeType: 'region', scopeIds: ['North'] });

    expect(await vendor.call('getProjectMap', { id })).toMatchObject({
      bounds: { south: SITE_LOCATION.latitude, north: SITE_LOCATION.latitude },
      missingLocationCount: 0,
    });
  });

  test.each([{ north: 91 }, { west: NaN }, { statuses: 'finished' }])('refuses an area with %o', async (fields) => {
    const response = await administrator.send('getMapArea', { id, query: { ...WORLD, ...fields } });

    expect(response.statusCode).toBe(400);
  });
});

describe('a project with too many sites to list', async () => {
  const { id } = await createProject(administrator);
  const westSiteCount = MAX_LISTED_PROJECT_SITE_COUNT + 1;
  await importSiteRows(administrator, { id }, [...buildPuneRows(westSiteCount), CHENNAI, CHENNAI]);
  const isolatedSite = await createSite(administrator, { id });
  const vendor = await createMember(administrator, 'Vendor', { scopeType: 'region', scopeIds: ['West'] });
  const map = await administrator.call('getProjectMap', { id });

  test('accounts for every site once', () => {
    expect(countSites(map)).toBe(westSiteCount + 3);
  });

  test('sums neighbouring sites into a cell', () => {
    expect(map.cells.find((cell) => cell.city === 'Chennai')).toMatchObject({
      location: CHENNAI.location,
      counts: { blocked: 2 },
    });
  });

  test('lists a site that is alone in its cell', () => {
    expect(map.sites).toMatchObject([{ id: isolatedSite.id }]);
  });

  test('lists the sites of an area that holds few', async () => {
    const area = await administrator.call('getMapArea', { id, query: { west: 80, south: 13, east: 81, north: 14 } });

    expect(area).toMatchObject({ sites: [{ city: 'Chennai' }, { city: 'Chennai' }], cells: [] });
  });

  test("counts only a vendor's own sites in the project's cells", async () => {
    expect(countSites(await vendor.call('getProjectMap', { id }))).toBe(westSiteCount);
  });

  test("counts only a vendor's own sites in an area's cells", async () => {
    expect(countSites(await vendor.call('getMapArea', { id, query: WORLD }))).toBe(westSiteCount);
  });
});
