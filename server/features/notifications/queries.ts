import type { Notification } from '@/domain/api/notifications';
import type { Page, PageQuery } from '@/domain/primitives';
import { canSeeBudget } from '@/domain/rights';
import type { Member } from '@/server/access/member';
import { buildProjectScope, buildRecordScope } from '@/server/access/scope';
import { queryPage, sortNewestFirst } from '@/server/database/pagination';
import { countRows, executeSql, type Database } from '@/server/database/query';
import { joinConditions, sql, type Sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';

/** A notification's body, after the current name of its actor. */
export const NOTIFICATION_TEXT = sql`
  concat_ws(' ', (SELECT visible_name FROM users WHERE users.id = notifications.actor_id), notifications.body)`;

/** Hides a notification once its recipient has lost access to its subject. */
function buildNotificationScope(member: Member): Sql {
  return joinConditions([
    sql`notifications.user_id = ${member.userId} AND notifications.org_id = ${member.orgId}`,
    sql`notifications.project_id IN (SELECT projects.id FROM projects WHERE ${buildProjectScope(member)})`,
    sql`notifications.site_id IS NULL OR ${buildRecordScope(member, 'notifications')}`,
    !canSeeBudget(member) && sql`notifications.kind <> 'cap_warning'`,
  ]);
}

export function listNotifications(database: Database, member: Member, query: PageQuery): Promise<Page<Notification>> {
  const select = {
    columns: sql`id, kind, title, ${NOTIFICATION_TEXT} AS body, subject_path, created_at, read_at`,
    tables: sql`notifications`,
    condition: buildNotificationScope(member),
    order: sortNewestFirst('notifications'),
  };
  return queryPage(database, select, query);
}

export function countUnreadNotifications(database: Database, member: Member): Promise<number> {
  return countRows(database, sql`notifications`, sql`read_at IS NULL AND ${buildNotificationScope(member)}`);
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
