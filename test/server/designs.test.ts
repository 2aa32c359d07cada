import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { createMember, createOrganisation } from '@/test/support/actors';
import {
  approveSubmission,
  buildCheckInBody,
  createProject,
  createSite,
  rejectSubmission,
  submitDeployment,
  submitRecce,
  uploadDocument,
} from '@/test/support/builders';
import { setUpServer } from '@/test/support/setUpServer';

const server = await setUpServer();
const administrator = await createOrganisation(server);
const approver = await createMember(administrator, 'Approver', { displayName: 'Arun Kamath' });

type Identified = { id: string };

function getSite({ id }: Identified) {
  return administrator.call('getSite', { id });
}

/** Creates a site with an approved recce, in a project of its own. */
async function createApprovedSite({ requiresDesignApproval = false } = {}) {
  const site = await createSite(administrator, await createProject(administrator, { requiresDesignApproval }));
  await approveSubmission(approver, await submitRecce(administrator, site));
  return getSite(site);
}

async function buildDesignRequest({ id }: Identified, elementId?: string) {
  const { documentRef } = await uploadDocument(administrator);
  return { id, body: { documentRef, elementId } };
}

async function submitDesign(site: Identified, elementId?: string) {
  return administrator.call('submitDesign', await buildDesignRequest(site, elementId));
}

function setDesignRequirement({ projectId }: { projectId: string }, requiresDesignApproval: boolean) {
  return administrator.call('updateProject', { id: projectId, body: { requiresDesignApproval } });
}

function reopenRecce({ id }: Identified) {
  return approver.send('reopenRecce', { id, body: { reason: 'The fascia was rebuilt' } });
}

describe('a design', () => {
  test('is reviewed with the recce photos', async () => {
    const site = await createApprovedSite();
    const design = await submitDesign(site, site.elements[0]?.id);

    const approval = await approver.call('getApproval', { id: design.approvalId });

    expect(approval).toMatchObject({ targetType: 'design', design, elements: site.elements });
  });

  test('gets the next version after a rejection', async () => {
    const site = await createApprovedSite();
    await rejectSubmission(approver, await submitDesign(site), 'Old logo');

    await submitDesign(site);

    expect((await getSite(site)).designs).toMatchObject([
      { version: 2, status: 'pending' },
      { version: 1, status: 'rejected', comment: 'Old logo' },
    ]);
  });

  test("for an element does not continue the whole site's design", async () => {
    const site = await createApprovedSite();
    await rejectSubmission(approver, await submitDesign(site));

    const design = await submitDesign(site, site.elements[0]?.id);

    expect(await approver.call('getApproval', { id: design.approvalId })).toMatchObject({
      design: { version: 1 },
      earlierRejection: null,
    });
  });

  test('is refused while the previous version is pending', async () => {
    const site = await createApprovedSite();
    await submitDesign(site);

    const response = await administrator.send('submitDesign', await buildDesignRequest(site));

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'invalid_status' } });
  });

  test('is refused before the recce is approved', async () => {
    const site = await createSite(administrator, await createProject(administrator));

    const response = await administrator.send('submitDesign', await buildDesignRequest(site));

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'invalid_status' } });
  });

  test("is refused for an element that is not the site's", async () => {
    const site = await createApprovedSite();

    const response = await administrator.send('submitDesign', await buildDesignRequest(site, randomUUID()));

    expect(response).toMatchObject({ statusCode: 400, body: { fieldErrors: { elementId: expect.any(String) } } });
  });
});

describe('requiring design approval', () => {
  test('keeps deployment Blocked while no design is approved', async () => {
    const site = await createApprovedSite({ requiresDesignApproval: true });

    await rejectSubmission(approver, await submitDesign(site));

    expect(await getSite(site)).toMatchObject({ recceStatus: 'approved', deployStatus: 'blocked' });
  });

  test('opens deployment when a design is approved', async () => {
    const site = await createApprovedSite({ requiresDesignApproval: true });

    await approveSubmission(approver, await submitDesign(site));

    expect((await getSite(site)).deployStatus).toBe('pending');
  });

  test('blocks a pending deployment when turned on', async () => {
    const site = await createApprovedSite();

    await setDesignRequirement(site, true);

    expect((await getSite(site)).deployStatus).toBe('blocked');
  });

  test('audits each deployment that it blocks', async () => {
    const site = await createApprovedSite();

    await setDesignRequirement(site, true);

    const timeline = await administrator.call('listSiteTimeline', { id: site.id });
    expect(timeline.items[0]).toMatchObject({
      action: 'deploy.block',
      oldValues: { deployStatus: 'pending' },
      newValues: { deployStatus: 'blocked' },
    });
  });

  test('does not block a site that already has an approved design', async () => {
    const site = await createApprovedSite();
    await approveSubmission(approver, await submitDesign(site));

    await setDesignRequirement(site, true);

    expect((await getSite(site)).deployStatus).toBe('pending');
  });

  test('does not block a deployment that is under way', async () => {
    const site = await createApprovedSite();
    await administrator.call('createCheckIn', { body: buildCheckInBody(site, 'deploy') });

    await setDesignRequirement(site, true);

    expect((await getSite(site)).deployStatus).toBe('in_progress');
  });

  test('opens deployment when turned off', async () => {
    const site = await createApprovedSite({ requiresDesignApproval: true });

    await setDesignRequirement(site, false);

    expect((await getSite(site)).deployStatus).toBe('pending');
  });
});

describe('reopening a recce', () => {
  test('returns it to Draft under the reason and blocks deployment', async () => {
    const site = await createApprovedSite();

    await reopenRecce(site);

    expect(await getSite(site)).toMatchObject({
      recceStatus: 'draft',
      deployStatus: 'blocked',
      rejection: { kind: 'recce', comment: 'The fascia was rebuilt' },
    });
  });

  test('audits both status changes', async () => {
    const site = await createApprovedSite();

    await reopenRecce(site);

    const timeline = await administrator.call('listSiteTimeline', { id: site.id });
    expect(timeline.items.slice(0, 2).map((entry) => entry.action)).toEqual(['deploy.block', 'recce.reopen']);
  });

  test('is refused once a deployment has been submitted, even a rejected one', async () => {
    const site = await createApprovedSite();
    await rejectSubmission(approver, await submitDeployment(administrator, site));

    expect(await reopenRecce(site)).toMatchObject({ statusCode: 409, body: { code: 'invalid_status' } });
  });

  test('withdraws the pending designs', async () => {
    const site = await createApprovedSite();
    const design = await submitDesign(site);

    await reopenRecce(site);

    expect(await approver.call('getApproval', { id: design.approvalId })).toMatchObject({ status: 'withdrawn' });
  });

  test('makes the next recce wait for a design of its own', async () => {
    const site = await createApprovedSite({ requiresDesignApproval: true });
    await approveSubmission(approver, await submitDesign(site));
    await reopenRecce(site);

    await approveSubmission(approver, await submitRecce(administrator, site));

    expect(await getSite(site)).toMatchObject({ deployStatus: 'blocked', designs: [] });
  });

  test('shows its reason beside the next recce', async () => {
    const site = await createApprovedSite();
    await reopenRecce(site);

    const { approvalId } = await submitRecce(administrator, site);

    const { earlierRejection } = await approver.call('getApproval', { id: approvalId });
    expect(earlierRejection).toMatchObject({ comment: 'The fascia was rebuilt', decidedByName: 'Arun Kamath' });
  });
});
