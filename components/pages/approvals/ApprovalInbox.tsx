import { useEffect } from 'react';
import { View } from 'react-native';

import { joinClassNames } from '@/components/common/classNames';
import { useIsWide } from '@/components/common/useIsWide';
import { useAppNavigation } from '@/components/layout/navigation';
import type { ApprovalFilter } from '@/domain/api/approvals';

import { ApprovalFilters } from './blocks/ApprovalFilters';
import { ApprovalList } from './blocks/ApprovalList';
import { ReviewPane } from './blocks/ReviewPane';
import { toApprovalParams, useApprovalParams } from './useApprovalParams';
import { useApprovalQueue, type ApprovalQueue } from './useApprovalQueue';
import { useReview } from './useReview';

function InboxReviewPane({ queue }: { queue: ApprovalQueue }) {
  const { approvalId, selectApproval } = useApprovalParams();
  const review = useReview(queue, approvalId, selectApproval);
  const firstId = (queue.approvals.find(queue.canDecide) ?? queue.approvals[0])?.id;

  // The first item is opened by its ID, so that a refresh of the list never swaps the evidence under the approver.
  useEffect(() => {
    if (approvalId === undefined && firstId !== undefined) selectApproval(firstId);
  }, [approvalId, firstId, selectApproval]);

  return <ReviewPane review={review} />;
}

type ApprovalInboxProps = {
  /** The user cannot change it. */
  fixedFilter: Pick<ApprovalFilter, 'projectId' | 'isReviewer'>;
  isProjectClosed?: boolean;
};

/** The filters and the list, beside the review pane in the wide layout. */
export function ApprovalInbox({ fixedFilter, isProjectClosed }: ApprovalInboxProps) {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const { approvalId, filter: chosenFilter, selectApproval, changeFilter } = useApprovalParams();
  const filter = { ...chosenFilter, ...fixedFilter, status: chosenFilter.status ?? 'pending' };
  const queue = useApprovalQueue(filter);

  const { targetType, region, isFlagged, projectId, status } = filter;
  const isFiltered = Boolean(targetType || region || isFlagged || projectId !== fixedFilter.projectId);

  function clearFilters() {
    changeFilter({ targetType: undefined, region: undefined, isFlagged: undefined, projectId: fixedFilter.projectId });
  }

  function openApprovalScreen(id: string) {
    navigation.navigate('Approval', { ...toApprovalParams(filter), approvalId: id });
  }

  const hasReviewPane = isWide && (approvalId !== undefined || queue.approvals.length > 0 || queue.list.isLoading);

  // Both layouts use one tree, so a change of layout keeps the list's selection.
  return (
    <View className="flex-1 flex-row gap-4">
      <View
        className={joinClassNames(
          'gap-3 wide:gap-0 wide:overflow-hidden wide:rounded-card wide:bg-card',
          hasReviewPane ? 'w-[35%] min-w-[270px]' : 'flex-1',
        )}
      >
        <View className="border-divider wide:border-b wide:px-3 wide:py-1.5">
          <ApprovalFilters
            filter={filter}
            onChange={changeFilter}
            isProjectFixed={fixedFilter.projectId !== undefined}
          />
        </View>
        <ApprovalList
          // A new filter resets the scroll position and the selection.
          key={[targetType, region, isFlagged, projectId, status].join()}
          queue={queue}
          isPending={status === 'pending'}
          isProjectClosed={isProjectClosed}
          currentId={isWide ? approvalId : undefined}
          onOpen={isWide ? selectApproval : openApprovalScreen}
          onClearFilters={isFiltered ? clearFilters : undefined}
        />
      </View>
      {hasReviewPane && <InboxReviewPane queue={queue} />}
    </View>
  );
}
