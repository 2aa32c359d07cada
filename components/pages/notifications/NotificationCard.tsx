import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import type { Tone } from '@/constants/theme';
import type { Notification } from '@/domain/api/notifications';
import { formatDateTime } from '@/utils/formatDate';

const KIND_ICONS: Record<Notification['kind'], { icon: IconName; tone: Tone }> = {
  decision: { icon: 'clipboard', tone: 'navy' },
  assignment: { icon: 'location', tone: 'blue' },
  visit_outcome: { icon: 'store', tone: 'amber' },
  cap_warning: { icon: 'warning', tone: 'amber' },
  report: { icon: 'document', tone: 'blue' },
};

export function NotificationCard({ notification, onPress }: { notification: Notification; onPress: () => void }) {
  const { kind, title, body, createdAt, readAt } = notification;
  const { icon, tone } = KIND_ICONS[kind];

  return (
    <Card onPress={onPress} className="flex-row">
      <IconTile icon={icon} tone={readAt ? 'grey' : tone} />
      <View className="flex-1 gap-0.5">
        <Text weight={readAt ? 'regular' : 'medium'}>{title}</Text>
        <Text color="muted" numberOfLines={4}>
          {body}
        </Text>
        <View className="min-h-6 flex-row items-end justify-between">
          <Text variant="caption">{formatDateTime(createdAt)}</Text>
          {!readAt && <Badge label="New" tone="blue" />}
        </View>
      </View>
    </Card>
  );
}
