import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { PoolClient } from 'pg';

import { getDatabaseUrl, replaceDatabaseName } from '@/dev/database';
import { migrateDatabase } from '@/server/database/migrate';
import { createPool } from '@/server/database/pool';
import { computeSha256 } from '@/server/hash';
import { MIGRATION_DIRECTORY } from '@/server/paths';

export type TestDatabase = { name: string; url: string; drop: () => Promise<void> };

const TEMPLATE_NAME_PREFIX = 'frontage_template_';

function buildDatabaseUrl(databaseName: string): string {
  return replaceDatabaseName(getDatabaseUrl(), databaseName);
}

async function runAsAdministrator(operation: (client: PoolClient) => Promise<unknown>): Promise<void> {
  const pool = createPool(buildDatabaseUrl('postgres'), 1);
  const client = await pool.connect();
  try {
    await operation(client);
  } finally {
    client.release();
    await pool.end();
  }
}

function getTemplateName(): string {
  const migrations = readdirSync(MIGRATION_DIRECTORY).map((name) => readFileSync(path.join(MIGRATION_DIRECTORY, name)));
  return TEMPLATE_NAME_PREFIX + computeSha256(Buffer.concat(migrations)).toString('hex').slice(0, 12);
}

/** Keeps other test processes away from the templates until `client` disconnects, and returns their names. */
async function lockTemplates(client: PoolClient): Promise<string[]> {
  await client.query('SELECT pg_advisory_lock(hashtext($1))', [TEMPLATE_NAME_PREFIX]);
  const { rows } = await client.query<{ datname: string }>(
    'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
    [TEMPLATE_NAME_PREFIX],
  );
  return rows.map((row) => row.datname);
}

async function createTemplate(client: PoolClient, templateName: string): Promise<void> {
  // The final name appears only after the migrations, so an interrupted run leaves no incomplete template.
  const temporaryName = `${templateName}_incomplete`;
  await client.query(`CREATE DATABASE ${temporaryName} TEMPLATE template0 ENCODING 'UTF8'`);
  const pool = createPool(buildDatabaseUrl(temporaryName));
  await migrateDatabase(pool).finally(() => pool.end());
  await client.query(`ALTER DATABASE ${temporaryName} RENAME TO ${templateName}`);
}

async function ensureTemplate(client: PoolClient): Promise<string> {
  const templateName = getTemplateName();
  const existingNames = await lockTemplates(client);
  if (!existingNames.includes(templateName)) {
    for (const staleName of existingNames) await client.query(`DROP DATABASE ${staleName}`);
    await createTemplate(client, templateName);
  }
  return templateName;
}

/** Creates a database on the server of DATABASE_URL: a clone of the migrated template or, if asked, an empty one. */
export async function createTestDatabase({ isMigrated = true } = {}): Promise<TestDatabase> {
  const name = `frontage_test_${randomBytes(6).toString('hex')}`;
  await runAsAdministrator(async (client) => {
    const templateName = isMigrated ? await ensureTemplate(client) : 'template0';
    await client.query(`CREATE DATABASE ${name} TEMPLATE ${templateName} ENCODING 'UTF8'`);
    await client.query(`ALTER DATABASE ${name} SET synchronous_commit = off`);
  });
  return {
    name,
    url: buildDatabaseUrl(name),
    drop: () => runAsAdministrator((client) => client.query(`DROP DATABASE ${name} WITH (FORCE)`)),
  };
}
