import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';
import { Platform } from 'react-native';

/**
 * Suspends the effects of `children` while another screen covers theirs in the browser. A covered screen has
 * `display: none`, so a virtualised list would measure every row as 0 px, mount them all and request every page.
 */
export function CoveredScreenPause({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  if (Platform.OS !== 'web') return children;
  return <Activity mode={isFocused ? 'visible' : 'hidden'}>{children}</Activity>;
}
