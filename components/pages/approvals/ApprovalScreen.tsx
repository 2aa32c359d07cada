import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { QueryView } from '@/components/common/QueryView';
import { Text } from '@/components/common/Text';
import { useIsWide } from '@/components/common/useIsWide';
import { useAppNavigation } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';
import type { Approval, ApprovalDetail } from '@/domain/api/approvals';
import { formatDateTime } from '@/utils/formatDate';
import { formatCount } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

import { describeRestriction, getSubjectName, SUBMISSION_TITLES } from './approvalText';
import { DecisionButtons } from './blocks/DecisionButtons';
import { ReviewPane } from './blocks/ReviewPane';
import { EvidencePrefetch } from './evidence/EvidencePrefetch';
import { EvidenceSkeleton, EvidenceView } from './evidence/EvidenceView';
import { useApprovalParams } from './useApprovalParams';
import { useApprovalQueue } from './useApprovalQueue';
import { useReview, type Review } from './useReview';

function SubmissionCard({ approval }: { approval: Approval }) {
  const navigation = useAppNavigation();
  const { siteId, storeId, city, projectName, submittedByName, submittedAt } = approval;
  return (
    <Card onPress={siteId === null ? undefined : () => navigation.navigate('Site', { siteId })}>
      <View className="-mb-1 flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="title">{getSubjectName(approval)}</Text>
          {siteId !== null && <Text variant="caption">{joinDetails(storeId, city, projectName)}</Text>}
        </View>
        {siteId !== null && <Icon name="chevronRight" size={18} color="muted" />}
      </View>
      <View className="flex-row items-center gap-2">
        <Avatar name={submittedByName} />
        <Text color="muted" className="flex-1">
          {submittedByName}
        </Text>
        <Text color="muted">{formatDateTime(submittedAt)}</Text>
      </View>
    </Card>
  );
}

function DecisionFooter({ approval, review }: { approval: ApprovalDetail; review: Review }) {
  const restriction = describeRestriction(approval);
  return (
    <>
      {restriction && (
        <Text color="muted" className="text-center">
          {restriction}
        </Text>
      )}
      <DecisionButtons approval={approval} review={review} />
    </>
  );
}

/** Opened from a list, it moves through that list's items. Opened from a site or a cost, it returns after a decision. */
export function ApprovalScreen({ approvalId }: { approvalId: string }) {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const { filter, selectApproval } = useApprovalParams();
  const queue = useApprovalQueue(filter.status ? filter : null);
  const review = useReview(queue, approvalId, (nextId) => (nextId ? selectApproval(nextId) : navigation.goBack()));
  const { approval, result, index, showNext, showPrevious } = review;

  const title = approval ? SUBMISSION_TITLES[approval.targetType] : 'Approval';
  const subtitle = joinDetails(
    approval?.storeId,
    index >= 0 && `${formatCount(index + 1)} of ${formatCount(queue.totalCount)}`,
  );

  if (isWide) {
    return (
      <Screen isFixed title={title} subtitle={subtitle}>
        <ReviewPane review={review} />
      </Screen>
    );
  }
  return (
    <>
      <Screen
        isFixed
        title={title}
        subtitle={subtitle}
        menuActions={[
          showNext && { label: 'Skip to the next item', icon: 'chevronRight', onPress: showNext },
          showPrevious && { label: 'Go to the previous item', icon: 'chevronLeft', onPress: showPrevious },
        ]}
        footer={
          approval &&
          (approval.status === 'pending' || showNext) && <DecisionFooter approval={approval} review={review} />
        }
      >
        <QueryView result={result} skeleton={<EvidenceSkeleton />}>
          {(detail) => (
            <View className="-mx-4 -mt-4 flex-1">
              <EvidenceView approval={detail} review={review} header={<SubmissionCard approval={detail} />} />
            </View>
          )}
        </QueryView>
      </Screen>
      {review.prefetchedIds.map((id) => (
        <EvidencePrefetch key={`prefetch:${id}`} approvalId={id} />
      ))}
    </>
  );
}
