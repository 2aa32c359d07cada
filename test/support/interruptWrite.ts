import type { Pool } from 'pg';
import { expect } from 'vitest';

import { runInTransaction } from '@/server/database/transaction';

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
  async function countBlockedQueries() {
    const statement = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    return (await pool.query(statement)).rowCount;
  }

  const { pendingResult } = await runInTransaction(pool, async (transaction) => {
    await transaction.query('SELECT FROM projects WHERE id = $1 FOR UPDATE', [projectId]);
    const pendingResult = sendWrite();
    await expect.poll(countBlockedQueries).toBe(1);
    await interrupt();
    return { pendingResult };
  });
  return pendingResult;
}
