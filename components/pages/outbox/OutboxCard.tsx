import { isToday } from 'date-fns/isToday';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { useIsSending } from '@/services/outbox/hooks';
import type { OutboxItem } from '@/services/outbox/item';
import { formatDay, formatTime } from '@/utils/formatDate';
import { joinDetails } from '@/utils/formatText';

import { FailedItemActions } from './FailedItemActions';
import { UploadProgress } from './UploadProgress';

const APPEARANCES = {
  queued: { label: 'Queued', icon: 'clock', tone: 'blue' },
  sending: { label: 'Sending', icon: 'cloudUpload', tone: 'navy' },
  failed: { label: 'Failed', icon: 'error', tone: 'red' },
} as const;

function getAppearance(item: OutboxItem, isSending: boolean) {
  if (item.error) return APPEARANCES.failed;
  return isSending ? APPEARANCES.sending : APPEARANCES.queued;
}

type OutboxCardProps = {
  item: OutboxItem;
  /** An earlier item that must be sent first. */
  blockingItem: OutboxItem | undefined;
  onDiscard: () => void;
};

export function OutboxCard({ item, blockingItem, onDiscard }: OutboxCardProps) {
  const appearance = getAppearance(item, useIsSending(item.clientRef));

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon={appearance.icon} tone={item.error ? 'red' : 'blue'} />
        <View className="flex-1">
          <Text variant="title" numberOfLines={2}>
            {item.title}
          </Text>
          <Text variant="caption" numberOfLines={3}>
            {joinDetails(item.subtitle, isToday(item.queuedAt) ? formatTime(item.queuedAt) : formatDay(item.queuedAt))}
          </Text>
        </View>
        <Badge label={appearance.label} tone={appearance.tone} />
        {appearance === APPEARANCES.queued && (
          <View className="-mx-3">
            <IconButton icon="delete" iconSize={20} color="muted" label={`Discard ${item.title}`} onPress={onDiscard} />
          </View>
        )}
      </View>
      {item.error ? (
        <>
          <Text>{item.error.message}</Text>
          <Text variant="caption" className="-mt-2">
            What you entered is still on this device.
          </Text>
          <FailedItemActions item={item} onDiscard={onDiscard} />
        </>
      ) : (
        <>
          {item.uploads.length > 0 && <UploadProgress uploads={item.uploads} />}
          {blockingItem?.error && <Text color="muted">Waits until “{blockingItem.title}” is sent or discarded.</Text>}
        </>
      )}
    </Card>
  );
}
