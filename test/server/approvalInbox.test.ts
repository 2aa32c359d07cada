import { describe, expect, test } from 'vitest';

import type { EndpointInput } from '@/domain/api';
import { createMember, createOrganisation, type Actor } from '@/test/support/actors';
import {
  approveSubmission,
  createCost,
  createProject,
  createSite,
  rejectSubmission,
  submitDeployment,
  submitRecce,
} from '@/test/support/builders';
import { setUpServer } from '@/test/support/setUpServer';

const server = await setUpServer();
const administrator = await createOrganisation(server, { displayName: 'Asha Rao' });
const approver = await createMember(administrator, 'Approver', { displayName: 'Arun Kamath' });
const contractor = await createMember(administrator, ['recce.submit', 'deploy.submit', 'cost.add']);

/** A project with a recce in the North, a flagged recce in the South and a cost, submitted in that order. */
async function createInbox() {
  const project = await createProject(administrator, { costCap: '1000' });
  const site = await createSite(administrator, project, { region: 'North' });
  const recce = await submitRecce(contractor, site);
  const flaggedRecce = await submitRecce(contractor, await createSite(administrator, project, { region: 'South' }), {
    isMocked: true,
  });
  const cost = await createCost(contractor, project, { amount: '300' });
  return { projectId: project.id, site, recce, flaggedRecce, cost };
}

async function listApprovalIds(actor: Actor, query: EndpointInput<'listApprovals', 'query'>) {
  const { items } = await actor.call('listApprovals', { query });
  return items.map((approval) => approval.id);
}

function approveSelected(actor: Actor, ...submissions: { approvalId: string }[]) {
  return actor.call('approveSelected', { body: { approvalIds: submissions.map(({ approvalId }) => approvalId) } });
}

describe('the list', async () => {
  const { projectId, recce, flaggedRecce, cost } = await createInbox();

  test('pages through pending approvals, oldest first', async () => {
    const query = { projectId, status: 'pending', limit: 2 } as const;

    const firstPage = await administrator.call('listApprovals', { query });
    const lastIds = await listApprovalIds(administrator, { ...query, cursor: firstPage.nextCursor ?? undefined });

    expect(firstPage).toMatchObject({
      items: [{ id: recce.approvalId }, { id: flaggedRecce.approvalId }],
      totalCount: 3,
    });
    expect(lastIds).toEqual([cost.approvalId]);
  });

  test.each([
    [{ targetType: 'cost' }, [cost]],
    [{ region: ' south ' }, [flaggedRecce]],
    [{ isFlagged: 'true' }, [flaggedRecce]],
    [{ isFlagged: 'false' }, [recce, cost]],
  ] as const)('filters by %o', async (filter, expectedSubmissions) => {
    const ids = await listApprovalIds(administrator, { projectId, ...filter });

    expect(ids).toEqual(expectedSubmissions.map(({ approvalId }) => approvalId));
  });

  test('keeps the types that the caller decides', async () => {
    const manager = await createMember(administrator, 'Project manager');

    expect(await listApprovalIds(manager, { projectId, isReviewer: 'true' })).toEqual([cost.approvalId]);
  });

  test("offers only the regions within the caller's scope", async () => {
    const northViewer = await createMember(administrator, ['approve.deploy'], {
      scopeType: 'region',
      scopeIds: ['North'],
    });

    const { items } = await northViewer.call('listApprovalRegions', { query: { projectId } });

    expect(items).toEqual(['North']);
  });
});

test('decided approvals are listed by latest decision', async () => {
  const { projectId, recce, flaggedRecce } = await createInbox();
  await approveSubmission(approver, recce);
  await rejectSubmission(approver, flaggedRecce);

  const ids = await listApprovalIds(administrator, { projectId, status: 'decided' });

  expect(ids).toEqual([flaggedRecce.approvalId, recce.approvalId]);
});

test("a closed project's pending approvals leave the inbox and its badge", async () => {
  const badgesBefore = await approver.call('getBadges', {});
  const { projectId } = await createInbox();

  await administrator.call('updateProject', { id: projectId, body: { status: 'closed' } });

  expect(await listApprovalIds(approver, { projectId, status: 'pending' })).toEqual([]);
  expect(await approver.call('getBadges', {})).toEqual(badgesBefore);
});

