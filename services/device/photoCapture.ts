import type { Point } from '@/domain/geo';
import { LIMITS } from '@/domain/limits';

import { parseExifPoint, parseExifTime } from './exif';
import type { DeviceServices, ImageSize, LocalFile, PickedImage } from './types';

export const JPEG_QUALITY = 0.75;
export const JPEG_FILE = { name: 'photo.jpg', mimeType: 'image/jpeg' };

type CapturedPhoto = { file: LocalFile; takenAt: string; point: Point | null };

function getCompressedSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, LIMITS.photoLongEdgePixels / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Compresses `image` to a durable JPEG. Encoding drops EXIF, so the time and position come from the original. */
export async function storePhoto(
  device: Pick<DeviceServices, 'images' | 'files'>,
  image: PickedImage,
): Promise<CapturedPhoto> {
  const jpeg = await device.images.encodeJpeg(image.uri, getCompressedSize);
  return {
    file: await device.files.saveFile(jpeg),
    takenAt: (parseExifTime(image.exif) ?? new Date()).toISOString(),
    point: parseExifPoint(image.exif),
  };
}
