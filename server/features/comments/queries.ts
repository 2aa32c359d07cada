import type { EndpointResponse } from '@/domain/api';
import type { SiteComment } from '@/domain/api/comments';
import type { PageQuery } from '@/domain/primitives';
import { queryPage, sortNewestFirst } from '@/server/database/pagination';
import { countRows, queryRow, type Database } from '@/server/database/query';
import { sql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';

const COMMENT_COLUMNS = sql`
  id, site_id, user_id, text, created_at, (SELECT visible_name FROM users WHERE users.id = user_id) AS user_name`;

export async function findCommentPage(
  database: Database,
  siteId: string,
  query: PageQuery,
): Promise<EndpointResponse<'listComments'>> {
  const tables = sql`comments`;
  const condition = sql`site_id = ${siteId}`;
  const select = { columns: COMMENT_COLUMNS, tables, condition, order: sortNewestFirst('comments') };
  const page = await queryPage<SiteComment>(database, select, query);
  return { ...page, totalCount: await countRows(database, tables, condition) };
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
