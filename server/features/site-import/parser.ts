import { DomainError } from '@/domain/errors';
import { createWorkerPool, WorkerTimeoutError } from '@/server/jobs/workerPool';

import type { StoreList } from './storeList';
import type { ParseOutcome, ParseTask } from './worker';

const workerPool = createWorkerPool<ParseTask, ParseOutcome>({
  featureName: 'site-import',
  timeoutMs: 60_000,
  maxThreadCount: 2,
  maxHeapMb: 400,
});

function isResourceLimitError(error: NodeJS.ErrnoException): boolean {
  return error instanceof WorkerTimeoutError || error.code === 'ERR_WORKER_OUT_OF_MEMORY';
}

export async function parseInWorker(task: ParseTask): Promise<StoreList> {
  const outcome = await workerPool.runTask(task).catch((error: NodeJS.ErrnoException) => {
    if (!isResourceLimitError(error)) throw error;
    throw new DomainError(
      'limit_exceeded',
      'This file has too many cells to read. Remove the sheets and columns that you do not need.',
    );
  });
  if ('refusal' in outcome) throw new DomainError(outcome.refusal.code, outcome.refusal.message);
  return outcome.list;
}
