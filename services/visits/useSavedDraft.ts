import { useCallback, useEffect, useState } from 'react';

import { type ApiError, toApiError } from '@/services/api/apiError';
import { useStorageOwner } from '@/services/session/hooks';
import { readDraft } from '@/services/storage/drafts';

import { type VisitDraft, visitDraftSchema } from './visitDraft';

/** Reads a draft once. `data` is undefined while it loads, and null when there is no draft. */
export function useSavedDraft(draftKey: string) {
  const owner = useStorageOwner();
  const [result, setResult] = useState<{ data?: VisitDraft | null; error?: ApiError }>({});

  const loadDraft = useCallback(() => {
    readDraft(owner, draftKey, visitDraftSchema).then(
      (data) => setResult({ data }),
      (error: unknown) => setResult({ error: toApiError(error) }),
    );
  }, [owner, draftKey]);
  useEffect(loadDraft, [loadDraft]);

  return { ...result, refetch: loadDraft };
}
