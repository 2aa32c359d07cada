import type { Role } from '@/domain/api/roles';
import { normaliseRights } from '@/domain/grants';
import type { Page, PageQuery } from '@/domain/primitives';
import type { RightHolder } from '@/domain/rights';
import { toComparisonKey } from '@/domain/text';
import { queryPage, sortByName } from '@/server/database/pagination';
import { executeSql, queryOptionalRow, queryRow, type Database } from '@/server/database/query';
import { joinSql, sql, type Sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';

type RoleFields = RightHolder & { name: string };

const ROLE_COLUMNS = sql`
  id, org_id, name, rights,
  (SELECT count(*) FROM memberships WHERE memberships.org_id = roles.org_id AND memberships.role_id = roles.id)
    AS member_count`;

export function findRolePage(database: Database, orgId: string, query: PageQuery): Promise<Page<Role>> {
  const condition = sql`org_id = ${orgId}`;
  const order = sortByName(sql`name_key`, sql`id`);
  return queryPage(database, { columns: ROLE_COLUMNS, tables: sql`roles`, condition, order }, query);
}

export function findRole(database: Database, orgId: string, roleId: string): Promise<Role | null> {
  return queryOptionalRow(database, sql`SELECT ${ROLE_COLUMNS} FROM roles WHERE org_id = ${orgId} AND id = ${roleId}`);
}

export function findRoleByName(database: Database, orgId: string, name: string): Promise<Role | null> {
  return queryOptionalRow(
    database,
    sql`SELECT ${ROLE_COLUMNS} FROM roles WHERE org_id = ${orgId} AND name_key = ${toComparisonKey(name)}`,
  );
}

function buildRoleInsert(orgId: string, roles: RoleFields[]): Sql {
  const rows = roles.map(
    ({ name, rights }) => sql`(${orgId}, ${name}, ${toComparisonKey(name)}, ${normaliseRights(rights)})`,
  );
  return sql`INSERT INTO roles (org_id, name, name_key, rights) VALUES ${joinSql(rows, ', ')}`;
}

export async function insertRoles(transaction: Transaction, orgId: string, roles: RoleFields[]): Promise<void> {
  await executeSql(transaction, buildRoleInsert(orgId, roles));
}

export function insertRole(transaction: Transaction, orgId: string, role: RoleFields): Promise<Role> {
  return queryRow(transaction, sql`${buildRoleInsert(orgId, [role])} RETURNING ${ROLE_COLUMNS}`);
}

export function saveRole(transaction: Transaction, { id, name, rights }: Role): Promise<Role> {
  return queryRow(
    transaction,
    sql`
      UPDATE roles SET name = ${name}, name_key = ${toComparisonKey(name)}, rights = ${normaliseRights(rights)}
      WHERE id = ${id}
      RETURNING ${ROLE_COLUMNS}`,
  );
}

export async function deleteRoleRow(transaction: Transaction, roleId: string): Promise<void> {
  await executeSql(transaction, sql`DELETE FROM roles WHERE id = ${roleId}`);
}
