import { useCallback, useEffect, useRef } from 'react';
import { Easing, type SharedValue, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { CAMERA_ANIMATION_MS, useCameraSync } from '@/services/device/map/camera';
import type { MapViewProps } from '@/services/device/map/types';

import { toCamera, toViewport, type Viewport } from './viewport';

/** The view counts as stopped after this long without a change. */
const IDLE_DELAY_MS = 100;
const ANIMATION_CONFIG = { duration: CAMERA_ANIMATION_MS, easing: Easing.out(Easing.cubic) };

export function animateViewport(viewport: SharedValue<Viewport>, target: Viewport): void {
  'worklet';
  viewport.set(withTiming(target, ANIMATION_CONFIG));
}

/** Holds the grid's position on the UI thread, so that a gesture causes no React render until the view stops. */
export function useViewport(props: MapViewProps): SharedValue<Viewport> {
  const viewport = useSharedValue(toViewport(props.camera));
  const idleTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  // Counts the running animations towards `props.camera`. A position reported during one would undo that camera.
  const animationCountRef = useRef(0);

  function handleAnimationEnd() {
    animationCountRef.current -= 1;
  }

  const reportCamera = useCameraSync(props, (camera) => {
    clearTimeout(idleTimerRef.current);
    animationCountRef.current += 1;
    viewport.set(withTiming(toViewport(camera), ANIMATION_CONFIG, () => scheduleOnRN(handleAnimationEnd)));
  });

  const restartIdleTimer = useCallback(
    (current: Viewport) => {
      clearTimeout(idleTimerRef.current);
      if (animationCountRef.current > 0) return;
      idleTimerRef.current = setTimeout(() => reportCamera(toCamera(current)), IDLE_DELAY_MS);
    },
    [reportCamera],
  );

  useAnimatedReaction(
    () => viewport.get(),
    (current, previous) => {
      if (previous && current !== previous) scheduleOnRN(restartIdleTimer, current);
    },
  );
  useEffect(() => () => clearTimeout(idleTimerRef.current), []);

  return viewport;
}
