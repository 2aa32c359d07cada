import type { Bounds } from '@/domain/api/map';
import type { Point } from '@/domain/geo';
import { MAX_ZOOM, MIN_ZOOM } from '@/services/device/map/camera';
import type { MapCamera } from '@/services/device/map/types';

const TILE_SIZE = 256;
/** Web Mercator ends at the latitude that makes the world square. */
const MAX_LATITUDE = 85.0511;
/** Keeps fitted markers, with their labels, clear of the controls and of a legend that has two rows. */
const FIT_PADDING = { left: 48, right: 88, top: 124, bottom: 88 };
const MIN_FIT_SIDE = 64;

export type Size = { width: number; height: number };

/** In pixels, or in world units: Web Mercator coordinates from 0 to 1, starting in the north-west. */
export type Vector = { x: number; y: number };

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function clampZoom(zoom: number): number {
  return clampValue(zoom, MIN_ZOOM, MAX_ZOOM);
}

/** Returns the world units per pixel. */
export function getResolution(zoom: number): number {
  return 1 / (TILE_SIZE * 2 ** zoom);
}

export function getZoom(resolution: number): number {
  return -Math.log2(resolution * TILE_SIZE);
}

export function projectPoint({ latitude, longitude }: Point): Vector {
  const latitudeRadians = (clampValue(latitude, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return { x: longitude / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitudeRadians)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: Vector): Point {
  return { latitude: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI, longitude: (x - 0.5) * 360 };
}

/** Returns the position of `point` in pixels from the world's north-west corner. */
export function getPixelPosition(point: Point, zoom: number): Vector {
  const { x, y } = projectPoint(point);
  const resolution = getResolution(zoom);
  return { x: x / resolution, y: y / resolution };
}

/** Returns the position of `point` in pixels from the centre of the view. */
export function getViewOffset(point: Point, { center, zoom }: MapCamera): Vector {
  const position = getPixelPosition(point, zoom);
  const centerPosition = getPixelPosition(center, zoom);
  return { x: position.x - centerPosition.x, y: position.y - centerPosition.y };
}

export function isInView(point: Point, camera: MapCamera, size: Size): boolean {
  const { x, y } = getViewOffset(point, camera);
  return Math.abs(x) <= size.width / 2 && Math.abs(y) <= size.height / 2;
}

/** Returns the closest camera that shows all of `bounds` in a view of `size`. */
export function fitBounds({ west, south, east, north }: Bounds, size: Size): MapCamera {
  const start = projectPoint({ latitude: north, longitude: west });
  const end = projectPoint({ latitude: south, longitude: east });
  const resolution = Math.max(
    (end.x - start.x) / Math.max(size.width - FIT_PADDING.left - FIT_PADDING.right, MIN_FIT_SIDE),
    (end.y - start.y) / Math.max(size.height - FIT_PADDING.top - FIT_PADDING.bottom, MIN_FIT_SIDE),
  );
  const zoom = clampZoom(getZoom(resolution));
  const shiftX = (FIT_PADDING.right - FIT_PADDING.left) * getResolution(zoom);
  const shiftY = (FIT_PADDING.bottom - FIT_PADDING.top) * getResolution(zoom);
  return { center: unprojectPoint({ x: (start.x + end.x + shiftX) / 2, y: (start.y + end.y + shiftY) / 2 }), zoom };
}

/** Returns the view's bounds plus half a tile, extended to whole tiles so that a short pan gives the same result. */
export function getTileBounds({ center, zoom }: MapCamera, size: Size): Bounds {
  const { x, y } = projectPoint(center);
  const tileUnits = 2 ** -Math.ceil(zoom);
  const halfWidth = (size.width * getResolution(zoom) + tileUnits) / 2;
  const halfHeight = (size.height * getResolution(zoom) + tileUnits) / 2;
  const roundDown = (units: number) => Math.max(0, Math.floor(units / tileUnits) * tileUnits);
  const roundUp = (units: number) => Math.min(1, Math.ceil(units / tileUnits) * tileUnits);

  const start = unprojectPoint({ x: roundDown(x - halfWidth), y: roundDown(y - halfHeight) });
  const end = unprojectPoint({ x: roundUp(x + halfWidth), y: roundUp(y + halfHeight) });
  return {
    west: start.longitude,
    east: end.longitude,
    // A site beyond MAX_LATITUDE is drawn on the world's edge, so a view of the edge includes it.
    south: end.latitude < -MAX_LATITUDE ? -90 : end.latitude,
    north: start.latitude > MAX_LATITUDE ? 90 : start.latitude,
  };
}
