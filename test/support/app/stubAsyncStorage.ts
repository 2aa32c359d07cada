import { Buffer } from 'node:buffer';

import { addTeardown } from './teardown';

const MAX_TOTAL_BYTES = 6 * 1024 * 1024;
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

const entriesByKey = new Map<string, { value: string; sizeBytes: number }>();

export function getStoredBytes(keyPrefix = ''): number {
  const entries = [...entriesByKey].filter(([key]) => key.startsWith(keyPrefix));
  return entries.reduce((totalBytes, [, entry]) => totalBytes + entry.sizeBytes, 0);
}

/** Leaves the app a total of `capacityBytes`, counting what it has already stored. */
export function limitStorage(capacityBytes = 0): void {
  entriesByKey.set('filler', { value: '', sizeBytes: MAX_TOTAL_BYTES - capacityBytes });
  // The app logs a warning for each response that it then fails to cache.
  const consoleWarn = jest.spyOn(console, 'warn').mockImplementation();
  addTeardown(async () => consoleWarn.mockRestore());
}

/** AsyncStorage with the limits that it has on Android. */
export const stubAsyncStorage = {
  async getItem(key: string): Promise<string | null> {
    const entry = entriesByKey.get(key);
    if (entry && entry.sizeBytes > MAX_VALUE_BYTES) throw new Error('Row too big to fit into CursorWindow');
    return entry?.value ?? null;
  },
  async setItem(key: string, value: string): Promise<void> {
    const sizeBytes = Buffer.byteLength(key + value);
    const otherBytes = getStoredBytes() - (entriesByKey.get(key)?.sizeBytes ?? 0);
    if (otherBytes + sizeBytes > MAX_TOTAL_BYTES) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    entriesByKey.set(key, { value, sizeBytes });
  },
  getAllKeys: async () => [...entriesByKey.keys()],
  multiRemove: async (keys: string[]) => keys.forEach((key) => entriesByKey.delete(key)),
  clear: async () => entriesByKey.clear(),
};
