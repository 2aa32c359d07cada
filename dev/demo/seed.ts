import { stringify } from 'csv-stringify/sync';
import { addDays, format } from 'date-fns';

import type { Rate } from '@/domain/api/rates';
import { requireRecord } from '@/domain/errors';
import type { Point } from '@/domain/geo';
import { IMPORT_FIELDS } from '@/domain/importFields';

import { FIELD_EXECUTIVES, VENDORS } from './people';
import { DEMO_PROJECTS, type DemoProject, type SitePlan } from './projects';
import { buildStore, type DemoStore } from './stores';
import { createTeam, type DemoServer, type Team } from './team';
import { advanceSite, approveSubmission } from './workflow';

const CONCURRENT_SITE_COUNT = 6;
// A prime that divides no project's site count, so stepping by it scatters the stages over the store IDs.
const STORE_INDEX_STEP = 37;

const RATES: Rate[] = [
  { type: 'Glow sign board', unit: 'sq_ft', rate: '420' },
  { type: 'Non-lit board', unit: 'sq_ft', rate: '140' },
  { type: 'ACP fascia', unit: 'sq_ft', rate: '360' },
  { type: 'Flange', unit: 'piece', rate: '2200' },
  { type: 'Vinyl', unit: 'sq_ft', rate: '65' },
  { type: 'One-way vision', unit: 'sq_ft', rate: '90' },
  { type: 'Standee', unit: 'piece', rate: null },
];

function formatDateFromToday(dayOffset: number): string {
  return format(addDays(Date.now(), dayOffset), 'yyyy-MM-dd');
}

export type PlannedSite = SitePlan & { index: number; store: DemoStore; location: Point | null };

/** Adds and assigns the sites of a project. The fake API has no import, so its seed passes its own. */
type SiteCreator = (team: Team, projectId: string, sites: PlannedSite[]) => Promise<void>;

function buildPlannedSites({ sitePlans, storeIdPrefix, storeNameSuffixes }: DemoProject): PlannedSite[] {
  return sitePlans.map((plan, planIndex) => {
    const index = (planIndex * STORE_INDEX_STEP) % sitePlans.length;
    const store = buildStore(storeIdPrefix, storeNameSuffixes, index);
    return { ...plan, index, store, location: plan.flag === 'site_location_missing' ? null : store.location };
  });
}

async function importSites(team: Team, projectId: string, sites: PlannedSite[]): Promise<void> {
  const rows = sites.map(({ stage, store, location }) => ({
    ...store,
    ...location,
    ...(stage !== 'unassigned' && {
      assigneeEmail: FIELD_EXECUTIVES[store.region].email,
      vendor: VENDORS[store.region].vendorName,
    }),
  }));
  const file = {
    fileName: 'stores.csv',
    bytes: Buffer.from(stringify(rows, { header: true, columns: IMPORT_FIELDS })),
  };
  await team.manager.call('importSites', { id: projectId, body: {}, file });
}

/** Creates `project` with its sites, and returns its ID. */
export async function seedProject(team: Team, project: DemoProject, createSites: SiteCreator): Promise<string> {
  const { name, brand, costCap, requiresDesignApproval } = project;
  const dates = { startDate: formatDateFromToday(-30), endDate: formatDateFromToday(60) };
  const { id: projectId } = await team.manager.call('createProject', {
    body: { name, client: brand.name, costCap, requiresDesignApproval, ...dates },
  });

  const plannedSites = buildPlannedSites(project);
  await createSites(team, projectId, plannedSites);
  const { items: sites } = await team.manager.call('listSites', {
    id: projectId,
    query: { limit: plannedSites.length },
  });

  // The workers share one iterator, so each site is taken once.
  const remainingSites = plannedSites.values();
  await Promise.all(
    Array.from({ length: CONCURRENT_SITE_COUNT }, async () => {
      for (const plannedSite of remainingSites) {
        const { id } = requireRecord(
          sites.find(({ storeId }) => storeId === plannedSite.store.storeId),
          'site',
        );
        await advanceSite({ ...plannedSite, id, projectId, project, team });
      }
    }),
  );

  const printingCost = await team.manager.call('createCost', {
    body: { projectId, category: 'printing', amount: project.printingCost, description: 'Central print run' },
  });
  await approveSubmission(team.administrator, printingCost);
  return projectId;
}

/** Creates a working agency through the API. */
export async function seedDemoData(server: DemoServer): Promise<void> {
  const team = await createTeam(server);
  for (const project of DEMO_PROJECTS) {
    const projectId = await seedProject(team, project, importSites);
    await team.manager.call('replaceRateCard', { id: projectId, body: { rates: RATES } });
  }
}
