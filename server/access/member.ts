import type { Right } from '@/domain/rights';
import type { Scope } from '@/domain/scope';
import { queryValues, type Database } from '@/server/database/query';
import { sql } from '@/server/database/sql';

/** An active membership with the rights of its role. */
export type Member = Scope & {
  membershipId: string;
  orgId: string;
  userId: string;
  userName: string;
  rights: Right[];
  /** `scopeIds`, normalised by `toComparisonKey`. */
  scopeKeys: string[];
};

/** Builds a `Member` from a join of `memberships`, `roles` and `users`. */
export const MEMBER_JSON = sql`json_build_object(
  'membershipId', memberships.id, 'orgId', memberships.org_id, 'userId', users.id, 'userName', users.visible_name,
  'rights', roles.rights, 'scopeType', memberships.scope_type, 'scopeIds', memberships.scope_ids,
  'scopeKeys', memberships.scope_keys, 'projectIds', memberships.project_ids, 'vendorId', memberships.vendor_id)`;

/** Returns a `Member` for each of `userIds` that has an active membership of the organisation. */
export function findMembers(database: Database, orgId: string, userIds: string[]): Promise<Member[]> {
  return queryValues(
    database,
    sql`
      SELECT ${MEMBER_JSON}
      FROM memberships
      JOIN roles ON roles.id = memberships.role_id
      JOIN users ON users.id = memberships.user_id
      WHERE memberships.org_id = ${orgId} AND memberships.user_id = ANY(${userIds}) AND memberships.active`,
  );
}
