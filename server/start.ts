import type { FastifyInstance } from 'fastify';

import { buildServer, type ServerOptions } from './app';
import { migrateDatabase } from './database/migrate';
import { createPool } from './database/pool';
import { createDiskFileStore } from './features/files/fileStore';
import { startJobRunner } from './jobs/runner';

const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

/** `app.close` alone would wait out the keep-alive timeout of each connection that is busy when it is called. */
async function closeApp(app: FastifyInstance): Promise<void> {
  const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS);
  await app.close();
  clearInterval(timer);
}

/** Migrates, listens and processes jobs. The returned function stops once running requests and jobs have finished. */
export async function startServer({
  config,
  mailer,
  webApp,
}: Omit<ServerOptions, 'pool' | 'fileStore'>): Promise<() => Promise<void>> {
  const pool = createPool(config.databaseUrl, config.databasePoolSize);
  const fileStore = await createDiskFileStore(config.fileDirectory);
  const dependencies = { pool, mailer, fileStore, config };
  const app = await buildServer({ ...dependencies, webApp });

  const migrationNames = await migrateDatabase(pool);
  if (migrationNames.length > 0) app.log.info({ migrationNames }, 'Applied migrations');
  await app.listen({ host: config.host, port: config.port });
  const stopJobRunner = await startJobRunner(dependencies, app.log);

  return async function stopServer() {
    app.log.info('Stopping once the running requests and jobs have finished');
    await Promise.all([closeApp(app), stopJobRunner()]);
    await pool.end();
  };
}
