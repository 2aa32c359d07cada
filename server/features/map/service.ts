import type { Bounds, MapAreaQuery, MapContent, ProjectMap } from '@/domain/api/map';
import { getVisibleProject } from '@/server/access/locks';
import type { Member } from '@/server/access/member';
import type { Database } from '@/server/database/query';
import { joinConditions, type Sql } from '@/server/database/sql';
import { buildProjectSiteFilter } from '@/server/features/sites/filter';

import { buildAreaFilter, findCells, findMapSites, getExtent } from './queries';

/** A project up to this size is sent whole, so its cached map works offline at every zoom. */
export const MAX_LISTED_PROJECT_SITE_COUNT = 2000;
const MAX_LISTED_AREA_SITE_COUNT = 500;

const CELLS_PER_SIDE = 32;
/** About one metre. */
const MIN_CELL_DEGREES = 0.00001;

/** The result is a power of two, so that overlapping areas share their cell edges and panning moves no cluster. */
function getCellDegrees({ west, south, east, north }: Bounds): number {
  const meanSideDegrees = (east - west + (north - south)) / 2;
  return 2 ** Math.ceil(Math.log2(Math.max(meanSideDegrees / CELLS_PER_SIDE, MIN_CELL_DEGREES)));
}

async function loadMap(database: Database, condition: Sql, maxListedSiteCount: number): Promise<ProjectMap> {
  const { siteCount, ...extent } = await getExtent(database, condition);
  if (!extent.bounds) return { ...extent, sites: [], cells: [] };
  if (siteCount <= maxListedSiteCount) return { ...extent, sites: await findMapSites(database, condition), cells: [] };

  const rows = await findCells(database, condition, getCellDegrees(extent.bounds));
  const storeKeys = rows.flatMap((row) => row.onlyStoreKey ?? []);
  const sites = await findMapSites(database, condition, storeKeys);
  return { ...extent, sites, cells: rows.filter((row) => row.onlyStoreKey === null) };
}

export async function getProjectMap(database: Database, member: Member, projectId: string): Promise<ProjectMap> {
  await getVisibleProject(database, member, projectId);
  return loadMap(database, buildProjectSiteFilter(member, projectId, {}), MAX_LISTED_PROJECT_SITE_COUNT);
}

export async function getMapArea(
  database: Database,
  member: Member,
  projectId: string,
  query: MapAreaQuery,
): Promise<MapContent> {
  await getVisibleProject(database, member, projectId);
  const condition = joinConditions([buildProjectSiteFilter(member, projectId, {}), buildAreaFilter(query)]);
  return loadMap(database, condition, MAX_LISTED_AREA_SITE_COUNT);
}
