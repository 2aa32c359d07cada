import { DatabaseError, TypeOverrides, types, type Pool, type QueryArrayResult } from 'pg';

import { compileSql, sql, type Sql } from './sql';
import type { Transaction } from './transaction';

export type Database = Pool | Transaction;

const UNIQUE_VIOLATION_CODE = '23505';

// Passed with each query, because graphile-worker shares the pool and expects pg's default parsers.
// pg already returns numeric as a decimal string.
const wireTypes = new TypeOverrides();
wireTypes.setTypeParser(types.builtins.INT8, Number);
wireTypes.setTypeParser(types.builtins.DATE, String);
wireTypes.setTypeParser(types.builtins.TIMESTAMPTZ, (text: string) => new Date(text).toISOString());

const statementNamesByText = new Map<string, string>();

function getStatementName(text: string): string {
  const name = statementNamesByText.get(text) ?? `statement_${statementNamesByText.size}`;
  statementNamesByText.set(text, name);
  return name;
}

function runStatement(database: Database, statement: Sql): Promise<QueryArrayResult> {
  const { text, values } = compileSql(statement);
  const name = statement.isPrepared ? getStatementName(text) : undefined;
  return database.query({ name, text, values, types: wireTypes, rowMode: 'array' });
}

function toCamelCase(columnName: string): string {
  return columnName.replace(/_([a-z0-9])/g, (_, character: string) => character.toUpperCase());
}

/** Returns the rows of `statement`, with camelCase keys and with values in their wire form. */
export async function queryRows<Row>(database: Database, statement: Sql): Promise<Row[]> {
  const { fields, rows } = await runStatement(database, statement);
  const keys = fields.map((field) => toCamelCase(field.name));
  // V8 turns an object into a slow hash table when many keys are added to it, but not a copy that has them already.
  const emptyRow = Object.fromEntries(keys.map((key) => [key, null]));
  return rows.map((values) => {
    const row: Record<string, unknown> = { ...emptyRow };
    keys.forEach((key, index) => {
      row[key] = values[index];
    });
    return row as Row;
  });
}

export async function queryOptionalRow<Row>(database: Database, statement: Sql): Promise<Row | null> {
  const [row] = await queryRows<Row>(database, statement);
  return row ?? null;
}

function requireFirstResult<Result>([result]: Result[], statement: Sql): Result {
  if (result === undefined) throw new Error(`The statement returned no row: ${compileSql(statement).text}`);
  return result;
}

/** Returns the first row of a statement that always has one. */
export async function queryRow<Row>(database: Database, statement: Sql): Promise<Row> {
  return requireFirstResult(await queryRows<Row>(database, statement), statement);
}

/** Returns the first column of each row. */
export async function queryValues<Value>(database: Database, statement: Sql): Promise<Value[]> {
  const { rows } = await runStatement(database, statement);
  return rows.map(([value]) => value);
}

/** Returns the result of a statement that always has one row with one column. */
export async function queryValue<Value>(database: Database, statement: Sql): Promise<Value> {
  return requireFirstResult(await queryValues<Value>(database, statement), statement);
}

export function countRows(database: Database, tables: Sql, condition: Sql): Promise<number> {
  return queryValue(database, sql`SELECT count(*) FROM ${tables} WHERE ${condition}`);
}

/** Runs `statement` and returns the number of rows that it affected. */
export async function executeSql(database: Database, statement: Sql): Promise<number> {
  const { rowCount } = await runStatement(database, statement);
  return rowCount ?? 0;
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return error instanceof DatabaseError && error.code === UNIQUE_VIOLATION_CODE && error.constraint === constraintName;
}
