import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';

import { createFetchTransport } from '@/dev/apiClient';
import { getLatestSignInCode, startMailbox } from '@/dev/mailbox/mailbox';
import { waitUntilResponding } from '@/dev/processes';
import type { Backend } from '@/test/support/actors';
import { createTestDatabase } from '@/test/support/testDatabase';

export type BuiltServer = Backend & {
  origin: string;
  databaseUrl: string;
  processId?: number;
  close: () => Promise<void>;
};

/** Runs the output of `npm run build` as `npm start` does, with its own database, files and mailbox. */
export async function startBuiltServer(): Promise<BuiltServer> {
  const database = await createTestDatabase();
  const fileDirectory = await mkdtemp(path.join(tmpdir(), 'frontage-files-'));
  const mailbox = await startMailbox();
  const port = await getPort({ host: '127.0.0.1' });
  const origin = `http://127.0.0.1:${port}`;

  const child = spawn(process.execPath, [path.join(process.env.BUILD_DIRECTORY ?? 'dist', 'server', 'main.js')], {
    stdio: 'inherit',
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
      LOG_LEVEL: 'warn',
    },
  });
  const exitPromise = once(child, 'exit');
  process.once('exit', () => child.kill());
  await waitUntilResponding(`${origin}/api/health`, child);

  return {
    origin,
    databaseUrl: database.url,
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
