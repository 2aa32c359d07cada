import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type TaskList } from 'graphile-worker';

import type { Dependencies } from '@/server/dependencies';
import { renderMail } from '@/server/mail/template';

import type { JobPayloads } from './queue';

const CONCURRENT_JOB_COUNT = 3;

export function createTaskList({ mailer, config }: Dependencies): TaskList {
  return {
    send_mail: (payload) => mailer.sendMail(renderMail(payload as JobPayloads['send_mail'], config.publicUrl)),
  };
}

export function createJobLogger(log: FastifyBaseLogger): Logger {
  return new Logger(() => (level, message) => {
    if (level === 'error' || level === 'warning') log.warn(message);
    else log.debug(message);
  });
}

/** Starts processing jobs. The returned function stops it once the running jobs have finished. */
export async function startJobRunner(dependencies: Dependencies, log: FastifyBaseLogger): Promise<() => Promise<void>> {
  const runner = await run({
    pgPool: dependencies.pool,
    taskList: createTaskList(dependencies),
    parsedCronItems: [],
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    logger: createJobLogger(log),
  });
  return () => runner.stop();
}
