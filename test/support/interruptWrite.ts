import type { Pool } from 'pg';

import { runInTransaction } from '@/server/database/transaction';

import { waitForBlockedQuery } from './blockedQuery';

/**
 * Starts `sendWrite`, runs `interrupt` while that write waits for the project's lock inside its transaction,
 * and then resolves with the write's result.
 */
export async function interruptWrite<Result>(
  pool: Pool,
  projectId: string,
  sendWrite: () => Promise<Result>,
  interrupt: () => Promise<unknown>,
): Promise<Result> {
  const { pendingResult } = await runInTransaction(pool, async (transaction) => {
    await transaction.query('SELECT FROM projects WHERE id = $1 FOR UPDATE', [projectId]);
    const pendingResult = sendWrite();
    await waitForBlockedQuery(pool);
    await interrupt();
    return { pendingResult };
  });
  return pendingResult;
}
