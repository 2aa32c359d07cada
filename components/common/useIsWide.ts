import { layout } from '@/constants/theme';

import { useLayoutSize } from './layoutSize';

/** True when the window is wide enough for the sidebar, tables and dialogs. */
export function useIsWide(): boolean {
  return useLayoutSize().width >= layout.wideBreakpoint;
}
