import type { Approval, DecisionInput, SelectionResult } from '@/domain/api/approvals';
import {
  assertCanDecide,
  assertUndecided,
  assertUnflagged,
  assertValidPinMove,
  getReviewableTypes,
} from '@/domain/approvals';
import { DomainError, requireRecord } from '@/domain/errors';
import { assertProjectOpen } from '@/domain/projectStatus';
import type { TargetType } from '@/domain/statuses';
import { planVisitDecision } from '@/domain/statusTransitions';
import type { Member } from '@/server/access/member';
import type { Transaction } from '@/server/database/transaction';
import { insertAuditEntries } from '@/server/features/audit/writer';
import { settleCosts } from '@/server/features/costs/settlement';
import { recordDesignChanges } from '@/server/features/designs/queries';

import { notifySubmitters } from './decisionNotifications';
import {
  findVisitedSites,
  lockApprovals,
  markApprovalsDecided,
  updateReviewedSites,
  type LockedApproval,
} from './decisionQueries';
import { applyGateToDesignSites } from './deploymentGate';
import { findApproval } from './queries';

async function settleVisits(transaction: Transaction, member: Member, visitIds: string[], decision: DecisionInput) {
  const sites = await findVisitedSites(transaction, visitIds);
  const plans = sites.map(({ id, project, visit, ...site }) => ({
    subject: { targetId: visit.id, projectId: project.id, siteId: id },
    ...planVisitDecision(site, visit, decision, project),
  }));
  const changedSites = plans.map(({ subject, site }) => ({ id: subject.siteId, ...site }));
  const auditEntries = plans.flatMap(({ subject, transitions }) =>
    transitions.map((transition) => ({ ...subject, ...transition })),
  );
  await updateReviewedSites(transaction, changedSites);
  await insertAuditEntries(transaction, member, auditEntries);
}

async function settleDesigns(transaction: Transaction, member: Member, designIds: string[], decision: DecisionInput) {
  await recordDesignChanges(transaction, member, designIds, {
    action: decision.status === 'approved' ? 'design.approve' : 'design.reject',
    oldValues: { status: 'pending' },
    newValues: { status: decision.status, comment: decision.comment || undefined },
  });
  await applyGateToDesignSites(transaction, member, designIds);
}

function getTargetIds(approvals: LockedApproval[], ...targetTypes: TargetType[]): string[] {
  return approvals.filter(({ targetType }) => targetTypes.includes(targetType)).map(({ targetId }) => targetId);
}

async function applyDecision(
  transaction: Transaction,
  member: Member,
  approvals: LockedApproval[],
  decision: DecisionInput,
) {
  const approvalIds = approvals.map((approval) => approval.id);
  const visitIds = getTargetIds(approvals, 'recce', 'deploy');
  const designIds = getTargetIds(approvals, 'design');
  const costIds = getTargetIds(approvals, 'cost');

  await markApprovalsDecided(transaction, member, approvalIds, decision);
  if (visitIds.length > 0) await settleVisits(transaction, member, visitIds, decision);
  if (designIds.length > 0) await settleDesigns(transaction, member, designIds, decision);
  if (costIds.length > 0) {
    await settleCosts(transaction, member, { costIds, status: decision.status, comment: decision.comment || null });
  }
  await notifySubmitters(transaction, member, approvals, decision);
}

function requireDecidable(member: Member, lockedApproval: LockedApproval | undefined): LockedApproval {
  const approval = requireRecord(lockedApproval, 'approval');
  assertCanDecide(member, approval);
  assertProjectOpen({ status: approval.projectStatus });
  assertUndecided(approval);
  return approval;
}

export async function decideApproval(
  transaction: Transaction,
  member: Member,
  approvalId: string,
  decision: DecisionInput,
): Promise<Approval> {
  const { targetType } = requireRecord(await findApproval(transaction, member, approvalId), 'approval');
  const releasesCost = targetType === 'cost' && decision.status === 'rejected';
  const [lockedApproval] = await lockApprovals(transaction, member, [approvalId], releasesCost ? 'update' : 'share');
  const approval = requireDecidable(member, lockedApproval);
  assertValidPinMove(approval, decision);

  await applyDecision(transaction, member, [approval], decision);
  return requireRecord(await findApproval(transaction, member, approvalId), 'approval');
}

/** Approves each unflagged item that a single decision could approve, and reports the refusals of the others. */
export async function approveSelected(
  transaction: Transaction,
  member: Member,
  approvalIds: string[],
): Promise<SelectionResult> {
  if (getReviewableTypes(member).length === 0) {
    throw new DomainError('forbidden', 'Your role does not allow you to approve submissions.');
  }
  const lockedApprovals = await lockApprovals(transaction, member, approvalIds, 'share');
  const approvalsById = new Map(lockedApprovals.map((approval) => [approval.id, approval]));
  const approvals: LockedApproval[] = [];
  const refusals: SelectionResult['refusals'] = [];

  for (const approvalId of new Set(approvalIds)) {
    try {
      const approval = requireDecidable(member, approvalsById.get(approvalId));
      assertUnflagged(approval);
      approvals.push(approval);
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      refusals.push({ approvalId, code: error.code, message: error.message });
    }
  }

  await applyDecision(transaction, member, approvals, { status: 'approved' });
  return { approvedCount: approvals.length, refusals };
}
