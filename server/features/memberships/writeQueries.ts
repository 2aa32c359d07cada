import type { Scope } from '@/domain/scope';
import { toComparisonKey } from '@/domain/text';
import { executeSql, queryValues } from '@/server/database/query';
import { sql, type Sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';

type Access = Scope & { roleId: string };

const ACCESS_COLUMNS = sql`role_id, scope_type, scope_ids, scope_keys, project_ids, vendor_id`;

function buildAccessValues({ roleId, scopeType, scopeIds, projectIds, vendorId }: Access): Sql {
  return sql`${roleId}, ${scopeType}, ${scopeIds}, ${scopeIds.map(toComparisonKey)}, ${projectIds}, ${vendorId}`;
}

/** Creates a user for each of `emails` that has none. An existing user keeps their name. */
export async function insertMissingUsers(
  transaction: Transaction,
  emails: string[],
  displayName: string | null,
): Promise<void> {
  // The order prevents a deadlock with another organisation that invites the same addresses.
  await executeSql(
    transaction,
    sql`
      INSERT INTO users (email, display_name)
      SELECT email, ${displayName} FROM unnest(${emails}::text[]) AS email ORDER BY email
      ON CONFLICT (email) DO NOTHING`,
  );
}

/** Adds the users of `emails` who are not members yet, and returns the IDs of their memberships. */
export function insertMemberships(
  transaction: Transaction,
  orgId: string,
  emails: string[],
  access: Access,
): Promise<string[]> {
  return queryValues(
    transaction,
    sql`
      INSERT INTO memberships (org_id, user_id, ${ACCESS_COLUMNS})
      SELECT ${orgId}, id, ${buildAccessValues(access)} FROM users WHERE email = ANY(${emails})
      ON CONFLICT (user_id, org_id) DO NOTHING
      RETURNING id`,
  );
}

export async function saveMembership(
  transaction: Transaction,
  membership: Access & { id: string; active: boolean },
): Promise<void> {
  await executeSql(
    transaction,
    sql`
      UPDATE memberships SET (${ACCESS_COLUMNS}) = (${buildAccessValues(membership)}), active = ${membership.active}
      WHERE id = ${membership.id}`,
  );
}

export async function renewInvitedAt(transaction: Transaction, membershipId: string): Promise<void> {
  await executeSql(transaction, sql`UPDATE memberships SET invited_at = now() WHERE id = ${membershipId}`);
}

export async function deleteUserMemberships(transaction: Transaction, userId: string): Promise<void> {
  await executeSql(
    transaction,
    sql`
      WITH deleted AS (DELETE FROM memberships WHERE user_id = ${userId} RETURNING id, org_id, user_id)
      INSERT INTO audit_entries (org_id, user_id, action, target_id)
      SELECT org_id, user_id, 'membership.delete', id FROM deleted`,
  );
}
