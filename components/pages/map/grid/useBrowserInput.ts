import { useEffect, useRef } from 'react';
import { Platform, type View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { Vector } from '@/components/pages/map/projection';

import { DRAG_THRESHOLD } from './useGridGestures';
import { animateViewport } from './useViewport';
import { panViewport, type Viewport, zoomViewport } from './viewport';

const KEY_PAN_PIXELS = 120;
const PAN_BY_KEY: Record<string, Vector> = {
  ArrowLeft: { x: KEY_PAN_PIXELS, y: 0 },
  ArrowRight: { x: -KEY_PAN_PIXELS, y: 0 },
  ArrowUp: { x: 0, y: KEY_PAN_PIXELS },
  ArrowDown: { x: 0, y: -KEY_PAN_PIXELS },
};
const ZOOM_FACTOR_BY_KEY: Record<string, number> = { '+': 2, '=': 2, '-': 0.5 };

/** A trackpad reports a pinch as wheel events with `ctrlKey` set and with small deltas. */
const ZOOM_PER_PIXEL = { wheel: 0.003, pinch: 0.01 };
const PIXELS_PER_WHEEL_LINE = 32;

function addListeners(element: HTMLElement, viewport: SharedValue<Viewport>, signal: AbortSignal): void {
  let pressPosition = { x: 0, y: 0 };

  function handleWheel(event: WheelEvent) {
    event.preventDefault();
    const { left, top, width, height } = element.getBoundingClientRect();
    const focus = { x: event.clientX - left - width / 2, y: event.clientY - top - height / 2 };
    const pixels = event.deltaY * (event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : PIXELS_PER_WHEEL_LINE);
    const factor = Math.exp(-pixels * (event.ctrlKey ? ZOOM_PER_PIXEL.pinch : ZOOM_PER_PIXEL.wheel));
    viewport.set(zoomViewport(viewport.get(), factor, focus));
  }

  function handleKeyDown(event: KeyboardEvent) {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    const pixels = PAN_BY_KEY[event.key];
    const factor = ZOOM_FACTOR_BY_KEY[event.key];
    if (pixels) animateViewport(viewport, panViewport(viewport.get(), pixels));
    if (factor) animateViewport(viewport, zoomViewport(viewport.get(), factor, { x: 0, y: 0 }));
    if (pixels || factor) event.preventDefault();
  }

  function handlePointerDown(event: PointerEvent) {
    pressPosition = { x: event.clientX, y: event.clientY };
  }

  function handleClick(event: MouseEvent) {
    const isPointerClick = event.detail > 0;
    const distance = Math.hypot(event.clientX - pressPosition.x, event.clientY - pressPosition.y);
    // A dragged marker stays under the pointer, so the browser clicks it when the drag ends.
    if (isPointerClick && distance > DRAG_THRESHOLD) event.stopPropagation();
  }

  /** Zooming removes the marker that has the focus, which would otherwise leave the map. */
  function handleFocusOut({ target }: FocusEvent) {
    queueMicrotask(() => {
      if (target instanceof Node && !target.isConnected) element.focus({ preventScroll: true });
    });
  }

  element.addEventListener('focusout', handleFocusOut, { signal });
  element.addEventListener('wheel', handleWheel, { passive: false, signal });
  element.addEventListener('keydown', handleKeyDown, { signal });
  element.addEventListener('pointerdown', handlePointerDown, { capture: true, signal });
  element.addEventListener('click', handleClick, { capture: true, signal });
}

/** In the browser, lets the wheel and the keyboard move `viewport`. Returns the ref for the grid's view. */
export function useBrowserInput(viewport: SharedValue<Viewport>) {
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (Platform.OS !== 'web' || !(viewRef.current instanceof HTMLElement)) return;
    const controller = new AbortController();
    addListeners(viewRef.current, viewport, controller.signal);
    return () => controller.abort();
  }, [viewport]);

  return viewRef;
}
