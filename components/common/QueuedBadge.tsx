import { useOutboxStatus } from '@/services/outbox/hooks';

import { Badge } from './Badge';

/** Marks a record that has an unsent write in the outbox. Renders nothing otherwise. */
export function QueuedBadge({ targetId }: { targetId: string }) {
  const status = useOutboxStatus(targetId);
  if (status === 'failed') return <Badge label="Failed" tone="red" icon="error" />;
  return status ? <Badge label="Queued" tone="blue" icon="clock" /> : null;
}
