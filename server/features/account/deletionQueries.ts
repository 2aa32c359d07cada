import type { User } from '@/domain/api/account';
import { executeSql } from '@/server/database/query';
import { sql, type Sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';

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

/** Removes the user's name and address from the responses that are stored for their colleagues' retries. */
export async function anonymiseStoredResponses(transaction: Transaction, userId: string): Promise<void> {
  await executeSql(
    transaction,
    sql`
      UPDATE client_requests
      SET response = replace(
        replace(response::text, 'Name":' || to_json(users.visible_name), 'Name":"Deleted user"'),
        to_json(users.email)::text, '""')::json
      FROM users
      WHERE users.id = ${userId} AND strpos(response::text, users.id::text) > 0 AND client_requests.user_id IN (
        SELECT colleagues.user_id FROM memberships AS own JOIN memberships AS colleagues USING (org_id)
        WHERE own.user_id = ${userId})`,
  );
}

/** Unassigns the user's unfinished sites in open projects, so that the dashboard lists them as needing attention. */
export async function unassignUnfinishedSites(transaction: Transaction, userId: string): Promise<void> {
  await executeSql(
    transaction,
    sql`
      WITH locked AS (
        SELECT sites.id, sites.project_id, projects.org_id FROM sites JOIN projects ON projects.id = sites.project_id
        WHERE sites.assignee_id = ${userId} AND sites.deploy_status <> 'completed' AND projects.status <> 'closed'
        ORDER BY sites.id FOR NO KEY UPDATE OF sites
      ), changed AS (
        UPDATE sites SET assignee_id = NULL, updated_at = now() FROM locked WHERE sites.id = locked.id RETURNING locked.*
      )
      INSERT INTO audit_entries (org_id, user_id, action, target_id, project_id, site_id, old_values, new_values)
      SELECT org_id, ${userId}, 'site.assign', id, project_id, id, '{"assigneeName": "Deleted user"}',
        '{"assigneeName": null}'
      FROM changed`,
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
