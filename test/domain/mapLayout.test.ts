import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { layOutLabels } from '@/components/pages/map/grid/labels';
import { getScale } from '@/components/pages/map/grid/scale';
import { panViewport, toCamera, toViewport, zoomViewport } from '@/components/pages/map/grid/viewport';
import { fitBounds, getTileBounds, getViewOffset, isInView } from '@/components/pages/map/projection';
import {
  createGroups,
  MAP_STATUSES,
  MAX_MARKER_COUNT,
  mergeOverlappingGroups,
  PIN_SPACING,
  selectMountedGroups,
} from '@/components/pages/map/siteGroups';
import type { MapSite } from '@/domain/api/map';
import { containsBounds, getPointBounds, mergeBounds } from '@/domain/bounds';
import { getDistanceM, type Point } from '@/domain/geo';
import { MAX_ZOOM } from '@/services/device/map/camera';

const SEED = { seed: 1 };
const SIZE = { width: 390, height: 640 };
const CAMERA = { center: { latitude: 20, longitude: 78 }, zoom: 6 };

const pointsArbitrary = fc.array(
  fc.record({
    latitude: fc.double({ min: 8, max: 32, noNaN: true }),
    longitude: fc.double({ min: 68, max: 90, noNaN: true }),
  }),
  { minLength: 1, maxLength: 60, size: 'max' },
);
const zoomArbitrary = fc.integer({ min: 3, max: 8 });

function buildGroups(sites: Partial<MapSite>[]) {
  const defaults = { storeId: 'ST', name: 'Store', city: 'Pune', location: CAMERA.center, status: 'pending' } as const;
  return createGroups(
    { sites: sites.map((site, index) => ({ ...defaults, id: String(index), ...site })), cells: [] },
    MAP_STATUSES,
  );
}

function mergePoints(points: Point[], zoom: number) {
  return mergeOverlappingGroups(buildGroups(points.map((location) => ({ location }))), zoom);
}

/** Returns the point that `CAMERA` shows `x` pixels right of the view's centre and `y` pixels below it. */
function getPointAtOffset(x: number, y: number): Point {
  return toCamera(panViewport(toViewport(CAMERA), { x: -x, y: -y })).center;
}

describe('markers', () => {
  test('hold every site exactly once', () => {
    const property = fc.property(pointsArbitrary, zoomArbitrary, (points, zoom) => {
      const siteIds = mergePoints(points, zoom).flatMap((group) => group.sites.map((site) => site.id));

      expect(siteIds.sort()).toEqual(Object.keys(points).sort());
    });
    fc.assert(property, SEED);
  });

  test('are at least one touch target apart', () => {
    const property = fc.property(pointsArbitrary, zoomArbitrary, (points, zoom) => {
      const locations = mergePoints(points, zoom).map((group) => group.location);
      const offsets = locations.flatMap((center, index) =>
        locations.slice(0, index).map((other) => getViewOffset(other, { center, zoom })),
      );

      expect(Math.min(...offsets.map(({ x, y }) => Math.hypot(x, y)))).toBeGreaterThanOrEqual(PIN_SPACING);
    });
    fc.assert(property, SEED);
  });

  test('sum the statuses of their sites', () => {
    const groups = buildGroups([{ status: 'completed' }, { status: 'rejected' }, { status: 'completed' }]);

    expect(mergeOverlappingGroups(groups, 10)).toMatchObject([{ siteCount: 3, counts: { completed: 2, rejected: 1 } }]);
  });

  test("count only a cell's sites with the selected statuses", () => {
    const location = CAMERA.center;
    const cell = { city: 'Pune', location, bounds: getPointBounds(location), counts: { completed: 5, blocked: 9 } };

    expect(createGroups({ sites: [], cells: [cell] }, ['completed'])).toMatchObject([{ siteCount: 5 }]);
  });

  test('are limited in number however many are in view', () => {
    const groups = buildGroups(Array.from({ length: 1000 }, () => ({})));

    expect(selectMountedGroups(groups, CAMERA, SIZE)).toHaveLength(MAX_MARKER_COUNT);
  });
});

describe('labels', () => {
  function listLabels(sites: Partial<MapSite>[], camera = CAMERA) {
    return layOutLabels(buildGroups(sites), camera, SIZE, 1).map(
      ({ text, box }) => `${text} ${box.top < 0 ? 'above' : 'below'}`,
    );
  }

  test('name a city once', () => {
    expect(listLabels([{ city: 'Pune' }, { city: 'PUNE', location: getPointAtOffset(0, 200) }])).toEqual([
      'Pune below',
    ]);
  });

  test('avoid each other', () => {
    const labels = listLabels([{ city: 'Secunderabad' }, { city: 'Hyderabad', location: getPointAtOffset(45, 0) }]);

    expect(labels).toEqual(['Secunderabad below', 'Hyderabad above']);
  });

  test('are omitted where they would cover a marker', () => {
    const neighbours = [45, -45].map((y) => ({ city: '', location: getPointAtOffset(0, y) }));

    expect(listLabels([{ city: 'Pune' }, ...neighbours])).toEqual([]);
  });

  test('name the sites of a close view', () => {
    expect(listLabels([{ name: 'Hall Road' }], { ...CAMERA, zoom: 14 })).toContain('Hall Road below');
  });
});

describe('the view', () => {
  test('shows every point that it was fitted to', () => {
    const property = fc.property(pointsArbitrary, (points) => {
      const camera = fitBounds(points.map(getPointBounds).reduce(mergeBounds), SIZE);

      expect(points.filter((point) => !isInView(point, camera, SIZE))).toEqual([]);
    });
    fc.assert(property, SEED);
  });

  test('requests an area that contains it', () => {
    const corners = [-0.5, 0.5].map((side) => getPointAtOffset(side * SIZE.width, side * SIZE.height));

    expect(containsBounds(getTileBounds(CAMERA, SIZE), corners.map(getPointBounds).reduce(mergeBounds))).toBe(true);
  });

  test('keeps the focus of a zoom in place', () => {
    const camera = toCamera(zoomViewport(toViewport(CAMERA), 4, { x: 100, y: -50 }));

    expect(getViewOffset(getPointAtOffset(100, -50), camera)).toEqual({
      x: expect.closeTo(100),
      y: expect.closeTo(-50),
    });
  });

  test('stops at the closest zoom', () => {
    expect(toCamera(zoomViewport(toViewport(CAMERA), 1e9, { x: 0, y: 0 })).zoom).toBe(MAX_ZOOM);
  });

  test('has a scale bar as long as the distance that it names', () => {
    const { distanceM, width } = getScale(toViewport(CAMERA));

    expect(getDistanceM(CAMERA.center, getPointAtOffset(width, 0)) / distanceM).toBeCloseTo(1);
  });
});
