import { canSeeBudget, hasAnyRight } from '@/domain/rights';
import { hasSiteRestriction, PROJECT_SETUP_RIGHTS } from '@/domain/scope';
import { joinConditions, rawSql, sql, Sql } from '@/server/database/sql';

import type { Member } from './member';

/** The viewer that stands for each row of `memberships JOIN roles`, in a query that asks who sees a record. */
export const MEMBERSHIP_ROW = 'membership_row';

type Viewer = Member | typeof MEMBERSHIP_ROW;

/** The values that a column may have, as a list or an SQL array. null, like SQL NULL, allows every value. */
type Allowlist = string[] | Sql | null;
type Allowlists = Record<'orgIds' | 'projectIds' | 'regionKeys' | 'siteIds' | 'vendorIds' | 'employerIds', Allowlist>;

const MEMBERSHIP_ROW_ALLOWLISTS: Allowlists = {
  orgIds: sql`ARRAY[memberships.org_id]`,
  projectIds: sql`nullif(memberships.project_ids, '{}')`,
  regionKeys: sql`CASE memberships.scope_type WHEN 'region' THEN memberships.scope_keys END`,
  siteIds: sql`CASE memberships.scope_type WHEN 'sites' THEN memberships.scope_ids::uuid[] END`,
  vendorIds: sql`CASE memberships.scope_type WHEN 'vendor' THEN memberships.scope_ids::uuid[] END`,
  employerIds: sql`CASE WHEN memberships.vendor_id IS NOT NULL THEN ARRAY[memberships.vendor_id] END`,
};

function getAllowlists(viewer: Viewer): Allowlists {
  if (viewer === MEMBERSHIP_ROW) return MEMBERSHIP_ROW_ALLOWLISTS;
  return {
    orgIds: [viewer.orgId],
    projectIds: viewer.projectIds.length > 0 ? viewer.projectIds : null,
    regionKeys: viewer.scopeType === 'region' ? viewer.scopeKeys : null,
    siteIds: viewer.scopeType === 'sites' ? viewer.scopeIds : null,
    vendorIds: viewer.scopeType === 'vendor' ? viewer.scopeIds : null,
    employerIds: viewer.vendorId === null ? null : [viewer.vendorId],
  };
}

function matchAllowlist(columnName: string, allowlist: Allowlist): Sql | null {
  if (allowlist === null) return null;
  const column = rawSql(columnName);
  if (allowlist instanceof Sql) return sql`${allowlist} IS NULL OR ${column} = ANY(${allowlist})`;
  // Unlike ANY, an equality lets an index return rows in the order of its later columns.
  return allowlist.length === 1 ? sql`${column} = ${allowlist[0]}` : sql`${column} = ANY(${allowlist})`;
}

function buildProjectRestriction(viewer: Viewer, table: string): Sql {
  const { orgIds, projectIds } = getAllowlists(viewer);
  return joinConditions([matchAllowlist(`${table}.org_id`, orgIds), matchAllowlist(`${table}.id`, projectIds)]);
}

function buildParentProjectRestriction(viewer: Viewer, table: string): Sql {
  return sql`EXISTS (
    SELECT FROM projects AS scope_projects
    WHERE scope_projects.id = ${rawSql(table)}.project_id AND ${buildProjectRestriction(viewer, 'scope_projects')})`;
}

/**
 * The part of `buildSiteScope` that reads only the site's own columns. It does not check the organisation, so use
 * it alone only for the sites of a project that has passed `buildProjectScope`.
 */
export function buildSiteRestriction(viewer: Viewer, table = 'sites'): Sql {
  const { regionKeys, siteIds, vendorIds, employerIds } = getAllowlists(viewer);
  return joinConditions([
    matchAllowlist(`${table}.region_key`, regionKeys),
    matchAllowlist(`${table}.id`, siteIds),
    matchAllowlist(`${table}.vendor_id`, vendorIds),
    matchAllowlist(`${table}.vendor_id`, employerIds),
  ]);
}

/** Matches the sites that `viewer` sees. It can be NULL for the others, so negate it with IS NOT TRUE. */
export function buildSiteScope(viewer: Viewer, table = 'sites'): Sql {
  return joinConditions([buildParentProjectRestriction(viewer, table), buildSiteRestriction(viewer, table)]);
}

/** Whether `viewer` sees a project in which they see no site. */
function buildEmptyProjectAccess(viewer: Viewer): Sql {
  if (viewer === MEMBERSHIP_ROW) {
    return sql`(memberships.scope_type = 'all' AND memberships.vendor_id IS NULL) OR roles.rights && ${PROJECT_SETUP_RIGHTS}`;
  }
  return !hasSiteRestriction(viewer) || hasAnyRight(viewer, PROJECT_SETUP_RIGHTS) ? sql`TRUE` : sql`FALSE`;
}

/** Matches the projects that `viewer` sees. */
export function buildProjectScope(viewer: Viewer, table = 'projects'): Sql {
  return joinConditions([
    buildProjectRestriction(viewer, table),
    sql`${buildEmptyProjectAccess(viewer)} OR EXISTS (
      SELECT FROM sites AS scope_sites
      WHERE scope_sites.project_id = ${rawSql(table)}.id AND ${buildSiteRestriction(viewer, 'scope_sites')})`,
  ]);
}

/**
 * Matches the rows of `table`, which has `project_id` and `site_id` columns, that `member` sees.
 * A row without a site is visible only to a member with no site restriction.
 */
export function buildRecordScope(member: Member, table: string): Sql {
  return joinConditions([
    buildParentProjectRestriction(member, table),
    hasSiteRestriction(member) &&
      sql`EXISTS (
        SELECT FROM sites AS scope_sites
        WHERE scope_sites.id = ${rawSql(table)}.site_id AND ${buildSiteRestriction(member, 'scope_sites')})`,
  ]);
}

/** Without a budget right, a member sees only the amounts that they or their vendor's members submitted. */
function buildAmountAccess(member: Member, submitterColumn: Sql, vendorColumn: Sql): Sql {
  if (canSeeBudget(member)) return sql`TRUE`;
  return sql`${submitterColumn} = ${member.userId} OR ${vendorColumn} = ${member.vendorId}`;
}

/** Matches the rows of `costs` that `member` sees. */
export function buildCostScope(member: Member): Sql {
  const amountAccess = buildAmountAccess(member, sql`costs.created_by`, sql`costs.vendor_id`);
  return joinConditions([buildRecordScope(member, 'costs'), amountAccess]);
}

/** Matches the rows of `approvals` that `member` sees. A cost's approval is visible with its cost. */
export function buildApprovalScope(member: Member): Sql {
  const amountAccess = buildAmountAccess(member, sql`approvals.submitted_by`, sql`approvals.vendor_id`);
  return joinConditions([
    buildRecordScope(member, 'approvals'),
    sql`approvals.target_type <> 'cost' OR ${amountAccess}`,
  ]);
}
