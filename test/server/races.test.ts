import { expect, test } from 'vitest';

import { endpoints } from '@/domain/api';
import { requireRecord } from '@/domain/errors';
import { findMembers } from '@/server/access/member';
import { runInTransaction, type Transaction } from '@/server/database/transaction';
import { reopenRecce } from '@/server/features/approvals/reopening';
import { createCost } from '@/server/features/costs/service';
import { updateProject } from '@/server/features/projects/service';
import { deleteSite, updateSite } from '@/server/features/sites/service';
import { deleteVendor } from '@/server/features/vendors/service';
import { submitVisit } from '@/server/features/visits/service';
import { createMember, createOrganisation } from '@/test/support/actors';
import { waitForBlockedQuery } from '@/test/support/blockedQuery';
import {
  approveSubmission,
  buildCostBody,
  buildDeploymentBody,
  buildRecceBody,
  createProject,
  createSite,
  createVendor,
  submitRecce,
  uploadPhoto,
} from '@/test/support/builders';
import { createUniqueJpeg } from '@/test/support/sampleFiles';
import { setUpServer } from '@/test/support/setUpServer';

const server = await setUpServer();
const administrator = await createOrganisation(server);
const surveyor = await createMember(administrator, 'Field executive');
const members = await findMembers(server.pool, administrator.orgId, [administrator.userId]);
const member = requireRecord(members[0], 'member');

/** Runs `firstWrite`, and commits it only once the request of `sendSecondWrite` waits for one of its locks. */
async function overlapWrites<Response>(
  firstWrite: (transaction: Transaction) => Promise<unknown>,
  sendSecondWrite: () => Promise<Response>,
): Promise<Response> {
  const { pendingResponse } = await runInTransaction(server.pool, async (transaction) => {
    await firstWrite(transaction);
    const pendingResponse = sendSecondWrite();
    await waitForBlockedQuery(server.pool);
    return { pendingResponse };
  });
  return pendingResponse;
}

async function createSiteInNewProject() {
  return createSite(administrator, await createProject(administrator));
}

test('refuses a visit while its project is being closed', async () => {
  const site = await createSiteInNewProject();
  const body = await buildRecceBody(surveyor, site);

  const response = await overlapWrites(
    (transaction) => updateProject(transaction, member, site.projectId, { status: 'closed' }),
    () => surveyor.send('submitVisit', { body }),
  );

  expect(response.body.code).toBe('project_not_active');
});

test('refuses a decision while its project is being closed', async () => {
  const site = await createSiteInNewProject();
  const { approvalId } = await submitRecce(surveyor, site);

  const response = await overlapWrites(
    (transaction) => updateProject(transaction, member, site.projectId, { status: 'closed' }),
    () => administrator.send('decideApproval', { id: approvalId, body: { status: 'approved' } }),
  );

  expect(response.body.code).toBe('project_not_active');
});

test('refuses a visit while its site is being reassigned', async () => {
  const site = await createSiteInNewProject();
  const body = await buildRecceBody(surveyor, site);

  const response = await overlapWrites(
    (transaction) => updateSite(transaction, member, site.id, { assigneeId: administrator.userId }),
    () => surveyor.send('submitVisit', { body }),
  );

  expect(response.body.code).toBe('site_not_assigned');
});

test('refuses a deployment while its recce is being reopened', async () => {
  const site = await createSiteInNewProject();
  await approveSubmission(administrator, await submitRecce(surveyor, site));
  const body = await buildDeploymentBody(surveyor, site);

  const response = await overlapWrites(
    (transaction) => reopenRecce(transaction, member, site.id, 'The fascia was rebuilt'),
    () => surveyor.send('submitVisit', { body }),
  );

  expect(response.body.code).toBe('invalid_status');
});

test('flags an image that is being submitted for another site', async () => {
  const image = createUniqueJpeg();
  async function buildRecceWithImage() {
    const photos = [await uploadPhoto(administrator, image)];
    const elements = [{ type: 'Vinyl', widthCm: 300, heightCm: 90, qty: 1, photos }];
    return buildRecceBody(administrator, await createSiteInNewProject(), { elements });
  }
  const firstInput = endpoints.submitVisit.body.parse(await buildRecceWithImage());
  const body = await buildRecceWithImage();

  const { approvalId } = await overlapWrites(
    (transaction) => submitVisit(transaction, member, firstInput),
    () => administrator.call('submitVisit', { body }),
  );

  expect(await administrator.call('getApproval', { id: String(approvalId) })).toMatchObject({
    flags: ['reused_photo'],
  });
});

test('checks a cost against a cap that is being lowered', async () => {
  const project = await createProject(administrator, { costCap: '1000' });

  const response = await overlapWrites(
    (transaction) => updateProject(transaction, member, project.id, { costCap: '500' }),
    () => administrator.send('createCost', { body: buildCostBody(project, { amount: '600' }) }),
  );

  expect(response.body.message).toBe('Exceeds project cap by 100');
});

test('checks a lower cap against a cost that is being added', async () => {
  const project = await createProject(administrator, { costCap: '1000' });

  const response = await overlapWrites(
    (transaction) => createCost(transaction, member, buildCostBody(project, { amount: '600' })),
    () => administrator.send('updateProject', { id: project.id, body: { costCap: '500' } }),
  );

  expect(response.body.code).toBe('cap_below_committed');
});

test('refuses a cost while its site is being deleted', async () => {
  const { id: siteId, projectId } = await createSiteInNewProject();

  const response = await overlapWrites(
    (transaction) => deleteSite(transaction, member, siteId),
    () => administrator.send('createCost', { body: buildCostBody({ id: projectId }, { siteId }) }),
  );

  expect(response.body.code).toBe('not_found');
});

test('keeps a site while a cost is being added to it', async () => {
  const { id: siteId, projectId } = await createSiteInNewProject();

  const response = await overlapWrites(
    (transaction) => createCost(transaction, member, buildCostBody({ id: projectId }, { siteId })),
    () => administrator.send('deleteSite', { id: siteId, body: {} }),
  );

  expect(response.body.code).toBe('in_use');
});

test('refuses an assignment while its vendor is being deleted', async () => {
  const site = await createSiteInNewProject();
  const { id: vendorId } = await createVendor(administrator);

  const response = await overlapWrites(
    (transaction) => deleteVendor(transaction, member, vendorId),
    () => administrator.send('updateSite', { id: site.id, body: { vendorId } }),
  );

  expect(response.body.code).toBe('not_found');
});
