import { describe, expect, test } from 'vitest';

import type { ImportOptions } from '@/domain/api/siteImport';
import { createMember, createOrganisation } from '@/test/support/actors';
import {
  approveSubmission,
  createCost,
  createProject,
  createSite,
  createVendor,
  SITE_LOCATION,
  submitDeployment,
  submitRecce,
  uploadPhoto,
} from '@/test/support/builders';
import { createReportRunner } from '@/test/support/reports';
import { setUpServer } from '@/test/support/setUpServer';
import { sendImport } from '@/test/support/storeLists';

const server = await setUpServer();
const { downloadReport, readDeck, readTracker } = createReportRunner(server);
const administrator = await createOrganisation(server);
const approver = await createMember(administrator, 'Approver');
const project = await createProject(administrator);
const rates = [{ type: 'Glow sign board', unit: 'sq_ft', rate: '300' } as const];
await administrator.call('replaceRateCard', { id: project.id, body: { rates } });

/** Creates a site whose vendor has installed two elements of 10 ft × 3 ft and submitted a cost. */
async function createInstalledSite(
  region: string,
  type: string,
  amount: string,
  fields: Parameters<typeof createSite>[2],
) {
  const vendor = await createVendor(administrator, { name: `${region} Printers` });
  const installer = await createMember(administrator, 'Vendor', { vendorId: vendor.id });
  const site = await createSite(administrator, project, { region, vendorId: vendor.id, ...fields });
  const elements = [{ type, widthInches: 120, heightInches: 36, qty: 2, photos: [await uploadPhoto(administrator)] }];
  const recce = await submitRecce(administrator, site, { elements, checkInAt: '2025-03-09T20:00:00Z' });
  await approveSubmission(approver, recce);
  await submitDeployment(installer, site);
  await createCost(installer, project, { siteId: site.id, amount });
  return { site, installer };
}

const north = await createInstalledSite('North', 'Glow sign board', '1200.5', {
  storeId: '00042',
  name: '=HYPERLINK("x")',
  address: '१२, गांधी मार्ग',
  contactRole: 'Owner',
  contactPhone: '+91 55501 10000',
  assigneeId: administrator.userId,
});
await createInstalledSite('South', 'Flange', '777', { storeId: 'SOUTH-1' });
await submitRecce(
  administrator,
  await createSite(administrator, project, { storeId: 'WEST-1', region: 'West', location: null }),
);
await createCost(administrator, project, { siteId: north.site.id, amount: '55' });
await createCost(administrator, project, { amount: '4000' });

const tracker = await readTracker(administrator, project, { timeZone: 'Asia/Kolkata' });

function listCostAmounts(costRows: Record<string, unknown>[] = []): unknown[] {
  return costRows.filter((row) => row.Category).map((row) => row['Amount (INR)']);
}

test('has the sites sheet first', () => {
  expect(Object.keys(tracker)).toEqual(['Sites', 'Elements', 'Element totals', 'Costs']);
});

describe('the sites sheet', () => {
  const northRow = tracker.Sites?.[0];

  async function importTracker(targetProject: { id: string }, options?: ImportOptions) {
    const bytes = await downloadReport(administrator, project, 'tracker');
    return (await sendImport(administrator, targetProject, bytes, options)).body;
  }

  async function listSites({ id }: { id: string }, ignoredFields: string[]) {
    const { items } = await administrator.call('listSites', { id });
    return items.map((site) => Object.entries(site).filter(([field]) => !ignoredFields.includes(field)));
  }

  test('keeps the leading zeros of a store ID', () => {
    expect(northRow).toMatchObject({ 'Store ID': '00042' });
  });

  test('keeps text that starts with = as text', () => {
    expect(northRow).toMatchObject({ Name: '=HYPERLINK("x")' });
  });

  test('has coordinates as numbers', () => {
    expect(northRow).toMatchObject({ Latitude: SITE_LOCATION.latitude, Longitude: SITE_LOCATION.longitude });
  });

  test("has typed dates in the requester's time zone", () => {
    expect(northRow).toMatchObject({ 'Recce date': new Date('2025-03-10'), 'Install date': new Date('2027-01-05') });
  });

  test('uses UTC for an unknown time zone', async () => {
    const { Sites } = await readTracker(administrator, project, { timeZone: 'Etc/Unknown' });

    expect(Sites?.[0]).toMatchObject({ 'Recce date': new Date('2025-03-09') });
  });

  test('imports into another project as the same sites', async () => {
    const otherProject = await createProject(administrator);
    const ignoredFields = ['id', 'projectId', 'updatedAt', 'recceStatus', 'deployStatus', 'assigneeId', 'assigneeName'];

    await importTracker(otherProject);

    expect(await listSites(otherProject, ignoredFields)).toEqual(await listSites(project, ignoredFields));
  });

  test('changes nothing when it updates the sites that it came from', async () => {
    const expectedSites = await listSites(project, ['updatedAt']);

    const { errors } = await importTracker(project, { onDuplicate: 'update' });

    expect(errors).toEqual([]);
    expect(await listSites(project, ['updatedAt'])).toEqual(expectedSites);
  });
});

