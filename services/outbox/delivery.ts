import { isConnectionError, isTransientError, toApiError, type ApiError } from '@/services/api/apiError';

import type { OutboxItem, OutboxUpload } from './item';
import type { OutboxQueue } from './queue';

/** Both functions reject with a `RequestError`. */
export type Transport = {
  uploadFile(item: OutboxItem, upload: OutboxUpload): Promise<unknown>;
  sendRequest(item: OutboxItem): Promise<unknown>;
};

export type DeliveryResult =
  | { status: 'sent'; response: unknown }
  | { status: 'failed'; error: ApiError }
  /** This item is tried again after a backoff, and others may proceed. */
  | { status: 'deferred' }
  /** No item can be sent now. */
  | { status: 'unreachable' };

const MAX_UNEXPECTED_ERROR_COUNT = 5;

async function uploadFiles(queue: OutboxQueue, transport: Transport, item: OutboxItem): Promise<void> {
  let { uploads } = item;
  for (const pendingUpload of item.uploads.filter((upload) => !upload.isUploaded)) {
    await transport.uploadFile(item, pendingUpload);
    uploads = uploads.map((upload) => (upload === pendingUpload ? { ...upload, isUploaded: true } : upload));
    await queue.updateItem(item, { uploads });
  }
}

/** True for an exception on the server or in the app. Reloading the browser page can abort the read of a file. */
function isUnexpectedError(error: ApiError): boolean {
  return error.status === 500 || error.code === 'unexpected_error';
}

function classifyFailure(error: ApiError, unexpectedErrorCount: number): DeliveryResult {
  if (isConnectionError(error) || error.status === 401 || error.status === 429) return { status: 'unreachable' };
  const canRetry =
    isTransientError(error) || (isUnexpectedError(error) && unexpectedErrorCount < MAX_UNEXPECTED_ERROR_COUNT);
  return canRetry ? { status: 'deferred' } : { status: 'failed', error };
}

/** Makes one attempt to send `item`, and records its upload progress or failure in `queue`. */
export async function deliverItem(queue: OutboxQueue, transport: Transport, item: OutboxItem): Promise<DeliveryResult> {
  try {
    await uploadFiles(queue, transport, item);
    return { status: 'sent', response: await transport.sendRequest(item) };
  } catch (thrown) {
    const error = toApiError(thrown);

    // The server deletes uploads that no record refers to, which can happen while an item waits.
    if (error.code === 'photo_missing' && !item.hasRepeatedUploads) {
      const uploads = item.uploads.map((upload) => ({ ...upload, isUploaded: false }));
      const changes = { uploads, hasRepeatedUploads: true, unexpectedErrorCount: 0 };
      await queue.updateItem(item, changes);
      return deliverItem(queue, transport, { ...item, ...changes });
    }

    const unexpectedErrorCount = isUnexpectedError(error) ? item.unexpectedErrorCount + 1 : 0;
    const result = classifyFailure(error, unexpectedErrorCount);
    if (result.status === 'failed') await queue.updateItem(item, { error });
    else if (unexpectedErrorCount !== item.unexpectedErrorCount) await queue.updateItem(item, { unexpectedErrorCount });
    return result;
  }
}
