import { describe, expect, test } from 'vitest';

import { RIGHTS } from '@/domain/rights';
import { createMember, createOrganisation, createRole, findRoleId, signIn } from '@/test/support/actors';
import { createProject, createSite, createVendor } from '@/test/support/builders';
import { setUpServer } from '@/test/support/setUpServer';

const CREATOR_EMAIL = 'founder@example.com';

const server = await setUpServer({ environment: { ORG_CREATOR_EMAILS: CREATOR_EMAIL } });

function createAdministrator() {
  return createOrganisation(server, { email: CREATOR_EMAIL });
}

describe('organisations', () => {
  test('a new organisation has the five role templates', async () => {
    const administrator = await createAdministrator();

    const roles = await administrator.call('listRoles', {});

    expect(roles.items.map((role) => role.name)).toEqual([
      'Administrator',
      'Approver',
      'Field executive',
      'Project manager',
      'Vendor',
    ]);
  });

  test('the creator becomes an unrestricted administrator', async () => {
    const administrator = await createAdministrator();

    const membership = await administrator.call('getMembership', { id: administrator.membershipId });

    expect(membership).toMatchObject({ roleName: 'Administrator', rights: RIGHTS, scopeType: 'all', projectIds: [] });
  });

  test('an address outside ORG_CREATOR_EMAILS cannot create one', async () => {
    const user = await signIn(server);

    const response = await user.send('createOrganisation', { body: { name: 'Another agency', currency: 'INR' } });

    expect(response.statusCode).toBe(403);
  });

  test('a changed currency applies to new projects only', async () => {
    const administrator = await createAdministrator();
    const { id: earlierProjectId } = await createProject(administrator);

    await administrator.call('updateOrganisation', { body: { currency: 'EUR' } });

    expect(await createProject(administrator)).toMatchObject({ currency: 'EUR' });
    expect(await administrator.call('getProject', { id: earlierProjectId })).toMatchObject({ currency: 'INR' });
  });
});

describe('roles', async () => {
  const administrator = await createAdministrator();

  test('a repeated right is stored once', async () => {
    const role = await createRole(administrator, ['cost.add', 'site.create', 'cost.add']);

    expect(role.rights).toEqual(['site.create', 'cost.add']);
  });

  test('a name that differs only in case is a duplicate', async () => {
    const response = await administrator.send('createRole', { body: { name: ' approver ', rights: [] } });

    expect(response.body).toMatchObject({
      code: 'duplicate_name',
      fieldErrors: { name: 'There is already a role named Approver' },
    });
  });

  test('renaming keeps the rights', async () => {
    const role = await createRole(administrator, ['cost.add']);

    const renamed = await administrator.call('updateRole', { id: role.id, body: { name: 'Buyer' } });

    expect(renamed).toMatchObject({ name: 'Buyer', rights: ['cost.add'] });
  });

  test("a changed right applies to a member's next request", async () => {
    const role = await createRole(administrator, ['user.manage']);
    const member = await createMember(administrator, [], { roleId: role.id });

    await administrator.call('updateRole', { id: role.id, body: { rights: [] } });

    expect(await member.send('listMemberships', {})).toMatchObject({ statusCode: 403 });
  });

  test('an unused role can be deleted', async () => {
    const role = await createRole(administrator, []);

    await administrator.call('deleteRole', { id: role.id, body: {} });

    expect((await administrator.call('listRoles', {})).items).not.toContainEqual(role);
  });

  test('a role that someone has cannot be deleted', async () => {
    const roleId = await findRoleId(administrator, 'Administrator');

    const response = await administrator.send('deleteRole', { id: roleId, body: {} });

    expect(response.body.code).toBe('in_use');
  });
});

describe('vendors', async () => {
  const administrator = await createAdministrator();
  const project = await createProject(administrator);

  test('the list continues by name from its cursor', async () => {
    const owner = await createAdministrator();
    await Promise.all(['Crest', 'apex', 'Bright'].map((name) => createVendor(owner, { name })));
    const firstPage = await owner.call('listVendors', { query: { limit: 2 } });

    const secondPage = await owner.call('listVendors', { query: { limit: 2, cursor: firstPage.nextCursor ?? '' } });

    expect([...firstPage.items, ...secondPage.items].map((vendor) => vendor.name)).toEqual(['apex', 'Bright', 'Crest']);
  });

  test("a vendor cannot take another vendor's name", async () => {
    await createVendor(administrator, { name: 'Apex Signs' });
    const vendor = await createVendor(administrator);

    const response = await administrator.send('updateVendor', { id: vendor.id, body: { name: 'APEX SIGNS' } });

    expect(response.body.code).toBe('duplicate_name');
  });

  test('an unused vendor can be deleted', async () => {
    const vendor = await createVendor(administrator);

    await administrator.call('deleteVendor', { id: vendor.id, body: {} });

    expect((await administrator.call('listVendors', {})).items).not.toContainEqual(vendor);
  });

  test.each<[string, (vendorId: string) => Promise<unknown>]>([
    ['has a site', (vendorId) => createSite(administrator, project, { vendorId })],
    ['has a member', (vendorId) => createMember(administrator, 'Vendor', { vendorId })],
    [
      'is in a scope',
      (vendorId) => createMember(administrator, 'Approver', { scopeType: 'vendor', scopeIds: [vendorId] }),
    ],
  ])('a vendor that %s cannot be deleted', async (_label, addReference) => {
    const vendor = await createVendor(administrator);
    await addReference(vendor.id);

    const response = await administrator.send('deleteVendor', { id: vendor.id, body: {} });

    expect(response.body.code).toBe('in_use');
  });
});
