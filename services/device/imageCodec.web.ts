import type { ImagePickerAsset } from 'expo-image-picker';

import { colors } from '@/constants/theme';

import { JPEG_FILE, JPEG_QUALITY } from './photoCapture';
import type { ImageService, PickedImage } from './types';

/** expo-image-picker reads no EXIF in the browser. The result uses the tag names that it reports on Android. */
export async function readExif({ file }: ImagePickerAsset): Promise<PickedImage['exif']> {
  if (!file) return null;
  try {
    const { load } = await import('exifreader');
    const { exif, gps } = load(await file.arrayBuffer(), { expanded: true });
    return {
      DateTimeOriginal: exif?.DateTimeOriginal?.description,
      OffsetTimeOriginal: exif?.OffsetTimeOriginal?.description,
      GPSLatitude: gps?.Latitude,
      GPSLongitude: gps?.Longitude,
    };
  } catch {
    // The metadata is malformed, or the reader cannot be fetched offline. The photo is usable without it.
    return null;
  }
}

// expo-image-manipulator's web module resamples in JavaScript on the main thread; a canvas does it natively.
export const encodeJpeg: ImageService['encodeJpeg'] = async (uri, getTargetSize) => {
  const image = new Image();
  image.src = uri;
  await image.decode();

  const { width, height } = getTargetSize({ width: image.naturalWidth, height: image.naturalHeight });
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2D context for a canvas of ${width} x ${height} pixels`);
  // JPEG has no alpha channel, so transparent pixels would otherwise become black.
  context.fillStyle = colors.white;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  URL.revokeObjectURL(uri);

  const blob = await canvas.convertToBlob({ type: JPEG_FILE.mimeType, quality: JPEG_QUALITY });
  return { ...JPEG_FILE, uri: URL.createObjectURL(blob) };
};
