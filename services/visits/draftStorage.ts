import type { LocalFile } from '@/services/device/types';
import { saveDurableRecord } from '@/services/storage/durableRecords';
import { buildKey, deleteRecords, listKeys, readRecord, type StorageOwner } from '@/services/storage/records';
import { createSerialQueue } from '@/services/storage/serialQueue';

import { listDraftFiles, type VisitDraft, visitDraftSchema } from './visitDraft';

// Keeps autosaves in order, so that a slow save never overwrites a later one or restores a deleted draft.
const runSerially = createSerialQueue();

function buildDraftKey(owner: StorageOwner, draftKey: string): string {
  return buildKey('draft', owner.userId, owner.orgId, draftKey);
}

export function readDraft(owner: StorageOwner, draftKey: string): Promise<VisitDraft | null> {
  return runSerially(() => readRecord(buildDraftKey(owner, draftKey), visitDraftSchema));
}

/** Rejects with a `StorageError` when storage is full. */
export function saveDraft(owner: StorageOwner, draftKey: string, draft: VisitDraft): Promise<void> {
  return runSerially(() => saveDurableRecord(buildDraftKey(owner, draftKey), draft));
}

async function deleteDraftRecords(keys: string[]): Promise<LocalFile[]> {
  const drafts = await Promise.all(keys.map((key) => readRecord(key, visitDraftSchema)));
  await deleteRecords(keys);
  return drafts.flatMap((draft) => (draft ? listDraftFiles(draft) : []));
}

/** Resolves to the draft's files, which the caller deletes. */
export function deleteDraft(owner: StorageOwner, draftKey: string): Promise<LocalFile[]> {
  return runSerially(() => deleteDraftRecords([buildDraftKey(owner, draftKey)]));
}

/** Like `deleteDraft`, for every draft of `userId` in any organisation. */
export function deleteUserDrafts(userId: string): Promise<LocalFile[]> {
  return runSerially(async () => deleteDraftRecords(await listKeys(buildKey('draft', userId))));
}
