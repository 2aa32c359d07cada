import { createAction } from '@reduxjs/toolkit';

import {
  endpoints,
  type EndpointName,
  type EndpointRequest,
  type EndpointResponse,
  type WriteEndpointName,
} from '@/domain/api';
import type { Endpoint } from '@/domain/api/endpoint';
import { connectionLost, responseReceived } from '@/services/connection/slice';
import type { AppThunk } from '@/services/redux/types';
import { buildAuthHeaders } from '@/services/session/authHeaders';
import { sessionExpired } from '@/services/session/slice';
import type { StorageOwner } from '@/services/storage/records';

import { buildClientError, isConnectionError, RequestError, type ApiError } from './apiError';
import { sendRequest, type ApiRequest, type Upload } from './client';

/** Server data has changed, so every read is stale. */
export const writeSucceeded = createAction<WriteEndpointName>('api/writeSucceeded');

/** The member's rights may have changed. */
export const requestForbidden = createAction('api/requestForbidden');

type CallOptions = Upload & {
  /** Sends the request in `owner`'s organisation, and only while `owner` is the signed-in user. */
  owner?: StorageOwner;
};

function reportFailure(endpoint: Endpoint, error: ApiError, userId: string | undefined): AppThunk<void> {
  return (dispatch, getState) => {
    dispatch(isConnectionError(error) ? connectionLost() : responseReceived());
    if (userId === undefined || userId !== getState().session.user?.id) return;
    if (error.status === 401) dispatch(sessionExpired());
    if (error.status === 403 && endpoint.access === undefined) dispatch(requestForbidden());
  };
}

/** Like `callApi`, for a request whose type was checked before it was stored or passed on. */
export function callApiUnchecked<Name extends EndpointName>(
  name: Name,
  request: ApiRequest,
  { owner, ...upload }: CallOptions = {},
): AppThunk<Promise<EndpointResponse<Name>>> {
  return async (dispatch, getState, { device }) => {
    const { token, user, orgId } = getState().session;
    const endpoint: Endpoint = endpoints[name];
    const isAuthenticated = owner ? owner.userId === user?.id : user !== null || endpoint.access === 'public';
    if (!isAuthenticated) throw new RequestError(buildClientError('unauthenticated', 401));

    try {
      const headers = buildAuthHeaders({ token, userId: user?.id, orgId, ...owner });
      const response = await sendRequest(device, name, request, { headers, ...upload });
      if (!getState().connection.isOnline) dispatch(responseReceived());
      return response;
    } catch (error) {
      if (error instanceof RequestError) dispatch(reportFailure(endpoint, error.apiError, user?.id));
      throw error;
    }
  };
}

/** Sends one request with the session's credentials, without the read cache or the outbox. */
export function callApi<Name extends EndpointName>(
  name: Name,
  request: EndpointRequest<Name>,
  options?: CallOptions,
): AppThunk<Promise<EndpointResponse<Name>>> {
  return callApiUnchecked(name, request, options);
}
