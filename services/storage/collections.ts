import uuid from 'react-native-uuid';
import { z } from 'zod';

import { saveDurableRecord } from './durableRecords';
import { buildKey, deleteRecords, estimateSizeBytes, listKeys, readRecord } from './records';
import { createSerialQueue } from './serialQueue';

// AsyncStorage on Android cannot read a value larger than about 2 MB.
const MAX_CHUNK_BYTES = 250_000;

/** `orgId` is omitted for a collection that spans the user's organisations. */
type CollectionOwner = { userId: string; orgId?: string };

/** `revision` is the server's identifier of the downloaded content, where it has one. */
export type StoredCollection<Item> = { items: Item[]; revision: string | null; savedAt: string };

const manifestSchema = z.object({
  chunkKeys: z.array(z.string()),
  revision: z.string().nullable(),
  savedAt: z.string(),
});

const runSerially = createSerialQueue();

function splitIntoChunks<Item>(items: Item[]): Item[][] {
  const chunks: Item[][] = [];
  let chunk: Item[] = [];
  let chunkBytes = 0;
  for (const item of items) {
    chunk.push(item);
    chunkBytes += estimateSizeBytes(item);
    if (chunkBytes >= MAX_CHUNK_BYTES) {
      chunks.push(chunk);
      chunk = [];
      chunkBytes = 0;
    }
  }
  return [...chunks, chunk];
}

/** Defines a list that is stored in chunks, is never evicted, and is replaced only as a whole. */
export function defineCollection<Item>(name: string, itemSchema: z.ZodType<Item>) {
  const chunkSchema = z.array(itemSchema);

  function buildCollectionKey(owner: CollectionOwner, ...segments: string[]): string {
    return buildKey('collection', owner.userId, owner.orgId ?? 'all', name, ...segments);
  }

  function readManifest(owner: CollectionOwner) {
    return readRecord(buildCollectionKey(owner, 'manifest'), manifestSchema);
  }

  async function deleteUnreferencedChunks(owner: CollectionOwner): Promise<void> {
    const manifest = await readManifest(owner);
    const chunkKeys = await listKeys(buildCollectionKey(owner, 'chunk'));
    await deleteRecords(chunkKeys.filter((key) => !manifest?.chunkKeys.includes(key)));
  }

  async function readItems(owner: CollectionOwner): Promise<StoredCollection<Item> | null> {
    const manifest = await readManifest(owner);
    if (!manifest) return null;
    const chunks = await Promise.all(manifest.chunkKeys.map((key) => readRecord(key, chunkSchema)));
    if (!chunks.every((chunk) => chunk !== null)) return null;
    return { items: chunks.flat(), revision: manifest.revision, savedAt: manifest.savedAt };
  }

  // The manifest is written last, so an interrupted replacement leaves the previous items readable.
  async function replaceItems(owner: CollectionOwner, items: Item[], revision: string | null): Promise<void> {
    try {
      const chunkKeys: string[] = [];
      for (const chunk of splitIntoChunks(items)) {
        const chunkKey = buildCollectionKey(owner, 'chunk', uuid.v4());
        await saveDurableRecord(chunkKey, chunk);
        chunkKeys.push(chunkKey);
      }
      const savedAt = new Date().toISOString();
      await saveDurableRecord(buildCollectionKey(owner, 'manifest'), { chunkKeys, revision, savedAt });
    } finally {
      await deleteUnreferencedChunks(owner);
    }
  }

  return {
    /** Resolves to null until a complete list has been stored. */
    readItems: (owner: CollectionOwner) => runSerially(() => readItems(owner)),
    /** Rejects with a `StorageError` when storage is full. */
    replaceItems: (owner: CollectionOwner, items: Item[], revision: string | null = null) =>
      runSerially(() => replaceItems(owner, items, revision)),
  };
}

export function clearCollections(): Promise<void> {
  return runSerially(async () => deleteRecords(await listKeys(buildKey('collection'))));
}
