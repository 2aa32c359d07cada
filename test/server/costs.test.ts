import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { createMember, createOrganisation } from '@/test/support/actors';
import {
  approveSubmission,
  buildCostBody,
  createCost,
  createProject,
  createSite,
  rejectSubmission,
  uploadDocument,
} from '@/test/support/builders';
import { setUpServer } from '@/test/support/setUpServer';

const server = await setUpServer();
const administrator = await createOrganisation(server);
const manager = await createMember(administrator, 'Project manager');

function createCappedProject() {
  return createProject(administrator, { costCap: '1000' });
}

function postCost(...costArguments: Parameters<typeof buildCostBody>) {
  return manager.send('createCost', { body: buildCostBody(...costArguments) });
}

async function getCommittedCost({ id }: { id: string }) {
  return (await administrator.call('getProject', { id })).committedCost;
}

describe('adding a cost', () => {
  test('accepts exactly 10 of 50 concurrent costs of 100 against a cap of 1000', async () => {
    const project = await createCappedProject();

    const responses = await Promise.all(Array.from({ length: 50 }, () => postCost(project, { amount: '100' })));

    expect(responses.filter((response) => response.statusCode < 300)).toHaveLength(10);
    expect(responses.filter((response) => response.statusCode === 422)).toHaveLength(40);
    expect(await getCommittedCost(project)).toBe('1000');
  });

  test('counts a repeated clientRef once, also when the cost filled the cap', async () => {
    const project = await createCappedProject();
    const fields = { amount: '1000', clientRef: randomUUID() };
    const firstResponse = await postCost(project, fields);

    const secondResponse = await postCost(project, fields);

    expect(secondResponse.body).toEqual(firstResponse.body);
    expect(await getCommittedCost(project)).toBe('1000');
  });

  test('refuses more decimals than the currency has', async () => {
    const project = await createProject(administrator, { currency: 'JPY' });

    const response = await postCost(project, { amount: '10.5' });

    expect(response.body).toMatchObject({ fieldErrors: { amount: 'JPY amounts have no decimals' } });
  });

  test('refuses a cost on a draft project', async () => {
    const project = await createProject(administrator, { status: 'draft' });

    expect((await postCost(project)).body).toMatchObject({ code: 'project_not_active' });
  });

  test("refuses another project's site", async () => {
    const site = await createSite(administrator, await createCappedProject());

    const response = await postCost(await createCappedProject(), { siteId: site.id });

    expect(response.statusCode).toBe(404);
  });

  test('refuses a cost without a site from a member with a site restriction', async () => {
    const regionalManager = await createMember(administrator, 'Project manager', {
      scopeType: 'region',
      scopeIds: ['North'],
    });

    const response = await regionalManager.send('createCost', { body: buildCostBody(await createCappedProject()) });

    expect(response.statusCode).toBe(403);
  });

  test('attaches a quote', async () => {
    const { documentRef, fileUrl } = await uploadDocument(manager);

    const cost = await createCost(manager, await createCappedProject(), { documentRef });

    expect(cost).toMatchObject({ documentUrl: fileUrl, documentName: 'quote.pdf' });
  });

  test('refuses a quote that someone else uploaded', async () => {
    const { documentRef } = await uploadDocument(administrator);

    const response = await postCost(await createCappedProject(), { documentRef });

    expect(response.body).toMatchObject({ code: 'photo_missing' });
  });
});

describe('releasing a cost', () => {
  async function createPendingCost() {
    const project = await createCappedProject();
    await createCost(manager, project, { amount: '200' });
    return { project, cost: await createCost(manager, project, { amount: '300' }) };
  }

  test('withdrawing releases the amount', async () => {
    const { project, cost } = await createPendingCost();

    await manager.call('withdrawCost', { id: cost.id, body: {} });

    expect(await getCommittedCost(project)).toBe('200');
  });

  test('withdrawing also withdraws the approval', async () => {
    const { cost } = await createPendingCost();

    await manager.call('withdrawCost', { id: cost.id, body: {} });

    expect(await manager.call('getApproval', { id: cost.approvalId })).toMatchObject({ status: 'withdrawn' });
  });

  test('only the submitter can withdraw', async () => {
    const { cost } = await createPendingCost();

    expect((await administrator.send('withdrawCost', { id: cost.id, body: {} })).statusCode).toBe(403);
  });

  test('an approved cost cannot be withdrawn', async () => {
    const { cost } = await createPendingCost();
    await approveSubmission(administrator, cost);

    expect((await manager.send('withdrawCost', { id: cost.id, body: {} })).body).toMatchObject({
      code: 'invalid_status',
    });
  });

  test('voiding an approved cost releases the amount', async () => {
    const { project, cost } = await createPendingCost();
    await approveSubmission(administrator, cost);

    await administrator.call('voidCost', { id: cost.id, body: { reason: 'Entered twice' } });

    expect(await getCommittedCost(project)).toBe('200');
  });

  test('a pending cost cannot be voided', async () => {
    const { cost } = await createPendingCost();

    const response = await administrator.send('voidCost', { id: cost.id, body: { reason: 'Entered twice' } });

    expect(response.body).toMatchObject({ code: 'invalid_status' });
  });

  test('a concurrent withdrawal and rejection release the amount once', async () => {
    const { project, cost } = await createPendingCost();

    const responses = await Promise.all([
      manager.send('withdrawCost', { id: cost.id, body: {} }),
      administrator.send('decideApproval', { id: cost.approvalId, body: { status: 'rejected', comment: 'Too dear' } }),
    ]);

    expect(responses.filter((response) => response.statusCode === 409)).toHaveLength(1);
    expect(await getCommittedCost(project)).toBe('200');
  });
});

describe('the 90% warning', () => {
  async function listWarnings(project: { id: string }, recipient = administrator) {
    const { items } = await recipient.call('listNotifications', {});
    return items.filter(({ kind, subjectPath }) => kind === 'cap_warning' && subjectPath.includes(project.id));
  }

  test('is sent once as spending reaches 90%', async () => {
    const project = await createCappedProject();

    for (const amount of ['899.99', '0.01', '50']) await createCost(manager, project, { amount });

    expect(await listWarnings(project)).toMatchObject([{ title: 'Fascia rollout has reached 90% of its cap' }]);
  });

  test('is sent again after spending has dropped below 90%', async () => {
    const project = await createCappedProject();
    await rejectSubmission(administrator, await createCost(manager, project, { amount: '900' }));

    await createCost(manager, project, { amount: '950' });

    expect(await listWarnings(project)).toHaveLength(2);
  });

  test('is sent when a lower cap causes it', async () => {
    const project = await createCappedProject();
    await createCost(manager, project, { amount: '450' });

    await manager.call('updateProject', { id: project.id, body: { costCap: '500' } });

    expect(await listWarnings(project)).toHaveLength(1);
  });

  test('is not sent to a member without budget.edit', async () => {
    const costApprover = await createMember(administrator, ['approve.cost']);
    const project = await createCappedProject();

    await createCost(manager, project, { amount: '900' });

    expect(await listWarnings(project, costApprover)).toEqual([]);
  });
});
