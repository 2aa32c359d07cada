import { Platform, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { QueryView } from '@/components/common/QueryView';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import { useAppNavigation } from '@/components/layout/navigation';
import { describeRestriction, getSubjectName, SUBMISSION_TITLES } from '@/components/pages/approvals/approvalText';
import { EvidencePrefetch } from '@/components/pages/approvals/evidence/EvidencePrefetch';
import { EvidenceSkeleton, EvidenceView } from '@/components/pages/approvals/evidence/EvidenceView';
import type { Review } from '@/components/pages/approvals/useReview';
import { listShortcutHints, useReviewShortcuts } from '@/components/pages/approvals/useReviewShortcuts';
import type { ApprovalDetail } from '@/domain/api/approvals';
import { formatDateTime } from '@/utils/formatDate';
import { joinDetails } from '@/utils/formatText';

import { DecisionButtons } from './DecisionButtons';

function ShortcutHints({ review }: { review: Review }) {
  const hints = listShortcutHints(review);
  if (hints.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-x-3 border-t border-divider px-6 py-2.5">
      {hints.map(({ key, label }) => (
        <View key={key} className="flex-row items-center gap-1.5">
          <View className="min-w-5 items-center rounded border border-input bg-subtle py-px">
            <Text variant="caption" weight="medium" color="ink">
              {key}
            </Text>
          </View>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}

function PaneContent({ approval, review }: { approval: ApprovalDetail; review: Review }) {
  const navigation = useAppNavigation();
  const { siteId, storeId, city, projectName, targetType, submittedByName, submittedAt } = approval;
  const restriction = describeRestriction(approval);

  return (
    <>
      <View className="flex-row flex-wrap items-start gap-4 px-6 pb-3 pt-6">
        <View className="min-w-52 flex-1">
          <Text role="heading" aria-level={2} variant="section" numberOfLines={2}>
            {getSubjectName(approval)}
          </Text>
          <View className="flex-row items-start gap-x-1">
            {siteId && storeId ? (
              <TextLink
                label={storeId}
                accessibilityLabel={`Open site ${storeId}`}
                onPress={() => navigation.navigate('Site', { siteId })}
              />
            ) : null}
            {siteId !== null && (
              <Text color="muted" numberOfLines={1} className="shrink">
                · {joinDetails(city, projectName)}
              </Text>
            )}
          </View>
          <Text color="muted">
            {joinDetails(`${SUBMISSION_TITLES[targetType]} by ${submittedByName}`, formatDateTime(submittedAt))}
          </Text>
        </View>
        <DecisionButtons approval={approval} review={review} />
      </View>
      <EvidenceView
        approval={approval}
        review={review}
        header={restriction && <Notice tone="grey" icon="lock" message={restriction} />}
      />
    </>
  );
}

/** The wide layout's evidence and decision buttons. */
export function ReviewPane({ review }: { review: Review }) {
  useReviewShortcuts(review);
  return (
    <Card isFlush className="flex-1">
      <View className="flex-1">
        <QueryView result={review.result} skeleton={<EvidenceSkeleton />}>
          {(approval) => <PaneContent approval={approval} review={review} />}
        </QueryView>
      </View>
      {Platform.OS === 'web' && <ShortcutHints review={review} />}
      {review.prefetchedIds.map((approvalId) => (
        <EvidencePrefetch key={approvalId} approvalId={approvalId} />
      ))}
    </Card>
  );
}
