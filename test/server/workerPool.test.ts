import { expect, test } from 'vitest';

import { createWorkerPool, WorkerTimeoutError } from '@/server/jobs/workerPool';

test('rejects a task that exceeds its timeout', async () => {
  const workerPool = createWorkerPool({ featureName: 'site-import', timeoutMs: 0 });

  await expect(workerPool.runTask({})).rejects.toThrow(WorkerTimeoutError);
});
