import { z } from 'zod';

import type { EndpointOutput, EndpointResponse } from '@/domain/api';
import type { Site, SiteSortField } from '@/domain/api/sites';
import { createTextSchema, idSchema } from '@/domain/primitives';
import { deployStatusSchema, recceStatusSchema } from '@/domain/statuses';
import { getVisibleProject } from '@/server/access/locks';
import type { Member } from '@/server/access/member';
import { buildProjectScope, buildSiteRestriction } from '@/server/access/scope';
import { buildPage, decodeCursor, SORT_DIRECTIONS } from '@/server/database/pagination';
import { countRows, queryRows, type Database } from '@/server/database/query';
import { EMPTY_SQL, joinConditions, sql, type Sql } from '@/server/database/sql';

import { buildProjectSiteFilter, buildSiteFilter } from './filter';
import { SITE_COLUMNS } from './queries';

/** `valueSchema` validates the value in a cursor, and defaults to text. */
type SortColumn = { value: Sql; valueSchema?: z.ZodType<string>; join?: Sql };

const cursorTextSchema = createTextSchema('Cursor');

// The second and third lines of search_key are the case-folded name and city.
const SORT_COLUMNS: Record<SiteSortField, SortColumn> = {
  storeId: { value: sql`sites.store_key` },
  name: { value: sql`split_part(sites.search_key, chr(10), 2) COLLATE "C"` },
  city: { value: sql`split_part(sites.search_key, chr(10), 3) COLLATE "C"` },
  region: { value: sql`sites.region_key` },
  recceStatus: { value: sql`sites.recce_status`, valueSchema: recceStatusSchema.exclude(['rejected']) },
  deployStatus: { value: sql`sites.deploy_status`, valueSchema: deployStatusSchema.exclude(['rejected']) },
  assigneeName: {
    value: sql`lower(coalesce(users.visible_name, '') COLLATE "C")`,
    join: sql`LEFT JOIN users ON users.id = sites.assignee_id`,
  },
  vendorName: {
    value: sql`coalesce(vendors.name_key, '')`,
    join: sql`LEFT JOIN vendors ON vendors.id = sites.vendor_id`,
  },
};

export function countSites(database: Database, condition: Sql): Promise<number> {
  return countRows(database, sql`sites`, condition);
}

export async function listSites(
  database: Database,
  member: Member,
  projectId: string,
  { sort = 'storeId', direction = 'asc', limit, cursor, ...filter }: EndpointOutput<'listSites', 'query'>,
): Promise<EndpointResponse<'listSites'>> {
  await getVisibleProject(database, member, projectId);
  const { value, valueSchema = cursorTextSchema, join = EMPTY_SQL } = SORT_COLUMNS[sort];
  const { keyword, followsOperator } = SORT_DIRECTIONS[direction];
  const lastKey = decodeCursor(cursor, z.tuple([valueSchema, cursorTextSchema]));
  const condition = buildProjectSiteFilter(member, projectId, filter);
  const followsCursor = lastKey && sql`(${value}, sites.store_key) ${followsOperator} (${lastKey[0]}, ${lastKey[1]})`;
  // A search has to read every match in order to sort them, so its first page counts them in the same pass.
  const matchCount = filter.search && !lastKey ? sql`count(*) OVER ()` : sql`NULL`;
  // Without it, the planner expects LIMIT to stop early, and reads every site in store ID order instead of searching.
  const materialisation = filter.search ? sql`MATERIALIZED` : EMPTY_SQL;

  // Sorting only the IDs is faster than sorting whole rows.
  const rows = await queryRows<Site & { sortValue: string; storeKey: string; matchCount: number | null }>(
    database,
    sql`
      WITH matches AS ${materialisation} (
        SELECT sites.id, sites.store_key, ${value} AS sort_value FROM sites ${join}
        WHERE ${joinConditions([condition, followsCursor])}
      ), page AS (
        SELECT id, sort_value, ${matchCount} AS match_count FROM matches
        ORDER BY sort_value ${keyword}, store_key ${keyword}
        LIMIT ${limit + 1}
      )
      SELECT ${SITE_COLUMNS}, sites.store_key, page.sort_value, page.match_count
      FROM page
      JOIN sites ON sites.id = page.id
      ORDER BY page.sort_value ${keyword}, sites.store_key ${keyword}`,
  );
  const page = buildPage(rows, limit, (row) => [row.sortValue, row.storeKey]);
  const isOnlyPage = !lastKey && !page.nextCursor;
  const knownCount = isOnlyPage ? rows.length : rows[0]?.matchCount;
  return { ...page, totalCount: knownCount ?? (await countSites(database, condition)) };
}

export async function searchSites(
  database: Database,
  member: Member,
  { limit, cursor, projectIds, ...filter }: EndpointOutput<'searchSites', 'query'>,
): Promise<EndpointResponse<'searchSites'>> {
  const lastKey = decodeCursor(cursor, z.tuple([cursorTextSchema, idSchema]));
  const condition = joinConditions([
    buildSiteRestriction(member),
    buildSiteFilter(filter),
    lastKey && sql`(sites.store_key, sites.project_id) > (${lastKey[0]}, ${lastKey[1]})`,
  ]);
  // Store IDs are indexed within each project, so each project contributes its own first page.
  const rows = await queryRows<Site & { projectName: string; storeKey: string }>(
    database,
    sql`
      SELECT ${SITE_COLUMNS}, sites.store_key, projects.name AS project_name
      FROM projects, LATERAL (
        SELECT * FROM sites WHERE sites.project_id = projects.id AND ${condition}
        ORDER BY sites.store_key LIMIT ${limit + 1}
      ) AS sites
      WHERE ${joinConditions([buildProjectScope(member), projectIds && sql`projects.id = ANY(${projectIds})`])}
      ORDER BY sites.store_key, sites.project_id
      LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (row) => [row.storeKey, row.projectId]);
}
