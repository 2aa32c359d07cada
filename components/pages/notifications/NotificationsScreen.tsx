import { View } from 'react-native';

import { ItemList } from '@/components/common/ItemList';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import { showWriteToast } from '@/components/common/toasts';
import { buildPathAction } from '@/components/layout/linking';
import { useAppNavigation } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';
import type { Notification } from '@/domain/api/notifications';
import { useBadgeCounts, useNotifications } from '@/services/api/notifications';
import { useOutboxWrite } from '@/services/outbox/useOutboxWrite';
import { formatCount } from '@/utils/formatNumber';

import { NotificationCard } from './NotificationCard';

function UnreadSummary({ unreadCount }: { unreadCount: number }) {
  const { submit, isSubmitting } = useOutboxWrite('markNotificationsRead');

  async function markAllRead() {
    showWriteToast(await submit({ body: {} }, { title: 'Mark all notifications as read' }), 'All marked as read');
  }

  return (
    <View className="-my-3 min-h-11 flex-row items-center justify-between">
      <Text color="muted">{formatCount(unreadCount)} unread</Text>
      <TextLink label="Mark all as read" icon="check" isDisabled={isSubmitting} onPress={markAllRead} />
    </View>
  );
}

export function NotificationsScreen() {
  const navigation = useAppNavigation();
  const notifications = useNotifications({});
  const unreadCount = useBadgeCounts().unreadNotificationCount;
  const { submit } = useOutboxWrite('markNotificationsRead');

  function openNotification({ id, title, subjectPath, readAt }: Notification) {
    if (!readAt) void submit({ body: { notificationIds: [id] } }, { title: 'Mark as read', subtitle: title });
    navigation.dispatch(buildPathAction(subjectPath));
  }

  return (
    <Screen title="Notifications" isFixed isNarrow>
      {unreadCount > 0 && <UnreadSummary unreadCount={unreadCount} />}
      <ItemList
        result={notifications}
        getKey={(notification) => notification.id}
        renderItem={(notification) => (
          <NotificationCard notification={notification} onPress={() => openNotification(notification)} />
        )}
        empty={{
          icon: 'bell',
          title: 'No notifications yet',
          message: 'Decisions on your work, new assignments and cost warnings appear here.',
        }}
      />
    </Screen>
  );
}
