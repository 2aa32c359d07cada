import { z } from 'zod';

import type { Membership, MembershipFilter } from '@/domain/api/memberships';
import { idSchema, type Page, type PageQuery } from '@/domain/primitives';
import type { Member } from '@/server/access/member';
import { buildSiteScope } from '@/server/access/scope';
import { buildContainsPattern, selectInstant } from '@/server/database/fragments';
import { buildPage, decodeCursor } from '@/server/database/pagination';
import { queryRow, queryRows, type Database } from '@/server/database/query';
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

export async function selectMemberships(
  database: Database,
  viewer: Member,
  { search, roleId, status, cursor, limit }: MembershipFilter & PageQuery,
  excludedIds: string[],
): Promise<Page<Membership> & { totalCount: number }> {
  const searchPattern = search && buildContainsPattern(search);
  const filter = joinConditions([
    sql`memberships.org_id = ${viewer.orgId} AND memberships.id <> ALL(${excludedIds})`,
    roleId && sql`memberships.role_id = ${roleId}`,
    status && sql`${STATUS} = ${status}`,
    searchPattern &&
      sql`users.display_name ILIKE ${searchPattern} OR users.email ILIKE ${searchPattern}
        OR EXISTS (SELECT FROM vendors WHERE id = memberships.vendor_id AND name ILIKE ${searchPattern})`,
  ]);
  const sortKey = decodeCursor(cursor, z.object({ name: z.string(), id: idSchema }));
  const isAfterCursor =
    sortKey && sql`(lower(users.visible_name), memberships.id) > (lower(${sortKey.name}), ${sortKey.id})`;

  const [memberships, { totalCount }] = await Promise.all([
    queryRows<Membership>(
      database,
      sql`
        SELECT ${buildMembershipColumns(viewer)} FROM ${MEMBERSHIP_TABLES}
        WHERE ${joinConditions([filter, isAfterCursor])}
        ORDER BY lower(users.visible_name), memberships.id LIMIT ${limit + 1}`,
    ),
    queryRow<{ totalCount: number }>(
      database,
      sql`SELECT count(*) AS total_count FROM ${MEMBERSHIP_TABLES} WHERE ${filter}`,
    ),
  ]);
  const page = buildPage(memberships, limit, ({ id, displayName, email }) => ({ name: displayName ?? email, id }));
  return { ...page, totalCount };
}

export async function selectUserOrganisationIds(database: Database, userId: string): Promise<string[]> {
  const rows = await queryRows<{ orgId: string }>(
    database,
    sql`SELECT org_id FROM memberships WHERE user_id = ${userId}`,
  );
  return rows.map((row) => row.orgId);
}
