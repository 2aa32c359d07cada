import { getResolution, getZoom, projectPoint, unprojectPoint, type Vector } from '@/components/pages/map/projection';
import { MAX_ZOOM, MIN_ZOOM } from '@/services/device/map/camera';
import type { MapCamera } from '@/services/device/map/types';

const MIN_RESOLUTION = getResolution(MAX_ZOOM);
const MAX_RESOLUTION = getResolution(MIN_ZOOM);

/**
 * The centre of the view in world units, and the world units per pixel. Interpolating these three values linearly
 * keeps the focus of a zoom in place, which interpolating a zoom level does not.
 */
export type Viewport = Vector & { resolution: number };

export function toViewport({ center, zoom }: MapCamera): Viewport {
  return { ...projectPoint(center), resolution: getResolution(zoom) };
}

export function toCamera(viewport: Viewport): MapCamera {
  // Rounding keeps a whole zoom level, such as MAX_ZOOM, whole after the conversion to a resolution and back.
  return { center: unprojectPoint(viewport), zoom: Number(getZoom(viewport.resolution).toFixed(4)) };
}

/** Moves the content by `pixels`. The centre stays within the world. */
export function panViewport({ x, y, resolution }: Viewport, pixels: Vector): Viewport {
  'worklet';
  return {
    x: Math.min(Math.max(x - pixels.x * resolution, 0), 1),
    y: Math.min(Math.max(y - pixels.y * resolution, 0), 1),
    resolution,
  };
}

/** Enlarges the content by `factor`. `focus`, in pixels from the view's centre, stays in place. */
export function zoomViewport(viewport: Viewport, factor: number, focus: Vector): Viewport {
  'worklet';
  const resolution = Math.min(Math.max(viewport.resolution / factor, MIN_RESOLUTION), MAX_RESOLUTION);
  const shift = 1 - viewport.resolution / resolution;
  return panViewport({ ...viewport, resolution }, { x: focus.x * shift, y: focus.y * shift });
}
