import { Badge } from '@/components/common/Badge';
import { QueuedBadge } from '@/components/common/QueuedBadge';
import { StatusBadge } from '@/components/common/StatusBadge';
import type { Site } from '@/domain/api/sites';
import { OUTCOME_LABELS } from '@/domain/statuses';

/** The badges that follow a site's statuses: cancelled, the last visit's outcome, and unsent work. */
export function SiteConditionBadges({ site }: { site: Site }) {
  return (
    <>
      {site.isCancelled && <StatusBadge status="cancelled" />}
      {site.outcome && !site.isCancelled && <Badge label={OUTCOME_LABELS[site.outcome]} tone="amber" icon="warning" />}
      <QueuedBadge targetId={site.id} />
    </>
  );
}
