import type { Organisation } from '@/domain/api/organisations';
import { ADMINISTRATOR_RIGHTS } from '@/domain/grants';
import { queryOptionalRow, queryRow, queryRows } from '@/server/database/query';
import { sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';

type OrganisationFields = Pick<Organisation, 'name' | 'currency'>;

const ORGANISATION_COLUMNS = sql`id, name, currency, created_at`;

export function insertOrganisation(transaction: Transaction, fields: OrganisationFields): Promise<Organisation> {
  return queryRow(
    transaction,
    sql`
      INSERT INTO organisations (name, currency) VALUES (${fields.name}, ${fields.currency})
      RETURNING ${ORGANISATION_COLUMNS}`,
  );
}

export function saveOrganisation(transaction: Transaction, organisation: Organisation): Promise<Organisation> {
  return queryRow(
    transaction,
    sql`
      UPDATE organisations SET name = ${organisation.name}, currency = ${organisation.currency}
      WHERE id = ${organisation.id}
      RETURNING ${ORGANISATION_COLUMNS}`,
  );
}

export function lockOrganisations(transaction: Transaction, orgIds: string[]): Promise<Organisation[]> {
  return queryRows(
    transaction,
    sql`SELECT ${ORGANISATION_COLUMNS} FROM organisations WHERE id = ANY(${orgIds}) ORDER BY id FOR NO KEY UPDATE`,
  );
}

export function findOrganisationWithoutAdministrator(
  transaction: Transaction,
  orgIds: string[],
): Promise<Organisation | null> {
  return queryOptionalRow(
    transaction,
    sql`
      SELECT ${ORGANISATION_COLUMNS} FROM organisations
      WHERE id = ANY(${orgIds}) AND NOT EXISTS (
        SELECT FROM memberships JOIN roles ON roles.id = memberships.role_id
        WHERE memberships.org_id = organisations.id AND memberships.active AND roles.rights @> ${ADMINISTRATOR_RIGHTS}
          AND memberships.scope_type = 'all' AND memberships.project_ids = '{}' AND memberships.vendor_id IS NULL)`,
  );
}
