import { describe, expect, test } from 'vitest';

import type { EndpointInput } from '@/domain/api';
import { type Actor, createMember, createOrganisation, createUniqueEmail, findRoleId } from '@/test/support/actors';
import { buildCheckInBody, createProject, createSite, createVendor } from '@/test/support/builders';
import { setUpServer } from '@/test/support/setUpServer';

type InviteFields = Partial<EndpointInput<'createInvite', 'body'>>;

const server = await setUpServer();

async function buildInviteBody(
  inviter: Actor,
  fields: InviteFields = {},
): Promise<EndpointInput<'createInvite', 'body'>> {
  return {
    email: createUniqueEmail(),
    roleId: await findRoleId(inviter, 'Approver'),
    scopeType: 'all',
    ...fields,
  };
}

async function sendInvite(inviter: Actor, fields?: InviteFields) {
  return inviter.send('createInvite', { body: await buildInviteBody(inviter, fields) });
}

describe('invitations', async () => {
  const administrator = await createOrganisation(server, { name: 'Nightjar' });
  const outsider = await createOrganisation(server, { displayName: 'Mala Naik' });
  const foreignProject = await createProject(outsider);
  const foreignSite = await createSite(outsider, foreignProject);
  const foreignVendor = await createVendor(outsider);

  test("an invitation e-mails the app's address", async () => {
    const { body: membership } = await sendInvite(administrator);

    await server.runJobs();

    expect(server.mailer.listMails(membership.email)).toMatchObject([
      { subject: 'You are invited to Nightjar on Frontage', text: expect.stringContaining(server.config.publicUrl) },
    ]);
  });

  test('an invitation can be sent again', async () => {
    const { body: membership } = await sendInvite(administrator);

    await administrator.call('resendInvite', { id: membership.id, body: {} });
    await server.runJobs();

    expect(server.mailer.listMails(membership.email)).toHaveLength(2);
  });

  test('a member cannot be invited again, in any letter case', async () => {
    const response = await sendInvite(administrator, { email: administrator.email.toUpperCase() });

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'already_member' } });
  });

  test('an invitation does not rename an existing user', async () => {
    await sendInvite(administrator, { email: outsider.email, displayName: 'Someone else' });

    expect(await outsider.call('getProfile', {})).toMatchObject({ displayName: 'Mala Naik' });
  });

  test('a batch skips existing members and repeated addresses', async () => {
    const { email, ...access } = await buildInviteBody(administrator);

    const result = await administrator.call('createInviteBatch', {
      body: { ...access, emails: [email, administrator.email, email, createUniqueEmail()] },
    });

    expect(result).toEqual({ invitedCount: 2, skippedEmails: [administrator.email] });
  });

  test.each<[string, InviteFields]>([
    ['no regions', { scopeType: 'region', scopeIds: [] }],
    ['a store ID in place of a site ID', { scopeType: 'sites', scopeIds: ['ST-101'] }],
    ['all sites and a region', { scopeType: 'all', scopeIds: ['North'] }],
  ])('a scope with %s is invalid', async (_label, scope) => {
    const response = await sendInvite(administrator, scope);

    expect(response).toMatchObject({ statusCode: 400, body: { fieldErrors: { scopeIds: expect.any(String) } } });
  });

  test.each<[string, InviteFields]>([
    ['project', { projectIds: [foreignProject.id] }],
    ['site', { scopeType: 'sites', scopeIds: [foreignSite.id] }],
    ['vendor', { scopeType: 'vendor', scopeIds: [foreignVendor.id] }],
    ['employer', { vendorId: foreignVendor.id }],
  ])("another organisation's %s is not found", async (_label, scope) => {
    expect(await sendInvite(administrator, scope)).toMatchObject({ statusCode: 404 });
  });
});

