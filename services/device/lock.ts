import type { DeviceServices } from './types';

export const runWithLock: DeviceServices['runWithLock'] = (_lockName, task) => task();
