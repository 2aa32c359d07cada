import getPort from 'get-port';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createFetchTransport } from '@/dev/apiClient';
import { getLatestSignInCode, startMailbox } from '@/dev/mailbox/mailbox';
import { waitUntilResponding } from '@/dev/processes';
import type { Backend } from '@/test/support/actors';
import { createTestDatabase, type TestDatabase } from '@/test/support/testDatabase';

export type BuiltServer = Backend & {
  origin: string;
  databaseUrl: string;
  fileDirectory: string;
  processId?: number;
  close: () => Promise<void>;
};

type BuiltServerOptions = {
  /** Defaults to a new test database. `close` drops it. */
  database?: TestDatabase;
  /** Logs every request, as in production, and discards the log. By default, warnings go to the terminal. */
  logsRequests?: boolean;
};

export const BUILD_DIRECTORY = process.env.BUILD_DIRECTORY ?? 'dist';

/** Runs the output of `npm run build` as `npm start` does, with its own database, files and mailbox. */
export async function startBuiltServer(options: BuiltServerOptions = {}): Promise<BuiltServer> {
  const database = options.database ?? (await createTestDatabase());
  const fileDirectory = await mkdtemp(path.join(tmpdir(), 'frontage-files-'));
  const mailbox = await startMailbox();
  const port = await getPort({ host: '127.0.0.1' });
  const origin = `http://127.0.0.1:${port}`;

  const child = spawn(process.execPath, ['--enable-source-maps', path.join(BUILD_DIRECTORY, 'server', 'main.js')], {
    stdio: ['ignore', options.logsRequests ? 'ignore' : 'inherit', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: database.url,
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: 'frontage@example.com',
      PUBLIC_URL: origin,
      FILE_DIRECTORY: fileDirectory,
      ORG_CREATOR_EMAILS: '*',
      HOST: '127.0.0.1',
      PORT: String(port),
      LOG_LEVEL: options.logsRequests ? 'info' : 'warn',
    },
  });
  const exitPromise = once(child, 'exit');
  process.once('exit', () => child.kill());
  await waitUntilResponding(`${origin}/api/health`, child);

  return {
    origin,
    databaseUrl: database.url,
    fileDirectory,
    processId: child.pid,
    transport: createFetchTransport(origin),
    readSignInCode: (email) => getLatestSignInCode(mailbox.mails, email),
    async close() {
      child.kill('SIGKILL');
      await exitPromise;
      await Promise.all([mailbox.close(), database.drop(), rm(fileDirectory, { recursive: true, force: true })]);
    },
  };
}
