import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

import { approvalFilterSchema, type ApprovalFilter } from '@/domain/api/approvals';

/** The filter and the open approval as route params. The prefix keeps them apart from the dashboard's site filter. */
export type ApprovalParams = Pick<ApprovalFilter, 'projectId' | 'isFlagged' | 'isReviewer' | 'targetType'> & {
  approvalId?: string;
  approvalStatus?: ApprovalFilter['status'];
  approvalRegion?: string;
};

export function toApprovalParams({ status, region, ...filter }: ApprovalFilter): ApprovalParams {
  return { ...filter, approvalStatus: status, approvalRegion: region };
}

/** Reads and writes the current route's `ApprovalParams`. An invalid filter is ignored, as a URL can be edited. */
export function useApprovalParams() {
  const navigation = useNavigation();
  const params: ApprovalParams = useRoute().params ?? {};
  const { approvalId, approvalStatus: status, approvalRegion: region } = params;
  const filter: ApprovalFilter = approvalFilterSchema.safeParse({ ...params, status, region }).data ?? {};

  const selectApproval = useCallback(
    (id: string | undefined) => navigation.dispatch(CommonActions.setParams({ approvalId: id })),
    [navigation],
  );

  function changeFilter(changes: ApprovalFilter) {
    navigation.dispatch(
      CommonActions.setParams({ ...toApprovalParams({ ...filter, ...changes }), approvalId: undefined }),
    );
  }

  return { approvalId, filter, selectApproval, changeFilter };
}
