import { addDays, format } from 'date-fns';

import type { Rate } from '@/domain/api/rates';

import { DEMO_PROJECTS, type DemoProject, type SitePlan } from './projects';
import { buildStore } from './stores';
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

/** Creates `project` with its sites, and returns its ID. */
export async function seedProject(team: Team, project: DemoProject): Promise<string> {
  const { name, brand, costCap, requiresDesignApproval, sitePlans } = project;
  const dates = { startDate: formatDateFromToday(-30), endDate: formatDateFromToday(60) };
  const { id: projectId } = await team.manager.call('createProject', {
    body: { name, client: brand.name, costCap, requiresDesignApproval, ...dates },
  });

  async function seedSite(plan: SitePlan, planIndex: number): Promise<void> {
    const index = (planIndex * STORE_INDEX_STEP) % sitePlans.length;
    const store = buildStore(project.storeIdPrefix, project.storeNameSuffixes, index);
    const { assigneeId, vendorId } = team.regions[store.region];
    const assignment = plan.stage === 'unassigned' ? {} : { assigneeId, vendorId };
    const location = plan.flag === 'site_location_missing' ? null : store.location;
    const { id } = await team.manager.call('createSite', {
      id: projectId,
      body: { ...store, ...assignment, location },
    });
    await advanceSite({ ...plan, id, projectId, index, store, project, team });
  }

  // The workers share one iterator, so each plan is taken once.
  const remainingPlans = sitePlans.entries();
  await Promise.all(
    Array.from({ length: CONCURRENT_SITE_COUNT }, async () => {
      for (const [planIndex, plan] of remainingPlans) await seedSite(plan, planIndex);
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
    const projectId = await seedProject(team, project);
    await team.manager.call('replaceRateCard', { id: projectId, body: { rates: RATES } });
  }
}
