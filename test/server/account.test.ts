import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { createMember, createOrganisation, signIn } from '@/test/support/actors';
import { approveSubmission, createProject, createSite, submitDeployment, submitRecce } from '@/test/support/builders';
import { setUpServer } from '@/test/support/setUpServer';

const CREATOR_EMAIL = 'owner@example.com';
const server = await setUpServer({ environment: { ORG_CREATOR_EMAILS: CREATOR_EMAIL } });
const administrator = await createOrganisation(server, { email: CREATOR_EMAIL });
const project = await createProject(administrator);

test('changes only the profile fields that are sent', async () => {
  const user = await signIn(server);
  await user.call('updateProfile', { body: { displayName: 'Mala Shah' } });

  const profile = await user.call('updateProfile', { body: { isEmailEnabled: false } });

  expect(profile).toMatchObject({ displayName: 'Mala Shah', isEmailEnabled: false });
});

test('offers to create an organisation only to the addresses in ORG_CREATOR_EMAILS', async () => {
  const otherUser = await signIn(server);

  const profiles = [await administrator.call('getProfile', {}), await otherUser.call('getProfile', {})];

  expect(profiles.map((profile) => profile.canCreateOrganisation)).toEqual([true, false]);
});

test("omits a deactivated membership from the user's list", async () => {
  const member = await createMember(administrator, 'Approver');

  await administrator.call('updateMembership', { id: member.membershipId, body: { active: false } });

  expect((await member.call('listOwnMemberships', {})).items).toEqual([]);
});

test("pages through the user's memberships by organisation name", async () => {
  await createOrganisation(server, { email: CREATOR_EMAIL, name: 'Apex Signs' });
  const { nextCursor } = await administrator.call('listOwnMemberships', { query: { limit: 1 } });

  const lastPage = await administrator.call('listOwnMemberships', { query: { cursor: nextCursor ?? '' } });

  expect(lastPage).toMatchObject({ items: [{ orgId: administrator.orgId }], nextCursor: null });
});

describe('deleting an account', async () => {
  const surveyor = await createMember(administrator, ['recce.submit', 'deploy.submit', 'approve.recce'], {
    displayName: 'Kiran Desai',
    clientRef: randomUUID(),
  });
  const completedSite = await createSite(administrator, project, {
    assigneeId: surveyor.userId,
    clientRef: randomUUID(),
  });
  await approveSubmission(surveyor, await submitRecce(administrator, completedSite));
  await approveSubmission(administrator, await submitDeployment(surveyor, completedSite));
  const site = await createSite(administrator, project);
  await administrator.call('assignSites', {
    id: project.id,
    body: { siteIds: [site.id], assigneeId: surveyor.userId },
  });
  await submitRecce(surveyor, site);
  await surveyor.call('deleteAccount', { body: {} });

  test('ends its sessions', async () => {
    expect((await surveyor.send('getProfile', {})).statusCode).toBe(401);
  });

  test('removes the name, the address and the last location', async () => {
    const { rows } = await server.pool.query('SELECT * FROM users WHERE id = $1', [surveyor.userId]);

    expect(rows).toMatchObject([{ email: null, display_name: null, last_latitude: null, last_longitude: null }]);
  });

  test('removes the name from the audit log', async () => {
    const { items } = await administrator.call('listAuditEntries', { query: { action: 'site.assign' } });

    expect(items.at(-1)?.newValues).toEqual({ assigneeName: 'Deleted user' });
  });

  test("removes the name from other members' notifications", async () => {
    const { items } = await administrator.call('listNotifications', {});

    expect(items.map(({ body }) => body)).toEqual(['Deleted user approved your recce for Connaught Place.']);
  });

  test.each([
    ['name', 'Kiran Desai'],
    ['address', surveyor.email],
  ])('leaves the %s in no table', async (_, text) => {
    const { rows } = await server.pool.query(
      `WITH tables AS MATERIALIZED (SELECT tablename FROM pg_tables WHERE schemaname = 'public')
      SELECT tablename FROM tables WHERE strpos(table_to_xml(tablename::regclass, FALSE, FALSE, '')::text, $1) > 0`,
      [text],
    );

    expect(rows).toEqual([]);
  });

  test('unassigns an unfinished site', async () => {
    expect(await administrator.call('getSite', { id: site.id })).toMatchObject({ assigneeId: null });
  });

  test('keeps the assignment of a completed site', async () => {
    expect(await administrator.call('getSite', { id: completedSite.id })).toMatchObject({
      assigneeName: 'Deleted user',
    });
  });

  test('keeps the submitted evidence', async () => {
    const { recce, elements } = await administrator.call('getSite', { id: site.id });

    expect(recce?.userName).toBe('Deleted user');
    expect(elements[0]?.photos).toHaveLength(1);
  });

  test('lets the address sign in again as a new user', async () => {
    const newUser = await signIn(server, surveyor.email);

    expect(newUser.userId).not.toBe(surveyor.userId);
  });

  test('is refused for the last administrator', async () => {
    const response = await administrator.send('deleteAccount', { body: {} });

    expect(response.body.code).toBe('last_administrator');
  });
});
