import { useRoute } from '@react-navigation/native';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import { useIsWide } from '@/components/common/useIsWide';
import { useCachedAt, useIsOnline } from '@/services/connection/hooks';
import { useOutboxItems } from '@/services/outbox/hooks';
import { formatRelativeTime } from '@/utils/formatDate';
import { formatQuantity } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

import { useAppNavigation } from './navigation';

export function OfflineBanner() {
  const navigation = useAppNavigation();
  const route = useRoute();
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const cachedAt = useCachedAt();
  const outboxItems = useOutboxItems();
  const queuedCount = outboxItems.filter((item) => !item.error).length;
  if (isOnline && !cachedAt) return null;

  const queueText =
    !isOnline && queuedCount > 0 && `${formatQuantity(queuedCount, 'item')} will send when you reconnect`;
  const statusText = joinDetails(isOnline ? 'Saved copy' : 'Offline', queueText);
  const ageText = cachedAt && `Updated ${formatRelativeTime(cachedAt)}`;

  return (
    <View role="status" className="flex-row items-center gap-2 bg-banner px-4 py-2 wide:px-8">
      <Icon name="offline" size={16} color="white" />
      <Text variant="caption" color="white" className="flex-1">
        {queueText && ageText && !isWide ? `${statusText}\n${ageText}` : joinDetails(statusText, ageText)}
      </Text>
      {outboxItems.length > 0 && route.name !== 'Outbox' && (
        <TextLink label="Outbox" color="white" onPress={() => navigation.navigate('Outbox')} />
      )}
    </View>
  );
}
