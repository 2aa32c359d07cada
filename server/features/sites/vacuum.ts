import type { Transaction } from '@/server/database/transaction';
import { enqueueJobs } from '@/server/jobs/queue';

// From this size, a change outdates the table's statistics and visibility map before autovacuum notices.
const MIN_CHANGED_SITE_COUNT = 5000;

export async function enqueueVacuumIfLarge(transaction: Transaction, changedSiteCount: number): Promise<void> {
  if (changedSiteCount >= MIN_CHANGED_SITE_COUNT) await enqueueJobs(transaction, 'vacuum_sites', [{}]);
}
