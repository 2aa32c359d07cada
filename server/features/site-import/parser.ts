import type { ImportOptions } from '@/domain/api/siteImport';
import { DomainError } from '@/domain/errors';
import { countBytes } from '@/server/features/files/fileStore';
import { createWorkerPool, isResourceLimitError } from '@/server/jobs/workerPool';

import type { StoreList } from './storeList';
import type { ParseOutcome, ParseTask } from './worker';

const workerPool = createWorkerPool<ParseTask, ParseOutcome>({
  featureName: 'site-import',
  timeoutMs: 60_000,
  maxThreadCount: 2,
  maxHeapMb: 400,
  maxYoungHeapMb: 12,
});

/** Unlike `Buffer.concat`, never returns Node's shared pool, which cannot be transferred to a thread. */
function concatenateChunks(chunks: Buffer[]): ArrayBuffer {
  const bytes = new Uint8Array(countBytes(chunks));
  let offset = 0;
  for (const chunk of chunks) offset += chunk.copy(bytes, offset);
  return bytes.buffer;
}

export async function parseInWorker(chunks: Buffer[], options: ImportOptions): Promise<StoreList> {
  const bytes = concatenateChunks(chunks);
  const outcome = await workerPool.runTask({ bytes, options }, [bytes]).catch((error: unknown) => {
    if (!isResourceLimitError(error)) throw error;
    throw new DomainError(
      'limit_exceeded',
      'This file has too many cells to read. Remove the sheets and columns that you do not need.',
    );
  });
  if ('refusal' in outcome) throw new DomainError(outcome.refusal.code, outcome.refusal.message);
  return outcome.list;
}
