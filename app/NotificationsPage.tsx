import { NotificationsScreen } from '@/components/pages/notifications/NotificationsScreen';

export function NotificationsPage() {
  return <NotificationsScreen />;
}
