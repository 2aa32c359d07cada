import { clearReadCache } from './readCache';
import { saveRecord } from './records';
import { StorageError } from './storageError';

/** Saves a record that takes priority over the read cache: after a failure, it clears the cache and tries once more. */
export async function saveDurableRecord(key: string, value: unknown): Promise<void> {
  try {
    await saveRecord(key, value).catch(async () => {
      await clearReadCache();
      await saveRecord(key, value);
    });
  } catch (error) {
    throw new StorageError(key, error);
  }
}
