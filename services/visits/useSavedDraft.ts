import { useCallback, useEffect, useState } from 'react';

import { type ApiError, toApiError } from '@/services/api/apiError';
import { useStorageOwner } from '@/services/session/hooks';

import { readDraft } from './draftStorage';
import type { SavedFormState } from './initialDraft';
import { readPreferredUnit } from './preferredUnit';

/** Reads storage once. `data` is undefined while it loads. */
export function useSavedDraft(draftKey: string) {
  const owner = useStorageOwner();
  const [result, setResult] = useState<{ data?: SavedFormState; error?: ApiError }>({});

  const loadDraft = useCallback(() => {
    Promise.all([readDraft(owner, draftKey), readPreferredUnit(owner.userId)]).then(
      ([savedDraft, preferredUnit]) => setResult({ data: { savedDraft, preferredUnit } }),
      (error: unknown) => setResult({ error: toApiError(error) }),
    );
  }, [owner, draftKey]);
  useEffect(loadDraft, [loadDraft]);

  return { ...result, refetch: loadDraft };
}
