import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import type { AuditEntry } from '@/domain/api/audit';
import type { Site } from '@/domain/api/sites';
import { createMember, createOrganisation } from '@/test/support/actors';
import {
  buildCheckInBody,
  buildCostBody,
  buildDeploymentBody,
  buildRecceBody,
  createProject,
  createSite,
  uploadDocument,
} from '@/test/support/builders';
import { setUpServer } from '@/test/support/setUpServer';

const server = await setUpServer();
const approver = await createOrganisation(server);
const submitter = await createMember(approver, 'Administrator');

type StatusField = 'recceStatus' | 'deployStatus' | 'status';

const LEGAL_TRANSITIONS: Record<StatusField, Record<string, string[]>> = {
  recceStatus: {
    not_started: ['draft'],
    draft: ['submitted'],
    submitted: ['approved', 'rejected'],
    rejected: ['draft'],
    approved: ['draft'],
  },
  deployStatus: {
    blocked: ['pending'],
    pending: ['in_progress', 'blocked'],
    in_progress: ['submitted', 'blocked'],
    submitted: ['completed', 'rejected'],
    rejected: ['in_progress'],
  },
  status: { pending: ['approved', 'rejected', 'withdrawn'], approved: ['voided'] },
};

/** `value` is a random integer, from which the operation derives its amount or its target. */
type Operation = (site: Site, value: number) => Promise<{ statusCode: number } | undefined>;

function toAmount(value: number): string {
  return Big(value).div(100).toFixed();
}

async function listCosts({ projectId }: Site) {
  return (await approver.call('listCosts', { id: projectId, query: { limit: 200 } })).items;
}

async function pickCost(site: Site, value: number) {
  const costs = await listCosts(site);
  return costs[value % costs.length];
}

async function decidePending({ projectId }: Site, value: number, status: 'approved' | 'rejected') {
  const { items } = await approver.call('listApprovals', { query: { projectId, status: 'pending' } });
  const approval = items[value % items.length];
  return approval && approver.send('decideApproval', { id: approval.id, body: { status, comment: 'Reviewed' } });
}

const OPERATIONS = {
  approve: (site, value) => decidePending(site, value, 'approved'),
  reject: (site, value) => decidePending(site, value, 'rejected'),
  addCost: (site, value) =>
    submitter.send('createCost', { body: buildCostBody({ id: site.projectId }, { amount: toAmount(value) }) }),
  changeCap: (site, value) =>
    approver.send('updateProject', { id: site.projectId, body: { costCap: toAmount(value * 3) } }),
  async withdrawCost(site, value) {
    const cost = await pickCost(site, value);
    return cost && submitter.send('withdrawCost', { id: cost.id, body: {} });
  },
  async voidCost(site, value) {
    const cost = await pickCost(site, value);
    return cost && approver.send('voidCost', { id: cost.id, body: { reason: 'Mistyped' } });
  },
  checkIn: (site, value) =>
    submitter.send('createCheckIn', { body: buildCheckInBody(site, value % 2 === 0 ? 'recce' : 'deploy') }),
  submitRecce: async (site) => submitter.send('submitVisit', { body: await buildRecceBody(submitter, site) }),
  submitDeployment: async (site) => submitter.send('submitVisit', { body: await buildDeploymentBody(submitter, site) }),
  submitDesign: async (site) => submitter.send('submitDesign', { id: site.id, body: await uploadDocument(submitter) }),
  reopenRecce: (site) => approver.send('reopenRecce', { id: site.id, body: { reason: 'Measure again' } }),
  setDesignRequirement: (site, value) =>
    approver.send('updateProject', { id: site.projectId, body: { requiresDesignApproval: value % 3 === 0 } }),
} satisfies Record<string, Operation>;

type OperationName = keyof typeof OPERATIONS;

