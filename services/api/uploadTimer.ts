const STALL_TIMEOUT_MS = 15_000;
const RESPONSE_TIMEOUT_MS = 120_000;

/** Calls `onTimeout` after `STALL_TIMEOUT_MS` without progress, or `RESPONSE_TIMEOUT_MS` after the last byte. */
export function startUploadTimer(onTimeout: () => void) {
  let timer = setTimeout(onTimeout, STALL_TIMEOUT_MS);
  let isStopped = false;

  return {
    recordProgress(fraction: number): void {
      // axios throttles progress events, so one can arrive after the response.
      if (isStopped) return;
      clearTimeout(timer);
      timer = setTimeout(onTimeout, fraction < 1 ? STALL_TIMEOUT_MS : RESPONSE_TIMEOUT_MS);
    },
    stop(): void {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
