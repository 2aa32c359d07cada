import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

import type { MapCamera, MapViewProps } from './types';

/** The world is as wide as a phone. */
export const MIN_ZOOM = 0.5;
export const MAX_ZOOM = 18;
export const CAMERA_ANIMATION_MS = 350;

/**
 * Connects a view that holds its own position to the `camera` prop. Calls `moveView` when the parent changes
 * `camera`, and returns the function with which the view reports where it has stopped.
 */
export function useCameraSync(
  { camera, onCameraChange }: MapViewProps,
  moveView: (camera: MapCamera) => void,
): (camera: MapCamera) => void {
  const viewCameraRef = useRef(camera);

  const followCamera = useEffectEvent((nextCamera: MapCamera) => {
    if (nextCamera === viewCameraRef.current) return;
    viewCameraRef.current = nextCamera;
    moveView(nextCamera);
  });
  useEffect(() => followCamera(camera), [camera]);

  return useCallback(
    (viewCamera) => {
      viewCameraRef.current = viewCamera;
      onCameraChange(viewCamera);
    },
    [onCameraChange],
  );
}
