import { Logger, runMigrations as runJobMigrations } from 'graphile-worker';
import { runner as runSchemaMigrations } from 'node-pg-migrate';
import type { Pool } from 'pg';

import { MIGRATION_DIRECTORY } from '@/server/paths';

function discardLogMessage(): void {}

/**
 * Applies the pending migrations of the job queue and of the schema, and returns the names of the latter.
 * Processes that start together wait for each other. `pool` must allow at least two connections.
 */
export async function migrateDatabase(pool: Pool): Promise<string[]> {
  const client = await pool.connect();
  try {
    // One lock covers both steps, because graphile-worker takes none while it creates its schema.
    await client.query(`SELECT pg_advisory_lock(hashtext('frontage.migrations'))`);
    await runJobMigrations({ pgPool: pool, logger: new Logger(() => discardLogMessage) });
    const migrations = await runSchemaMigrations({
      dbClient: client,
      dir: MIGRATION_DIRECTORY,
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      noLock: true,
      log: discardLogMessage,
    });
    return migrations.map((migration) => migration.name);
  } finally {
    // Closing the connection releases the advisory lock.
    client.release(true);
  }
}