describe('the evidence', () => {
  test('of a deployment has the recce photos and the after photos', async () => {
    const { site, recce } = await createInbox();
    await approveSubmission(approver, recce);
    const deployment = await submitDeployment(contractor, site);

    const approval = await approver.call('getApproval', { id: deployment.approvalId });

    expect(approval).toMatchObject({
      elements: [{ photos: [{ visitId: recce.id }] }],
      deployment: { installations: [{ photos: [{ visitId: deployment.id }] }] },
    });
  });

  test('of a resubmission has the earlier rejection', async () => {
    const { site, recce } = await createInbox();
    await rejectSubmission(approver, recce, 'Wrong fascia');
    const resubmission = await submitRecce(contractor, site);

    const { earlierRejection } = await approver.call('getApproval', { id: resubmission.approvalId });

    expect(earlierRejection).toMatchObject({
      comment: 'Wrong fascia',
      decidedByName: 'Arun Kamath',
      recce: { id: recce.id },
    });
  });

  test('of a rejected recce is not changed by its resubmission', async () => {
    const { site, recce } = await createInbox();
    await rejectSubmission(approver, recce);
    const rejectedApproval = await approver.call('getApproval', { id: recce.approvalId });

    await submitRecce(contractor, site);

    expect(await approver.call('getApproval', { id: recce.approvalId })).toEqual(rejectedApproval);
  });

  test('of a cost has the cap for a holder of a budget right', async () => {
    const { cost } = await createInbox();

    const approval = await administrator.call('getApproval', { id: cost.approvalId });

    expect(approval).toMatchObject({ cost: { amount: '300' }, budget: { costCap: '1000', committedCost: '300' } });
  });

  test('of a cost has no cap for a submitter without a budget right', async () => {
    const { cost } = await createInbox();

    const approval = await contractor.call('getApproval', { id: cost.approvalId });

    expect(approval).toMatchObject({ cost: { amount: '300' }, budget: null });
  });

  test('of an own submission names the others who hold the right and see the site', async () => {
    await createMember(administrator, 'Approver', {
      displayName: 'South Approver',
      scopeType: 'region',
      scopeIds: ['South'],
    });
    const site = await createSite(administrator, await createProject(administrator), { region: 'North' });
    const recce = await submitRecce(administrator, site);

    const approval = await administrator.call('getApproval', { id: recce.approvalId });

    expect(approval).toMatchObject({ restriction: 'own_submission', deciderNames: ['Arun Kamath'] });
  });
});

describe('approving a selection', () => {
  test('has the effects of a single decision on each item', async () => {
    const { projectId, site, recce, cost } = await createInbox();

    const result = await approveSelected(administrator, recce, cost);

    expect(result).toEqual({ approvedCount: 2, refusals: [] });
    expect(await administrator.call('getSite', { id: site.id })).toMatchObject({
      recceStatus: 'approved',
      deployStatus: 'pending',
    });
    expect(await administrator.call('listCosts', { id: projectId })).toMatchObject({ items: [{ status: 'approved' }] });
  });

  test('reports flagged, decided and own items, and approves the rest', async () => {
    const { projectId, recce, flaggedRecce, cost } = await createInbox();
    const ownCost = await createCost(administrator, { id: projectId });
    await rejectSubmission(approver, recce);

    const result = await approveSelected(administrator, flaggedRecce, recce, ownCost, cost);

    expect(result).toMatchObject({
      approvedCount: 1,
      refusals: [
        { approvalId: flaggedRecce.approvalId, code: 'invalid_status' },
        { approvalId: recce.approvalId, message: 'Already rejected by Arun Kamath.' },
        { approvalId: ownCost.approvalId, code: 'self_approval' },
      ],
    });
  });

  test('reports an item that the caller cannot see as not found', async () => {
    const { cost } = await createInbox();

    expect(await approveSelected(approver, cost)).toMatchObject({
      approvedCount: 0,
      refusals: [{ code: 'not_found' }],
    });
  });

  test('sends the submitter one notification', async () => {
    const { projectId, recce, cost } = await createInbox();

    await approveSelected(administrator, recce, cost);

    const { items } = await contractor.call('listNotifications', {});
    expect(items[0]).toMatchObject({
      title: '2 submissions approved',
      subjectPath: expect.stringContaining(projectId),
    });
  });
});
