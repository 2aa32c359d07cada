import type { MapAreaQuery, MapCell, MapSite, ProjectMap } from '@/domain/api/map';
import { deployStatusSchema, type DeployStatus } from '@/domain/statuses';
import { selectPoint } from '@/server/database/fragments';
import { queryRow, queryRows, type Database } from '@/server/database/query';
import { joinConditions, joinSql, sql, type Sql } from '@/server/database/sql';

/** `siteCount` counts the sites that have coordinates. */
type MapExtent = Pick<ProjectMap, 'bounds' | 'missingLocationCount'> & { siteCount: number };

/** `onlyStoreKey` is null unless the cell holds exactly one site. */
type CellRow = MapCell & { onlyStoreKey: string | null };

/** A pin has one colour, so a rejected deployment does not match `in_progress` here, as it does in the site list. */
function matchPinStatus(status: DeployStatus): Sql {
  if (status === 'rejected') return sql`sites.rejection_kind = 'deploy'`;
  return sql`(sites.deploy_status = ${status} AND sites.rejection_kind IS DISTINCT FROM 'deploy')`;
}

const BOUNDS = sql`json_build_object(
  'west', min(longitude), 'south', min(latitude), 'east', max(longitude), 'north', max(latitude))`;

const STATUS_COUNT_PAIRS = deployStatusSchema.options.map(
  (status) => sql`${status}::text, nullif(count(*) FILTER (WHERE ${matchPinStatus(status)}), 0)`,
);

export function buildAreaFilter({ west, south, east, north, statuses }: MapAreaQuery): Sql {
  return joinConditions([
    sql`sites.longitude BETWEEN ${west} AND ${east}`,
    sql`sites.latitude BETWEEN ${south} AND ${north}`,
    statuses && joinSql(statuses.map(matchPinStatus), ' OR '),
  ]);
}

export function getExtent(database: Database, condition: Sql): Promise<MapExtent> {
  return queryRow<MapExtent>(
    database,
    sql`
      SELECT count(latitude) AS site_count, count(*) - count(latitude) AS missing_location_count,
        CASE WHEN count(latitude) > 0 THEN ${BOUNDS} END AS bounds
      FROM sites WHERE ${condition}`,
  );
}

export function findMapSites(database: Database, condition: Sql, storeKeys?: string[]): Promise<MapSite[]> {
  return queryRows<MapSite>(
    database,
    sql`
      SELECT id, store_id, name, city, ${selectPoint('sites')} AS location,
        CASE WHEN ${matchPinStatus('rejected')} THEN 'rejected' ELSE deploy_status::text END AS status
      FROM sites
      WHERE ${joinConditions([condition, sql`latitude IS NOT NULL`, storeKeys && sql`store_key = ANY(${storeKeys})`])}
      ORDER BY store_key`,
  );
}

export function findCells(database: Database, condition: Sql, cellDegrees: number): Promise<CellRow[]> {
  return queryRows<CellRow>(
    database,
    sql`
      SELECT mode() WITHIN GROUP (ORDER BY city COLLATE "C") AS city, ${BOUNDS} AS bounds,
        json_build_object('latitude', avg(latitude), 'longitude', avg(longitude)) AS location,
        json_strip_nulls(json_build_object(${joinSql(STATUS_COUNT_PAIRS, ', ')})) AS counts,
        CASE WHEN count(*) = 1 THEN min(store_key) END AS only_store_key
      FROM sites
      WHERE ${condition} AND latitude IS NOT NULL
      GROUP BY floor(longitude / ${cellDegrees}), floor(latitude / ${cellDegrees})`,
  );
}
