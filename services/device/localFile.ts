import uuid from 'react-native-uuid';

import type { LocalFile, TemporaryFile } from './types';

export const UPLOAD_DIRECTORY = 'uploads';

/** Assigns `source` a new `fileRef` and a path. The path keeps the extension, from which iOS derives the MIME type. */
export function createLocalFile({ name, mimeType }: TemporaryFile): LocalFile {
  const fileRef = uuid.v4();
  const extension = /\.[a-z0-9]{1,5}$/i.exec(name)?.[0] ?? '';
  return { fileRef, relativePath: `${UPLOAD_DIRECTORY}/${fileRef}${extension}`, name, mimeType };
}
