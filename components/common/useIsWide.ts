import { useWindowDimensions } from 'react-native';

import { layout } from '@/constants/theme';

/** True when the window is wide enough for the sidebar, tables and dialogs. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= layout.wideBreakpoint;
}
