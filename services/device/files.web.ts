import { createStore, del, get, set } from 'idb-keyval';

import { createLocalFile } from './localFile';
import type { LocalFileStore } from './types';

const store = createStore('frontage-files', 'files');

/** One object URL per `relativePath`, because each URL retains its blob until it is revoked. */
const objectUrls = new Map<string, string>();

async function readBytes(uri: string): Promise<ArrayBuffer> {
  const response = await fetch(uri);
  return response.arrayBuffer();
}

export const files: LocalFileStore = {
  async saveFile(source) {
    const file = createLocalFile(source);
    // Safari's private mode cannot store a Blob in IndexedDB, but it can store an ArrayBuffer.
    await set(file.relativePath, await readBytes(source.uri), store);
    URL.revokeObjectURL(source.uri);
    return file;
  },

  async deleteFile({ relativePath }) {
    await del(relativePath, store);
    const objectUrl = objectUrls.get(relativePath);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrls.delete(relativePath);
  },

  async getFileUri({ relativePath, mimeType }) {
    const bytes = await get<ArrayBuffer>(relativePath, store);
    if (!bytes) return null;
    const objectUrl = objectUrls.get(relativePath) ?? URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    objectUrls.set(relativePath, objectUrl);
    return objectUrl;
  },

  async appendFilePart(formData, { uri, name, mimeType }) {
    formData.append('file', new Blob([await readBytes(uri)], { type: mimeType }), name);
  },
};
