import type { OwnMembership, Profile, User } from '@/domain/api/account';
import type { Page, PageQuery } from '@/domain/primitives';
import { selectPoint } from '@/server/database/fragments';
import { queryPage, sortByName } from '@/server/database/pagination';
import { executeSql, queryRow, type Database } from '@/server/database/query';
import { sql, type Sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';

type ProfileChanges = { displayName?: string; isEmailEnabled?: boolean };

export function upsertSignedInUser(transaction: Transaction, email: string): Promise<User> {
  return queryRow(
    transaction,
    sql`
      INSERT INTO users (email, last_seen_at) VALUES (${email}, now())
      ON CONFLICT (email) DO UPDATE SET last_seen_at = now()
      RETURNING id, email, display_name`,
  );
}

export function getStoredProfile(database: Database, userId: string): Promise<Omit<Profile, 'canCreateOrganisation'>> {
  return queryRow(
    database,
    sql`
      SELECT id, email, display_name, auth_provider_id, is_email_enabled,
        ${selectPoint('users', 'last_')} AS last_location, last_check_in_at, last_seen_at
      FROM users WHERE id = ${userId}`,
  );
}

export async function updateUser(transaction: Transaction, userId: string, changes: ProfileChanges): Promise<void> {
  await executeSql(
    transaction,
    sql`
      UPDATE users
      SET display_name = coalesce(${changes.displayName}, display_name),
        is_email_enabled = coalesce(${changes.isEmailEnabled}, is_email_enabled)
      WHERE id = ${userId} AND deleted_at IS NULL`,
  );
}

const OWN_MEMBERSHIP_SELECT = {
  columns: sql`
    memberships.id, memberships.user_id, memberships.org_id, organisations.name AS org_name,
    organisations.currency AS org_currency, roles.name AS role_name, roles.rights, memberships.scope_type,
    memberships.scope_ids, memberships.project_ids, memberships.vendor_id, vendors.name AS vendor_name`,
  tables: sql`
    memberships
    JOIN organisations ON organisations.id = memberships.org_id
    JOIN roles ON roles.id = memberships.role_id
    LEFT JOIN vendors ON vendors.id = memberships.vendor_id`,
  order: sortByName(sql`organisations.name`, sql`organisations.id`),
};

export function findOwnMembershipPage(
  database: Database,
  userId: string,
  query: PageQuery,
): Promise<Page<OwnMembership>> {
  const condition = sql`memberships.user_id = ${userId} AND memberships.active`;
  return queryPage(database, { ...OWN_MEMBERSHIP_SELECT, condition }, query);
}

function buildAnonymisedValues(values: Sql): Sql {
  return sql`
    CASE WHEN ${values} ->> 'assigneeName' = ANY(known_names.names)
      THEN ${values} || '{"assigneeName": "Deleted user"}' ELSE ${values} END`;
}

/** Removes the user's address, and their name unless a colleague shares it, from the audit entries of assignments. */
export async function anonymiseAuditEntries(transaction: Transaction, userId: string): Promise<void> {
  await executeSql(
    transaction,
    sql`
      WITH known_names AS MATERIALIZED (
        SELECT own.org_id, ARRAY(
          SELECT unnest(ARRAY[users.email, users.visible_name])
          EXCEPT
          SELECT colleagues.visible_name FROM memberships JOIN users AS colleagues ON colleagues.id = memberships.user_id
          WHERE memberships.org_id = own.org_id AND colleagues.id <> users.id) AS names
        FROM memberships AS own JOIN users ON users.id = own.user_id
        WHERE own.user_id = ${userId}
      )
      UPDATE audit_entries
      SET old_values = ${buildAnonymisedValues(sql`old_values`)}, new_values = ${buildAnonymisedValues(sql`new_values`)}
      FROM known_names
      WHERE audit_entries.org_id = known_names.org_id
        AND ARRAY[old_values ->> 'assigneeName', new_values ->> 'assigneeName'] && known_names.names`,
  );
}

/** Removes the personal data of a user. The row stays, because submitted evidence refers to it. */
export async function anonymiseUser(transaction: Transaction, user: Pick<User, 'id' | 'email'>): Promise<void> {
  await executeSql(
    transaction,
    sql`
      WITH deleted_codes AS (DELETE FROM sign_in_codes WHERE email = ${user.email}),
        deleted_notifications AS (DELETE FROM notifications WHERE user_id = ${user.id}),
        deleted_requests AS (DELETE FROM client_requests WHERE user_id = ${user.id})
      UPDATE users
      SET email = NULL, display_name = NULL, last_latitude = NULL, last_longitude = NULL, last_check_in_at = NULL,
        last_seen_at = NULL, deleted_at = now()
      WHERE id = ${user.id}`,
  );
}
