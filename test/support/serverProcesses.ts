import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import type { Pool } from 'pg';
import { afterAll } from 'vitest';

import { createApiClient, createFetchTransport, type ApiClient } from '@/dev/apiClient';
import { getLatestSignInCode, startMailbox, type Mailbox } from '@/dev/mailbox/mailbox';
import { createPool } from '@/server/database/pool';

import type { Actor, Backend } from './actors';
import { createTestDatabase } from './testDatabase';
import { TEST_ENVIRONMENT } from './testEnvironment';

type ServerProcess = Backend & {
  origin: string;
  /** Returns a client that sends `actor`'s calls to this process. */
  createClient: (actor: Actor) => ApiClient;
  getOutput: () => string;
  /** Sends `signal` and resolves with the exit code. */
  stop: (signal: NodeJS.Signals) => Promise<number | null>;
};

/** What the processes of one installation share. */
type Installation = {
  databaseUrl: string;
  pool: Pool;
  fileDirectory: string;
  mailbox: Mailbox;
  /** Rejects with the process's output when it exits before listening. */
  startProcess: (environment?: Record<string, string>) => Promise<ServerProcess>;
};

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function stopProcess(child: ChildProcess, signal: NodeJS.Signals): Promise<number | null> {
  if (child.kill(signal)) await once(child, 'close');
  return child.exitCode;
}

/** Resolves, once `child` listens, with a function that returns all its output so far. */
function waitUntilListening(child: ChildProcess): Promise<() => string> {
  let output = '';
  return new Promise((resolve, reject) => {
    function recordOutput(chunk: Buffer): void {
      output += chunk;
      if (output.includes('Server listening')) resolve(() => output);
    }
    child.stdout?.on('data', recordOutput);
    child.stderr?.on('data', recordOutput);
    child.on('close', (exitCode) => reject(new Error(`The server exited with code ${exitCode}: ${output}`)));
  });
}

/** Builds the production bundle for a Vitest file, at its top level, and removes everything after its last test. */
export async function setUpInstallation({ isMigrated = true } = {}): Promise<Installation> {
  const directory = await mkdtemp(path.join(tmpdir(), 'frontage-installation-'));
  const bundleDirectory = path.join(directory, 'server');
  const fileDirectory = path.join(directory, 'files');
  const [database, mailbox] = await Promise.all([
    createTestDatabase({ isMigrated }),
    startMailbox(),
    promisify(execFile)(process.execPath, ['--require', 'tsx/cjs', 'scripts/buildServer.ts', bundleDirectory]),
    symlink(path.resolve('node_modules'), path.join(directory, 'node_modules'), 'junction'),
  ]);
  const pool = createPool(database.url, 2);
  const children: ChildProcess[] = [];

  afterAll(async () => {
    await Promise.all(children.map((child) => stopProcess(child, 'SIGKILL')));
    await Promise.all([pool.end(), mailbox.close(), rm(directory, { recursive: true })]);
    await database.drop();
  });

  async function startProcess(environment: Record<string, string> = {}): Promise<ServerProcess> {
    const port = await findFreePort();
    const child = spawn(process.execPath, [path.join(bundleDirectory, 'main.js')], {
      env: {
        ...process.env,
        ...TEST_ENVIRONMENT,
        DATABASE_URL: database.url,
        SMTP_URL: mailbox.smtpUrl,
        FILE_DIRECTORY: fileDirectory,
        TMPDIR: directory,
        HOST: '127.0.0.1',
        PORT: String(port),
        LOG_LEVEL: 'debug',
        ...environment,
      },
    });
    children.push(child);

    const origin = `http://127.0.0.1:${port}`;
    const transport = createFetchTransport(origin);
    return {
      origin,
      transport,
      readSignInCode: (email) => getLatestSignInCode(mailbox.mails, email),
      createClient: (actor) => createApiClient(transport, actor),
      getOutput: await waitUntilListening(child),
      stop: (signal) => stopProcess(child, signal),
    };
  }

  return { databaseUrl: database.url, pool, fileDirectory, mailbox, startProcess };
}
