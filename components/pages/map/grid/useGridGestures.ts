import { useMemo } from 'react';
import { Platform } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { Size, Vector } from '@/components/pages/map/projection';

import { animateViewport } from './useViewport';
import { panViewport, type Viewport, zoomViewport } from './viewport';

/** A touch that moves further than this many pixels is a drag and not a tap. */
export const DRAG_THRESHOLD = 6;
/** After a fling the content travels as far as its release velocity covers in this time. */
const FLING_SECONDS = 0.12;
/** In pixels per second. */
const MIN_FLING_SPEED = 200;
/** On the web a release keeps the velocity of the last move, however long the pointer has been stationary since. */
const MAX_FLING_PAUSE_MS = 80;

type Drag = { lastMoveMs: number; maxPointerCount: number };

const NEW_DRAG: Drag = { lastMoveMs: 0, maxPointerCount: 0 };

function createPanGesture(viewport: SharedValue<Viewport>, drag: SharedValue<Drag>) {
  return Gesture.Pan()
    .minDistance(DRAG_THRESHOLD)
    .averageTouches(true)
    .onBegin(() => drag.set(NEW_DRAG))
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      drag.set({ lastMoveMs: Date.now(), maxPointerCount: Math.max(drag.get().maxPointerCount, numberOfPointers) });
      viewport.set(panViewport(viewport.get(), { x: changeX, y: changeY }));
    })
    .onEnd(({ velocityX, velocityY }) => {
      const { lastMoveMs, maxPointerCount } = drag.get();
      const hasPaused = Date.now() - lastMoveMs > MAX_FLING_PAUSE_MS;
      if (hasPaused || maxPointerCount > 1 || Math.hypot(velocityX, velocityY) < MIN_FLING_SPEED) return;
      const travel = { x: velocityX * FLING_SECONDS, y: velocityY * FLING_SECONDS };
      animateViewport(viewport, panViewport(viewport.get(), travel));
    });
}

/** `focalOffset` holds the view's position in the coordinates of the focal point, which on the web are the page's. */
function createPinchGesture(
  viewport: SharedValue<Viewport>,
  focalOffset: SharedValue<Vector>,
  { width, height }: Size,
) {
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const { x, y } = focalOffset.get();
    viewport.set(zoomViewport(viewport.get(), scaleChange, { x: focalX - x - width / 2, y: focalY - y - height / 2 }));
  });
  if (Platform.OS !== 'web') return pinch;

  return pinch.onTouchesDown(({ allTouches: [touch] }) => {
    'worklet';
    if (touch) focalOffset.set({ x: touch.absoluteX - touch.x, y: touch.absoluteY - touch.y });
  });
}

function createDoubleTapGesture(viewport: SharedValue<Viewport>, { width, height }: Size) {
  return Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      animateViewport(viewport, zoomViewport(viewport.get(), 2, { x: x - width / 2, y: y - height / 2 }));
    });
}

/** Dragging with inertia, pinching, and double-tapping to zoom in. The callbacks run on the UI thread. */
export function useGridGestures(viewport: SharedValue<Viewport>, size: Size) {
  const drag = useSharedValue(NEW_DRAG);
  const focalOffset = useSharedValue({ x: 0, y: 0 });
  return useMemo(() => {
    const panAndPinch = Gesture.Simultaneous(
      createPanGesture(viewport, drag),
      createPinchGesture(viewport, focalOffset, size),
    );
    return Gesture.Race(panAndPinch, createDoubleTapGesture(viewport, size));
  }, [viewport, drag, focalOffset, size]);
}
