import { DatabaseError, escapeIdentifier } from 'pg';

import { createPool } from '@/server/database/pool';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/frontage_dev';
const UNDEFINED_DATABASE_CODE = '3D000';

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the URL of `databaseName` on the server of `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `statement` on a connection of its own, and returns its rows. */
export async function runStatement<Row extends object>(databaseUrl: string, statement: string): Promise<Row[]> {
  const pool = createPool(databaseUrl, 1);
  try {
    return (await pool.query<Row>(statement)).rows;
  } finally {
    await pool.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === UNDEFINED_DATABASE_CODE)) throw error;
    const statement = `CREATE DATABASE ${escapeIdentifier(getDatabaseName(databaseUrl))}`;
    await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
  }
}

/** Explains in two lines why PostgreSQL cannot be used. Omits the URL, which may contain a password. */
export function describeDatabaseFailure(error: NodeJS.ErrnoException): string {
  // A host with several addresses fails with an AggregateError, whose message is empty.
  const cause = error.message || error.code;
  const summary = error instanceof DatabaseError ? 'PostgreSQL refused the request' : 'PostgreSQL is unreachable';
  return [
    `${summary}: ${cause}.`,
    'Start it and set DATABASE_URL=postgres://user:password@localhost:5432/frontage_dev, or use `npm run dev:fake`, which needs no database.',
  ].join('\n');
}
