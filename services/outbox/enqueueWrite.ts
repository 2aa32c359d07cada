import uuid from 'react-native-uuid';

import type { EndpointResponse, WriteEndpointName } from '@/domain/api';
import { buildClientError, toApiError } from '@/services/api/apiError';
import { addClientRef, type RefusedResult, type SentResult, type WriteRequest } from '@/services/api/writeRequest';
import type { LocalFile } from '@/services/device/types';
import type { AppThunk } from '@/services/redux/types';
import { selectStorageOwner } from '@/services/session/slice';
import { applyTimeout } from '@/utils/timeout';

import { deleteUnqueuedFiles } from './actions';
import type { DeliveryResult } from './delivery';
import { listItemFiles, type NewOutboxItem, type OutboxItem, type OutboxUpload } from './item';
import { selectOutboxItems } from './slice';

/** How long a form waits for the server's answer before it reports the write as queued. */
const RESULT_TIMEOUT_MS = 10_000;

export type WriteDetails = Pick<OutboxItem, 'title' | 'subtitle' | 'draftKey' | 'formRoute' | 'formValues'> & {
  siteId?: string;
  /** Other records that show a Queued badge until the write is sent, for example an approval. */
  targetIds?: string[];
  photos?: LocalFile[];
  documents?: LocalFile[];
  /** An item that this write makes redundant if it is still unsent: a visit includes its check-in. */
  supersededRef?: string;
};

type WriteResult<Name extends WriteEndpointName> =
  SentResult<Name> | { status: 'queued'; clientRef: string } | RefusedResult;

type FormContext = {
  /** The failed item that the form was reopened from. The write takes its `clientRef` and position. */
  outboxRef?: string;
  isFormOpen: () => boolean;
};

function buildItemFields({ siteId, targetIds = [], photos = [], documents = [], ...fields }: WriteDetails) {
  const uploads = [
    ...photos.map((file): OutboxUpload => ({ endpointName: 'uploadPhoto', file, isUploaded: false })),
    ...documents.map((file): OutboxUpload => ({ endpointName: 'uploadDocument', file, isUploaded: false })),
  ];
  return { ...fields, uploads, subjectIds: siteId ? [siteId, ...targetIds] : targetIds };
}

/** Resolves to the result of the first attempt, or to undefined when there is none in time. */
function persistAndSend(item: NewOutboxItem, supersededRef?: string): AppThunk<Promise<DeliveryResult | undefined>> {
  return async (_dispatch, getState, { outbox: { queue, sender } }) => {
    // A pass that is already running can send the item as soon as it is stored.
    const firstResult = new Promise<DeliveryResult>((resolve) => sender.subscribe(item.clientRef, resolve));
    try {
      await queue.putItem(item);
      if (supersededRef) await queue.removeItem({ userId: item.userId, clientRef: supersededRef });
      const passEnd = sender.schedulePass().then(() => undefined);
      if (!getState().connection.isOnline) return undefined;
      return await applyTimeout(Promise.race([firstResult, passEnd]), RESULT_TIMEOUT_MS);
    } finally {
      sender.unsubscribe(item.clientRef);
    }
  };
}

/** Persists a write and schedules a pass of the sender, online or not. Never rejects. */
export function enqueueWrite<Name extends WriteEndpointName>(
  endpointName: Name,
  request: WriteRequest<Name>,
  { supersededRef, ...details }: WriteDetails,
  { outboxRef, isFormOpen }: FormContext,
): AppThunk<Promise<WriteResult<Name>>> {
  return async (dispatch, getState, { outbox }) => {
    const owner = selectStorageOwner(getState());
    if (!owner) return { status: 'refused', error: buildClientError('unauthenticated', 401) };

    const reopenedItem = selectOutboxItems(getState()).find((item) => item.clientRef === outboxRef && item.error);
    const clientRef = reopenedItem?.clientRef ?? uuid.v4();
    const item: NewOutboxItem = {
      ...buildItemFields(details),
      ...owner,
      clientRef,
      endpointName,
      request: addClientRef(request, clientRef),
    };

    try {
      const result = await dispatch(persistAndSend(item, supersededRef));
      if (reopenedItem) await dispatch(deleteUnqueuedFiles(owner.userId, listItemFiles(reopenedItem)));
      if (result?.status === 'sent') {
        return { status: 'sent', clientRef, response: result.response as EndpointResponse<Name> };
      }
      if (result?.status !== 'failed' || !isFormOpen()) return { status: 'queued', clientRef };

      // A reopened item stays, because later items may wait for it and the user may leave the form.
      if (!reopenedItem) await outbox.queue.removeItem(item);
      outbox.sender.schedulePass();
      return { status: 'refused', error: result.error };
    } catch (error) {
      return { status: 'refused', error: toApiError(error) };
    }
  };
}
