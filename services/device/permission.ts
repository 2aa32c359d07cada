import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from './types';

export function toPermissionStatus({ granted }: PermissionResponse): PermissionStatus {
  return granted ? 'granted' : 'denied';
}
