import { useAppNavigation } from '@/components/layout/navigation';
import type { WriteEndpointName } from '@/domain/api';
import { formatNameList } from '@/domain/scopeDescriptions';
import { useQueuedWrites } from '@/services/outbox/hooks';

import { Notice } from './Notice';

const MAX_LISTED_WRITE_COUNT = 3;

/** Lists the unsent writes to `endpointName`, whose records the server's list does not contain yet. */
export function QueuedWritesNotice({ endpointName }: { endpointName: WriteEndpointName }) {
  const navigation = useAppNavigation();
  const writes = useQueuedWrites(endpointName);
  if (writes.length === 0) return null;

  const hasFailure = writes.some((write) => write.error);
  const names = writes.map((write) => write.subtitle ?? write.title);
  return (
    <Notice
      tone={hasFailure ? 'red' : 'blue'}
      icon={hasFailure ? 'error' : 'clock'}
      title={hasFailure ? 'Not sent' : 'Queued'}
      message={formatNameList(names, MAX_LISTED_WRITE_COUNT)}
      action={hasFailure ? { label: 'Open outbox', onPress: () => navigation.navigate('Outbox') } : undefined}
    />
  );
}
