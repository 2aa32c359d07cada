import { useMemo, useState } from 'react';

import type { Approval, ApprovalFilter } from '@/domain/api/approvals';
import { useApprovalList } from '@/services/api/approvals';
import { useOutboxItems } from '@/services/outbox/hooks';

export type ApprovalQueue = ReturnType<typeof useApprovalQueue>;

/** Reads the approvals that match `filter`. One that is marked as decided leaves before the list is read again. */
export function useApprovalQueue(filter: ApprovalFilter | null) {
  const list = useApprovalList(filter && { query: filter });
  const outboxItems = useOutboxItems();
  const [decidedIds, setDecidedIds] = useState<ReadonlySet<string>>(new Set());

  const unsentIds = useMemo(() => new Set(outboxItems.flatMap((item) => item.subjectIds)), [outboxItems]);
  const data = useMemo(
    () => list.data?.filter(({ id, status }) => status !== 'pending' || !decidedIds.has(id)),
    [list.data, decidedIds],
  );
  const approvals = data ?? [];
  const removedCount = (list.data?.length ?? 0) - approvals.length;

  return {
    list: { ...list, data },
    approvals,
    totalCount: (list.firstPage?.totalCount ?? 0) - removedCount,

    canDecide({ id, status, restriction }: Approval): boolean {
      return status === 'pending' && restriction === null && !decidedIds.has(id) && !unsentIds.has(id);
    },
    markDecided(approvalIds: readonly string[]): void {
      setDecidedIds((ids) => new Set([...ids, ...approvalIds]));
    },
    unmarkDecided(approvalId: string): void {
      setDecidedIds((ids) => new Set([...ids].filter((id) => id !== approvalId)));
    },
  };
}
