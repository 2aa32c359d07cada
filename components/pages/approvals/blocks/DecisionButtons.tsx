import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { useIsWide } from '@/components/common/useIsWide';
import type { Review } from '@/components/pages/approvals/useReview';
import type { ApprovalDetail } from '@/domain/api/approvals';

import { RejectSheet } from './RejectSheet';

/** The buttons are hidden from a user who never decides this type, and disabled for one who may not decide this item. */
export function DecisionButtons({ approval, review }: { approval: ApprovalDetail; review: Review }) {
  const isWide = useIsWide();
  const { canDecide, isIgnoringTaps, rejectSheet, showNext } = review;
  if (approval.restriction === 'missing_right' || approval.status !== 'pending') {
    return showNext && <Button label="Next" variant="secondary" onPress={showNext} />;
  }

  return (
    <View className="flex-row gap-3 wide:gap-2">
      <Button
        label="Reject"
        variant="danger"
        isDisabled={!canDecide}
        onPress={rejectSheet.open}
        className={isWide ? undefined : 'flex-1'}
      />
      <Button
        label={isWide && showNext ? 'Approve and next' : 'Approve'}
        isDisabled={!canDecide}
        onPress={review.approveSubmission}
        className={isWide ? undefined : 'flex-1'}
      />
      {isIgnoringTaps && <View collapsable={false} className="absolute inset-0 web:select-none" />}
      {rejectSheet.isOpen && (
        <RejectSheet approval={approval} onReject={review.rejectSubmission} onClose={rejectSheet.close} />
      )}
    </View>
  );
}
