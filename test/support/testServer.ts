import type { FastifyInstance } from 'fastify';
import { runOnce } from 'graphile-worker';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createInjectTransport } from '@/dev/apiClient';
import { buildServer } from '@/server/app';
import { parseConfig } from '@/server/config';
import { createPool } from '@/server/database/pool';
import type { Dependencies } from '@/server/dependencies';
import { createDiskFileStore } from '@/server/features/files/fileStore';
import { createWebBuildPlugin } from '@/server/http/webBuild';
import { createJobLogger, createTaskList } from '@/server/jobs/runner';

import type { Backend } from './actors';
import { createRecordingMailer, type RecordingMailer } from './recordingMailer';
import { createTestDatabase } from './testDatabase';
import { TEST_ENVIRONMENT } from './testEnvironment';

export type TestServer = Backend &
  Dependencies & {
    app: FastifyInstance;
    mailer: RecordingMailer;
    /** Runs the jobs that are due, such as mail and reports, and resolves when none is left. */
    runJobs: () => Promise<void>;
    close: () => Promise<void>;
  };

export type TestServerOptions = { environment?: Record<string, string>; webBuildDirectory?: string };

/** Builds the real server on its own database and file directory, with a recording mailer. It does not listen. */
export async function createTestServer({
  environment,
  webBuildDirectory,
}: TestServerOptions = {}): Promise<TestServer> {
  const database = await createTestDatabase();
  const fileDirectory = await mkdtemp(path.join(tmpdir(), 'frontage-files-'));
  const config = parseConfig({
    ...TEST_ENVIRONMENT,
    DATABASE_URL: database.url,
    FILE_DIRECTORY: fileDirectory,
    ...environment,
  });
  const pool = createPool(config.databaseUrl, config.databasePoolSize);
  const mailer = createRecordingMailer();
  const dependencies = { pool, mailer, fileStore: await createDiskFileStore(fileDirectory), config };
  const webApp = webBuildDirectory ? createWebBuildPlugin(webBuildDirectory, config) : undefined;
  const app = await buildServer({ ...dependencies, webApp });

  return {
    ...dependencies,
    app,
    transport: createInjectTransport(app),
    readSignInCode: mailer.readSignInCode,
    runJobs: () =>
      runOnce({
        pgPool: pool,
        taskList: createTaskList(dependencies),
        noHandleSignals: true,
        logger: createJobLogger(app.log),
      }),
    async close() {
      await app.close();
      await pool.end();
      await Promise.all([database.drop(), rm(fileDirectory, { recursive: true, force: true })]);
    },
  };
}
