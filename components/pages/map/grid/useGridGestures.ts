import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import type { Size } from '@/components/pages/map/projection';

import { animateViewport } from './useViewport';
import { panViewport, type Viewport, zoomViewport } from './viewport';

/** A touch that moves further than this many pixels is a drag and not a tap. */
export const DRAG_THRESHOLD = 6;
/** After a fling the content travels as far as its release velocity covers in this time. */
const FLING_SECONDS = 0.12;
const MIN_FLING_SPEED = 200;

/** Dragging with inertia, pinching, and double-tapping to zoom in. The callbacks run on the UI thread. */
export function useGridGestures(viewport: SharedValue<Viewport>, { width, height }: Size) {
  return useMemo(() => {
    const pan = Gesture.Pan()
      .minDistance(DRAG_THRESHOLD)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        viewport.set(panViewport(viewport.get(), { x: changeX, y: changeY }));
      })
      .onEnd(({ velocityX, velocityY }) => {
        if (Math.hypot(velocityX, velocityY) < MIN_FLING_SPEED) return;
        const travel = { x: velocityX * FLING_SECONDS, y: velocityY * FLING_SECONDS };
        animateViewport(viewport, panViewport(viewport.get(), travel));
      });

    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      viewport.set(zoomViewport(viewport.get(), scaleChange, { x: focalX - width / 2, y: focalY - height / 2 }));
    });

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .onStart(({ x, y }) => {
        animateViewport(viewport, zoomViewport(viewport.get(), 2, { x: x - width / 2, y: y - height / 2 }));
      });

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), doubleTap);
  }, [viewport, width, height]);
}