describe('the elements sheet', () => {
  test('prices 10 ft × 3 ft, quantity 2, at 300 per sq ft as exactly 18,000', () => {
    expect(tracker.Elements?.[0]).toMatchObject({ 'Area (sq ft)': 60, 'Rate (INR)': 300, 'Estimate (INR)': 18000 });
  });

  test('says "Rate missing" for a type without a rate', () => {
    expect(tracker.Elements?.[1]).toMatchObject({ 'Element type': 'Flange', 'Estimate (INR)': 'Rate missing' });
  });

  test('lists only approved recces', () => {
    expect(tracker.Elements?.map((row) => row['Store ID'])).toEqual(['00042', 'SOUTH-1']);
  });

  test('is totalled by type and by vendor', () => {
    expect(tracker['Element totals']?.filter((row) => row.Vendor).map(Object.values)).toEqual([
      ['All vendors', 'Flange', 2, 60, 'Rate missing'],
      ['All vendors', 'Glow sign board', 2, 60, 18000],
      ['All vendors', 'Total', 4, 120, 'Rate missing'],
      ['North Printers', 'Glow sign board', 2, 60, 18000],
      ['North Printers', 'Total', 2, 60, 18000],
      ['South Printers', 'Flange', 2, 60, 'Rate missing'],
      ['South Printers', 'Total', 2, 60, 'Rate missing'],
    ]);
  });
});

describe('the costs sheet', () => {
  test('lists every cost of the project', () => {
    expect(listCostAmounts(tracker.Costs)).toEqual([4000, 55, 777, 1200.5]);
  });

  test('totals the pending costs', () => {
    expect(tracker.Costs?.at(-1)).toMatchObject({ Status: 'Total pending', 'Amount (INR)': 6032.5 });
  });

  test("lists only the matching sites' costs under a filter", async () => {
    const { Costs } = await readTracker(administrator, project, { filter: { region: 'South' } });

    expect(listCostAmounts(Costs)).toEqual([777]);
  });
});

describe('for a member without budget rights', async () => {
  const northApprover = await createMember(administrator, 'Approver', { scopeType: 'region', scopeIds: ['North'] });

  describe.each([
    { role: 'vendor', actor: north.installer, ownAmounts: [1200.5] },
    { role: 'approver', actor: northApprover, ownAmounts: [] },
  ])('$role', async ({ actor, ownAmounts }) => {
    const ownTracker = await readTracker(actor, project);

    test('the tracker has no site outside their scope', () => {
      expect(JSON.stringify(ownTracker)).toContain('00042');
      expect(JSON.stringify(ownTracker)).not.toMatch(/south|west/i);
    });

    test('the tracker has no rate or estimate', () => {
      expect(JSON.stringify(ownTracker)).not.toMatch(/Rate|Estimate|300|18000/);
    });

    test('the tracker has only their own costs', () => {
      expect(listCostAmounts(ownTracker.Costs)).toEqual(ownAmounts);
    });

    describe.each(['recce_deck', 'completion_deck'] as const)('%s', async (kind) => {
      const text = (await readDeck(actor, project, kind)).slides.flat().join('\n');

      test('has no site outside their scope', () => {
        expect(text).toContain('00042');
        expect(text).not.toMatch(/south|west/i);
      });

      test('has no amount', () => {
        expect(text).not.toMatch(/300|18,?000|1,?200|100,?000/);
      });
    });
  });
});
