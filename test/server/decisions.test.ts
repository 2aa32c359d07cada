import { describe, expect, test } from 'vitest';

import { createMember, createOrganisation } from '@/test/support/actors';
import {
  approveSubmission,
  createCost,
  createProject,
  createSite,
  createVendor,
  getPointAtDistance,
  rejectSubmission,
  SITE_LOCATION,
  submitDeployment,
  submitRecce,
} from '@/test/support/builders';
import { setUpServer } from '@/test/support/setUpServer';

const server = await setUpServer();
const administrator = await createOrganisation(server);
const approver = await createMember(administrator, 'Approver', { displayName: 'Arun Kamath' });
const surveyor = await createMember(administrator, 'Field executive', { displayName: 'Mala Naik' });
const project = await createProject(administrator);

const DISTANT_CHECK_IN = { checkInPoint: getPointAtDistance(350), distanceReason: 'The entrance has moved' };

async function createSurveyedSite(siteFields = {}, recceFields = {}) {
  const site = await createSite(administrator, project, siteFields);
  return { site, recce: await submitRecce(surveyor, site, recceFields) };
}

function getSite({ id }: { id: string }) {
  return administrator.call('getSite', { id });
}

async function listTimeline({ id }: { id: string }) {
  const { items } = await administrator.call('listSiteTimeline', { id });
  return items;
}

describe('rejecting', () => {
  test('a deployment returns it to In progress', async () => {
    const { site, recce } = await createSurveyedSite();
    await approveSubmission(approver, recce);

    await rejectSubmission(approver, await submitDeployment(surveyor, site));

    expect(await getSite(site)).toMatchObject({ deployStatus: 'in_progress', rejection: { kind: 'deploy' } });
  });

  test('audits both status changes', async () => {
    const { site, recce } = await createSurveyedSite();

    await rejectSubmission(approver, recce);

    expect((await listTimeline(site)).slice(0, 2)).toMatchObject([
      { action: 'recce.return', oldValues: { recceStatus: 'rejected' }, newValues: { recceStatus: 'draft' } },
      { action: 'recce.reject', oldValues: { recceStatus: 'submitted' }, newValues: { recceStatus: 'rejected' } },
    ]);
  });

  test('is refused when the comment has under 5 characters after trimming', async () => {
    const { recce } = await createSurveyedSite();

    const response = await approver.send('decideApproval', {
      id: recce.approvalId,
      body: { status: 'rejected', comment: '  blur  ' },
    });

    expect(response).toMatchObject({
      statusCode: 400,
      body: { fieldErrors: { comment: expect.stringContaining('at least 5') } },
    });
  });
});

describe('who decides', () => {
  test.each(['approved', 'rejected'] as const)('an own submission cannot be %s', async (status) => {
    const recce = await submitRecce(administrator, await createSite(administrator, project));

    const response = await administrator.send('decideApproval', {
      id: recce.approvalId,
      body: { status, comment: 'My own work' },
    });

    expect(response).toMatchObject({ statusCode: 403, body: { code: 'self_approval' } });
  });

  test("a submission by one's own vendor cannot be decided", async () => {
    const { id: vendorId } = await createVendor(administrator);
    const installer = await createMember(administrator, 'Vendor', { vendorId });
    const colleague = await createMember(administrator, ['approve.cost'], { vendorId });
    const site = await createSite(administrator, project, { vendorId });
    const cost = await createCost(installer, project, { siteId: site.id });

    const response = await colleague.send('decideApproval', { id: cost.approvalId, body: { status: 'approved' } });

    expect(response).toMatchObject({ statusCode: 403, body: { code: 'self_approval' } });
  });

  test('the right to approve another type is not enough', async () => {
    const costApprover = await createMember(administrator, ['approve.cost']);
    const { recce } = await createSurveyedSite();

    const response = await costApprover.send('decideApproval', { id: recce.approvalId, body: { status: 'approved' } });

    expect(response).toMatchObject({ statusCode: 403, body: { code: 'forbidden' } });
  });

  test('nobody decides in a closed project', async () => {
    const closedProject = await createProject(administrator);
    const recce = await submitRecce(surveyor, await createSite(administrator, closedProject));
    await administrator.call('updateProject', { id: closedProject.id, body: { status: 'closed' } });

    const response = await approver.send('decideApproval', { id: recce.approvalId, body: { status: 'approved' } });

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'project_not_active' } });
  });
});

