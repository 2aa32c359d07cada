import { useQueuedWrites } from '@/services/outbox/hooks';
import type { OutboxItem } from '@/services/outbox/item';

import { getDraftKey, type VisitFormId } from './visitDraft';

/** Returns the unsent submission of the form, which has an `error` if it failed. */
export function useQueuedVisit(formId: VisitFormId): OutboxItem | undefined {
  return useQueuedWrites('submitVisit').find((item) => item.draftKey === getDraftKey(formId));
}

export function useQueuedCheckIn({ siteId, kind }: VisitFormId): OutboxItem | undefined {
  return useQueuedWrites('createCheckIn').find(({ request: { body } }) => body.siteId === siteId && body.kind === kind);
}
