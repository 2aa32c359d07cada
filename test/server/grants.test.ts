import { describe, expect, test } from 'vitest';

import type { EndpointInput } from '@/domain/api';
import { ROLE_TEMPLATES } from '@/domain/rights';
import {
  type Actor,
  createMember,
  createOrganisation,
  createRole,
  createUniqueEmail,
  findRoleId,
} from '@/test/support/actors';
import { createProject, createSite, createVendor } from '@/test/support/builders';
import { setUpServer } from '@/test/support/setUpServer';

type AccessChanges = EndpointInput<'updateMembership', 'body'>;

const NORTH_SCOPE = { scopeType: 'region', scopeIds: ['North'] } satisfies AccessChanges;

const server = await setUpServer();

function sendChange(actor: Actor, target: Actor, body: AccessChanges) {
  return actor.send('updateMembership', { id: target.membershipId, body });
}

function sendInvite(inviter: Actor, roleId: string, access: AccessChanges = {}) {
  return inviter.send('createInvite', {
    body: { email: createUniqueEmail(), roleId, scopeType: 'all', scopeIds: [], ...access },
  });
}

describe('a manager with few rights', async () => {
  const administrator = await createOrganisation(server);
  const ownRole = await createRole(administrator, ['user.manage', 'role.manage', ...ROLE_TEMPLATES.Vendor]);
  const manager = await createMember(administrator, [], { roleId: ownRole.id });
  const administratorRoleId = await findRoleId(administrator, 'Administrator');
  const vendorRoleId = await findRoleId(administrator, 'Vendor');

  test('invites to a role whose rights they hold', async () => {
    expect(await sendInvite(manager, vendorRoleId)).toMatchObject({ statusCode: 200 });
  });

  test('cannot invite to a role with other rights', async () => {
    expect(await sendInvite(manager, administratorRoleId)).toMatchObject({ statusCode: 403 });
  });

  test('cannot take a role with other rights', async () => {
    expect(await sendChange(manager, manager, { roleId: administratorRoleId })).toMatchObject({ statusCode: 403 });
  });

  test('cannot deactivate someone with other rights', async () => {
    const approver = await createMember(administrator, 'Approver');

    expect(await sendChange(manager, approver, { active: false })).toMatchObject({ statusCode: 403 });
  });

  test('cannot create a role with other rights', async () => {
    const response = await manager.send('createRole', { body: { name: 'Finance', rights: ['budget.edit'] } });

    expect(response.body).toEqual({
      code: 'forbidden',
      message: 'This role has rights that you do not hold: Change caps and rates.',
    });
  });

  test('cannot add a right to their own role', async () => {
    const response = await manager.send('updateRole', {
      id: ownRole.id,
      body: { rights: [...ownRole.rights, 'approve.cost'] },
    });

    expect(response.statusCode).toBe(403);
  });

  test('cannot remove rights from a role that has other rights', async () => {
    const response = await manager.send('updateRole', { id: administratorRoleId, body: { rights: [] } });

    expect(response.statusCode).toBe(403);
  });

  test("cannot join a vendor, which would show them that vendor's costs", async () => {
    const vendor = await createVendor(administrator);

    expect(await sendChange(manager, manager, { vendorId: vendor.id })).toMatchObject({ statusCode: 403 });
  });
});

