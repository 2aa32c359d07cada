import { z } from 'zod';

import { endpoints, type WriteEndpointName } from '@/domain/api';
import type { ApiError } from '@/services/api/apiError';
import type { ApiRequest } from '@/services/api/client';
import type { LocalFile } from '@/services/device/types';

const uploadSchema = z.object({
  endpointName: z.enum(['uploadPhoto', 'uploadDocument']),
  file: z.custom<LocalFile>(),
  isUploaded: z.boolean(),
});

export const outboxItemSchema = z.object({
  clientRef: z.string(),
  userId: z.string(),
  orgId: z.string(),
  /** The position in the user's queue. Unlike `queuedAt`, it does not depend on the device's clock. */
  sequence: z.number(),
  queuedAt: z.string(),

  endpointName: z.custom<WriteEndpointName>((name) => typeof name === 'string' && name in endpoints),
  request: z.custom<ApiRequest>(),
  uploads: z.array(uploadSchema),
  /** The site and the other records that the write concerns. Items that share one are sent in order. */
  subjectIds: z.array(z.string()),

  title: z.string(),
  subtitle: z.string().optional(),
  /** The draft that is deleted with the item. */
  draftKey: z.string().optional(),
  /** The route that reopens the form, which fills itself from `formValues`. */
  formRoute: z.object({ name: z.string(), params: z.record(z.string(), z.unknown()).optional() }).optional(),
  formValues: z.unknown().optional(),

  /** Why the item failed, or null while it is queued. */
  error: z.custom<ApiError>().nullable(),
  unexpectedErrorCount: z.number(),
  hasRepeatedUploads: z.boolean(),
});

export type OutboxItem = z.infer<typeof outboxItemSchema>;
export type OutboxUpload = z.infer<typeof uploadSchema>;

export const INITIAL_ATTEMPT_STATE = { error: null, unexpectedErrorCount: 0, hasRepeatedUploads: false };

export type NewOutboxItem = Omit<OutboxItem, 'sequence' | 'queuedAt' | keyof typeof INITIAL_ATTEMPT_STATE>;

export function listItemFiles(item: OutboxItem): LocalFile[] {
  return item.uploads.map((upload) => upload.file);
}

/** A new project's or site's ID is the `clientRef` that creates it. */
export function concernsRecord(item: OutboxItem, recordId: string): boolean {
  return item.clientRef === recordId || item.subjectIds.includes(recordId);
}

/** Returns the oldest item that must be sent before `item`. `items` is in queue order. */
export function findBlockingItem(items: OutboxItem[], item: OutboxItem): OutboxItem | undefined {
  const earlierItems = items.slice(0, items.indexOf(item));
  return earlierItems.find(
    (earlier) => earlier.clientRef === item.request.id || item.subjectIds.some((id) => concernsRecord(earlier, id)),
  );
}
