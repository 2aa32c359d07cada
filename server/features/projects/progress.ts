import type { ProjectProgress } from '@/domain/api/projects';
import { NO_VALUE_FILTER } from '@/domain/api/sites';
import { getVisibleProject } from '@/server/access/locks';
import type { Member } from '@/server/access/member';
import { buildSiteRestriction } from '@/server/access/scope';
import { queryRow, type Database } from '@/server/database/query';
import { sql, type Sql } from '@/server/database/sql';

// Regions are free text, so an import with a wrong mapping can give every site its own.
const MAX_GROUP_COUNT = 1000;

/** Sums the `subtotals` rows by `key` into a `ProgressGroup[]`, largest first. A NULL `filterValue` means "none". */
function selectGroups(key: Sql, filterValue: Sql, label: Sql): Sql {
  return sql`(
    SELECT coalesce(json_agg(progress_groups), '[]') FROM (
      SELECT coalesce(${filterValue}, ${NO_VALUE_FILTER}) AS "filterValue", ${label} AS label,
        sum(site_count) AS "siteCount", sum(recce_approved_count) AS "recceApprovedCount",
        sum(completed_count) AS "completedCount"
      FROM subtotals WHERE NOT is_cancelled
      GROUP BY ${key}
      ORDER BY "siteCount" DESC, label
      LIMIT ${MAX_GROUP_COUNT}
    ) AS progress_groups)`;
}

const REGION_NAME = sql`nullif(min(region), '')`;
const REGION_GROUPS = selectGroups(sql`region_key`, REGION_NAME, sql`coalesce(${REGION_NAME}, 'No region')`);
const VENDOR_GROUPS = selectGroups(
  sql`vendor_id`,
  sql`vendor_id::text`,
  sql`coalesce((SELECT name FROM vendors WHERE vendors.id = vendor_id), 'No vendor')`,
);
const ASSIGNEE_GROUPS = selectGroups(
  sql`assignee_id`,
  sql`assignee_id::text`,
  sql`coalesce((SELECT visible_name FROM users WHERE users.id = assignee_id), 'Unassigned')`,
);

export async function getProjectProgress(
  database: Database,
  member: Member,
  projectId: string,
): Promise<ProjectProgress> {
  await getVisibleProject(database, member, projectId);
  return queryRow<ProjectProgress>(
    database,
    sql`
      WITH subtotals AS MATERIALIZED (
        SELECT is_cancelled, region_key, vendor_id, assignee_id, min(region COLLATE "C") AS region,
          count(*) AS site_count,
          count(*) FILTER (WHERE recce_status = 'approved') AS recce_approved_count,
          count(*) FILTER (WHERE deploy_status = 'completed') AS completed_count,
          count(rejection_kind) AS rejected_count,
          count(outcome) AS outcome_count
        FROM sites
        WHERE project_id = ${projectId} AND ${buildSiteRestriction(member)}
        GROUP BY is_cancelled, region_key, vendor_id, assignee_id
      )
      SELECT ${REGION_GROUPS} AS regions, ${VENDOR_GROUPS} AS vendors, ${ASSIGNEE_GROUPS} AS assignees,
        coalesce(sum(site_count) FILTER (WHERE NOT is_cancelled AND assignee_id IS NULL), 0)::int AS unassigned_count,
        coalesce(sum(rejected_count) FILTER (WHERE NOT is_cancelled), 0)::int AS rejected_count,
        coalesce(sum(outcome_count) FILTER (WHERE NOT is_cancelled), 0)::int AS outcome_count,
        coalesce(sum(site_count) FILTER (WHERE is_cancelled), 0)::int AS cancelled_count
      FROM subtotals`,
  );
}
