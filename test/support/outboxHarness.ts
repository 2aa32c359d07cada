import { buildClientError, RequestError } from '@/services/api/apiError';
import type { Transport } from '@/services/outbox/delivery';
import type { NewOutboxItem, OutboxItem } from '@/services/outbox/item';
import { createQueue, type ItemStorage } from '@/services/outbox/queue';
import { createSender } from '@/services/outbox/sender';

export const USER_ID = 'user';

export function createMemoryStorage(): ItemStorage {
  const itemsByClientRef = new Map<string, OutboxItem>();
  return {
    listItems: async (userId) => [...itemsByClientRef.values()].filter((item) => item.userId === userId),
    saveItem: async (item) => void itemsByClientRef.set(item.clientRef, item),
    deleteItem: async (item) => void itemsByClientRef.delete(item.clientRef),
  };
}

/** Starts the real queue and sender, without React or Redux. */
export function startOutbox(transport: Transport, storage = createMemoryStorage()) {
  const queue = createQueue(storage, () => undefined);
  const sender = createSender({
    queue,
    transport,
    getUserId: () => USER_ID,
    runExclusively: (task) => task(),
    completeItem: queue.removeItem,
  });
  sender.start();
  return { queue, sender };
}

export function buildItem(clientRef: string, { siteId = clientRef, photoCount = 0 } = {}): NewOutboxItem {
  return {
    clientRef,
    userId: USER_ID,
    orgId: 'organisation',
    endpointName: 'submitVisit',
    request: { body: { clientRef } },
    subjectIds: [siteId],
    title: 'Recce',
    uploads: Array.from({ length: photoCount }, (_, index) => ({
      endpointName: 'uploadPhoto',
      file: {
        fileRef: `${clientRef}-photo-${index}`,
        relativePath: 'photo.jpg',
        name: 'photo.jpg',
        mimeType: 'image/jpeg',
      },
      isUploaded: false,
    })),
  };
}

export function buildConnectionError(): RequestError {
  return new RequestError(buildClientError('no_connection'));
}

export function buildHttpError(status: number, code = 'error'): RequestError {
  return new RequestError({ status, code, message: `Status ${status}` });
}
