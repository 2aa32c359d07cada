import { saveDurableRecord } from '@/services/storage/durableRecords';
import { buildKey, deleteRecords, listKeys, readRecord } from '@/services/storage/records';

import { outboxItemSchema, type OutboxItem } from './item';
import type { ItemStorage } from './queue';

function buildItemKey(item: OutboxItem): string {
  return buildKey('outbox', item.userId, item.orgId, item.clientRef);
}

export const itemStorage: ItemStorage = {
  async listItems(userId) {
    const keys = await listKeys(buildKey('outbox', userId));
    const items = await Promise.all(keys.map((key) => readRecord(key, outboxItemSchema)));
    return items.filter((item) => item !== null);
  },
  saveItem: (item) => saveDurableRecord(buildItemKey(item), item),
  deleteItem: (item) => deleteRecords([buildItemKey(item)]),
};
