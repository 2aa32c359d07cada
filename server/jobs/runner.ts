import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type TaskList } from 'graphile-worker';

import { isTransientDatabaseError } from '@/server/database/errors';
import type { Dependencies } from '@/server/dependencies';
import { buildReport } from '@/server/features/reports/job';
import { renderMail } from '@/server/mail/template';

import { deleteExpiredData } from './cleanUp';
import type { JobPayloads } from './queue';

const CONCURRENT_JOB_COUNT = 3;
const HOURLY_CLEAN_UP_CRONTAB = '17 * * * * clean_up ?max=1';

export function createTaskList(dependencies: Dependencies): TaskList {
  const { pool, mailer, config } = dependencies;
  return {
    send_mail: (payload) => mailer.sendMail(renderMail(payload as JobPayloads['send_mail'], config.publicUrl)),
    build_report: (payload, helpers) =>
      buildReport(dependencies, (payload as JobPayloads['build_report']).reportId, helpers),
    // Refreshes the planner's statistics and the visibility map after a large import.
    async vacuum_sites() {
      await pool.query('VACUUM (ANALYZE) sites');
    },
    clean_up: () => deleteExpiredData(dependencies),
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
  // graphile-worker does not await the query that records a job's result, so an outage would end the process.
  // The job stays locked instead, and runs again when its lock expires.
  function handleUnhandledRejection(error: unknown): void {
    if (!isTransientDatabaseError(error)) throw error;
    log.error({ err: error }, 'The result of a job could not be recorded');
  }
  process.on('unhandledRejection', handleUnhandledRejection);

  // Reports take minutes and much memory, so they have their own runner: they run one at a time and never delay mail.
  const { build_report, ...shortTasks } = createTaskList(dependencies);
  const options = { pgPool: dependencies.pool, noHandleSignals: true, logger: createJobLogger(log) };
  const runners = [
    await run({
      ...options,
      taskList: shortTasks,
      concurrency: CONCURRENT_JOB_COUNT,
      crontab: HOURLY_CLEAN_UP_CRONTAB,
    }),
    await run({ ...options, taskList: { build_report }, concurrency: 1, parsedCronItems: [] }),
  ];
  return async function stopJobRunner() {
    await Promise.all(runners.map((runner) => runner.stop()));
    process.off('unhandledRejection', handleUnhandledRejection);
  };
}
