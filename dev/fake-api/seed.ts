import type { ApiClient } from '@/dev/apiClient';
import { DEMO_LOGINS } from '@/dev/demo/people';
import { type DemoProject, planSites } from '@/dev/demo/projects';
import { type PlannedSite, seedProject } from '@/dev/demo/seed';
import { createTeam, type DemoServer, type Team } from '@/dev/demo/team';
import { type Right, ROLE_TEMPLATES } from '@/domain/rights';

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
      assigned: 6,
      unassigned: 8,
    }),
  ],
};

// The acceptance checks need these two people, whom the demo team lacks.
const FIELD_APPROVER = {
  displayName: 'Tara Bedi',
  roleName: 'Field approver',
  email: 'field-approver@kestrel.example',
};
const NORTH_VENDOR = { displayName: 'Manoj Rawat', roleName: 'Vendor (North)', email: 'north-vendor@kestrel.example' };

export const FAKE_API_LOGINS = [...DEMO_LOGINS, FIELD_APPROVER, NORTH_VENDOR];

async function inviteToNorth(
  administrator: ApiClient,
  { roleName, ...person }: { displayName: string; roleName: string; email: string },
  rights: Right[],
): Promise<void> {
  const role = await administrator.call('createRole', { body: { name: roleName, rights } });
  await administrator.call('createInvite', {
    body: { ...person, roleId: role.id, scopeType: 'region', scopeIds: ['North'] },
  });
}

async function addSites(team: Team, projectId: string, sites: PlannedSite[]): Promise<void> {
  for (const { stage, store, location } of sites) {
    const { assigneeId, vendorId } = team.regions[store.region];
    const assignment = stage === 'unassigned' ? {} : { assigneeId, vendorId };
    await team.manager.call('createSite', { id: projectId, body: { ...store, ...assignment, location } });
  }
}

/** Creates the demo team and one small project, using only calls that the fake API covers. */
export async function seedFakeApi(server: DemoServer): Promise<void> {
  const team = await createTeam(server);
  await inviteToNorth(team.administrator, FIELD_APPROVER, [...ROLE_TEMPLATES['Field executive'], 'approve.recce']);
  await inviteToNorth(team.administrator, NORTH_VENDOR, [...ROLE_TEMPLATES.Vendor]);
  await seedProject(team, PROJECT, addSites);
}
