import { launchDocumentPicker } from './documentPicker';
import type { DocumentService } from './types';

// Safari reads the object URL after the click handler has returned.
const REVOKE_DELAY_MS = 60_000;

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
}

export const documents: DocumentService = {
  pickDocument: launchDocumentPicker,

  // The file is fetched first, so that the caller can report a refusal or a lost connection.
  async exportRemoteFile({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} answered with status ${response.status}`);
    downloadBlob(await response.blob(), fileName);
  },
};
