import type { Notification } from '@/domain/api/notifications';
import type { Page, PageQuery } from '@/domain/primitives';
import { canSeeBudget } from '@/domain/rights';
import type { Member } from '@/server/access/member';
import { buildProjectScope, buildRecordScope } from '@/server/access/scope';
import { buildPage, decodeCursor, instantCursorSchema } from '@/server/database/pagination';
import { executeSql, queryRow, queryRows, type Database } from '@/server/database/query';
import { joinConditions, sql, type Sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';

/** Hides a notification once its recipient has lost access to its subject. */
function buildNotificationScope(member: Member): Sql {
  return joinConditions([
    sql`notifications.user_id = ${member.userId} AND notifications.org_id = ${member.orgId}`,
    sql`notifications.project_id IN (SELECT projects.id FROM projects WHERE ${buildProjectScope(member)})`,
    sql`notifications.site_id IS NULL OR ${buildRecordScope(member, 'notifications')}`,
    !canSeeBudget(member) && sql`notifications.kind <> 'cap_warning'`,
  ]);
}

export async function listNotifications(
  database: Database,
  member: Member,
  { limit, cursor }: PageQuery,
): Promise<Page<Notification>> {
  const sortKey = decodeCursor(cursor, instantCursorSchema);
  const conditions = joinConditions([
    buildNotificationScope(member),
    sortKey && sql`(created_at, id) < (${sortKey[0]}, ${sortKey[1]})`,
  ]);
  const rows = await queryRows<Notification>(
    database,
    sql`
      SELECT id, kind, title, body, subject_path, created_at, read_at FROM notifications
      WHERE ${conditions}
      ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (row) => [row.createdAt, row.id]);
}

export async function countUnreadNotifications(database: Database, member: Member): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    sql`SELECT count(*) FROM notifications WHERE read_at IS NULL AND ${buildNotificationScope(member)}`,
  );
  return count;
}

/** Marks `notificationIds` as read or, without them, every notification of the member. */
export async function markNotificationsRead(
  transaction: Transaction,
  member: Member,
  notificationIds?: string[],
): Promise<void> {
  const conditions = joinConditions([
    sql`user_id = ${member.userId} AND org_id = ${member.orgId} AND read_at IS NULL`,
    notificationIds && sql`id = ANY(${notificationIds})`,
  ]);
  await executeSql(transaction, sql`UPDATE notifications SET read_at = now() WHERE ${conditions}`);
}
