import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import uuid from 'react-native-uuid';

import { launchDocumentPicker } from './documentPicker';
import type { DocumentService, PickedDocument } from './types';

/** The receiving app shows the file's name, so only characters that are special in a path or URI are replaced. */
function resolveExportFile(fileName: string): File {
  return new File(Paths.cache, fileName.replace(/[/\\:*?"<>|#%[\]{}^`]/g, '_'));
}

/** In Expo Go, the Android picker's own copy is outside the directories that expo-file-system may access. */
async function pickAndCopyDocument(mimeTypes: string[]): Promise<PickedDocument | null> {
  const document = await launchDocumentPicker(mimeTypes, { copyToCacheDirectory: false });
  if (!document) return null;
  const copy = new File(Paths.cache, uuid.v4());
  await new File(document.uri).copy(copy);
  return { ...document, uri: copy.uri, sizeBytes: copy.size };
}

export const documents: DocumentService = {
  pickDocument: Platform.OS === 'android' ? pickAndCopyDocument : launchDocumentPicker,

  async exportRemoteFile({ url, headers, fileName }) {
    const file = await File.downloadFileAsync(url, resolveExportFile(fileName), { headers, idempotent: true });
    await shareAsync(file.uri, { dialogTitle: fileName });
  },
};
