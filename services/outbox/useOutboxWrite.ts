import { useCallback, useEffect, useRef } from 'react';

import type { WriteEndpointName } from '@/domain/api';
import { useSubmission } from '@/services/api/useSubmission';
import type { WriteRequest } from '@/services/api/writeRequest';
import { useAppDispatch } from '@/services/redux/hooks';

import { enqueueWrite, type WriteDetails } from './enqueueWrite';

/**
 * Sends a write through the outbox. `submit` resolves to `refused`, and leaves no item, only while the calling
 * component is mounted; a later refusal becomes a failed item. `outboxRef` is the failed item that the write replaces.
 */
export function useOutboxWrite<Name extends WriteEndpointName>(name: Name, outboxRef?: string) {
  const dispatch = useAppDispatch();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const sendWrite = useCallback(
    (request: WriteRequest<Name>, details: WriteDetails) =>
      dispatch(enqueueWrite(name, request, details, { outboxRef, isFormOpen: () => isMounted.current })),
    [dispatch, name, outboxRef],
  );

  return useSubmission(sendWrite);
}
