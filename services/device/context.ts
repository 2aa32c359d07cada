import { createContext, use } from 'react';

import type { DeviceServices } from './types';

export const DeviceContext = createContext<DeviceServices | null>(null);

export function useDevice(): DeviceServices {
  const device = use(DeviceContext);
  if (!device) throw new Error('useDevice must be called inside a DeviceContext provider');
  return device;
}
