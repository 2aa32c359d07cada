import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from './types';

export function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}
