import { expect, test } from 'vitest';

import type { EndpointInput } from '@/domain/api';
import { type Actor, createMember, createOrganisation, findRoleId } from '@/test/support/actors';
import { createCost, createProject, createSite, rejectSubmission, submitRecce } from '@/test/support/builders';
import { setUpServer } from '@/test/support/setUpServer';

const server = await setUpServer();
const administrator = await createOrganisation(server, { displayName: 'Asha Rao' });

async function listEntries(viewer: Actor, query: EndpointInput<'listAuditEntries', 'query'> = {}) {
  return (await viewer.call('listAuditEntries', { query })).items;
}

async function listActions(viewer: Actor, query?: EndpointInput<'listAuditEntries', 'query'>) {
  return (await listEntries(viewer, query)).map((entry) => entry.action);
}

test('records a change of access with its author and its old and new values in words', async () => {
  const member = await createMember(administrator, 'Field executive', { displayName: 'Mala Naik' });
  const roleId = await findRoleId(administrator, 'Approver');

  await administrator.call('updateMembership', {
    id: member.membershipId,
    body: { roleId, scopeType: 'region', scopeIds: ['North'] },
  });

  expect(await listEntries(administrator, { limit: 1 })).toMatchObject([
    {
      action: 'membership.update',
      userName: 'Asha Rao',
      stakeholderName: 'Mala Naik',
      oldValues: { roleName: 'Field executive', siteScope: 'All sites' },
      newValues: { roleName: 'Approver', siteScope: 'Sites in North' },
    },
  ]);
});

test('filters by project', async () => {
  const project = await createProject(administrator);
  await createProject(administrator);

  expect(await listActions(administrator, { projectId: project.id })).toEqual(['budget.change_cap', 'project.create']);
});

test('filters by person and action', async () => {
  const manager = await createMember(administrator, 'Project manager');
  const project = await createProject(manager);
  await createProject(administrator);

  const entries = await listEntries(administrator, { userId: manager.userId, action: 'project.create' });

  expect(entries).toMatchObject([{ targetId: project.id }]);
});

test.each([
  [{ from: '2020-03-01T10:00:00Z', to: '2020-03-01T10:00:00Z' }, 2],
  [{ from: '2020-03-01T10:00:01Z' }, 0],
  [{ to: '2020-03-01T15:29:59+05:30' }, 0],
])('the period %j holds %i of the entries made at 10:00 UTC', async (period, expectedCount) => {
  const { id: projectId } = await createProject(administrator);
  await server.pool.query("UPDATE audit_entries SET at = '2020-03-01T10:00:00Z' WHERE project_id = $1", [projectId]);

  expect(await listEntries(administrator, { projectId, ...period })).toHaveLength(expectedCount);
});

test('continues from its cursor between two entries of one transaction', async () => {
  const { id: projectId } = await createProject(administrator);
  const { nextCursor } = await administrator.call('listAuditEntries', { query: { projectId, limit: 1 } });

  expect(await listActions(administrator, { projectId, cursor: nextCursor ?? '' })).toEqual(['project.create']);
});

test('keeps the entries of a deleted site', async () => {
  const project = await createProject(administrator);
  const site = await createSite(administrator, project, { storeId: 'ST-101' });

  await administrator.call('deleteSite', { id: site.id, body: {} });

  expect(await listEntries(administrator, { projectId: project.id, limit: 2 })).toMatchObject([
    { action: 'site.delete', storeId: null, oldValues: { storeId: 'ST-101' } },
    { action: 'site.create' },
  ]);
});

test('keeps neither the name nor the address of a deleted account', async () => {
  const member = await createMember(administrator, 'Project manager', { displayName: 'Leela Menon' });
  await createProject(member);

  await member.call('deleteAccount', { body: {} });

  expect(JSON.stringify(await listEntries(administrator))).not.toMatch(new RegExp(`Leela|${member.email}`));
});

test('shows a reader without a budget right no cap and no cost', async () => {
  const project = await createProject(administrator);
  await createCost(administrator, project);
  const reader = await createMember(administrator, ['user.manage']);

  expect(await listActions(reader, { projectId: project.id })).toEqual(['project.create']);
});

test("shows a restricted reader none of other people's changes to stakeholders", async () => {
  const reader = await createMember(administrator, 'Administrator', { scopeType: 'region', scopeIds: ['North'] });

  expect(await listEntries(reader, { action: 'membership.create' })).toEqual([]);
});

test("a site's timeline lists each of its status changes, newest first", async () => {
  const surveyor = await createMember(administrator, 'Field executive');
  const site = await createSite(administrator, await createProject(administrator));
  await rejectSubmission(administrator, await submitRecce(surveyor, site));

  const timeline = await surveyor.call('listSiteTimeline', { id: site.id });

  expect(timeline.items.map((entry) => [entry.action, entry.newValues?.recceStatus])).toEqual([
    ['recce.return', 'draft'],
    ['recce.reject', 'rejected'],
    ['recce.submit', 'submitted'],
    ['recce.check_in', 'draft'],
    ['site.create', undefined],
  ]);
});
