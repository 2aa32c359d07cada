import type { Pool } from 'pg';
import { expect } from 'vitest';

const BLOCKED_QUERIES = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

/** Resolves once one query on the database of `pool` waits for a lock. */
export async function waitForBlockedQuery(pool: Pool): Promise<void> {
  await expect.poll(async () => (await pool.query(BLOCKED_QUERIES)).rowCount).toBe(1);
}
