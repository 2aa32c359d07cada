import { useBadgeCounts } from '@/services/api/notifications';
import { useOutboxCount } from '@/services/outbox/hooks';

import type { SectionName } from './routes';

export function useSectionBadges(): Partial<Record<SectionName, number>> {
  return { Approvals: useBadgeCounts().pendingApprovalCount, Profile: useOutboxCount() };
}
