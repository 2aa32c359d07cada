import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Point } from '@/domain/geo';
import { useDevice } from '@/services/device/context';

import { usePositionRequest } from './usePositionRequest';

/**
 * Returns the last known position, which is read on focus without a prompt, and a way to request a fresh one.
 * `onLocated` receives the result of each such request.
 */
export function useOwnLocation(onLocated?: (point: Point) => void) {
  const { location } = useDevice();
  const [ownLocation, setOwnLocation] = useState<Point | null>(null);

  useFocusEffect(
    useCallback(() => {
      location.getLastPosition().then((position) => position && setOwnLocation(position.point));
    }, [location]),
  );

  const request = usePositionRequest((point) => {
    setOwnLocation(point);
    onLocated?.(point);
  });
  return { ownLocation, ...request };
}
