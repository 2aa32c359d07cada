import { useState } from 'react';

import type { Approval } from '@/domain/api/approvals';
import { LIMITS } from '@/domain/limits';

import type { ApprovalQueue } from './useApprovalQueue';

export type ApprovalSelection = ReturnType<typeof useApprovalSelection>;

/** The items that are ticked for "Approve selected". Only unflagged ones that the user can decide qualify. */
export function useApprovalSelection(queue: ApprovalQueue) {
  // Null while the list is not in selection mode.
  const [selectedIds, setSelectedIds] = useState<readonly string[] | null>(null);

  const isSelectable = (approval: Approval) => approval.flags.length === 0 && queue.canDecide(approval);
  const selectableApprovals = queue.approvals.filter(isSelectable);
  const selectedApprovals = selectableApprovals.filter(({ id }) => selectedIds?.includes(id));

  function selectApprovals(approvals: readonly Approval[]) {
    setSelectedIds(approvals.slice(0, LIMITS.pageSize).map(({ id }) => id));
  }

  function toggleApproval(approval: Approval) {
    const otherApprovals = selectedApprovals.filter((other) => other !== approval);
    selectApprovals(selectedApprovals.includes(approval) ? otherApprovals : [...otherApprovals, approval]);
  }

  return {
    isActive: selectedIds !== null && selectableApprovals.length > 0,
    selectableApprovals,
    selectedApprovals,
    isSelectable,
    selectApprovals,
    toggleApproval,
    stopSelecting: () => setSelectedIds(null),
  };
}
