import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import type { ProjectProgress } from '@/domain/api/projects';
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
] as const;

type AttentionCardProps = { progress: ProjectProgress; onOpenList: (filter: SiteFilter) => void };

export function AttentionCard({ progress, onOpenList }: AttentionCardProps) {
  const rows = ATTENTION_ROWS.filter((row) => progress[row.countField] > 0);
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
          trailing={<Text variant="title">{formatCount(progress[countField])}</Text>}
          accessibilityLabel={`${title}: ${formatQuantity(progress[countField], 'site')}`}
          onPress={() => onOpenList(filter)}
        />
      ))}
    </Card>
  );
}
