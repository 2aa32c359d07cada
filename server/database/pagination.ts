import { z } from 'zod';

import { createFieldError } from '@/domain/errors';
import { idSchema, instantSchema, type Page, type PageQuery } from '@/domain/primitives';

import { queryRows, type Database } from './query';
import { joinSql, rawSql, sql, type Sql } from './sql';

export const SORT_DIRECTIONS = {
  asc: { keyword: sql`ASC`, followsOperator: sql`>` },
  desc: { keyword: sql`DESC`, followsOperator: sql`<` },
};

/** Together, `columns` are unique and never NULL. `cursorSchema` validates one value for each of them. */
export type SortOrder = { columns: Sql[]; direction: keyof typeof SORT_DIRECTIONS; cursorSchema: z.ZodType<unknown[]> };

const instantCursorSchema = z.tuple([instantSchema, idSchema]);
const nameCursorSchema = z.tuple([z.string(), idSchema]);

export function sortByInstant(table: string, column: string, direction: SortOrder['direction']): SortOrder {
  return {
    columns: [rawSql(`${table}.${column}`), rawSql(`${table}.id`)],
    direction,
    cursorSchema: instantCursorSchema,
  };
}

export function sortNewestFirst(table: string): SortOrder {
  return sortByInstant(table, 'created_at', 'desc');
}

export function sortByName(name: Sql, id: Sql): SortOrder {
  return { columns: [name, id], direction: 'asc', cursorSchema: nameCursorSchema };
}

/** Returns the sort key of the previous page's last row, or null for the first page. */
export function decodeCursor<SortKey>(cursor: string | undefined, sortKeySchema: z.ZodType<SortKey>): SortKey | null {
  if (!cursor) return null;
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', 'This page of the list is not valid. Reload the list.');
  }
}

/** Builds a page from `rows`, which the query must have limited to `limit + 1`. */
export function buildPage<Row>(rows: Row[], limit: number, getSortKey: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  return { items, nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url') };
}

/** Builds the ORDER BY list of `order`, and the condition that matches the rows after `cursor`. */
export function buildKeyset({ columns, direction, cursorSchema }: SortOrder, cursor: string | undefined) {
  const { keyword, followsOperator } = SORT_DIRECTIONS[direction];
  const sortKey = joinSql(columns, ', ');
  const lastValues = decodeCursor(cursor, cursorSchema)?.map((value) => sql`${value}`);
  const directedColumns = columns.map((column) => sql`${column} ${keyword}`);
  return {
    orderBy: joinSql(directedColumns, ', '),
    followsCursor: lastValues ? sql`(${sortKey}) ${followsOperator} (${joinSql(lastValues, ', ')})` : sql`TRUE`,
  };
}

type PagedSelect = { columns: Sql; tables: Sql; condition: Sql; order: SortOrder };

export async function queryPage<Row>(
  database: Database,
  { columns, tables, condition, order }: PagedSelect,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const { orderBy, followsCursor } = buildKeyset(order, cursor);
  const rows = await queryRows<Row & { sortKey: unknown[] }>(
    database,
    sql`
      SELECT ${columns}, json_build_array(${joinSql(order.columns, ', ')}) AS sort_key
      FROM ${tables} WHERE (${condition}) AND ${followsCursor}
      ORDER BY ${orderBy} LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (row) => row.sortKey);
}
