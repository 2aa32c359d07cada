import { Directory, File, Paths } from 'expo-file-system';

import { createLocalFile, UPLOAD_DIRECTORY } from './localFile';
import type { LocalFile, LocalFileStore } from './types';

declare global {
  interface FormData {
    /** React Native streams this kind of part from `uri`. The DOM typings lack the overload. */
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

function resolveFile(file: LocalFile): File {
  return new File(Paths.document, file.relativePath);
}

export const files: LocalFileStore = {
  async saveFile(source) {
    const file = createLocalFile(source);
    new Directory(Paths.document, UPLOAD_DIRECTORY).create({ idempotent: true });
    await new File(source.uri).move(resolveFile(file));
    return file;
  },

  async deleteFile(file) {
    const storedFile = resolveFile(file);
    if (storedFile.exists) storedFile.delete();
  },

  async getFileUri(file) {
    const storedFile = resolveFile(file);
    return storedFile.exists ? storedFile.uri : null;
  },

  async appendFilePart(formData, { uri, name, mimeType }) {
    formData.append('file', { uri, name, type: mimeType });
  },
};
