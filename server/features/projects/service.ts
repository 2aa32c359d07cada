import { randomUUID } from 'node:crypto';

import type { EndpointOutput } from '@/domain/api';
import type { Project, ProjectChanges } from '@/domain/api/projects';
import { diffAuditValues, type AuditValues } from '@/domain/auditValues';
import { assertCapCoversCommitted } from '@/domain/cap';
import { createClientRefReusedError } from '@/domain/clientRef';
import { createFieldError, requireRecord } from '@/domain/errors';
import {
  assertCanChangeProject,
  assertValidProject,
  getStatusAction,
  hasCapChanged,
  type ProjectFields,
} from '@/domain/projects';
import { assertProjectOpen } from '@/domain/projectStatus';
import { assertRight } from '@/domain/rights';
import { lockProject } from '@/server/access/locks';
import type { Member } from '@/server/access/member';
import type { Database } from '@/server/database/query';
import type { Transaction } from '@/server/database/transaction';
import { applyDeploymentGate } from '@/server/features/approvals/deploymentGate';
import { insertAuditEntries, type NewAuditEntry } from '@/server/features/audit/writer';
import { notifyIfThresholdCrossed } from '@/server/features/costs/capWarning';
import { insertInitialRateCard } from '@/server/features/rates/service';

import { findProject, getOrganisationCurrency, grantProjectAccess, insertProject, saveProject } from './queries';

type ProjectChange = Pick<NewAuditEntry, 'action' | 'oldValues' | 'newValues'>;

export async function getProject(database: Database, member: Member, projectId: string): Promise<Project> {
  return requireRecord(await findProject(database, member, projectId), 'project');
}

/** Omits the cap, which only a `budget.*` entry may hold. */
function pickDetails({
  name,
  client,
  startDate,
  endDate,
  currency,
  requiresDesignApproval,
}: ProjectFields): AuditValues {
  return { name, client, startDate, endDate, currency, requiresDesignApproval };
}

function listChanges(previous: ProjectFields, next: ProjectFields): ProjectChange[] {
  const changes: ProjectChange[] = [];
  const detailChange = diffAuditValues(pickDetails(previous), pickDetails(next));
  if (detailChange) changes.push({ action: 'project.update', ...detailChange });
  if (hasCapChanged(previous, next)) {
    changes.push({
      action: 'budget.change_cap',
      oldValues: { costCap: previous.costCap },
      newValues: { costCap: next.costCap },
    });
  }
  if (previous.status !== next.status) {
    const action = getStatusAction(previous.status, next.status);
    changes.push({ action, oldValues: { status: previous.status }, newValues: { status: next.status } });
  }
  return changes;
}

function auditChanges(transaction: Transaction, member: Member, projectId: string, changes: ProjectChange[]) {
  const entries = changes.map((change) => ({ ...change, targetId: projectId, projectId }));
  return insertAuditEntries(transaction, member, entries);
}

export async function createProject(
  transaction: Transaction,
  member: Member,
  input: EndpointOutput<'createProject', 'body'>,
): Promise<Project> {
  assertRight(member, 'project.create');
  const project = {
    ...input,
    id: input.clientRef ?? randomUUID(),
    currency: input.currency ?? (await getOrganisationCurrency(transaction, member.orgId)),
    status: input.status ?? 'active',
    requiresDesignApproval: input.requiresDesignApproval ?? false,
  };
  assertValidProject(project);

  const isInserted = await insertProject(transaction, member.orgId, project);
  if (!isInserted) throw createClientRefReusedError();
  const creator = await grantProjectAccess(transaction, member, project.id);
  await insertInitialRateCard(transaction, creator, project, input.rateCardSourceProjectId);
  await auditChanges(transaction, creator, project.id, [
    { action: 'project.create', newValues: { ...pickDetails(project), status: project.status } },
    { action: 'budget.change_cap', newValues: { costCap: project.costCap } },
  ]);
  return getProject(transaction, creator, project.id);
}

async function assertCurrencyCanChange(transaction: Transaction, member: Member, projectId: string): Promise<void> {
  const { hasCosts } = await getProject(transaction, member, projectId);
  if (hasCosts) throw createFieldError('currency', 'The currency cannot change once the project has a cost');
}

export async function updateProject(
  transaction: Transaction,
  member: Member,
  projectId: string,
  input: ProjectChanges,
): Promise<Project> {
  const previous = await lockProject(transaction, member, projectId, 'update');
  const next = { ...previous, ...input };
  assertCanChangeProject(member, previous, next);
  const changes = listChanges(previous, next);
  const isOnlyReopening = changes.length === 1 && changes[0]?.action === 'project.reopen';
  if (!isOnlyReopening) assertProjectOpen(previous);
  if (next.currency !== previous.currency) await assertCurrencyCanChange(transaction, member, projectId);
  assertValidProject(next);
  assertCapCoversCommitted(next);

  await saveProject(transaction, next);
  await auditChanges(transaction, member, projectId, changes);
  if (next.requiresDesignApproval !== previous.requiresDesignApproval) {
    await applyDeploymentGate(transaction, member, projectId);
  }
  await notifyIfThresholdCrossed(transaction, previous, next);
  return getProject(transaction, member, projectId);
}
