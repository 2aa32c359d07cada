import { createApiClient, type ApiClient, type Transport } from '@/dev/apiClient';
import type { Scope } from '@/domain/scope';

import {
  ADMINISTRATOR,
  APPROVER,
  FIELD_EXECUTIVES,
  MANAGER,
  ORGANISATION_NAME,
  VENDORS,
  type DemoPerson,
  type Region,
} from './people';

export type DemoServer = { transport: Transport; getSignInCode: (email: string) => string };

export type RegionTeam = { fieldExecutive: ApiClient; assigneeId: string; vendor: ApiClient; vendorId: string };
export type Team = {
  administrator: ApiClient;
  manager: ApiClient;
  approver: ApiClient;
  regions: Record<Region, RegionTeam>;
};

async function signIn({ transport, getSignInCode }: DemoServer, email: string): Promise<string> {
  const client = createApiClient(transport);
  await client.call('requestCode', { body: { email } });
  const { token } = await client.call('verifyCode', { body: { email, code: getSignInCode(email) } });
  return token;
}

/** Creates the organisation, its vendors and its members, and signs each member in. */
export async function createTeam(server: DemoServer): Promise<Team> {
  const token = await signIn(server, ADMINISTRATOR.email);
  const founder = createApiClient(server.transport, { token });
  await founder.call('updateProfile', { body: { displayName: ADMINISTRATOR.displayName } });
  const { id: orgId } = await founder.call('createOrganisation', {
    body: { name: ORGANISATION_NAME, currency: 'INR' },
  });
  const administrator = createApiClient(server.transport, { token, orgId });
  const { items: roles } = await administrator.call('listRoles', {});

  async function invitePerson({ email, displayName, roleName }: DemoPerson, scope?: Partial<Scope>) {
    const roleId = roles.find((role) => role.name === roleName)?.id;
    if (!roleId) throw new Error(`The organisation has no role with roleName "${roleName}"`);
    const { userId } = await administrator.call('createInvite', {
      body: { email, displayName, roleId, scopeType: 'all', scopeIds: [], ...scope },
    });
    return { userId, client: createApiClient(server.transport, { token: await signIn(server, email), orgId }) };
  }

  async function createRegionTeam(region: Region): Promise<RegionTeam> {
    const { id: vendorId } = await administrator.call('createVendor', {
      body: { name: VENDORS[region].vendorName, region },
    });
    const fieldExecutive = await invitePerson(FIELD_EXECUTIVES[region], { scopeType: 'region', scopeIds: [region] });
    const vendor = await invitePerson(VENDORS[region], { vendorId });
    return {
      fieldExecutive: fieldExecutive.client,
      assigneeId: fieldExecutive.userId,
      vendor: vendor.client,
      vendorId,
    };
  }

  return {
    administrator,
    manager: (await invitePerson(MANAGER)).client,
    approver: (await invitePerson(APPROVER)).client,
    regions: {
      North: await createRegionTeam('North'),
      East: await createRegionTeam('East'),
      South: await createRegionTeam('South'),
      West: await createRegionTeam('West'),
    },
  };
}
