import { z } from 'zod';

import type { AuditEntry, AuditFilter } from '@/domain/api/audit';
import type { AuditField } from '@/domain/auditValues';
import { getOwnVendorIds, isUnrestricted } from '@/domain/grants';
import type { Page, PageQuery } from '@/domain/primitives';
import { canSeeBudget } from '@/domain/rights';
import type { Member } from '@/server/access/member';
import { buildCostScope, buildProjectScope, buildRecordScope } from '@/server/access/scope';
import { queryPage, type SortOrder } from '@/server/database/pagination';
import type { Database } from '@/server/database/query';
import { joinConditions, sql, type Sql } from '@/server/database/sql';

/**
 * Entries about roles, vendors and stakeholders have no project and may name any project or vendor, so a restricted
 * member sees only their own.
 */
function buildRestrictedAccess(member: Member): Sql {
  return sql`
    CASE
      WHEN entries.project_id IS NULL THEN entries.user_id = ${member.userId}
      WHEN entries.project_id NOT IN (SELECT id FROM projects WHERE ${buildProjectScope(member)}) THEN FALSE
      ELSE entries.action LIKE ANY('{project.%,budget.%}') OR ${buildRecordScope(member, 'entries')}
    END`;
}

/** Without a budget right, the only amounts that a member sees are those of the costs that they see. */
function buildAmountAccess(member: Member): Sql {
  return sql`
    entries.action NOT LIKE 'budget.%' AND (
      entries.action NOT LIKE 'cost.%'
      OR EXISTS (SELECT FROM costs WHERE costs.id = entries.target_id AND ${buildCostScope(member)}))`;
}

/** A site's earlier assignments would tell a vendor's member who their competitors are. */
function getHiddenFields(member: Member): AuditField[] {
  return getOwnVendorIds(member) ? ['vendorName'] : [];
}

export const AUDIT_ORDER: SortOrder = {
  columns: [sql`sequence_number`],
  direction: 'desc',
  cursorSchema: z.tuple([z.int()]),
};

export function findAuditEntryPage(
  database: Database,
  member: Member,
  query: AuditFilter & PageQuery & { siteId?: string },
): Promise<Page<AuditEntry>> {
  const condition = joinConditions([
    sql`entries.org_id = ${member.orgId}`,
    !isUnrestricted(member) && buildRestrictedAccess(member),
    !canSeeBudget(member) && buildAmountAccess(member),
    query.siteId && sql`entries.site_id = ${query.siteId}`,
    query.projectId && sql`entries.project_id = ${query.projectId}`,
    query.userId && sql`entries.user_id = ${query.userId}`,
    query.action && sql`entries.action = ${query.action}`,
    query.from && sql`entries.at >= ${query.from}`,
    query.to && sql`entries.at <= ${query.to}`,
  ]);
  const hiddenFields = sql`${getHiddenFields(member)}::text[]`;
  const columns = sql`
    entries.id, entries.org_id, entries.user_id, entries.project_id, entries.site_id, entries.action, entries.target_id,
    entries.old_values - ${hiddenFields} AS old_values, entries.new_values - ${hiddenFields} AS new_values,
    entries.at, users.visible_name AS user_name, projects.name AS project_name, projects.currency,
    (SELECT store_id FROM sites WHERE id = entries.site_id AND project_id = entries.project_id) AS store_id,
    (SELECT visible_name FROM memberships JOIN users ON users.id = memberships.user_id
      WHERE memberships.id = entries.target_id AND entries.action LIKE 'membership.%') AS stakeholder_name`;
  const tables = sql`
    audit_entries AS entries
    JOIN users ON users.id = entries.user_id
    LEFT JOIN projects ON projects.id = entries.project_id`;
  return queryPage(database, { columns, tables, condition, order: AUDIT_ORDER }, query);
}
