import { IconButton } from '@/components/common/IconButton';
import { useBadgeCounts } from '@/services/api/notifications';

export function NotificationBell({ onPress }: { onPress: () => void }) {
  const unreadCount = useBadgeCounts().unreadNotificationCount;
  const label = unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications';
  return <IconButton icon="bell" label={label} badgeCount={unreadCount} onPress={onPress} />;
}
