import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import type { Point } from '@/domain/geo';
import { instantSchema } from '@/domain/primitives';

import type { PickedImage } from './types';

type Exif = PickedImage['exif'];

const DATE_TIME_PATTERN = /^(\d{4}):(\d{2}):(\d{2}) (\d{2}:\d{2}:\d{2})$/;
const UTC_OFFSET_PATTERN = /^[+-]\d{2}:\d{2}$/;

/** EXIF stores local time. Without `OffsetTimeOriginal`, it is read in the device's time zone. */
export function parseExifTime(exif: Exif): Date | null {
  const dateTime = String(exif?.DateTimeOriginal);
  if (!DATE_TIME_PATTERN.test(dateTime)) return null;
  const utcOffset = UTC_OFFSET_PATTERN.exec(String(exif?.OffsetTimeOriginal))?.[0] ?? '';
  const time = parseISO(dateTime.replace(DATE_TIME_PATTERN, '$1-$2-$3T$4') + utcOffset);
  return isValid(time) && instantSchema.safeParse(time.toISOString()).success ? time : null;
}

/** iOS reports unsigned degrees with a hemisphere; Android reports signed degrees, also with a hemisphere. */
function parseCoordinate(degrees: unknown, hemisphere: unknown, maxDegrees: number): number | null {
  if (typeof degrees !== 'number' || !(Math.abs(degrees) <= maxDegrees)) return null;
  return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(degrees) : degrees;
}

export function parseExifPoint(exif: Exif): Point | null {
  const latitude = parseCoordinate(exif?.GPSLatitude, exif?.GPSLatitudeRef, 90);
  const longitude = parseCoordinate(exif?.GPSLongitude, exif?.GPSLongitudeRef, 180);
  if (latitude === null || longitude === null) return null;
  // Android's photo picker redacts a position by overwriting it with zeros.
  return latitude === 0 && longitude === 0 ? null : { latitude, longitude };
}
