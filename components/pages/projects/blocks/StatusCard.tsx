import { Pressable, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Dot } from '@/components/common/Dot';
import { SegmentedBar } from '@/components/common/SegmentedBar';
import { STATUS_TONES } from '@/components/common/StatusBadge';
import { Text } from '@/components/common/Text';
import { type Status, STATUS_LABELS } from '@/domain/statuses';
import { formatCount, formatQuantity } from '@/utils/formatNumber';

type StatusCardProps<SiteStatus extends Status> = {
  title: string;
  /** In display order. The first is the finished status. */
  statuses: readonly [SiteStatus, ...SiteStatus[]];
  counts: Record<SiteStatus, number>;
  siteCount: number;
  onSelect: (status: SiteStatus) => void;
  className?: string;
};

export function StatusCard<SiteStatus extends Status>(props: StatusCardProps<SiteStatus>) {
  const { title, statuses, counts, siteCount, onSelect, className } = props;
  const [finishedStatus] = statuses;
  const summary = `${formatCount(counts[finishedStatus])} of ${formatCount(siteCount)} ${STATUS_LABELS[finishedStatus].toLowerCase()}`;
  const segments = statuses.map((status) => ({
    status,
    label: STATUS_LABELS[status],
    count: counts[status],
    tone: STATUS_TONES[status],
  }));

  return (
    <Card title={title} accessory={summary} className={className}>
      <SegmentedBar segments={segments} />
      <View className="-mx-2.5 -mb-3 -mt-2 flex-row flex-wrap wide:-my-1">
        {segments.map(({ status, label, count, tone }) => (
          <Pressable
            key={status}
            role="button"
            aria-label={`${title} ${label}: ${formatQuantity(count, 'site')}`}
            onPress={() => onSelect(status)}
            className="min-h-11 w-1/2 flex-row items-center gap-1.5 rounded-badge px-2.5 hover:bg-page active:bg-tint wide:min-h-7"
          >
            <Dot tone={tone} />
            <Text color="muted" className="flex-1">
              {label}
            </Text>
            <Text variant="label">{formatCount(count)}</Text>
          </Pressable>
        ))}
      </View>
    </Card>
  );
}
