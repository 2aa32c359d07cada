import type { DecisionInput } from '@/domain/api/approvals';
import { TARGET_TYPE_LABELS } from '@/domain/statuses';
import { formatQuantity } from '@/domain/text';
import type { Member } from '@/server/access/member';
import type { Transaction } from '@/server/database/transaction';
import { notifyMembers } from '@/server/features/notifications/notify';

import type { LockedApproval } from './decisionQueries';

type SubmitterGroup = { approval: LockedApproval; approvalCount: number };

function groupBySubmitterAndProject(approvals: LockedApproval[]): SubmitterGroup[] {
  const groups = new Map<string, SubmitterGroup>();
  for (const approval of approvals) {
    const key = `${approval.submittedBy}:${approval.projectId}`;
    groups.set(key, { approval, approvalCount: (groups.get(key)?.approvalCount ?? 0) + 1 });
  }
  return [...groups.values()];
}

function describeDecision({ approval, approvalCount }: SubmitterGroup, { status, comment }: DecisionInput) {
  const { projectId, projectName, siteId } = approval;
  if (approvalCount > 1) {
    return {
      title: `${formatQuantity(approvalCount, 'submission')} ${status}`,
      body: `${status} ${approvalCount} of your submissions in ${projectName}.`,
      subjectPath: `/projects/${projectId}?tab=approvals&approvalStatus=decided`,
    };
  }

  const typeLabel = TARGET_TYPE_LABELS[approval.targetType];
  const summary = `${status} your ${typeLabel.toLowerCase()} for ${approval.siteName ?? projectName}`;
  return {
    title: `${typeLabel} ${status} · ${approval.storeId ?? projectName}`,
    body: comment ? `${summary}: “${comment}”` : `${summary}.`,
    subjectPath: siteId ? `/sites/${siteId}` : `/projects/${projectId}/costs`,
    siteId,
  };
}

/** Sends each submitter one notification for each project, however many of their submissions were decided. */
export async function notifySubmitters(
  transaction: Transaction,
  member: Member,
  approvals: LockedApproval[],
  decision: DecisionInput,
): Promise<void> {
  for (const group of groupBySubmitterAndProject(approvals)) {
    const { submittedBy, projectId } = group.approval;
    const content = { ...describeDecision(group, decision), actorId: member.userId };
    await notifyMembers(transaction, { userIds: [submittedBy] }, { kind: 'decision', projectId, ...content });
  }
}
