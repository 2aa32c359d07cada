import type { Viewport } from './viewport';

const EQUATOR_LENGTH_M = 40_075_017;
export const MAX_SCALE_BAR_WIDTH = 110;

/** Returns the longest round distance that fits the scale bar at the view's latitude, and its width in pixels. */
export function getScale({ y, resolution }: Viewport): { distanceM: number; width: number } {
  'worklet';
  const metresPerPixel = (EQUATOR_LENGTH_M * resolution) / Math.cosh((0.5 - y) * 2 * Math.PI);
  const maxDistanceM = metresPerPixel * MAX_SCALE_BAR_WIDTH;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  const distanceM = magnitude * ([5, 2].find((multiple) => multiple * magnitude <= maxDistanceM) ?? 1);
  return { distanceM, width: distanceM / metresPerPixel };
}
