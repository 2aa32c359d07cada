import type { Membership, MembershipFilter } from '@/domain/api/memberships';
import type { Page, PageQuery } from '@/domain/primitives';
import type { Member } from '@/server/access/member';
import { buildSiteScope } from '@/server/access/scope';
import { buildContainsPattern, selectInstant } from '@/server/database/fragments';
import { queryPage, sortByName } from '@/server/database/pagination';
import { countRows, queryRows, queryValues, type Database } from '@/server/database/query';
import { joinConditions, sql, type Sql } from '@/server/database/sql';

const MEMBERSHIP_TABLES = sql`
  memberships JOIN users ON users.id = memberships.user_id JOIN roles ON roles.id = memberships.role_id`;

const STATUS = sql`
  CASE WHEN NOT memberships.active THEN 'deactivated' WHEN memberships.last_seen_at IS NULL THEN 'invited'
  ELSE 'active' END`;

function buildScopeNames(viewer: Member): Sql {
  return sql`
    CASE memberships.scope_type
      WHEN 'sites' THEN ARRAY(
        SELECT store_id FROM sites WHERE id = ANY(memberships.scope_ids::uuid[]) AND ${buildSiteScope(viewer)}
        ORDER BY store_key)
      WHEN 'vendor' THEN ARRAY(SELECT name FROM vendors WHERE id = ANY(memberships.scope_ids::uuid[]) ORDER BY name_key)
      ELSE memberships.scope_ids
    END`;
}

// The last check-in comes from `visits`, because the columns of `users` also reflect other organisations.
function buildMembershipColumns(viewer: Member): Sql {
  return sql`
    memberships.id, memberships.org_id, memberships.user_id, users.email, users.display_name, memberships.role_id,
    roles.name AS role_name, roles.rights, memberships.scope_type, memberships.scope_ids, memberships.project_ids,
    memberships.vendor_id, memberships.active, memberships.invited_at, memberships.last_seen_at,
    ${STATUS} AS status, ${buildScopeNames(viewer)} AS scope_names,
    ARRAY(SELECT name FROM projects WHERE id = ANY(memberships.project_ids) ORDER BY name) AS project_names,
    (SELECT name FROM vendors WHERE id = memberships.vendor_id) AS vendor_name,
    (SELECT json_build_object(
        'at', ${selectInstant('visits.check_in_at')}, 'siteId', sites.id, 'storeId', sites.store_id, 'city', sites.city)
      FROM visits JOIN sites ON sites.id = visits.site_id
      WHERE visits.user_id = memberships.user_id AND ${buildSiteScope(viewer)}
      ORDER BY visits.check_in_at DESC LIMIT 1) AS last_check_in`;
}

export function findMemberships(database: Database, viewer: Member, membershipIds: string[]): Promise<Membership[]> {
  return queryRows(
    database,
    sql`
      SELECT ${buildMembershipColumns(viewer)} FROM ${MEMBERSHIP_TABLES}
      WHERE memberships.org_id = ${viewer.orgId} AND memberships.id = ANY(${membershipIds})`,
  );
}

export async function findMembershipPage(
  database: Database,
  viewer: Member,
  { search, roleId, status, ...pageQuery }: MembershipFilter & PageQuery,
  excludedIds: string[],
): Promise<Page<Membership> & { totalCount: number }> {
  const searchPattern = search && buildContainsPattern(search);
  const condition = joinConditions([
    sql`memberships.org_id = ${viewer.orgId} AND memberships.id <> ALL(${excludedIds})`,
    roleId && sql`memberships.role_id = ${roleId}`,
    status && sql`${STATUS} = ${status}`,
    searchPattern &&
      sql`users.display_name ILIKE ${searchPattern} OR users.email ILIKE ${searchPattern}
        OR EXISTS (SELECT FROM vendors WHERE id = memberships.vendor_id AND name ILIKE ${searchPattern})`,
  ]);
  const order = sortByName(sql`lower(users.visible_name)`, sql`memberships.id`);
  const select = { columns: buildMembershipColumns(viewer), tables: MEMBERSHIP_TABLES, condition, order };
  const [page, totalCount] = await Promise.all([
    queryPage<Membership>(database, select, pageQuery),
    countRows(database, MEMBERSHIP_TABLES, condition),
  ]);
  return { ...page, totalCount };
}

export function findUserOrganisationIds(database: Database, userId: string): Promise<string[]> {
  return queryValues(database, sql`SELECT org_id FROM memberships WHERE user_id = ${userId}`);
}