describe('a manager with a restricted scope', async () => {
  const administrator = await createOrganisation(server);
  const [project, otherProject] = [await createProject(administrator), await createProject(administrator)];
  const [vendor, otherVendor] = [await createVendor(administrator), await createVendor(administrator)];
  const northSite = await createSite(administrator, project, { region: 'North', vendorId: vendor.id });
  const southSite = await createSite(administrator, project, { region: 'South', vendorId: vendor.id });
  const ownScope = { ...NORTH_SCOPE, projectIds: [project.id], vendorId: vendor.id };
  const manager = await createMember(administrator, 'Administrator', ownScope);
  const colleague = await createMember(administrator, 'Vendor', ownScope);
  const roleId = await findRoleId(administrator, 'Vendor');

  describe.each<[string, AccessChanges]>([
    ['all sites', { scopeType: 'all', scopeIds: [] }],
    ['another region', { scopeIds: ['North', 'South'] }],
    ['a site in another region', { scopeType: 'sites', scopeIds: [northSite.id, southSite.id] }],
    ["their vendor's sites in every region", { scopeType: 'vendor', scopeIds: [vendor.id] }],
    ['all projects', { projectIds: [] }],
    ['another project', { projectIds: [project.id, otherProject.id] }],
    ['every vendor', { vendorId: null }],
    ['another vendor', { vendorId: otherVendor.id }],
  ])('cannot give access to %s', (_label, widerScope) => {
    test('in an invitation', async () => {
      expect(await sendInvite(manager, roleId, { ...ownScope, ...widerScope })).toMatchObject({ statusCode: 403 });
    });

    test('to a colleague', async () => {
      expect(await sendChange(manager, colleague, widerScope)).toMatchObject({ statusCode: 403 });
    });

    test('to themselves', async () => {
      expect(await sendChange(manager, manager, widerScope)).toMatchObject({ statusCode: 403 });
    });
  });

  test.each<[string, AccessChanges]>([
    ['their region, however it is spelt', { scopeIds: [' NORTH '] }],
    ['a site in their region', { scopeType: 'sites', scopeIds: [northSite.id] }],
  ])('gives access to %s', async (_label, narrowerScope) => {
    expect(await sendInvite(manager, roleId, { ...ownScope, ...narrowerScope })).toMatchObject({ statusCode: 200 });
  });

  test('cannot narrow the access of someone who sees more', async () => {
    const approver = await createMember(administrator, 'Approver');

    expect(await sendChange(manager, approver, ownScope)).toMatchObject({ statusCode: 403 });
  });

  test('cannot add a right to the role of someone who sees more', async () => {
    const role = await createRole(administrator, []);
    await sendInvite(administrator, role.id);

    const response = await manager.send('updateRole', { id: role.id, body: { rights: ['budget.edit'] } });

    expect(response.statusCode).toBe(403);
  });
});

describe('the last administrator', async () => {
  const administrator = await createOrganisation(server);
  const roleId = await findRoleId(administrator, 'Administrator');
  await createMember(administrator, 'Administrator', NORTH_SCOPE);
  await sendChange(administrator, await createMember(administrator, 'Administrator'), { active: false });

  test.each<[string, AccessChanges]>([
    ['be deactivated', { active: false }],
    ['take another role', { roleId: await findRoleId(administrator, 'Project manager') }],
    ['be restricted to a region', NORTH_SCOPE],
    ['be restricted to a project', { projectIds: [(await createProject(administrator)).id] }],
    ['join a vendor', { vendorId: (await createVendor(administrator)).id }],
  ])('cannot %s', async (_label, changes) => {
    const response = await sendChange(administrator, administrator, changes);

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'last_administrator' } });
  });

  test.each(['user.manage', 'role.manage'] as const)('cannot be left with only %s by a role edit', async (right) => {
    const response = await administrator.send('updateRole', { id: roleId, body: { rights: [right] } });

    expect(response.body.code).toBe('last_administrator');
  });
});

describe('of two administrators', () => {
  async function createAdministrators() {
    const first = await createOrganisation(server);
    return [first, await createMember(first, 'Administrator')] as const;
  }

  test('one can step down', async () => {
    const [first] = await createAdministrators();

    expect(await sendChange(first, first, { active: false })).toMatchObject({ statusCode: 200 });
  });

  test.each<[string, (actor: Actor, other: Actor) => Promise<unknown>]>([
    ['deactivate each other', (actor, other) => sendChange(actor, other, { active: false })],
    ['deactivate themselves', (actor) => sendChange(actor, actor, { active: false })],
    ['delete their accounts', (actor) => actor.send('deleteAccount', { body: {} })],
  ])('one remains when they %s concurrently', async (_label, sendRemoval) => {
    const [first, second] = await createAdministrators();

    await Promise.all([sendRemoval(first, second), sendRemoval(second, first)]);

    const responses = await Promise.all([first, second].map((actor) => actor.send('listMemberships', {})));
    expect(responses.filter((response) => response.statusCode === 200)).toHaveLength(1);
  });
});
