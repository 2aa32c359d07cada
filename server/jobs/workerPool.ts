import { Piscina } from 'piscina';

import { getWorkerPath } from '@/server/paths';

export class WorkerTimeoutError extends Error {}

/** Whether a task was ended for exceeding its timeout or its heap limit. */
export function isResourceLimitError(error: unknown): boolean {
  if (error instanceof WorkerTimeoutError) return true;
  return error instanceof Error && 'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY';
}

type WorkerPool<Input, Output> = {
  /** Rejects with `WorkerTimeoutError`, and ends the thread, when the task is not finished within the timeout. */
  runTask: (input: Input, transferList?: ArrayBuffer[]) => Promise<Output>;
};

type WorkerPoolOptions = {
  /** The directory under server/features whose worker.ts exports `runTask(input)`. */
  featureName: string;
  /** Includes the time that the task waits for a thread. */
  timeoutMs: number;
  maxThreadCount?: number;
  /** The limit of each thread's V8 old generation. */
  maxHeapMb?: number;
  /** The size of each thread's V8 young generation. Node's default is 48. */
  maxYoungHeapMb?: number;
};

const IDLE_THREAD_TIMEOUT_MS = 2000;

/**
 * Runs CPU-bound tasks off the main thread. Threads start on demand and exit when idle, which frees their memory.
 * Inputs, outputs and errors are structured clones, so a task returns a refusal as a value instead of throwing it.
 */
export function createWorkerPool<Input, Output>(options: WorkerPoolOptions): WorkerPool<Input, Output> {
  const { featureName, timeoutMs, maxThreadCount = 1, maxHeapMb, maxYoungHeapMb } = options;
  const piscina = new Piscina<Input, Output>({
    filename: getWorkerPath(featureName),
    name: 'runTask',
    minThreads: 0,
    maxThreads: maxThreadCount,
    idleTimeout: IDLE_THREAD_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: maxHeapMb, maxYoungGenerationSizeMb: maxYoungHeapMb },
  });

  return {
    async runTask(input, transferList) {
      const signal = AbortSignal.timeout(timeoutMs);
      try {
        return await piscina.run(input, { signal, transferList });
      } catch (error) {
        if (!signal.aborted) throw error;
        throw new WorkerTimeoutError(`The ${featureName} worker exceeded its timeout of ${timeoutMs} ms`);
      }
    },
  };
}
