import { Notice } from '@/components/common/Notice';
import { useOutboxCount } from '@/services/outbox/hooks';
import { formatQuantity } from '@/utils/formatNumber';

const SIGN_OUT_MESSAGE = 'Unsent work stays on this device, and is sent when you next sign in here.';

/** Renders nothing while the outbox is empty. */
export function UnsentWorkNotice({ message = SIGN_OUT_MESSAGE }: { message?: string }) {
  const outboxCount = useOutboxCount();
  if (outboxCount === 0) return null;
  return <Notice tone="amber" title={`${formatQuantity(outboxCount, 'item')} not sent yet`} message={message} />;
}
