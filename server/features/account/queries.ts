import type { OwnMembership, Profile, User } from '@/domain/api/account';
import type { Page, PageQuery } from '@/domain/primitives';
import { selectPoint } from '@/server/database/fragments';
import { queryPage, sortByName } from '@/server/database/pagination';
import { executeSql, queryRow, type Database } from '@/server/database/query';
import { sql } from '@/server/database/sql';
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
