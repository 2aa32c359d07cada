import { useEffect, useState } from 'react';

import { showToast, showWriteToast } from '@/components/common/toasts';
import type { DecisionInput } from '@/domain/api/approvals';
import { TARGET_TYPE_LABELS } from '@/domain/statuses';
import { useApproval } from '@/services/api/approvals';
import { useDevice } from '@/services/device/context';
import { useAppDispatch } from '@/services/redux/hooks';
import { joinDetails } from '@/utils/formatText';

import { getSubjectReference } from './approvalText';
import { enqueueDecision } from './enqueueDecision';
import type { ApprovalQueue } from './useApprovalQueue';

const PREFETCH_COUNT = 2;
const NEXT_PAGE_THRESHOLD = 10;
const DOUBLE_TAP_WINDOW_MS = 350;

export type Review = ReturnType<typeof useReview>;

/** Loads the list's next page before the approver runs out of items. After a failure it waits for a refresh. */
function useNextPage({ error, fetchNextPage }: ApprovalQueue['list'], remainingCount: number): void {
  const isNeeded = remainingCount < NEXT_PAGE_THRESHOLD && !error;
  useEffect(() => {
    if (isNeeded) fetchNextPage();
  }, [isNeeded, fetchNextPage]);
}

/** The next item appears under the same button, so the second tap of a double tap would decide it unseen. */
function useDoubleTapGuard() {
  const [isActive, setIsActive] = useState(false);
  useEffect(() => {
    if (!isActive) return undefined;
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [isActive]);
  return { isActive, activate: () => setIsActive(true) };
}

/**
 * The state of reviewing `approvalId` within `queue`. A decision calls `onSelect` with the next item at once, or
 * with undefined after the last one, and reports the server's answer in a toast.
 */
export function useReview(
  queue: ApprovalQueue,
  approvalId: string | undefined,
  onSelect: (approvalId: string | undefined) => void,
) {
  const { playHaptic } = useDevice();
  const result = useApproval(approvalId ? { id: approvalId } : null);
  const dispatch = useAppDispatch();
  const doubleTapGuard = useDoubleTapGuard();
  // Each holds an approval's ID, so that neither carries over to the next item.
  const [rejectingApprovalId, setRejectingApprovalId] = useState<string>();
  const [pinMoveApprovalId, setPinMoveApprovalId] = useState<string>();

  const { approvals } = queue;
  const approval = result.data;
  const index = approvals.findIndex(({ id }) => id === approvalId);
  const laterApprovals = approvals.slice(index + 1);
  const upcomingApprovals = [...laterApprovals, ...approvals.slice(0, Math.max(index, 0))].filter(queue.canDecide);
  const canDecide = approval !== undefined && !approval.isProjectClosed && queue.canDecide(approval);
  const isPinMoveChecked = canDecide && pinMoveApprovalId === approvalId;
  const rejectSheet = {
    isOpen: canDecide && rejectingApprovalId === approvalId,
    open: () => setRejectingApprovalId(approvalId),
    close: () => setRejectingApprovalId(undefined),
  };

  useNextPage(queue.list, (canDecide ? laterApprovals.filter(queue.canDecide) : laterApprovals).length);

  async function submitDecision(decision: DecisionInput) {
    if (!canDecide) return;
    rejectSheet.close();
    doubleTapGuard.activate();
    queue.markDecided([approval.id]);
    onSelect(upcomingApprovals[0]?.id);
    playHaptic('success');

    const writeResult = await dispatch(enqueueDecision(approval, decision));
    if (writeResult.status !== 'sent') queue.unmarkDecided(approval.id);

    const reference = getSubjectReference(approval);
    const sentMessage = joinDetails(`${TARGET_TYPE_LABELS[approval.targetType]} ${decision.status}`, reference);
    if (writeResult.status === 'refused') showToast(`${reference}: ${writeResult.error.message}`, 'error');
    else showWriteToast(writeResult, sentMessage);
  }

  const previousApproval = approvals[index - 1];
  const nextApproval = laterApprovals[0];
  const prefetchedApprovals = new Set([...laterApprovals.slice(0, 1), ...upcomingApprovals.slice(0, PREFETCH_COUNT)]);

  return {
    result,
    approval,
    /** The position in the queue, or -1 for an approval that is not in it. */
    index,
    prefetchedIds: [...prefetchedApprovals].map(({ id }) => id),
    canDecide,
    isIgnoringTaps: doubleTapGuard.isActive,
    rejectSheet,
    isPinMoveChecked,
    setPinMoveChecked: (isChecked: boolean) => setPinMoveApprovalId(isChecked ? approvalId : undefined),
    approveSubmission: () => submitDecision({ status: 'approved', movePin: isPinMoveChecked }),
    rejectSubmission: (comment: string) => submitDecision({ status: 'rejected', comment }),
    showPrevious: previousApproval && (() => onSelect(previousApproval.id)),
    showNext: nextApproval && (() => onSelect(nextApproval.id)),
  };
}
