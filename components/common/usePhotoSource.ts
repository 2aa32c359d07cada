import { Image, type ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';

import { useIsOnline } from '@/services/connection/hooks';
import { useDevice } from '@/services/device/context';
import type { LocalFile } from '@/services/device/types';
import { useAuthHeaders } from '@/services/session/hooks';

const THUMBNAIL_QUERY = '?size=thumbnail';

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

/** Without headers, expo-image renders a plain <img> in the browser, which sends the cookie and is cached. */
function useImageHeaders(): Record<string, string> | undefined {
  const authHeaders = useAuthHeaders();
  return useDevice().tokenStore.usesCookie ? undefined : authHeaders;
}

type PhotoSources = { full?: ImageSource; thumbnail?: ImageSource; isMissing: boolean };

export function usePhotoSource(photo: PhotoLocation): PhotoSources {
  const { apiOrigin } = useDevice();
  const headers = useImageHeaders();
  const localUri = useLocalFileUri('file' in photo ? photo.file : null);

  if ('file' in photo) {
    const source = localUri ? { uri: localUri } : undefined;
    return { full: source, thumbnail: source, isMissing: localUri === null };
  }
  const uri = apiOrigin + photo.fileUrl;
  return { full: { uri, headers }, thumbnail: { uri: uri + THUMBNAIL_QUERY, headers }, isMissing: false };
}

export function getPhotoKey(photo: PhotoLocation): string {
  return 'file' in photo ? photo.file.fileRef : photo.fileUrl;
}

/** Downloads the thumbnails of `fileUrls` to the disk cache, one at a time so that they do not delay other requests. */
export function useThumbnailPrefetch(fileUrls: readonly string[]): void {
  const { apiOrigin } = useDevice();
  const headers = useImageHeaders();
  const isOnline = useIsOnline();

  useEffect(() => {
    let isActive = isOnline;
    async function prefetchThumbnails() {
      for (const fileUrl of fileUrls) {
        if (isActive) await Image.prefetch(apiOrigin + fileUrl + THUMBNAIL_QUERY, { cachePolicy: 'disk', headers });
      }
    }
    void prefetchThumbnails();
    return () => {
      isActive = false;
    };
  }, [apiOrigin, fileUrls, headers, isOnline]);
}
