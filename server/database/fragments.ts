import { NO_VALUE_FILTER } from '@/domain/api/sites';

import { rawSql, sql, type Sql } from './sql';

/** Builds a `Point`, or NULL, from the `latitude` and `longitude` columns of `table`. */
export function selectPoint(table: string, columnPrefix = ''): Sql {
  const latitude = rawSql(`${table}.${columnPrefix}latitude`);
  const longitude = rawSql(`${table}.${columnPrefix}longitude`);
  return sql`CASE WHEN ${latitude} IS NOT NULL THEN json_build_object('latitude', ${latitude}, 'longitude', ${longitude}) END`;
}

/** Builds the download path, or NULL, from the file ID in `column`. */
export function selectFileUrl(column: string): Sql {
  return sql`('/api/files/' || ${rawSql(column)})`;
}

/** Formats the timestamptz `column` in its wire form. Needed only inside JSON, which the type parsers do not reach. */
export function selectInstant(column: string): Sql {
  return sql`to_char(${rawSql(column)} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** `filterValue` is an ID, or `NO_VALUE_FILTER` for the rows without one. */
export function matchOptionalId(column: Sql, filterValue: string): Sql {
  return filterValue === NO_VALUE_FILTER ? sql`${column} IS NULL` : sql`${column} = ${filterValue}`;
}

/** Builds the LIKE pattern that matches any value containing `text` literally. */
export function buildContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
