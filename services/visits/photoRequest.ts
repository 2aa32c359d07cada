import { z } from 'zod';

import { photoInputSchema } from '@/domain/api/visits';
import { deleteDraft, readDraft, saveDraft } from '@/services/storage/drafts';
import type { StorageOwner } from '@/services/storage/records';

import { type PhotoFieldName, visitFormIdSchema } from './visitDraft';

const PHOTO_REQUEST_KEY = 'photo-request';
const MAX_AGE_MS = 30 * 60_000;

/** The field that an open camera or gallery will fill. It is stored because Android may kill the app meanwhile. */
const photoRequestSchema = z.object({
  formId: visitFormIdSchema,
  fieldName: z.custom<PhotoFieldName>(),
  source: photoInputSchema.shape.source,
  requestedAtMs: z.number(),
});
export type PhotoRequest = Omit<z.infer<typeof photoRequestSchema>, 'requestedAtMs'>;

export function savePhotoRequest(owner: StorageOwner, request: PhotoRequest): Promise<void> {
  return saveDraft(owner, PHOTO_REQUEST_KEY, { ...request, requestedAtMs: Date.now() });
}

export async function readPhotoRequest(owner: StorageOwner): Promise<PhotoRequest | null> {
  const request = await readDraft(owner, PHOTO_REQUEST_KEY, photoRequestSchema);
  return request && Date.now() - request.requestedAtMs < MAX_AGE_MS ? request : null;
}

export function deletePhotoRequest(owner: StorageOwner): Promise<void> {
  return deleteDraft(owner, PHOTO_REQUEST_KEY);
}
