import { OutboxScreen } from '@/components/pages/outbox/OutboxScreen';

export function OutboxPage() {
  return <OutboxScreen />;
}
