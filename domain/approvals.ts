import type { Approval, DecisionInput, DecisionRestriction } from './api/approvals';
import type { SiteDetail } from './api/sites';
import { createFieldError, DomainError } from './errors';
import { APPROVAL_RIGHTS, assertRight, hasRight, type RightHolder } from './rights';
import type { MemberAccess } from './scope';
import { CANCELLED_SITE_MESSAGE, targetTypeSchema, type TargetType } from './statuses';

/** `vendorId` is the vendor that the submitter worked for. */
type Submitted = Pick<Approval, 'targetType' | 'submittedBy'> & { vendorId: string | null };

export const RESTRICTION_MESSAGES: Record<DecisionRestriction, string> = {
  missing_right: 'Your role does not decide this kind of submission.',
  own_submission: 'You cannot decide your own submission.',
  own_vendor: 'You cannot decide a submission from your own vendor.',
};

export function getReviewableTypes(holder: RightHolder): TargetType[] {
  return targetTypeSchema.options.filter((targetType) => hasRight(holder, APPROVAL_RIGHTS[targetType]));
}

export function getDecisionRestriction(reviewer: MemberAccess, approval: Submitted): DecisionRestriction | null {
  if (!hasRight(reviewer, APPROVAL_RIGHTS[approval.targetType])) return 'missing_right';
  if (approval.submittedBy === reviewer.userId) return 'own_submission';
  if (approval.vendorId !== null && approval.vendorId === reviewer.vendorId) return 'own_vendor';
  return null;
}

export function assertCanDecide(reviewer: MemberAccess, approval: Submitted): void {
  assertRight(reviewer, APPROVAL_RIGHTS[approval.targetType]);
  const restriction = getDecisionRestriction(reviewer, approval);
  if (restriction) throw new DomainError('self_approval', RESTRICTION_MESSAGES[restriction]);
}

export function assertUndecided({ status, decidedByName }: Pick<Approval, 'status' | 'decidedByName'>): void {
  if (status !== 'pending') throw new DomainError('already_decided', `Already ${status} by ${decidedByName}.`);
}

export function assertUnflagged({ flags }: Pick<Approval, 'flags'>): void {
  if (flags.length > 0) throw new DomainError('invalid_status', 'This item is flagged, so review it on its own.');
}

export function assertValidPinMove(approval: Pick<Approval, 'flags'>, decision: DecisionInput): void {
  if (decision.status === 'approved' && decision.movePin && !approval.flags.includes('distant_check_in')) {
    throw createFieldError('movePin', 'The pin can be moved only to a distant check-in');
  }
}

/** Explains why a holder of `approve.recce` cannot reopen the recce of `site`. Returns null when they can. */
export function getReopenRefusal(site: Pick<SiteDetail, 'recceStatus' | 'isCancelled' | 'deployment'>): string | null {
  if (site.isCancelled) return CANCELLED_SITE_MESSAGE;
  if (site.recceStatus !== 'approved') return 'Only an approved recce can be reopened.';
  if (site.deployment) return 'The recce cannot be reopened once a deployment has been submitted.';
  return null;
}
