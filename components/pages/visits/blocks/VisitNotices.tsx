import { Notice } from '@/components/common/Notice';
import { useVisitForm } from '@/components/pages/visits/visitFormContext';
import { useQueuedVisit } from '@/services/visits/queuedVisits';

/** Why the form is being filled in again: the server's refusal, or the approver's comment. */
export function VisitNotices() {
  const { formId, site } = useVisitForm();
  const error = useQueuedVisit(formId)?.error;
  return (
    <>
      {error && <Notice tone="red" title="This was not sent" message={error.message} />}
      {site.rejection?.kind === formId.kind && !formId.isOutcome && (
        <Notice tone="red" icon="comment" title="Returned for changes" message={site.rejection.comment} />
      )}
    </>
  );
}
