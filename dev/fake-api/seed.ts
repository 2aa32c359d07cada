import { type DemoProject, planSites } from '@/dev/demo/projects';
import { seedProject } from '@/dev/demo/seed';
import { createTeam, type DemoServer } from '@/dev/demo/team';

const PROJECT: DemoProject = {
  name: 'Pilot Rollout',
  brand: { name: 'Amberleaf Tea', slogan: 'Fresh from the hills', colour: '#0E7C5F' },
  storeIdPrefix: 'ST',
  storeNameSuffixes: ['Stores', 'Supermarket', 'Provisions'],
  costCap: '200000',
  printingCost: '45000',
  requiresDesignApproval: false,
  sitePlans: [
    { stage: 'deploy_submitted', flag: 'distant_check_in' },
    ...planSites({
      completed: 2,
      deploy_pending: 3,
      recce_submitted: 3,
      recce_rejected: 1,
      assigned: 12,
      unassigned: 2,
    }),
  ],
};

/** Creates the demo team and one small project, using only calls that the fake API covers. */
export async function seedFakeApi(server: DemoServer): Promise<void> {
  await seedProject(await createTeam(server), PROJECT);
}
