import type { Bounds, MapCell, MapContent, MapSite } from '@/domain/api/map';
import { getPointBounds, mergeBounds } from '@/domain/bounds';
import type { DeployStatus } from '@/domain/statuses';
import { MAX_ZOOM } from '@/services/device/map/camera';
import type { MapCamera } from '@/services/device/map/types';

import { getPixelPosition, getViewOffset, type Size, type Vector } from './projection';

/** In the order of the legend and of a cluster's ring. */
export const MAP_STATUSES = ['completed', 'submitted', 'in_progress', 'rejected', 'pending', 'blocked'] as const;

export const MAX_MARKER_COUNT = 250;
/** The least distance in pixels between two pins, which is one touch target. */
export const PIN_SPACING = 44;
/** The least distance in pixels from a cluster to any other marker, which leaves room for its label. */
const CLUSTER_SPACING = 66;
/** Markers up to this many pixels outside the view are mounted, so that a pan reveals them at once. */
const OVERSCAN = 200;

/** The sites that one marker stands for. `sites` omits those that the server has only counted. */
export type SiteGroup = MapCell & { siteCount: number; sites: MapSite[] };

function createSiteGroup(site: MapSite): SiteGroup {
  const { city, location, status } = site;
  return { city, location, bounds: getPointBounds(location), counts: { [status]: 1 }, siteCount: 1, sites: [site] };
}

function createCellGroup(cell: MapCell, statuses: readonly DeployStatus[]): SiteGroup {
  const entries = statuses.map((status) => [status, cell.counts[status] ?? 0] as const);
  const siteCount = entries.reduce((total, [, count]) => total + count, 0);
  return { ...cell, counts: Object.fromEntries(entries), siteCount, sites: [] };
}

/** Returns one group for each site and each cell of `content`, without the sites whose status is not in `statuses`. */
export function createGroups({ sites, cells }: MapContent, statuses: readonly DeployStatus[]): SiteGroup[] {
  return [
    ...cells.map((cell) => createCellGroup(cell, statuses)).filter((group) => group.siteCount > 0),
    ...sites.filter((site) => statuses.includes(site.status)).map(createSiteGroup),
  ];
}

/** Returns the site of a group that is drawn as a pin. */
export function getOnlySite(group: SiteGroup): MapSite | undefined {
  return group.siteCount === 1 ? group.sites[0] : undefined;
}

function addToGroup(target: SiteGroup, source: SiteGroup): void {
  target.siteCount += source.siteCount;
  target.sites.push(...source.sites);
  target.bounds = mergeBounds(target.bounds, source.bounds);
  for (const status of MAP_STATUSES) {
    const count = source.counts[status];
    if (count) target.counts[status] = (target.counts[status] ?? 0) + count;
  }
}

type Target = { group: SiteGroup; position: Vector };

/**
 * Merges each group into the nearest larger one within `spacing` pixels that has at least `minTargetSiteCount`
 * sites. The larger group keeps its location and its city.
 */
function mergeGroups(groups: SiteGroup[], zoom: number, spacing: number, minTargetSiteCount = 1): SiteGroup[] {
  const mergedGroups: SiteGroup[] = [];
  // Columns are `spacing` wide, so a target in range is in the same column or an adjacent one.
  const targetsByColumn = new Map<number, Target[]>();

  function findNearestTarget({ x, y }: Vector, columnIndex: number): SiteGroup | undefined {
    let nearestGroup: SiteGroup | undefined;
    let nearestDistance = spacing;
    for (let index = columnIndex - 1; index <= columnIndex + 1; index += 1) {
      for (const { group, position } of targetsByColumn.get(index) ?? []) {
        const distance = Math.hypot(position.x - x, position.y - y);
        if (distance >= nearestDistance) continue;
        nearestGroup = group;
        nearestDistance = distance;
      }
    }
    return nearestGroup;
  }

  for (const source of [...groups].sort((left, right) => right.siteCount - left.siteCount)) {
    const position = getPixelPosition(source.location, zoom);
    const columnIndex = Math.floor(position.x / spacing);
    const target = findNearestTarget(position, columnIndex);
    if (target) {
      addToGroup(target, source);
      continue;
    }
    const group = { ...source, counts: { ...source.counts }, sites: [...source.sites] };
    mergedGroups.push(group);
    if (group.siteCount >= minTargetSiteCount) {
      targetsByColumn.set(columnIndex, [...(targetsByColumn.get(columnIndex) ?? []), { group, position }]);
    }
  }
  return mergedGroups;
}

/** Merges `groups` until no two of their markers overlap at `zoom`. */
export function mergeOverlappingGroups(groups: SiteGroup[], zoom: number): SiteGroup[] {
  // A first pass at short range finds the densest spots, so that a cluster is centred on its main city.
  const denseGroups = mergeGroups(groups, zoom, PIN_SPACING / 8);
  const separateGroups = mergeGroups(denseGroups, zoom, PIN_SPACING);
  return mergeGroups(separateGroups, zoom, CLUSTER_SPACING, 2);
}

/** Returns the zoom to merge at: `zoom` in quarter steps, lowered in a view so large that it would hold too many markers. */
export function getMergeZoom(zoom: number, { width, height }: Size): number {
  const clusterCapacity = (width * height) / CLUSTER_SPACING ** 2;
  const reduction = Math.max(0, Math.log2(clusterCapacity / MAX_MARKER_COUNT) / 2);
  return Math.floor((zoom - reduction) * 4) / 4;
}

/** Returns the groups in or near the view, in their given order. Past `MAX_MARKER_COUNT`, the outermost are omitted. */
export function selectMountedGroups(groups: SiteGroup[], camera: MapCamera, size: Size): SiteGroup[] {
  const nearestGroups = groups
    .map((group, index) => {
      const { x, y } = getViewOffset(group.location, camera);
      return { group, index, edgeDistance: Math.max(Math.abs(x) - size.width / 2, Math.abs(y) - size.height / 2) };
    })
    .filter(({ edgeDistance }) => edgeDistance <= OVERSCAN)
    .sort((left, right) => left.edgeDistance - right.edgeDistance)
    .slice(0, MAX_MARKER_COUNT);
  return nearestGroups.sort((left, right) => left.index - right.index).map(({ group }) => group);
}

/** Whether the sites within `bounds` would still share a marker at the closest zoom. */
export function isSinglePoint({ west, south, east, north }: Bounds): boolean {
  const camera = { center: { latitude: south, longitude: west }, zoom: MAX_ZOOM };
  const { x, y } = getViewOffset({ latitude: north, longitude: east }, camera);
  return Math.hypot(x, y) < PIN_SPACING;
}
