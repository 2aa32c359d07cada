import type { EndpointResponse } from '@/domain/api';
import { VISIT_RIGHTS } from '@/domain/rights';
import { isProjectAllowed } from '@/domain/scope';
import type { Member } from '@/server/access/member';
import { buildSiteRestriction } from '@/server/access/scope';
import { queryOptionalRow, queryRow, queryRows, type Database } from '@/server/database/query';
import { joinConditions, joinSql, sql, type Sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';
import { buildAuditInsert } from '@/server/features/audit/writer';
import { buildVendorScope } from '@/server/features/vendors/queries';

export type AssignedVendor = { id: string; name: string; memberUserIds: string[] };

/** An `Assignment` with its records loaded. Null clears a field, and undefined leaves it. */
export type ResolvedAssignment = { assignee?: Member | null; vendor?: AssignedVendor | null };

export type AssignmentResult = {
  updatedCount: number;
  /** The numbers of sites that the assigner and the assignee would not see after the update. */
  hiddenFromAssignerCount: number;
  hiddenFromAssigneeCount: number;
  firstSite: { id: string; storeId: string; name: string } | null;
};

/** Selects an `AssignedVendor` from `vendors`. */
export const ASSIGNED_VENDOR_COLUMNS = sql`
  vendors.id, vendors.name, ARRAY(
    SELECT user_id FROM memberships
    WHERE memberships.org_id = vendors.org_id
      AND (vendor_id = vendors.id OR (scope_type = 'vendor' AND vendors.id::text = ANY(scope_ids)))
  ) AS member_user_ids`;

/** Keeps the vendor from being deleted before the transaction refers to it. */
export function lockAssignedVendor(transaction: Transaction, member: Member, vendorId: string) {
  return queryOptionalRow<AssignedVendor>(
    transaction,
    sql`SELECT ${ASSIGNED_VENDOR_COLUMNS} FROM vendors WHERE id = ${vendorId} AND ${buildVendorScope(member)} FOR KEY SHARE`,
  );
}

/** Lists the members who submit visits in the project. Someone who works for a vendor sees only their colleagues. */
export function findAssignees(database: Database, member: Member, projectId: string) {
  const condition = joinConditions([
    sql`memberships.org_id = ${member.orgId} AND memberships.active`,
    sql`roles.rights && ${Object.values(VISIT_RIGHTS)}`,
    sql`memberships.project_ids = '{}' OR ${projectId} = ANY(memberships.project_ids)`,
    member.vendorId && sql`memberships.vendor_id = ${member.vendorId}`,
  ]);
  return queryRows<EndpointResponse<'listAssignees'>['items'][number]>(
    database,
    sql`
      SELECT memberships.user_id, users.visible_name AS name, roles.name AS role_name
      FROM memberships
      JOIN roles ON roles.id = memberships.role_id
      JOIN users ON users.id = memberships.user_id
      WHERE ${condition}
      ORDER BY lower(users.visible_name)`,
  );
}

function buildAuditValues({ assignee, vendor }: ResolvedAssignment, assigneeName: Sql, vendorName: Sql): Sql {
  const fields: Sql[] = [];
  if (assignee !== undefined) fields.push(sql`'assigneeName', ${assigneeName}`);
  if (vendor !== undefined) fields.push(sql`'vendorName', ${vendorName}`);
  return sql`jsonb_build_object(${joinSql(fields, ', ')})`;
}

function selectHiddenCount(viewer: Member | null | undefined, projectId: string): Sql {
  if (!viewer) return sql`0`;
  if (!isProjectAllowed(viewer, projectId)) return sql`count(*)`;
  return sql`count(*) FILTER (WHERE ${buildSiteRestriction(viewer, 'locked')} IS NOT TRUE)`;
}

/**
 * Updates and audits, in one statement, the project's sites that match `selection` and that `assignment` changes.
 * Scope is checked against each site's new vendor, and nothing is updated unless both hidden counts are 0.
 */
export function updateAssignments(
  transaction: Transaction,
  member: Member,
  projectId: string,
  selection: Sql,
  assignment: ResolvedAssignment,
): Promise<AssignmentResult> {
  const { assignee, vendor } = assignment;
  const assigneeId = assignee === undefined ? sql`sites.assignee_id` : sql`${assignee?.userId}::uuid`;
  const vendorId = vendor === undefined ? sql`sites.vendor_id` : sql`${vendor?.id}::uuid`;
  const auditSource = sql`
    SELECT 'site.assign', changed.id AS target_id, changed.project_id, changed.id AS site_id,
      ${buildAuditValues(assignment, sql`users.visible_name`, sql`vendors.name`)} AS old_values,
      ${buildAuditValues(assignment, sql`${assignee?.userName}::text`, sql`${vendor?.name}::text`)} AS new_values
    FROM changed
    LEFT JOIN users ON users.id = changed.old_assignee_id
    LEFT JOIN vendors ON vendors.id = changed.old_vendor_id`;

  return queryRow<AssignmentResult>(
    transaction,
    sql`
      WITH locked AS (
        SELECT id, project_id, store_id, name, region_key, ${vendorId} AS vendor_id,
          assignee_id AS old_assignee_id, vendor_id AS old_vendor_id
        FROM sites
        WHERE ${selection} AND (assignee_id, vendor_id) IS DISTINCT FROM (${assigneeId}, ${vendorId})
        ORDER BY id FOR NO KEY UPDATE
      ), counts AS (
        SELECT count(*) AS updated_count,
          ${selectHiddenCount(member, projectId)} AS hidden_from_assigner_count,
          ${selectHiddenCount(assignee, projectId)} AS hidden_from_assignee_count
        FROM locked
      ), changed AS (
        UPDATE sites SET assignee_id = ${assigneeId}, vendor_id = ${vendorId}, updated_at = now()
        FROM locked
        WHERE sites.id = locked.id AND (SELECT hidden_from_assigner_count + hidden_from_assignee_count FROM counts) = 0
        RETURNING locked.*
      ), audited AS (${buildAuditInsert(member, auditSource)})
      SELECT counts.*,
        (SELECT json_build_object('id', id, 'storeId', store_id, 'name', name) FROM locked LIMIT 1) AS first_site
      FROM counts`,
  );
}
