import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { showToast } from '@/components/common/toasts';
import { buildRouteAction, useAppNavigation } from '@/components/layout/navigation';
import type { OutboxItem } from '@/services/outbox/item';
import { useMember } from '@/services/session/hooks';

import { useRetry } from './useRetry';

export function FailedItemActions({ item, onDiscard }: { item: OutboxItem; onDiscard: () => void }) {
  const navigation = useAppNavigation();
  const member = useMember();
  const { retrySending } = useRetry();
  const { formRoute } = item;

  function openForm({ name, params }: NonNullable<OutboxItem['formRoute']>) {
    if (item.orgId === member.orgId) {
      navigation.dispatch(buildRouteAction(name, { ...params, outboxRef: item.clientRef }));
    } else showToast('This belongs to another organisation. Switch to it in Profile first.', 'info');
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button label="Discard" variant="danger" size="small" className="grow" onPress={onDiscard} />
      {formRoute && (
        <Button label="Open" variant="secondary" size="small" className="grow" onPress={() => openForm(formRoute)} />
      )}
      <Button label="Retry" size="small" className="grow" onPress={() => retrySending([item])} />
    </View>
  );
}
