import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import { endpoints, type ReadEndpointName } from '@/domain/api';
import type { Endpoint } from '@/domain/api/endpoint';
import { connectionLost } from '@/services/connection/slice';
import type { AppDispatch, AppThunk } from '@/services/redux/types';
import { selectStorageOwner } from '@/services/session/slice';
import { deleteCachedResponse, readCachedResponse, saveCachedResponse } from '@/services/storage/readCache';
import type { StorageOwner } from '@/services/storage/records';

import { isAccessError, isTransientError, toApiError, type ApiError } from './apiError';
import { callApiUnchecked } from './callApi';
import type { ApiRequest } from './client';

/** One write can change counts, timelines, badges and what is in scope, so all reads share one tag. */
export const SERVER_DATA_TAG = 'ServerData';

/** `cachedAt` is null for a response that has just come from the server. */
export type DatedResponse<Response> = { response: Response; cachedAt: string | null };

type Read = { name: ReadEndpointName; request: ApiRequest };
type ReadOutcome = { data: DatedResponse<unknown> } | { error: ApiError };

/** Each pan of a large map reads another area, and storing those would evict every other screen's copy. */
const UNCACHED_READS: ReadEndpointName[] = ['getMapArea'];

/** Every screen's header reads these, so their age is not the age of the screen's content. */
const UNDATED_READS: ReadEndpointName[] = ['getBadges'];

function logCacheFailure(error: unknown): null {
  console.warn('Failed to access the read cache', error);
  return null;
}

async function readCachedCopy(owner: StorageOwner | null, read: Read): Promise<DatedResponse<unknown> | null> {
  const entry = owner && (await readCachedResponse(owner, JSON.stringify(read)).catch(logCacheFailure));
  if (!entry) return null;
  const endpoint: Endpoint = endpoints[read.name];
  // An earlier version of the app may have stored another shape.
  const result = endpoint.response?.safeParse(entry.response);
  if (!result?.success) return null;
  return { response: result.data, cachedAt: UNDATED_READS.includes(read.name) ? null : entry.savedAt };
}

function readFromServer(owner: StorageOwner | null, read: Read): AppThunk<Promise<ReadOutcome>> {
  return async (dispatch, getState) => {
    try {
      const response = await dispatch(callApiUnchecked(read.name, read.request));
      // Sign-out clears the cache, and a response that arrives afterwards must not refill it.
      if (owner && owner === selectStorageOwner(getState()) && !UNCACHED_READS.includes(read.name)) {
        saveCachedResponse(owner, JSON.stringify(read), response).catch(logCacheFailure);
      }
      return { data: { response, cachedAt: null } };
    } catch (thrown) {
      const error = toApiError(thrown);
      if (owner && isAccessError(error)) deleteCachedResponse(owner, JSON.stringify(read)).catch(logCacheFailure);
      return { error };
    }
  };
}

function readWithCache(read: Read): AppThunk<Promise<ReadOutcome>> {
  return async (dispatch, getState) => {
    const owner = selectStorageOwner(getState());
    // Spares each screen a timeout on an unresponsive link. Every read is repeated when the connection is restored.
    const offlineCopy = getState().connection.isOnline ? null : await readCachedCopy(owner, read);
    if (offlineCopy && !getState().connection.isOnline) return { data: offlineCopy };

    const outcome = await dispatch(readFromServer(owner, read));
    if ('data' in outcome || !isTransientError(outcome.error)) return outcome;
    const cachedCopy = await readCachedCopy(owner, read);
    if (!cachedCopy) return outcome;
    dispatch(connectionLost());
    return { data: cachedCopy };
  };
}

const baseQuery: BaseQueryFn<Read, unknown, ApiError> = (read, { dispatch }) =>
  (dispatch as AppDispatch)(readWithCache(read));

export const baseApi = createApi({
  baseQuery,
  tagTypes: [SERVER_DATA_TAG],
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

/** Builds the action that repeats every mounted read and drops the others. */
export function invalidateReads() {
  return baseApi.util.invalidateTags([SERVER_DATA_TAG]);
}
