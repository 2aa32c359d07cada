import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import type { Project, ProjectProgress } from '@/domain/api/projects';
import { NO_VALUE_FILTER, type SiteFilter } from '@/domain/api/sites';
import { formatCount, formatQuantity } from '@/utils/formatNumber';

const ATTENTION_ROWS = [
  {
    countField: 'unassignedCount',
    title: 'Unassigned',
    icon: 'personAdd',
    tone: 'blue',
    filter: { assigneeId: NO_VALUE_FILTER },
  },
  { countField: 'rejectedCount', title: 'Rejected', icon: 'closeCircle', tone: 'red', filter: { isRejected: 'true' } },
  {
    countField: 'outcomeCount',
    title: 'Could not be visited',
    icon: 'warning',
    tone: 'amber',
    filter: { outcome: 'any' },
  },
  {
    countField: 'designPendingCount',
    title: 'Waiting for a design',
    icon: 'design',
    tone: 'navy',
    filter: { recceStatus: 'approved', deployStatus: 'blocked' },
  },
] as const;

/** Every site without an approved recce is blocked. Any other blocked site is waiting for an approved design. */
function countDesignPendingSites({ siteCount, recceCounts, deployCounts }: Project): number {
  return deployCounts.blocked - (siteCount - recceCounts.approved);
}

type AttentionCardProps = { project: Project; progress: ProjectProgress; onOpenList: (filter: SiteFilter) => void };

export function AttentionCard({ project, progress, onOpenList }: AttentionCardProps) {
  const counts = { ...progress, designPendingCount: countDesignPendingSites(project) };
  const rows = ATTENTION_ROWS.filter((row) => counts[row.countField] > 0);
  return (
    <Card isFlush title="Needs attention" className="pb-1.5">
      {rows.length === 0 && (
        <ListRow
          leading={<IconTile icon="checkCircle" tone="green" />}
          title="Nothing right now"
          subtitle="No site is unassigned, rejected or waiting for another visit."
        />
      )}
      {rows.map(({ countField, title, icon, tone, filter }) => (
        <ListRow
          key={countField}
          leading={<IconTile icon={icon} tone={tone} />}
          title={title}
          trailing={<Text variant="title">{formatCount(counts[countField])}</Text>}
          accessibilityLabel={`${title}: ${formatQuantity(counts[countField], 'site')}`}
          onPress={() => onOpenList(filter)}
        />
      ))}
    </Card>
  );
}
