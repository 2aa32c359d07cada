import { useState } from 'react';

import { useDevice } from '@/services/device/context';
import { useAuthHeaders } from '@/services/session/hooks';

import { showToast } from './toasts';

/** Opens a server file in the phone's share sheet, or downloads it in the browser. A failure is shown as a toast. */
export function useFileExport() {
  const { apiOrigin, documents } = useDevice();
  const headers = useAuthHeaders();
  const [isExporting, setIsExporting] = useState(false);

  async function exportFile({ fileUrl, fileName }: { fileUrl: string; fileName: string }) {
    setIsExporting(true);
    try {
      await documents.exportRemoteFile({ url: apiOrigin + fileUrl, headers, fileName });
    } catch {
      showToast('The file could not be downloaded. Check your connection and try again.', 'error');
    } finally {
      setIsExporting(false);
    }
  }

  return { exportFile, isExporting };
}
