import type { Bounds } from './api/map';
import type { Point } from './geo';

export function getPointBounds({ latitude, longitude }: Point): Bounds {
  return { west: longitude, south: latitude, east: longitude, north: latitude };
}

export function mergeBounds(first: Bounds, second: Bounds): Bounds {
  return {
    west: Math.min(first.west, second.west),
    south: Math.min(first.south, second.south),
    east: Math.max(first.east, second.east),
    north: Math.max(first.north, second.north),
  };
}

export function containsBounds(outer: Bounds, inner: Bounds): boolean {
  return (
    outer.west <= inner.west && outer.south <= inner.south && outer.east >= inner.east && outer.north >= inner.north
  );
}
