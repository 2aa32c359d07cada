import { useRef } from 'react';
import uuid from 'react-native-uuid';

import type { CostInput } from '@/domain/api/costs';
import type { TemporaryFile } from '@/services/device/types';
import { useAppDispatch } from '@/services/redux/hooks';

import { toApiError } from './apiError';
import { callApi } from './callApi';
import { useOnlineWrite } from './useOnlineWrite';
import type { RefusedResult, SentResult } from './writeRequest';

/** Returns the function that uploads a quote and sends its cost. It never rejects. */
export function useCostSubmission() {
  const dispatch = useAppDispatch();
  const { submit } = useOnlineWrite('createCost');
  const uploadedQuote = useRef<{ uri: string; documentRef: string }>(null);

  /** Uploads each file once, because a retry counts as the same request only with the same `documentRef`. */
  async function uploadQuote(file: TemporaryFile): Promise<string> {
    if (uploadedQuote.current?.uri === file.uri) return uploadedQuote.current.documentRef;
    const documentRef = uuid.v4();
    await dispatch(callApi('uploadDocument', { body: { clientRef: documentRef } }, { file }));
    uploadedQuote.current = { uri: file.uri, documentRef };
    return documentRef;
  }

  return async function submitCost(
    cost: CostInput,
    quote: TemporaryFile | null,
  ): Promise<SentResult<'createCost'> | RefusedResult> {
    try {
      return await submit({ body: { ...cost, documentRef: quote && (await uploadQuote(quote)) } });
    } catch (error) {
      return { status: 'refused', error: toApiError(error) };
    }
  };
}
