import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

import { JPEG_FILE, JPEG_QUALITY } from './photoCapture';
import type { ImageService, PickedImage } from './types';

export async function readExif(asset: ImagePickerAsset): Promise<PickedImage['exif']> {
  return asset.exif ?? null;
}

/** The picker leaves a full-size copy of each photo in the cache. A day's work would fill a small phone. */
function deletePickedFile(uri: string): void {
  try {
    new File(uri).delete();
  } catch (error) {
    console.warn(`Failed to delete the picked image "${uri}"`, error);
  }
}

// The size comes from the decoded bitmap, which both platforms rotate upright on load.
export const encodeJpeg: ImageService['encodeJpeg'] = async (uri, getTargetSize) => {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const resized = await context.resize(getTargetSize(original)).renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
  for (const sharedObject of [context, original, resized]) sharedObject.release();
  deletePickedFile(uri);
  return { ...JPEG_FILE, uri: result.uri };
};
