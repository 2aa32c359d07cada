import type { AuditAction } from '@/domain/auditActions';
import type { CostStatus } from '@/domain/statuses';
import type { Member } from '@/server/access/member';
import type { Transaction } from '@/server/database/transaction';
import { insertAuditEntries } from '@/server/features/audit/writer';

import { releaseCostAmounts, updateCostStatuses } from './queries';

type SettledStatus = Exclude<CostStatus, 'pending'>;

const TRANSITIONS: Record<SettledStatus, { previousStatus: CostStatus; action: AuditAction }> = {
  approved: { previousStatus: 'pending', action: 'cost.approve' },
  rejected: { previousStatus: 'pending', action: 'cost.reject' },
  withdrawn: { previousStatus: 'pending', action: 'cost.withdraw' },
  voided: { previousStatus: 'approved', action: 'cost.void' },
};

/**
 * Moves `costIds` to `status`, after the caller has checked their current status under the project lock.
 * Every status except `approved` releases the amounts, and needs that lock in `update` mode.
 */
export async function settleCosts(
  transaction: Transaction,
  member: Member,
  { costIds, status, comment }: { costIds: string[]; status: SettledStatus; comment: string | null },
): Promise<void> {
  const { previousStatus, action } = TRANSITIONS[status];

  const costs = await updateCostStatuses(transaction, costIds, status, status === 'voided' ? comment : null);
  if (status !== 'approved') await releaseCostAmounts(transaction, costIds);
  const entries = costs.map(({ id, projectId, siteId, ...costValues }) => ({
    action,
    targetId: id,
    projectId,
    siteId,
    oldValues: { status: previousStatus },
    newValues: { ...costValues, status, comment: comment ?? undefined },
  }));
  await insertAuditEntries(transaction, member, entries);
}
