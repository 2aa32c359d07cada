import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { pickDocument } from './documentPicker';
import type { DocumentService } from './types';

/** The receiving app shows the file's name, so only characters that are special in a path or URI are replaced. */
function resolveExportFile(fileName: string): File {
  return new File(Paths.cache, fileName.replace(/[/\\:*?"<>|#%[\]{}^`]/g, '_'));
}

export const documents: DocumentService = {
  pickDocument,

  async exportRemoteFile({ url, headers, fileName }) {
    const file = await File.downloadFileAsync(url, resolveExportFile(fileName), { headers, idempotent: true });
    await shareAsync(file.uri, { dialogTitle: fileName });
  },

  async exportTextFile({ text, fileName, mimeType }) {
    const file = resolveExportFile(fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { dialogTitle: fileName, mimeType });
  },
};
