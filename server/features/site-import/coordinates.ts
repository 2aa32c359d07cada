import { z } from 'zod';

import { normaliseLocation, pointSchema, type Point } from '@/domain/geo';
import { IMPORT_FIELD_LABELS, type ImportValues } from '@/domain/importFields';

type Axis = keyof Point;
type Problem = { problem: string };

const MISSING_VALUE = /^(|null|nil|none|nan|#?n\.?\/?a\.?|[-–—]+)$/i;
const DEGREES = /^([+\-−]?)((?:\d*[.,])?\d+(?:e[+-]\d+)?) ?°? ?([NSEW]?)$/i;
const AXIS_SCHEMAS = {
  latitude: z.compile(pointSchema.shape.latitude),
  longitude: z.compile(pointSchema.shape.longitude),
};
const HEMISPHERES: Record<Axis, string[]> = { latitude: ['', 'N', 'S'], longitude: ['', 'E', 'W'] };
// In order of certainty. A bare comma comes last, because it can be a decimal comma.
const PAIR_SEPARATORS = [/\s*;\s*/, /\s*,\s+/, /(?<=[\d°NS])\s+(?=[-+−\d])/i, /(?<=\..*),|,(?=.*\.)|(?<=^0),(?=0$)/];

function parseDegrees(axis: Axis, text: string): number | Problem {
  const [, sign = '', digits, letter = ''] = DEGREES.exec(text.normalize('NFKC')) ?? [];
  const hemisphere = letter.toUpperCase();
  if (!digits || !HEMISPHERES[axis].includes(hemisphere) || (sign && hemisphere)) {
    return { problem: `${IMPORT_FIELD_LABELS[axis]} “${text}” is not a number in decimal degrees` };
  }
  const isNegative = ['-', '−', 'S', 'W'].includes(sign || hemisphere);
  const degrees = Number(digits.replace(',', '.')) * (isNegative ? -1 : 1);
  const issue = AXIS_SCHEMAS[axis].safeParse(degrees).error?.issues[0];
  return issue ? { problem: `${issue.message}, but is ${text}` } : degrees;
}

function parsePoint(latitudeText: string, longitudeText: string): Point | null | Problem {
  const hasLatitude = !MISSING_VALUE.test(latitudeText);
  const hasLongitude = !MISSING_VALUE.test(longitudeText);
  if (!hasLatitude && !hasLongitude) return null;
  if (!hasLatitude) return { problem: 'There is a longitude but no latitude' };
  if (!hasLongitude) return { problem: 'There is a latitude but no longitude' };

  const latitude = parseDegrees('latitude', latitudeText);
  if (typeof latitude !== 'number') return latitude;
  const longitude = parseDegrees('longitude', longitudeText);
  if (typeof longitude !== 'number') return longitude;
  return normaliseLocation({ latitude, longitude });
}

/** Reads a row's combined or separate coordinates. Returns null when it has none. */
export function parseLocation({ coordinates, latitude = '', longitude = '' }: ImportValues): Point | null | Problem {
  if (coordinates === undefined) return parsePoint(latitude, longitude);
  if (MISSING_VALUE.test(coordinates)) return null;

  const pairText = coordinates.replace(/^[([]\s*|\s*[)\]]$/g, '');
  const [latitudeText, longitudeText] =
    PAIR_SEPARATORS.map((separator) => pairText.split(separator)).find((parts) => parts.length === 2) ?? [];
  if (latitudeText === undefined || longitudeText === undefined) {
    return { problem: `Coordinates “${coordinates}” are not a latitude and a longitude, such as 19.07, 72.87` };
  }
  return parsePoint(latitudeText.trim(), longitudeText.trim());
}
