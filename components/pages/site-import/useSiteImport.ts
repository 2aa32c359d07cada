import { useRef, useState } from 'react';

import type { ImportOptions, ImportPreview, ImportResult } from '@/domain/api/siteImport';
import { BYTES_PER_MEGABYTE, LIMITS } from '@/domain/limits';
import { toApiError } from '@/services/api/apiError';
import { callApi } from '@/services/api/callApi';
import { useOnlineWrite } from '@/services/api/useOnlineWrite';
import type { PickedDocument } from '@/services/device/types';
import { useAppDispatch } from '@/services/redux/hooks';

export type ImportState = {
  file: PickedDocument;
  options: ImportOptions;
  /** The previous preview stays on screen while the next one loads. */
  preview?: ImportPreview;
  activity?: 'previewing' | 'importing';
  errorMessage?: string;
  savedResult?: ImportResult;
};

export function useSiteImport(projectId: string) {
  const dispatch = useAppDispatch();
  const importWrite = useOnlineWrite('importSites');
  const [state, setState] = useState<ImportState | null>(null);
  const [uploadProgress, setUploadProgress] = useState(0);
  const latestRequestNumber = useRef(0);

  async function loadPreview(request: Pick<ImportState, 'file' | 'options' | 'preview'>): Promise<void> {
    const { file, options } = request;
    const requestNumber = ++latestRequestNumber.current;
    if ((file.sizeBytes ?? 0) > LIMITS.importBytes) {
      setState({
        ...request,
        errorMessage: `This file is larger than the limit of ${LIMITS.importBytes / BYTES_PER_MEGABYTE} MB.`,
      });
      return;
    }

    setUploadProgress(0);
    setState({ ...request, activity: 'previewing' });
    const outcome = await dispatch(
      callApi('previewImport', { id: projectId, body: { options } }, { file, onUploadProgress: setUploadProgress }),
    ).then(
      (preview) => ({ preview }),
      (error: unknown) => ({ errorMessage: toApiError(error).message }),
    );
    if (requestNumber === latestRequestNumber.current) setState({ ...request, ...outcome });
  }

  async function chooseFile(file: PickedDocument): Promise<void> {
    if (state?.activity !== 'importing') await loadPreview({ file, options: {} });
  }

  async function changeOptions(changes: ImportOptions): Promise<void> {
    if (state)
      await loadPreview({ file: state.file, preview: state.preview, options: { ...state.options, ...changes } });
  }

  async function importSites(): Promise<void> {
    if (!state) return;
    const { file, options } = state;
    setUploadProgress(0);
    setState({ ...state, activity: 'importing' });
    const result = await importWrite.submit(
      { id: projectId, body: { options } },
      { file, onUploadProgress: setUploadProgress },
    );
    setState({
      ...state,
      ...(result.status === 'sent' ? { savedResult: result.response } : { errorMessage: result.error.message }),
    });
  }

  return { state, uploadProgress, chooseFile, changeOptions, importSites };
}
