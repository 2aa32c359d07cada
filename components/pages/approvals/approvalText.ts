import type { Approval, ApprovalDetail } from '@/domain/api/approvals';
import { RESTRICTION_MESSAGES } from '@/domain/approvals';
import type { TargetType } from '@/domain/statuses';

export const SUBMISSION_TITLES: Record<TargetType, string> = {
  recce: 'Recce report',
  design: 'Design',
  deploy: 'Deployment proof',
  cost: 'Cost',
};

/** The site's name, or the project's for a cost without a site. */
export function getSubjectName(approval: Approval): string {
  return approval.siteName ?? approval.projectName;
}

/** The store ID, or the project's name for a cost without a site. */
export function getSubjectReference(approval: Approval): string {
  return approval.storeId ?? approval.projectName;
}

function describeDeciders(names: readonly string[]): string {
  const lastName = names[names.length - 1];
  if (lastName === undefined) return 'Nobody else can decide it yet, so ask your administrator.';
  return names.length === 1
    ? `${lastName} can decide it.`
    : `${names.slice(0, -1).join(', ')} or ${lastName} can decide it.`;
}

/** Explains why the user cannot decide a pending approval. Returns null when they can. */
export function describeRestriction({
  status,
  isProjectClosed,
  restriction,
  deciderNames,
}: ApprovalDetail): string | null {
  if (status !== 'pending') return null;
  if (isProjectClosed) return 'This project is closed, so nothing in it can be decided.';
  return restriction && `${RESTRICTION_MESSAGES[restriction]} ${describeDeciders(deciderNames)}`;
}
