import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** Reports whether the effects of the enclosing `Activity` are running. */
function EffectStatus({ onChange }: { onChange: (isRunning: boolean) => void }) {
  useEffect(() => {
    onChange(true);
    return () => onChange(false);
  }, [onChange]);
  return null;
}

/**
 * Suspends the effects of `children` while another screen covers theirs in the browser. A covered screen has
 * `display: none`, so a virtualised list would measure every row as 0 px, mount them all and request every page.
 */
export function CoveredScreenPause({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const [areEffectsRunning, setAreEffectsRunning] = useState(false);
  const [shownChildren, setShownChildren] = useState(children);
  if (Platform.OS !== 'web') return children;

  // A FlashList whose effects are suspended throws when its data shrinks, so `children` change only after they resume.
  if (isFocused && areEffectsRunning && children !== shownChildren) setShownChildren(children);
  return (
    <Activity mode={isFocused ? 'visible' : 'hidden'}>
      {shownChildren}
      <EffectStatus onChange={setAreEffectsRunning} />
    </Activity>
  );
}
