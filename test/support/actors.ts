import { randomUUID } from 'node:crypto';

import { createApiClient, type ApiClient, type Transport } from '@/dev/apiClient';
import type { EndpointInput } from '@/domain/api';
import type { Right, RoleTemplateName } from '@/domain/rights';

/** Any implementation of the API: the real server or the fake, in process or over HTTP. */
export type Backend = { transport: Transport; readSignInCode: (email: string) => string | Promise<string> };

export type SignedInUser = ApiClient & { backend: Backend; userId: string; email: string; token: string };

/** A signed-in member whose calls select their organisation. */
export type Actor = SignedInUser & { orgId: string; membershipId: string };

export function createUniqueEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

export async function signIn(backend: Backend, email = createUniqueEmail()): Promise<SignedInUser> {
  const anonymousClient = createApiClient(backend.transport);
  await anonymousClient.call('requestCode', { body: { email } });
  const code = await backend.readSignInCode(email);
  const { token, user } = await anonymousClient.call('verifyCode', { body: { email, code } });
  return { ...createApiClient(backend.transport, { token }), backend, userId: user.id, email, token };
}

function selectOrganisation(user: SignedInUser, { id, orgId }: { id: string; orgId: string }): Actor {
  return { ...user, ...createApiClient(user.backend.transport, { token: user.token, orgId }), orgId, membershipId: id };
}

/** Creates an organisation and returns its administrator. */
export async function createOrganisation(
  backend: Backend,
  { email = createUniqueEmail(), displayName = 'Asha Rao', name = 'Beacon Signs', currency = 'INR' } = {},
): Promise<Actor> {
  const user = await signIn(backend, email);
  await user.call('updateProfile', { body: { displayName } });
  const organisation = await user.call('createOrganisation', { body: { name, currency } });
  const memberships = await user.call('listOwnMemberships', {});
  const membership = memberships.items.find(({ orgId }) => orgId === organisation.id);
  if (!membership) throw new Error(`${email} has no membership of the organisation that they created`);
  return selectOrganisation(user, membership);
}

export async function findRoleId(administrator: Actor, roleName: RoleTemplateName): Promise<string> {
  const roles = await administrator.call('listRoles', { query: { limit: 200 } });
  const role = roles.items.find(({ name }) => name === roleName);
  if (!role) throw new Error(`The organisation has no role named "${roleName}"`);
  return role.id;
}

export function createRole(administrator: Actor, rights: readonly Right[]) {
  return administrator.call('createRole', { body: { name: `Role ${randomUUID().slice(0, 8)}`, rights: [...rights] } });
}

/** Invites and signs in a member, unrestricted by default. `role` is a template's name, or the rights of a new role. */
export async function createMember(
  administrator: Actor,
  role: RoleTemplateName | readonly Right[],
  fields: Partial<EndpointInput<'createInvite', 'body'>> = {},
): Promise<Actor> {
  const roleId =
    typeof role === 'string' ? await findRoleId(administrator, role) : (await createRole(administrator, role)).id;
  const { email = createUniqueEmail(), displayName = 'Ravi Kumar' } = fields;
  const membership = await administrator.call('createInvite', {
    body: { roleId, scopeType: 'all', scopeIds: [], ...fields, email, displayName },
  });
  return selectOrganisation(await signIn(administrator.backend, email), membership);
}
