import { Badge } from '@/components/common/Badge';
import { ListRow } from '@/components/common/ListRow';
import { useAppNavigation } from '@/components/layout/navigation';
import { useOutboxItems } from '@/services/outbox/hooks';
import { formatCount } from '@/utils/formatNumber';

export function OutboxRow() {
  const navigation = useAppNavigation();
  const items = useOutboxItems();
  const failedCount = items.filter((item) => item.error).length;

  return (
    <ListRow
      icon={items.length > 0 ? 'cloudUpload' : 'cloudCheck'}
      title="Outbox"
      subtitle={items.length > 0 ? `${formatCount(items.length)} not sent yet` : 'Everything has been sent'}
      trailing={failedCount > 0 && <Badge label={`${formatCount(failedCount)} failed`} tone="red" />}
      onPress={() => navigation.navigate('Outbox')}
    />
  );
}
