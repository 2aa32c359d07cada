import { z } from 'zod';

export const visitKindSchema = z.enum(['recce', 'deploy']);
export const recceStatusSchema = z.enum(['not_started', 'draft', 'submitted', 'approved', 'rejected']);
export const deployStatusSchema = z.enum(['blocked', 'pending', 'in_progress', 'submitted', 'completed', 'rejected']);
export const projectStatusSchema = z.enum(['draft', 'active', 'closed']);
export const approvalStatusSchema = z.enum(['pending', 'approved', 'rejected', 'withdrawn']);
export const costStatusSchema = z.enum([...approvalStatusSchema.options, 'voided']);
export const targetTypeSchema = z.enum(['recce', 'design', 'deploy', 'cost']);
export const outcomeTypeSchema = z.enum(['store_closed', 'store_refused', 'store_not_found']);

export type VisitKind = z.infer<typeof visitKindSchema>;
export type RecceStatus = z.infer<typeof recceStatusSchema>;
export type DeployStatus = z.infer<typeof deployStatusSchema>;
export type ProjectStatus = z.infer<typeof projectStatusSchema>;
export type CostStatus = z.infer<typeof costStatusSchema>;
export type TargetType = z.infer<typeof targetTypeSchema>;
type OutcomeType = z.infer<typeof outcomeTypeSchema>;
export type Status = RecceStatus | DeployStatus | ProjectStatus | CostStatus | 'cancelled';

export const STATUS_LABELS: Record<Status, string> = {
  not_started: 'Not started',
  draft: 'Draft',
  submitted: 'Submitted',
  approved: 'Approved',
  rejected: 'Rejected',
  blocked: 'Blocked',
  pending: 'Pending',
  in_progress: 'In progress',
  completed: 'Completed',
  active: 'Active',
  closed: 'Closed',
  withdrawn: 'Withdrawn',
  voided: 'Voided',
  cancelled: 'Cancelled',
};

export const TARGET_TYPE_LABELS: Record<TargetType, string> = {
  recce: 'Recce',
  design: 'Design',
  deploy: 'Deployment',
  cost: 'Cost',
};

export const OUTCOME_LABELS: Record<OutcomeType, string> = {
  store_closed: 'Store closed',
  store_refused: 'Store refused',
  store_not_found: 'Store not found',
};

export const CANCELLED_SITE_MESSAGE = 'This site has been cancelled.';

/** The status of each kind of visit while it is under way, which is also its status after a rejection. */
export const UNDER_WAY_STATUSES = { recce: 'draft', deploy: 'in_progress' } as const;

/** Labels a site's recce or deployment status, for example "Draft (rejected)". */
export function getSiteStatusLabel(status: RecceStatus | DeployStatus, isRejected: boolean): string {
  return isRejected ? `${STATUS_LABELS[status]} (rejected)` : STATUS_LABELS[status];
}
