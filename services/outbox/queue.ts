import { createSerialQueue } from '@/services/storage/serialQueue';

import { INITIAL_ATTEMPT_STATE, type NewOutboxItem, type OutboxItem } from './item';

export type ItemStorage = {
  listItems(userId: string): Promise<OutboxItem[]>;
  saveItem(item: OutboxItem): Promise<void>;
  deleteItem(item: OutboxItem): Promise<void>;
};

type ItemKey = Pick<OutboxItem, 'userId' | 'clientRef'>;

export type OutboxQueue = ReturnType<typeof createQueue>;

/**
 * The persisted queue of each user. Every operation starts from `storage`, which other browser tabs also change,
 * and passes the resulting items to `onChange`.
 */
export function createQueue(storage: ItemStorage, onChange: (userId: string, items: OutboxItem[]) => void) {
  const runSerially = createSerialQueue();

  async function publishItems(userId: string): Promise<OutboxItem[]> {
    const items = await storage.listItems(userId);
    items.sort((left, right) => left.sequence - right.sequence);
    onChange(userId, items);
    return items;
  }

  function changeItem(
    { userId, clientRef }: ItemKey,
    applyChange: (storedItem: OutboxItem | undefined, items: OutboxItem[]) => Promise<void> | undefined,
  ): Promise<void> {
    return runSerially(async () => {
      const items = await storage.listItems(userId);
      const storedItem = items.find((item) => item.clientRef === clientRef);
      await applyChange(storedItem, items);
      await publishItems(userId);
    });
  }

  return {
    /** Returns the items of `userId` across organisations, oldest first. */
    listItems: (userId: string) => runSerially(() => publishItems(userId)),

    /** Appends `newItem`, or replaces the item that has its `clientRef` and takes that item's position. */
    putItem: (newItem: NewOutboxItem) =>
      changeItem(newItem, (storedItem, items) =>
        storage.saveItem({
          ...newItem,
          ...INITIAL_ATTEMPT_STATE,
          sequence: storedItem?.sequence ?? Math.max(0, ...items.map((item) => item.sequence)) + 1,
          queuedAt: new Date().toISOString(),
        }),
      ),

    /** Does nothing when the item has been removed. */
    updateItem: (key: ItemKey, changes: Partial<OutboxItem>) =>
      changeItem(key, (storedItem) => storedItem && storage.saveItem({ ...storedItem, ...changes })),

    removeItem: (key: ItemKey) => changeItem(key, (storedItem) => storedItem && storage.deleteItem(storedItem)),
  };
}
