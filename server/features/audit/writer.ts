import type { AuditAction } from '@/domain/auditActions';
import type { AuditValues } from '@/domain/auditValues';
import type { Member } from '@/server/access/member';
import { executeSql } from '@/server/database/query';
import { preparedSql, sql, type Sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';

type Actor = Pick<Member, 'orgId' | 'userId'>;

export type NewAuditEntry = {
  action: AuditAction;
  targetId: string;
  projectId?: string | null;
  siteId?: string | null;
  oldValues?: AuditValues | null;
  newValues?: AuditValues | null;
};

/**
 * Builds the INSERT of one entry for each row of `source`, a SELECT whose columns are, in this order: action,
 * target_id, project_id, site_id, old_values and new_values. A bulk change appends it to its own WITH clause.
 */
export function buildAuditInsert(actor: Actor, source: Sql): Sql {
  return sql`
    INSERT INTO audit_entries (org_id, user_id, action, target_id, project_id, site_id, old_values, new_values)
    SELECT ${actor.orgId}::uuid, ${actor.userId}::uuid, source.* FROM (${source}) AS source`;
}

/** Builds the INSERT of `entries`, in their order. */
export function buildAuditEntriesInsert(actor: Actor, entries: NewAuditEntry[]): Sql {
  const source = sql`
    SELECT * FROM json_to_recordset(${JSON.stringify(entries)})
      AS entries(action text, "targetId" uuid, "projectId" uuid, "siteId" uuid, "oldValues" jsonb, "newValues" jsonb)`;
  return preparedSql`${buildAuditInsert(actor, source)}`;
}

export async function insertAuditEntries(
  transaction: Transaction,
  actor: Actor,
  entries: NewAuditEntry[],
): Promise<void> {
  if (entries.length > 0) await executeSql(transaction, buildAuditEntriesInsert(actor, entries));
}

export function insertAuditEntry(transaction: Transaction, actor: Actor, entry: NewAuditEntry): Promise<void> {
  return insertAuditEntries(transaction, actor, [entry]);
}
