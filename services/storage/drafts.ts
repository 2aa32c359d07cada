import type { z } from 'zod';

import { saveDurableRecord } from './durableRecords';
import { buildKey, deleteRecords, readRecord, type StorageOwner } from './records';
import { createSerialQueue } from './serialQueue';

// Keeps autosaves in order, so that a slow save never overwrites a later one or restores a deleted draft.
const runSerially = createSerialQueue();

function buildDraftKey(owner: StorageOwner, draftKey: string): string {
  return buildKey('draft', owner.userId, owner.orgId, draftKey);
}

export function readDraft<Draft>(
  owner: StorageOwner,
  draftKey: string,
  schema: z.ZodType<Draft>,
): Promise<Draft | null> {
  return runSerially(() => readRecord(buildDraftKey(owner, draftKey), schema));
}

/** Rejects with a `StorageError` when storage is full. */
export function saveDraft(owner: StorageOwner, draftKey: string, draft: unknown): Promise<void> {
  return runSerially(() => saveDurableRecord(buildDraftKey(owner, draftKey), draft));
}

export function deleteDraft(owner: StorageOwner, draftKey: string): Promise<void> {
  return runSerially(() => deleteRecords([buildDraftKey(owner, draftKey)]));
}
