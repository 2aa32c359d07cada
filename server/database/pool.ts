import { userInfo } from 'node:os';
import { Pool } from 'pg';

const DEFAULT_POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

const SESSION_SETTINGS = [
  'TimeZone=UTC',
  'DateStyle=ISO',
  // JIT compilation takes longer than any query of this server runs.
  'jit=off',
  // Keeps a join or a sort of 100,000 sites in memory.
  'work_mem=16MB',
];

/** Defaults the user to the operating-system account, as psql does. pg reads only $USER, which may be unset. */
function addDefaultUser(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (url.username || url.searchParams.has('user') || process.env.PGUSER) return databaseUrl;
  url.searchParams.set('user', userInfo().username);
  return url.href;
}

/** Without a listener, the `error` event of a lost connection ends the process. Its queries reject by themselves. */
function ignoreConnectionError(): void {}

export function createPool(databaseUrl: string, maxConnectionCount = DEFAULT_POOL_SIZE): Pool {
  const pool = new Pool({
    connectionString: addDefaultUser(databaseUrl),
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    application_name: 'frontage',
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return pool;
}
