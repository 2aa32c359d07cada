import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { ItemList } from '@/components/common/ItemList';
import { showToast } from '@/components/common/toasts';
import { useIsWide } from '@/components/common/useIsWide';
import { FooterButtons } from '@/components/layout/FooterButtons';
import { Screen } from '@/components/layout/Screen';
import { toApiError } from '@/services/api/apiError';
import { discardItem } from '@/services/outbox/actions';
import { useOutboxItem, useOutboxItems } from '@/services/outbox/hooks';
import { findBlockingItem, type OutboxItem } from '@/services/outbox/item';
import { useAppDispatch } from '@/services/redux/hooks';

import { OutboxCard } from './OutboxCard';
import { useRetry } from './useRetry';

const EMPTY_STATE = {
  icon: 'cloudCheck',
  tone: 'green',
  title: 'Nothing waiting to send',
  message: 'Work you save without a connection waits here and sends by itself.',
} as const;

function DiscardSheet({ item, onClose }: { item: OutboxItem; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const lostData = item.uploads.length > 0 ? 'What you entered and attached' : 'What you entered';

  async function confirmDiscard() {
    try {
      await dispatch(discardItem(item));
      showToast('Discarded');
    } catch (error) {
      showToast(toApiError(error).message, 'error');
    }
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={`Discard “${item.title}”?`}
      message={`${lostData} will be deleted from this device. This cannot be undone.`}
      confirmLabel="Discard for good"
      cancelLabel="Keep"
      onConfirm={confirmDiscard}
      onClose={onClose}
    />
  );
}

export function OutboxScreen() {
  const isWide = useIsWide();
  const items = useOutboxItems();
  const [discardRef, setDiscardRef] = useState<string>();
  const itemToDiscard = useOutboxItem(discardRef);
  const { retrySending, isRetrying } = useRetry();
  const retryButton = { label: 'Retry all', isLoading: isRetrying, onPress: () => retrySending(items) };

  return (
    <Screen
      isFixed
      isNarrow
      title="Outbox"
      subtitle={items.length > 0 ? `${items.length} not sent yet` : undefined}
      headerAccessory={items.length > 0 && <Button {...retryButton} />}
      footer={items.length > 0 && !isWide && <FooterButtons primary={retryButton} />}
    >
      <ItemList
        result={{ data: items }}
        getKey={(item) => item.clientRef}
        empty={EMPTY_STATE}
        renderItem={(item) => (
          <OutboxCard
            item={item}
            blockingItem={findBlockingItem(items, item)}
            onDiscard={() => setDiscardRef(item.clientRef)}
          />
        )}
      />
      {itemToDiscard && <DiscardSheet item={itemToDiscard} onClose={() => setDiscardRef(undefined)} />}
    </Screen>
  );
}
