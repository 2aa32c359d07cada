import type { DeviceServices } from './types';

// An insecure origin has no navigator.locks. Two tabs may then send one item, which its clientRef makes harmless.
export const runWithLock: DeviceServices['runWithLock'] = async (lockName, task) =>
  window.isSecureContext ? await navigator.locks.request(lockName, task) : await task();
