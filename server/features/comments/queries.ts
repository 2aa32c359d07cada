import type { EndpointResponse } from '@/domain/api';
import type { SiteComment } from '@/domain/api/comments';
import type { PageQuery } from '@/domain/primitives';
import { buildPage, decodeCursor, instantCursorSchema } from '@/server/database/pagination';
import { queryRow, queryRows, type Database } from '@/server/database/query';
import { joinConditions, sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';

const COMMENT_COLUMNS = sql`
  id, site_id, user_id, text, created_at, (SELECT visible_name FROM users WHERE users.id = user_id) AS user_name`;

export async function findCommentPage(
  database: Database,
  siteId: string,
  { cursor, limit }: PageQuery,
): Promise<EndpointResponse<'listComments'>> {
  const lastKey = decodeCursor(cursor, instantCursorSchema);
  const rows = await queryRows<SiteComment & { totalCount: number }>(
    database,
    sql`
      SELECT ${COMMENT_COLUMNS}, (SELECT count(*) FROM comments WHERE site_id = ${siteId}) AS total_count
      FROM comments
      WHERE ${joinConditions([sql`site_id = ${siteId}`, lastKey && sql`(created_at, id) < (${lastKey[0]}, ${lastKey[1]})`])}
      ORDER BY created_at DESC, id DESC
      LIMIT ${limit + 1}`,
  );
  return { ...buildPage(rows, limit, (row) => [row.createdAt, row.id]), totalCount: rows[0]?.totalCount ?? 0 };
}

export function insertComment(
  transaction: Transaction,
  siteId: string,
  userId: string,
  text: string,
): Promise<SiteComment> {
  return queryRow<SiteComment>(
    transaction,
    sql`INSERT INTO comments (site_id, user_id, text) VALUES (${siteId}, ${userId}, ${text}) RETURNING ${COMMENT_COLUMNS}`,
  );
}
