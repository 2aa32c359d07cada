import { Notice } from '@/components/common/Notice';
import { STATUS_TONES } from '@/components/common/StatusBadge';
import { useAppNavigation } from '@/components/layout/navigation';
import type { Approval } from '@/domain/api/approvals';
import { STATUS_LABELS } from '@/domain/statuses';
import { useOutboxItemsFor } from '@/services/outbox/hooks';
import { formatDateTime } from '@/utils/formatDate';
import { joinDetails } from '@/utils/formatText';

/** The decision on `approval`: the server's, or the user's own while it is in the outbox. */
export function DecisionNotice({ approval }: { approval: Approval }) {
  const navigation = useAppNavigation();
  const [unsentItem] = useOutboxItemsFor(approval.id);
  const { status, decidedByName, decidedAt, comment } = approval;

  if (decidedAt !== null) {
    return (
      <Notice
        tone={STATUS_TONES[status]}
        title={joinDetails(`${STATUS_LABELS[status]} by ${decidedByName}`, formatDateTime(decidedAt))}
        message={comment && `“${comment}”`}
      />
    );
  }
  if (unsentItem?.error) {
    return (
      <Notice
        tone="red"
        title="Your decision was not saved"
        message={unsentItem.error.message}
        action={{ label: 'Open outbox', onPress: () => navigation.navigate('Outbox') }}
      />
    );
  }
  return (
    unsentItem && (
      <Notice icon="clock" title={`Queued: ${unsentItem.title}`} message="It will send as soon as it can." />
    )
  );
}
