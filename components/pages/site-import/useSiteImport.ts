import { useState } from 'react';
import uuid from 'react-native-uuid';

import type { ImportOptions, ImportPreview, ImportResult } from '@/domain/api/siteImport';
import { LIMITS } from '@/domain/limits';
import { type ApiError, isTransientError, toApiError } from '@/services/api/apiError';
import { callApi, writeSucceeded } from '@/services/api/callApi';
import type { PickedDocument } from '@/services/device/types';
import { useAppDispatch } from '@/services/redux/hooks';
import { formatFileSize } from '@/utils/formatNumber';

type Activity = 'previewing' | 'importing';

type Failure = { activity: Activity; message: string; isRetryable: boolean };

export type ImportState = {
  file: PickedDocument;
  options: ImportOptions;
  /** Changes with `file` and `options`, so that only the retry of an import counts as the same request. */
  clientRef: string;
  /** The previous preview stays on screen while the next one loads. */
  preview?: ImportPreview;
  activity?: Activity;
  failure?: Failure;
  savedResult?: ImportResult;
};

const TOO_LARGE_MESSAGE = `This file is larger than the limit of ${formatFileSize(LIMITS.importBytes)}.`;

function buildFailure(activity: Activity, error: ApiError): Failure {
  return { activity, message: error.message, isRetryable: isTransientError(error) || error.status === 500 };
}

export function useSiteImport(projectId: string) {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<ImportState | null>(null);
  const [uploadProgress, setUploadProgress] = useState(0);

  async function runActivity(activity: Activity, base: ImportState, sendRequest: () => Promise<Partial<ImportState>>) {
    setUploadProgress(0);
    setState({ ...base, activity });
    const outcome = await sendRequest().catch((error: unknown) => ({
      failure: buildFailure(activity, toApiError(error)),
    }));
    // The response is ignored when the user has since chosen another file or other options.
    setState((current) => (current?.clientRef === base.clientRef ? { ...base, ...outcome } : current));
  }

  async function loadPreview({ file, options, preview }: Pick<ImportState, 'file' | 'options' | 'preview'>) {
    const base = { file, options, preview, clientRef: uuid.v4() };
    if ((file.sizeBytes ?? 0) > LIMITS.importBytes) {
      return setState({ ...base, failure: { activity: 'previewing', message: TOO_LARGE_MESSAGE, isRetryable: false } });
    }
    const upload = { file, onUploadProgress: setUploadProgress };
    await runActivity('previewing', base, async () => ({
      preview: await dispatch(callApi('previewImport', { id: projectId, body: { options } }, upload)),
    }));
  }

  async function importSites() {
    if (!state) return;
    const { file, options, clientRef } = state;
    const upload = { file, onUploadProgress: setUploadProgress };
    const request = { id: projectId, body: { options, clientRef } };
    await runActivity('importing', { ...state, failure: undefined }, async () => {
      const savedResult = await dispatch(callApi('importSites', request, upload));
      dispatch(writeSucceeded('importSites'));
      return { savedResult };
    });
  }

  async function chooseFile(file: PickedDocument) {
    if (state?.activity !== 'importing') await loadPreview({ file, options: {} });
  }

  async function changeOptions(changes: ImportOptions) {
    if (state) await loadPreview({ ...state, options: { ...state.options, ...changes } });
  }

  async function retryActivity() {
    await (state?.failure?.activity === 'importing' ? importSites() : changeOptions({}));
  }

  return { state, uploadProgress, chooseFile, changeOptions, importSites, retryActivity };
}
