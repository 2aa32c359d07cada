import { useMemo } from 'react';

import type { Bounds, MapContent } from '@/domain/api/map';
import { containsBounds } from '@/domain/bounds';
import type { DeployStatus } from '@/domain/statuses';
import { useMapArea } from '@/services/api/map';
import type { MapCamera } from '@/services/device/map/types';

import { getTileBounds, type Size } from './projection';
import { createGroups, getMergeZoom, MAP_STATUSES, mergeOverlappingGroups, selectMountedGroups } from './siteGroups';

export type MapSource = {
  projectId: string;
  /** The whole project. */
  overview: MapContent;
  projectBounds: Bounds;
  statuses: readonly DeployStatus[];
};

/**
 * Returns the groups to draw. When `overview` lists every site it serves every view. Otherwise the visible area is
 * read in more detail, and `overview` is the fallback while that is not possible.
 */
export function useMapGroups(
  { projectId, overview, projectBounds, statuses }: MapSource,
  camera: MapCamera,
  size: Size,
) {
  const bounds = getTileBounds(camera, size);
  const isFiltered = statuses.length < MAP_STATUSES.length;
  const needsArea = overview.cells.length > 0 && (isFiltered || !containsBounds(bounds, projectBounds));
  const request = { id: projectId, query: { ...bounds, statuses: isFiltered ? statuses.join(',') : undefined } };
  const area = useMapArea(needsArea ? request : null, { keepsPreviousData: true });

  const content = area.data ?? overview;
  const mergeZoom = getMergeZoom(camera.zoom, size);
  const allGroups = useMemo(
    () => mergeOverlappingGroups(createGroups(content, statuses), mergeZoom),
    [content, statuses, mergeZoom],
  );

  return { groups: selectMountedGroups(allGroups, camera, size), area };
}
