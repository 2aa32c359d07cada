import { useCallback, useEffect, useRef } from 'react';

import type { WriteEndpointName } from '@/domain/api';
import { useSubmission } from '@/services/api/useSubmission';
import type { WriteRequest } from '@/services/api/writeRequest';
import type { LocalFile } from '@/services/device/types';
import { useAppDispatch } from '@/services/redux/hooks';
import { useStorageOwner } from '@/services/session/hooks';

import { deleteUnqueuedFiles } from './actions';
import { enqueueWrite, type WriteDetails } from './enqueueWrite';

/**
 * Sends a write through the outbox. `submit` resolves to `refused`, and leaves no item, only while the calling
 * component is mounted; a later refusal becomes a failed item. `outboxRef` is the failed item that the write replaces.
 */
export function useOutboxWrite<Name extends WriteEndpointName>(name: Name, outboxRef?: string) {
  const dispatch = useAppDispatch();
  const { userId } = useStorageOwner();
  const isMounted = useRef(false);
  // Unlike photos, documents belong to no draft. Those of a refused write are kept only while the form can resend them.
  const refusedDocuments = useRef<LocalFile[]>([]);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      void dispatch(deleteUnqueuedFiles(userId, refusedDocuments.current));
    };
  }, [dispatch, userId]);

  const sendWrite = useCallback(
    async (request: WriteRequest<Name>, details: WriteDetails) => {
      const formContext = { outboxRef, isFormOpen: () => isMounted.current };
      const result = await dispatch(enqueueWrite(name, request, details, formContext));
      if (result.status === 'refused') {
        refusedDocuments.current = refusedDocuments.current.concat(details.documents ?? []);
      }
      return result;
    },
    [dispatch, name, outboxRef],
  );

  return useSubmission(sendWrite);
}
