import { executeSql } from '@/server/database/query';
import { preparedSql } from '@/server/database/sql';
import type { Transaction } from '@/server/database/transaction';
import type { MailContent } from '@/server/mail/template';

/** The payload of each task that a request can enqueue. */
export type JobPayloads = {
  send_mail: MailContent;
  build_report: { reportId: string };
  vacuum_sites: Record<string, never>;
};

/** Adds one job for each of `payloads`. The jobs run only if `transaction` commits, and are retried with backoff. */
export async function enqueueJobs<TaskName extends keyof JobPayloads>(
  transaction: Transaction,
  taskName: TaskName,
  payloads: JobPayloads[TaskName][],
): Promise<void> {
  if (payloads.length === 0) return;
  await executeSql(
    transaction,
    preparedSql`
      SELECT count(graphile_worker.add_job(${taskName}, payload))
      FROM json_array_elements(${JSON.stringify(payloads)}) AS payload`,
  );
}
