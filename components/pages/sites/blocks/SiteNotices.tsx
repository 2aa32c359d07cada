import { Notice } from '@/components/common/Notice';
import { useAppNavigation } from '@/components/layout/navigation';
import type { SiteDetail } from '@/domain/api/sites';
import { APPROVAL_RIGHTS } from '@/domain/rights';
import { getCurrentVisitKind } from '@/domain/sites';
import { OUTCOME_LABELS, TARGET_TYPE_LABELS } from '@/domain/statuses';
import { VISIT_STATUS_FIELDS } from '@/domain/visits';
import { useIsOnline } from '@/services/connection/hooks';
import { useOutboxItemsFor } from '@/services/outbox/hooks';
import { useHasRight } from '@/services/session/hooks';
import { formatDateTime } from '@/utils/formatDate';
import { joinDetails } from '@/utils/formatText';

function UnsentWorkNotice({ siteId }: { siteId: string }) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const items = useOutboxItemsFor(siteId);
  const failedItem = items.find((item) => item.error);
  const action = { label: 'Open outbox', onPress: () => navigation.navigate('Outbox') };

  if (failedItem) {
    return (
      <Notice tone="red" title={`Not sent: ${failedItem.title}`} message={failedItem.error?.message} action={action} />
    );
  }
  // Online, a write is usually queued only for a moment, so the summary's badge is enough.
  if (items.length === 0 || isOnline) return null;
  return <Notice icon="clock" title="Queued" message={items.map((item) => item.title).join('\n')} />;
}

function PendingSubmissionNotice({ site }: { site: SiteDetail }) {
  const navigation = useAppNavigation();
  const kind = getCurrentVisitKind(site);
  const canReview = useHasRight(APPROVAL_RIGHTS[kind]);
  const submission = kind === 'recce' ? site.recce : site.deployment;
  const approvalId = submission?.approvalId;
  if (site[VISIT_STATUS_FIELDS[kind]] !== 'submitted' || !approvalId) return null;

  return (
    <Notice
      tone="amber"
      icon="clock"
      title={`${TARGET_TYPE_LABELS[kind]} waiting for approval`}
      message={joinDetails(submission.userName, formatDateTime(submission.submittedAt ?? submission.checkInAt))}
      action={
        canReview ? { label: 'Review', onPress: () => navigation.navigate('Approval', { approvalId }) } : undefined
      }
    />
  );
}

export function SiteNotices({ site }: { site: SiteDetail }) {
  const { rejection, outcome, outcomeVisit } = site;
  return (
    <>
      <UnsentWorkNotice siteId={site.id} />
      {site.project.status === 'closed' && (
        <Notice
          tone="grey"
          icon="lock"
          title="This project is closed"
          message="Its sites are read-only until it is reopened."
        />
      )}
      {site.isCancelled && (
        <Notice
          tone="grey"
          icon="prohibited"
          title="This site is cancelled"
          message="It takes no visits and is left out of the progress counts."
        />
      )}
      {rejection && (
        <Notice
          tone="red"
          icon="comment"
          title={`${TARGET_TYPE_LABELS[rejection.kind]} returned for changes`}
          message={rejection.comment}
        />
      )}
      {outcome && outcomeVisit && (
        <Notice
          tone="amber"
          title={`Last visit: ${OUTCOME_LABELS[outcome].toLowerCase()}`}
          message={`${outcomeVisit.note}\n${joinDetails(outcomeVisit.userName, formatDateTime(outcomeVisit.checkInAt))}`}
        />
      )}
      <PendingSubmissionNotice site={site} />
    </>
  );
}
