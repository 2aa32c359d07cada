import type { ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';

import { useDevice } from '@/services/device/context';
import type { LocalFile } from '@/services/device/types';
import { useAuthHeaders } from '@/services/session/hooks';

/** An image on the server, or one on the device that has not been uploaded. */
export type PhotoLocation = { fileUrl: string } | { file: LocalFile };

/** Returns undefined while the URI is being resolved, and null when `file` does not exist. */
function useLocalFileUri(file: LocalFile | null): string | null | undefined {
  const { files } = useDevice();
  const [resolved, setResolved] = useState<{ fileRef: string; uri: string | null }>();

  useEffect(() => {
    if (!file) return;
    const setUri = (uri: string | null) => setResolved({ fileRef: file.fileRef, uri });
    files.getFileUri(file).then(setUri, () => setUri(null));
  }, [files, file]);

  return resolved?.fileRef === file?.fileRef ? resolved?.uri : undefined;
}

type PhotoSources = { full?: ImageSource; thumbnail?: ImageSource; isMissing: boolean };

export function usePhotoSource(photo: PhotoLocation): PhotoSources {
  const { apiOrigin, tokenStore } = useDevice();
  const authHeaders = useAuthHeaders();
  const localUri = useLocalFileUri('file' in photo ? photo.file : null);

  if ('file' in photo) {
    const source = localUri ? { uri: localUri } : undefined;
    return { full: source, thumbnail: source, isMissing: localUri === null };
  }
  // Without headers, expo-image renders a plain <img>, which sends the cookie and uses the browser's cache.
  const headers = tokenStore.usesCookie ? undefined : authHeaders;
  const uri = apiOrigin + photo.fileUrl;
  return { full: { uri, headers }, thumbnail: { uri: `${uri}?size=thumbnail`, headers }, isMissing: false };
}

export function getPhotoKey(photo: PhotoLocation): string {
  return 'file' in photo ? photo.file.fileRef : photo.fileUrl;
}