const COST_OPERATIONS: OperationName[] = [
  'addCost',
  'addCost',
  'addCost',
  'approve',
  'reject',
  'withdrawCost',
  'voidCost',
  'changeCap',
];
// A repeated name is drawn more often, so that many runs reach a completed deployment.
const SITE_OPERATIONS: OperationName[] = [
  'checkIn',
  'submitRecce',
  'submitRecce',
  'submitDeployment',
  'submitDeployment',
  'submitDesign',
  'approve',
  'approve',
  'reject',
  'reopenRecce',
  'setDesignRequirement',
];

/** Runs random sequences of batches, each on a new site. The operations of one batch run concurrently. */
async function checkProperty(
  operationNames: OperationName[],
  batchCount: number,
  checkSite: (site: Site) => Promise<void>,
): Promise<void> {
  const step = fc.record({ name: fc.constantFrom(...operationNames), value: fc.integer({ min: 1, max: 60_000 }) });
  const batches = fc.array(fc.array(step, { minLength: 1, maxLength: 3 }), {
    minLength: batchCount,
    maxLength: batchCount,
  });

  const property = fc.asyncProperty(batches, async (sequence) => {
    const site = await createSite(approver, await createProject(approver, { costCap: '1000' }));
    for (const batch of sequence) {
      const responses = await Promise.all(batch.map(({ name, value }) => OPERATIONS[name](site, value)));
      expect(responses.filter((response) => response && response.statusCode >= 500)).toEqual([]);
    }
    await checkSite(site);
  });
  await fc.assert(property, { seed: 20_270_108, numRuns: 10, unbiased: true, endOnFailure: true });
}

/** Follows the audited changes of `field` from `initialStatus`, checks each one, and returns the last status. */
function replayTransitions(entries: AuditEntry[], field: StatusField, initialStatus: string): string {
  let status = initialStatus;
  for (const { action, oldValues, newValues } of entries) {
    const [oldStatus, newStatus] = [oldValues?.[field], newValues?.[field]];
    if (!oldStatus || !newStatus) continue;
    expect(oldStatus, action).toBe(status);
    expect(LEGAL_TRANSITIONS[field][oldStatus], action).toContain(newStatus);
    status = newStatus;
  }
  return status;
}

async function listAuditEntriesOldestFirst({ projectId }: Site): Promise<AuditEntry[]> {
  return (await approver.call('listAuditEntries', { query: { projectId, limit: 200 } })).items.reverse();
}

test('committedCost equals the pending and approved costs, and stays within the cap', async () => {
  await checkProperty(COST_OPERATIONS, 12, async (site) => {
    const { committedCost, costCap } = await approver.call('getProject', { id: site.projectId });
    const committedCosts = (await listCosts(site)).filter(
      ({ status }) => status === 'pending' || status === 'approved',
    );
    const expectedTotal = committedCosts.reduce((total, { amount }) => total.plus(amount), Big(0)).toNumber();

    expect(Number(committedCost)).toBe(expectedTotal);
    expect(expectedTotal).toBeLessThanOrEqual(Number(costCap));
  });
});

test("every change of a cost's status is legal and audited", async () => {
  await checkProperty(COST_OPERATIONS, 12, async (site) => {
    const entries = await listAuditEntriesOldestFirst(site);

    for (const cost of await listCosts(site)) {
      const costEntries = entries.filter((entry) => entry.targetId === cost.id);
      expect(replayTransitions(costEntries, 'status', 'pending')).toBe(cost.status);
    }
  });
});

test("every change of a site's statuses is legal and audited", async () => {
  await checkProperty(SITE_OPERATIONS, 25, async (site) => {
    const { recceStatus, deployStatus } = await approver.call('getSite', { id: site.id });
    const entries = await listAuditEntriesOldestFirst(site);

    expect(replayTransitions(entries, 'recceStatus', 'not_started')).toBe(recceStatus);
    expect(replayTransitions(entries, 'deployStatus', 'blocked')).toBe(deployStatus);
  });
});
