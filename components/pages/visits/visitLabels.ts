import { TARGET_TYPE_LABELS } from '@/domain/statuses';
import type { VisitFormId } from '@/services/visits/visitDraft';

export function getFormTitle({ kind, isOutcome }: VisitFormId): string {
  return isOutcome ? 'Visit outcome' : TARGET_TYPE_LABELS[kind];
}
