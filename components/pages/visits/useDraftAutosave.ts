import { useCallback, useEffect, useState } from 'react';

import { toApiError } from '@/services/api/apiError';
import { useStorageOwner } from '@/services/session/hooks';
import { saveDraft } from '@/services/visits/draftStorage';

import type { DraftForm } from './visitFormContext';

/** Saves the form's values on each edit. A form that was only looked at leaves no draft. */
export function useDraftAutosave(form: DraftForm, draftKey: string, hasSavedDraft: boolean) {
  const owner = useStorageOwner();
  const [isSaved, setIsSaved] = useState(hasSavedDraft);
  const [errorMessage, setErrorMessage] = useState<string>();

  /** Resolves to whether the save succeeded. */
  const saveValues = useCallback(async () => {
    try {
      await saveDraft(owner, draftKey, form.getValues());
      setIsSaved(true);
      setErrorMessage(undefined);
      return true;
    } catch (error) {
      setErrorMessage(toApiError(error).message);
      return false;
    }
  }, [owner, draftKey, form]);

  useEffect(() => {
    // The subscription also fires when a field mounts or is validated.
    let lastJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback() {
        const json = JSON.stringify(form.getValues());
        if (json !== lastJson) void saveValues();
        lastJson = json;
      },
    });
  }, [form, saveValues]);

  return { isSaved, errorMessage, saveValues };
}
