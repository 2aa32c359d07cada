import { buildClientError, RequestError } from '@/services/api/apiError';
import { callApi, callApiUnchecked, writeSucceeded } from '@/services/api/callApi';
import type { LocalFile } from '@/services/device/types';
import type { AppThunk } from '@/services/redux/types';
import type { StorageOwner } from '@/services/storage/records';
import { deleteDraft } from '@/services/visits/draftStorage';

import { INITIAL_ATTEMPT_STATE, listItemFiles, type OutboxItem, type OutboxUpload } from './item';
import { getPartialRefusal } from './partialRefusal';
import { itemDiscarded } from './slice';

function getOwner({ userId, orgId }: OutboxItem): StorageOwner {
  return { userId, orgId };
}

export function uploadItemFile(item: OutboxItem, { endpointName, file }: OutboxUpload): AppThunk<Promise<unknown>> {
  return async (dispatch, _getState, { device }) => {
    // Android reports the upload of a missing file as a network error, which would be retried for ever.
    const uri = await device.files.getFileUri(file);
    if (uri === null) throw new RequestError(buildClientError('file_missing'));
    const options = { owner: getOwner(item), file: { ...file, uri } };
    return dispatch(callApi(endpointName, { body: { clientRef: file.fileRef } }, options));
  };
}

export function sendItemRequest(item: OutboxItem): AppThunk<Promise<unknown>> {
  return async (dispatch, _getState, { outbox }) => {
    const response = await dispatch(callApiUnchecked(item.endpointName, item.request, { owner: getOwner(item) }));
    const refusal = getPartialRefusal(item, response);
    if (!refusal || outbox.sender.hasListener(item.clientRef)) return response;

    // No screen awaits the response, so only a failed item can report what the server refused.
    dispatch(writeSucceeded(item.endpointName));
    throw new RequestError(refusal);
  };
}

/** Deletes those of `files` that no item of `userId` will upload. */
export function deleteUnqueuedFiles(userId: string, files: LocalFile[]): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { device, outbox }) => {
    if (files.length === 0) return;
    const queuedRefs = (await outbox.queue.listItems(userId)).flatMap(listItemFiles).map((file) => file.fileRef);
    await Promise.allSettled(files.filter((file) => !queuedRefs.includes(file.fileRef)).map(device.files.deleteFile));
  };
}

// Files are deleted last, so that an interruption never leaves a draft or an item without its photos.
function deleteItemData(item: OutboxItem): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { device, outbox }) => {
    // The draft of a reopened item can have photos that the item lacks.
    const draftFiles = item.draftKey ? await deleteDraft(getOwner(item), item.draftKey) : [];
    await outbox.queue.removeItem(item);
    await Promise.allSettled([...listItemFiles(item), ...draftFiles].map(device.files.deleteFile));
  };
}

export function completeItem(item: OutboxItem): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(writeSucceeded(item.endpointName));
    await dispatch(deleteItemData(item));
  };
}

/** Deletes `item` with its draft and files, and sends the items that waited for it. */
export function discardItem(item: OutboxItem): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { outbox }) => {
    dispatch(itemDiscarded(item.clientRef));
    await dispatch(deleteItemData(item));
    outbox.sender.schedulePass();
  };
}

/** Queues the failed ones among `items` again, and resolves after the sender has tried the whole queue. */
export function retryItems(items: OutboxItem[]): AppThunk<Promise<{ isOnline: boolean }>> {
  return async (_dispatch, getState, { outbox }) => {
    const failedItems = items.filter((item) => item.error);
    await Promise.all(failedItems.map((item) => outbox.queue.updateItem(item, INITIAL_ATTEMPT_STATE)));
    await outbox.sender.schedulePass();
    return { isOnline: getState().connection.isOnline };
  };
}
