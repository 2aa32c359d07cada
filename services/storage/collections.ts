import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import uuid from 'react-native-uuid';
import { shallowEqual } from 'react-redux';
import { z } from 'zod';

import { splitIntoChunks } from '@/utils/chunks';

import { saveDurableRecord } from './durableRecords';
import { buildKey, deleteRecords, listKeys, readRecord } from './records';
import { createSerialQueue } from './serialQueue';

// AsyncStorage on Android holds 6 MB, and about 2 MB a key. As plain JSON, 2,000 surveyed sites take about 7 MB.
const ITEMS_PER_CHUNK = 50;

/** `orgId` is omitted for a collection that spans the user's organisations. */
type CollectionOwner = { userId: string; orgId?: string };

/** `revision` is the server's identifier of the downloaded content, where it has one. */
type StoredCollection<Item> = { items: Item[]; revision: string | null; savedAt: string };

type Chunk<Item> = { key: string; items: Item[] };

const manifestSchema = z.object({
  chunkKeys: z.array(z.string()),
  revision: z.string().nullable(),
  savedAt: z.string(),
});

const runSerially = createSerialQueue();

function compressJson(value: unknown): string {
  return btoa(strFromU8(deflateSync(strToU8(JSON.stringify(value))), true));
}

function decompressJson(base64Text: string): unknown {
  return JSON.parse(strFromU8(inflateSync(strToU8(atob(base64Text), true))));
}

/** Defines a list that is stored in compressed chunks, is never evicted, and is replaced only as a whole. */
export function defineCollection<Item>(name: string, itemSchema: z.ZodType<Item>) {
  const chunkSchema = z.string().transform(decompressJson).pipe(z.array(itemSchema));

  // The chunks last read or written. A chunk that holds the same objects as one of these is not compressed again.
  let knownChunks: Chunk<Item>[] = [];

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

    const chunks: Chunk<Item>[] = [];
    for (const key of manifest.chunkKeys) {
      const items = await readRecord(key, chunkSchema);
      if (!items) return null;
      chunks.push({ key, items });
    }
    knownChunks = chunks;
    return { items: chunks.flatMap((chunk) => chunk.items), revision: manifest.revision, savedAt: manifest.savedAt };
  }

  async function saveChunk(owner: CollectionOwner, items: Item[]): Promise<Chunk<Item>> {
    const key = buildCollectionKey(owner, 'chunk', uuid.v4());
    await saveDurableRecord(key, compressJson(items));
    return { key, items };
  }

  // The manifest is written last, so an interrupted replacement leaves the previous items readable.
  async function replaceItems(owner: CollectionOwner, items: Item[], revision: string | null): Promise<void> {
    const manifest = await readManifest(owner);
    const reusableChunks = knownChunks.filter((chunk) => manifest?.chunkKeys.includes(chunk.key));
    try {
      const chunks: Chunk<Item>[] = [];
      for (const chunkItems of splitIntoChunks(items, ITEMS_PER_CHUNK)) {
        const unchangedChunk = reusableChunks.find((chunk) => shallowEqual(chunk.items, chunkItems));
        chunks.push(unchangedChunk ?? (await saveChunk(owner, chunkItems)));
      }
      const chunkKeys = chunks.map((chunk) => chunk.key);
      const savedAt = new Date().toISOString();
      await saveDurableRecord(buildCollectionKey(owner, 'manifest'), { chunkKeys, revision, savedAt });
      knownChunks = chunks;
    } finally {
      await deleteUnreferencedChunks(owner);
    }
  }

  return {
    /** Resolves to null until a complete list has been stored. */
    readItems: (owner: CollectionOwner) => runSerially(() => readItems(owner)),
    /** Rejects with a `StorageError` when storage is full. `items` must not be mutated afterwards. */
    replaceItems: (owner: CollectionOwner, items: Item[], revision: string | null = null) =>
      runSerially(() => replaceItems(owner, items, revision)),
  };
}

export function clearCollections(): Promise<void> {
  return runSerially(async () => deleteRecords(await listKeys(buildKey('collection'))));
}
