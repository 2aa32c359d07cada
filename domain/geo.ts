import { z } from 'zod';

const EARTH_RADIUS_M = 6_371_008.8;

/** A check-in further than this from its site needs a reason and is flagged. */
export const MAX_CHECK_IN_DISTANCE_M = 200;

function createDegreesSchema(label: string, maxDegrees: number) {
  const message = `${label} must be between −${maxDegrees} and ${maxDegrees}`;
  return z.number(message).min(-maxDegrees, message).max(maxDegrees, message);
}

export const pointSchema = z.object({
  latitude: createDegreesSchema('Latitude', 90),
  longitude: createDegreesSchema('Longitude', 180),
});
export type Point = z.infer<typeof pointSchema>;

/** Store lists use 0,0 for an unknown location. */
export function normaliseLocation(point: Point | null | undefined): Point | null {
  return !point || (point.latitude === 0 && point.longitude === 0) ? null : point;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance, rounded to whole metres. */
export function getDistanceM(from: Point, to: Point): number {
  const haversine =
    Math.sin(toRadians(to.latitude - from.latitude) / 2) ** 2 +
    Math.cos(toRadians(from.latitude)) *
      Math.cos(toRadians(to.latitude)) *
      Math.sin(toRadians(to.longitude - from.longitude) / 2) ** 2;
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine))));
}

export function isDistantCheckIn(distanceM: number | null): boolean {
  return distanceM !== null && distanceM > MAX_CHECK_IN_DISTANCE_M;
}