describe('the first decision wins', () => {
  test('a second approver is told who decided, and nothing changes', async () => {
    const { site, recce } = await createSurveyedSite();
    await approveSubmission(approver, recce);
    const approvedSite = await getSite(site);

    const response = await administrator.send('decideApproval', {
      id: recce.approvalId,
      body: { status: 'rejected', comment: 'Too late' },
    });

    expect(response).toMatchObject({
      statusCode: 409,
      body: { code: 'already_decided', message: 'Already approved by Arun Kamath.' },
    });
    expect(await getSite(site)).toEqual(approvedSite);
  });

  test('two concurrent decisions have one winner', async () => {
    const { site, recce } = await createSurveyedSite();

    const [approval, rejection] = await Promise.all([
      approver.send('decideApproval', { id: recce.approvalId, body: { status: 'approved' } }),
      administrator.send('decideApproval', { id: recce.approvalId, body: { status: 'rejected', comment: 'Blurry' } }),
    ]);

    const { recceStatus } = await getSite(site);
    expect([
      [200, 409, 'approved'],
      [409, 200, 'draft'],
    ]).toContainEqual([approval.statusCode, rejection.statusCode, recceStatus]);
  });

  test('concurrent rejections of a cost release its amount once', async () => {
    const manager = await createMember(administrator, 'Project manager');
    const costedProject = await createProject(administrator);
    await createCost(manager, costedProject, { amount: '900' });
    const { approvalId } = await createCost(manager, costedProject, { amount: '300' });
    const request = { id: approvalId, body: { status: 'rejected', comment: 'Too high' } } as const;

    const responses = await Promise.all([1, 2, 3].map(() => administrator.send('decideApproval', request)));

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409, 409]);
    expect(await administrator.call('getProject', { id: costedProject.id })).toMatchObject({ committedCost: '900' });
  });
});

describe('the pin', () => {
  test('is set by approving the recce of a site without one', async () => {
    const { site, recce } = await createSurveyedSite({ location: null });

    await approveSubmission(approver, recce);

    expect((await getSite(site)).location).toEqual(recce.checkInPoint);
  });

  test('is not set by a check-in at 0,0', async () => {
    const { site, recce } = await createSurveyedSite(
      { location: null },
      { checkInPoint: { latitude: 0, longitude: 0 } },
    );

    await approveSubmission(approver, recce);

    expect((await getSite(site)).location).toBeNull();
  });

  test('is not set by a rejected recce', async () => {
    const { site, recce } = await createSurveyedSite({ location: null });

    await rejectSubmission(approver, recce);

    expect((await getSite(site)).location).toBeNull();
  });

  test('stays where it is when a distant check-in is approved', async () => {
    const { site, recce } = await createSurveyedSite({}, DISTANT_CHECK_IN);

    await approveSubmission(approver, recce);

    expect((await getSite(site)).location).toEqual(SITE_LOCATION);
  });

  test('moves to a distant check-in on request', async () => {
    const { site, recce } = await createSurveyedSite({}, DISTANT_CHECK_IN);

    await approver.call('decideApproval', { id: recce.approvalId, body: { status: 'approved', movePin: true } });

    expect((await getSite(site)).location).toEqual(recce.checkInPoint);
  });

  test('has its move audited', async () => {
    const { site, recce } = await createSurveyedSite({ location: null });

    await approveSubmission(approver, recce);

    expect((await listTimeline(site))[0]).toMatchObject({
      action: 'site.move_pin',
      oldValues: { location: null },
      newValues: { location: recce.checkInPoint },
    });
  });

  test('cannot be moved to a check-in within 200 m', async () => {
    const { recce } = await createSurveyedSite();

    const response = await approver.send('decideApproval', {
      id: recce.approvalId,
      body: { status: 'approved', movePin: true },
    });

    expect(response.statusCode).toBe(400);
  });
});
