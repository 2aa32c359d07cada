import Big from 'big.js';

import type { Project, ProjectChanges } from './api/projects';
import type { AuditAction } from './auditActions';
import { createFieldError } from './errors';
import { assertCurrencyPrecision } from './money';
import { assertRight, hasRight, type RightHolder } from './rights';
import type { DeployStatus, ProjectStatus, RecceStatus, VisitKind } from './statuses';

export const DATE_ORDER_MESSAGE = 'The end date must be on or after the start date';

/** The fields of a project that a user sets. */
export type ProjectFields = Required<Omit<ProjectChanges, 'clientRef'>>;

export function hasOrderedDates({ startDate, endDate }: Pick<Project, 'startDate' | 'endDate'>): boolean {
  return endDate >= startDate;
}

export function assertValidProject(
  project: Pick<ProjectFields, 'startDate' | 'endDate' | 'costCap' | 'currency'>,
): void {
  if (!hasOrderedDates(project)) throw createFieldError('endDate', DATE_ORDER_MESSAGE);
  assertCurrencyPrecision('costCap', project.costCap, project.currency);
}

export function hasCapChanged(previous: ProjectFields, next: ProjectFields): boolean {
  return !Big(previous.costCap).eq(next.costCap) || previous.currency !== next.currency;
}

const DETAIL_FIELDS = ['name', 'client', 'startDate', 'endDate', 'status', 'requiresDesignApproval'] as const;

/** The cap and its currency need budget.edit. Every other field needs project.edit. */
export function assertCanChangeProject(holder: RightHolder, previous: ProjectFields, next: ProjectFields): void {
  const hasDetailChanged = DETAIL_FIELDS.some((field) => previous[field] !== next[field]);
  if (hasDetailChanged || !hasRight(holder, 'budget.edit')) assertRight(holder, 'project.edit');
  if (hasCapChanged(previous, next)) assertRight(holder, 'budget.edit');
}

export function getStatusAction(previous: ProjectStatus, next: ProjectStatus): AuditAction {
  if (next === 'draft') return 'project.deactivate';
  if (next === 'closed') return 'project.close';
  return previous === 'closed' ? 'project.reopen' : 'project.activate';
}

/** `siteCount` sites that share the same statuses. */
export type StatusGroup = {
  recceStatus: RecceStatus;
  deployStatus: DeployStatus;
  rejectionKind: VisitKind | null;
  siteCount: number;
};

export function sumStatusGroups(
  groups: readonly StatusGroup[],
): Pick<Project, 'siteCount' | 'recceCounts' | 'deployCounts'> {
  const recceCounts = { not_started: 0, draft: 0, submitted: 0, approved: 0, rejected: 0 };
  const deployCounts = { blocked: 0, pending: 0, in_progress: 0, submitted: 0, completed: 0, rejected: 0 };
  let siteCount = 0;
  for (const group of groups) {
    siteCount += group.siteCount;
    recceCounts[group.rejectionKind === 'recce' ? 'rejected' : group.recceStatus] += group.siteCount;
    deployCounts[group.rejectionKind === 'deploy' ? 'rejected' : group.deployStatus] += group.siteCount;
  }
  return { siteCount, recceCounts, deployCounts };
}
