import type { ChildProcess } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

/** Resolves once `url` answers with a 2xx, and rejects if `child`, which serves it, exits first. */
export async function waitUntilResponding(url: string, child: ChildProcess): Promise<void> {
  while (!(await isResponding(url))) {
    const exitStatus = child.exitCode ?? child.signalCode;
    if (exitStatus !== null) throw new Error(`The process that serves ${url} exited with status ${exitStatus}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
