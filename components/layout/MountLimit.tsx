import { useNavigationState, usePreventRemoveContext } from '@react-navigation/native';
import type { ReactNode } from 'react';

const MAX_MOUNTED_SCREEN_COUNT = 6;

/**
 * Unmounts a stack screen that is far below the top one, unless it has unsaved input. The sidebar pushes each page
 * so that the browser's Back works, and every mounted screen repeats its reads after each write.
 */
export function MountLimit({ routeKey, children }: { routeKey: string; children: ReactNode }) {
  const isNearTop = useNavigationState(({ routes }) =>
    routes.slice(-MAX_MOUNTED_SCREEN_COUNT).some(({ key }) => key === routeKey),
  );
  const hasUnsavedInput = usePreventRemoveContext().preventedRoutes[routeKey]?.preventRemove;
  return isNearTop || hasUnsavedInput ? children : null;
}
