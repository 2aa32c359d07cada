import { useCallback, useRef } from 'react';
import uuid from 'react-native-uuid';

import type { WriteEndpointName } from '@/domain/api';
import { useAppDispatch } from '@/services/redux/hooks';

import { toApiError } from './apiError';
import { callApiUnchecked, writeSucceeded } from './callApi';
import type { Upload } from './client';
import { useSubmission } from './useSubmission';
import { addClientRef, type RefusedResult, type SentResult, type WriteRequest } from './writeRequest';

/**
 * Sends a write that needs the server's answer and is never queued. It keeps one `clientRef` until it gets a 2xx,
 * so a retry after a lost response is not applied twice. `submit` never rejects.
 */
export function useOnlineWrite<Name extends WriteEndpointName>(name: Name) {
  const dispatch = useAppDispatch();
  const unusedClientRef = useRef<string | null>(null);

  const sendWrite = useCallback(
    async (request: WriteRequest<Name>, upload?: Upload): Promise<SentResult<Name> | RefusedResult> => {
      const clientRef = unusedClientRef.current ?? uuid.v4();
      unusedClientRef.current = clientRef;
      try {
        const response = await dispatch(callApiUnchecked(name, addClientRef(request, clientRef), upload));
        unusedClientRef.current = null;
        dispatch(writeSucceeded(name));
        return { status: 'sent', clientRef, response };
      } catch (error) {
        return { status: 'refused', error: toApiError(error) };
      }
    },
    [dispatch, name],
  );

  return useSubmission(sendWrite);
}
