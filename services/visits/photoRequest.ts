import { z } from 'zod';

import { photoInputSchema } from '@/domain/api/visits';
import { saveDurableRecord } from '@/services/storage/durableRecords';
import { buildKey, deleteRecords, readRecord, type StorageOwner } from '@/services/storage/records';

import { type PhotoFieldName, visitFormIdSchema } from './visitDraft';

const MAX_AGE_MS = 30 * 60_000;

/** The field that an open camera or gallery will fill. It is stored because Android may kill the app meanwhile. */
const photoRequestSchema = z.object({
  formId: visitFormIdSchema,
  fieldName: z.custom<PhotoFieldName>(),
  source: photoInputSchema.shape.source,
  requestedAtMs: z.number(),
});
export type PhotoRequest = Omit<z.infer<typeof photoRequestSchema>, 'requestedAtMs'>;

function buildRequestKey({ userId, orgId }: StorageOwner): string {
  return buildKey('user', userId, 'photo-request', orgId);
}

export function savePhotoRequest(owner: StorageOwner, request: PhotoRequest): Promise<void> {
  return saveDurableRecord(buildRequestKey(owner), { ...request, requestedAtMs: Date.now() });
}

export async function readPhotoRequest(owner: StorageOwner): Promise<PhotoRequest | null> {
  const request = await readRecord(buildRequestKey(owner), photoRequestSchema);
  return request && Date.now() - request.requestedAtMs < MAX_AGE_MS ? request : null;
}

export function deletePhotoRequest(owner: StorageOwner): Promise<void> {
  return deleteRecords([buildRequestKey(owner)]);
}