describe('changing access', async () => {
  const administrator = await createOrganisation(server);

  function setActive(member: Actor, active: boolean) {
    return administrator.call('updateMembership', { id: member.membershipId, body: { active } });
  }

  test('deactivation refuses the next request', async () => {
    const member = await createMember(administrator, 'Approver');

    await setActive(member, false);

    expect(await member.send('listProjects', {})).toMatchObject({ statusCode: 403 });
  });

  test('reactivation restores access without a new sign-in', async () => {
    const member = await createMember(administrator, 'Approver');
    await setActive(member, false);

    await setActive(member, true);

    expect(await member.send('listProjects', {})).toMatchObject({ statusCode: 200 });
  });

  test('a scope that lists a deleted site can still be changed', async () => {
    const site = await createSite(administrator, await createProject(administrator));
    const member = await createMember(administrator, 'Approver', { scopeType: 'sites', scopeIds: [site.id] });
    await administrator.call('deleteSite', { id: site.id, body: {} });

    const response = await administrator.send('updateMembership', {
      id: member.membershipId,
      body: { projectIds: [site.projectId] },
    });

    expect(response.statusCode).toBe(200);
  });

  test('a change keeps the restrictions that it does not name', async () => {
    const restrictions = {
      projectIds: [(await createProject(administrator)).id],
      vendorId: (await createVendor(administrator)).id,
    };
    const member = await createMember(administrator, 'Vendor', {
      ...restrictions,
      scopeType: 'region',
      scopeIds: ['North'],
    });

    const membership = await administrator.call('updateMembership', {
      id: member.membershipId,
      body: { scopeType: 'all' },
    });

    expect(membership).toMatchObject({ ...restrictions, roleName: 'Vendor', scopeType: 'all', scopeIds: [] });
  });
});

describe('the stakeholder list', async () => {
  const administrator = await createOrganisation(server, { displayName: 'Asha Rao' });
  const project = await createProject(administrator, { name: 'Fascia rollout' });
  const vendor = await createVendor(administrator, { name: 'Apex Signs' });
  const site = await createSite(administrator, project, { storeId: 'ST-101', vendorId: vendor.id });
  const surveyor = await createMember(administrator, 'Field executive', {
    displayName: 'Mala Naik',
    email: 'survey@example.org',
  });
  const vendorManager = await createMember(administrator, ['user.manage'], {
    displayName: 'Vikram Shah',
    vendorId: vendor.id,
  });
  await sendInvite(administrator, {
    displayName: 'irfan Sayed',
    scopeType: 'sites',
    scopeIds: [site.id],
    projectIds: [project.id],
    vendorId: vendor.id,
  });
  await vendorManager.call('listProjects', {});
  const checkIn = await surveyor.call('createCheckIn', { body: buildCheckInBody(site, 'recce') });

  async function listNames(viewer: Actor, query: EndpointInput<'listMemberships', 'query'> = {}) {
    const { items } = await viewer.call('listMemberships', { query });
    return items.map((membership) => membership.displayName);
  }

  test('continues by name from its cursor', async () => {
    const { nextCursor } = await administrator.call('listMemberships', { query: { limit: 2 } });

    expect(await listNames(administrator, { cursor: nextCursor ?? '' })).toEqual(['Mala Naik', 'Vikram Shah']);
  });

  test.each([
    ['name', 'NAIK', ['Mala Naik']],
    ['address', 'example.org', ['Mala Naik']],
    ['vendor', 'apex', ['irfan Sayed', 'Vikram Shah']],
  ])('is searched by %s', async (_label, search, expectedNames) => {
    expect(await listNames(administrator, { search })).toEqual(expectedNames);
  });

  test('shows a person as invited until they open the organisation', async () => {
    expect(await listNames(administrator, { status: 'invited' })).toEqual(['irfan Sayed']);
  });

  test("names each scope's projects, sites and vendor", async () => {
    const { items } = await administrator.call('listMemberships', { query: { search: 'irfan' } });

    expect(items).toMatchObject([
      { projectNames: ['Fascia rollout'], scopeNames: ['ST-101'], vendorName: 'Apex Signs' },
    ]);
  });

  test("shows a vendor's manager only that vendor's people", async () => {
    expect(await listNames(vendorManager)).toEqual(['irfan Sayed', 'Vikram Shah']);
  });

  test('shows the last check-in', async () => {
    const { lastCheckIn } = await administrator.call('getMembership', { id: surveyor.membershipId });

    expect(lastCheckIn).toMatchObject({ at: checkIn.checkInAt, storeId: 'ST-101' });
  });

  test("shows none of a person's activity in another organisation", async () => {
    const otherAdministrator = await createOrganisation(server);

    const { body: membership } = await sendInvite(otherAdministrator, { email: surveyor.email });

    expect(membership).toMatchObject({ status: 'invited', lastSeenAt: null, lastCheckIn: null });
  });
});

test('the scope options count the spellings of one region together', async () => {
  const administrator = await createOrganisation(server);
  const project = await createProject(administrator);
  await Promise.all(['North', 'north', 'South'].map((region) => createSite(administrator, project, { region })));

  const { siteGroups } = await administrator.call('getScopeOptions', {});

  expect(siteGroups).toMatchObject([
    { region: 'North', siteCount: 2 },
    { region: 'South', siteCount: 1 },
  ]);
});
