import { z } from 'zod';

import { createFieldError } from '@/domain/errors';
import { idSchema, instantSchema, type Page } from '@/domain/primitives';

/** The sort key of a list ordered by an instant and then by ID. */
export const instantCursorSchema = z.tuple([instantSchema, idSchema]);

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
