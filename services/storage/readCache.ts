import { z } from 'zod';

import {
  buildKey,
  deleteRecords,
  estimateSizeBytes,
  listKeys,
  readRecord,
  saveRecord,
  type StorageOwner,
} from './records';
import { createSerialQueue } from './serialQueue';

const MAX_CACHE_BYTES = 1_000_000;
/** Holds the map of a project with 2,000 sites. */
const MAX_ENTRY_BYTES = 500_000;

const cacheEntrySchema = z.object({ savedAt: z.string(), response: z.unknown() });

type CacheEntry = z.infer<typeof cacheEntrySchema>;
type EntrySummary = { key: string; savedAt: string; sizeBytes: number };

const runSerially = createSerialQueue();

// Spares each eviction from reading every entry. Storage stays the authority on which keys exist.
const summariesByKey = new Map<string, EntrySummary>();

function buildEntryKey(owner: StorageOwner, requestKey: string): string {
  return buildKey('cache', owner.userId, owner.orgId, requestKey);
}

function summariseEntry(key: string, entry: CacheEntry | null): EntrySummary {
  return { key, savedAt: entry?.savedAt ?? '', sizeBytes: key.length + estimateSizeBytes(entry) };
}

async function getSummary(key: string): Promise<EntrySummary> {
  const summary = summariesByKey.get(key) ?? summariseEntry(key, await readRecord(key, cacheEntrySchema));
  summariesByKey.set(key, summary);
  return summary;
}

async function deleteEntries(keys: string[]): Promise<void> {
  await deleteRecords(keys);
  keys.forEach((key) => summariesByKey.delete(key));
}

/** Deletes the oldest entries until `incoming` fits within `MAX_CACHE_BYTES`. */
async function evictEntries(incoming: EntrySummary): Promise<void> {
  const keys = await listKeys(buildKey('cache'));
  const summaries = await Promise.all(keys.filter((key) => key !== incoming.key).map(getSummary));
  summaries.sort((left, right) => (left.savedAt < right.savedAt ? 1 : -1));

  const evictedKeys: string[] = [];
  let totalBytes = incoming.sizeBytes;
  for (const summary of summaries) {
    totalBytes += summary.sizeBytes;
    if (totalBytes > MAX_CACHE_BYTES) evictedKeys.push(summary.key);
  }
  await deleteEntries(evictedKeys);
}

export function readCachedResponse(owner: StorageOwner, requestKey: string): Promise<CacheEntry | null> {
  return runSerially(() => readRecord(buildEntryKey(owner, requestKey), cacheEntrySchema));
}

/** A `response` larger than `MAX_ENTRY_BYTES` is not stored, and removes the earlier copy. */
export function saveCachedResponse(owner: StorageOwner, requestKey: string, response: unknown): Promise<void> {
  const key = buildEntryKey(owner, requestKey);
  const entry = { savedAt: new Date().toISOString(), response };

  return runSerially(async () => {
    const summary = summariseEntry(key, entry);
    if (summary.sizeBytes > MAX_ENTRY_BYTES) return deleteEntries([key]);
    await evictEntries(summary);
    await saveRecord(key, entry);
    summariesByKey.set(key, summary);
  });
}

export function deleteCachedResponse(owner: StorageOwner, requestKey: string): Promise<void> {
  return runSerially(() => deleteEntries([buildEntryKey(owner, requestKey)]));
}

export function clearReadCache(): Promise<void> {
  return runSerially(async () => deleteEntries(await listKeys(buildKey('cache'))));
}
