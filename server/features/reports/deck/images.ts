import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Photo } from '@/domain/api/visits';
import type { FileStore } from '@/server/features/files/fileStore';
import { resizeToJpeg } from '@/server/features/files/resize';
import { splitIntoChunks } from '@/utils/chunks';

import type { Deck, DeckImage, DeckSite } from './types';

const LONG_EDGE_PIXELS = 1000;
// sharp runs on libuv's four threads. The other two stay free for uploads and downloads.
const CONCURRENT_PHOTO_COUNT = 2;

/** Resolves to null when the photo's file is missing or cannot be decoded. */
async function writeImage(fileStore: FileStore, photo: Photo, outputDirectory: string): Promise<DeckImage | null> {
  const original = await fileStore.readFile(path.posix.basename(photo.fileUrl));
  const jpeg = original && (await resizeToJpeg(original, LONG_EDGE_PIXELS).catch(() => null));
  if (!jpeg) return null;

  const imagePath = path.join(outputDirectory, `${photo.id}.jpeg`);
  await writeFile(imagePath, jpeg.data);
  return { path: imagePath, aspectRatio: jpeg.info.width / jpeg.info.height };
}

/** Writes a resized copy of each photo of `site` to `outputDirectory`. */
export async function writeSiteImages(
  fileStore: FileStore,
  site: DeckSite,
  outputDirectory: string,
): Promise<Deck['imagesByPhotoId']> {
  const photos = [...site.elements, ...site.submission.installations].flatMap((owner) => owner.photos);
  const imagesByPhotoId: Deck['imagesByPhotoId'] = {};
  for (const chunk of splitIntoChunks(photos, CONCURRENT_PHOTO_COUNT)) {
    await Promise.all(
      chunk.map(async (photo) => {
        const image = await writeImage(fileStore, photo, outputDirectory);
        if (image) imagesByPhotoId[photo.id] = image;
      }),
    );
  }
  return imagesByPhotoId;
}
