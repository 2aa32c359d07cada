import { useState } from 'react';

import { showToast } from '@/components/common/toasts';
import type { Point } from '@/domain/geo';
import { useDevice } from '@/services/device/context';
import { getFreshPosition, type PositionFailure } from '@/services/device/freshPosition';

const FAILURE_MESSAGES: Record<PositionFailure, string> = {
  permission_denied: 'Allow Frontage to use your location in your settings, then try again.',
  approximate_only: 'Allow Frontage to use your precise location in your settings, then try again.',
  services_off: 'Turn on location services, then try again.',
  timeout: 'Your position could not be found. Try again outdoors.',
};

/** Obtains the device's position when the user asks for it, and reports a failure in a toast. */
export function usePositionRequest(onPoint: (point: Point) => void) {
  const { location } = useDevice();
  const [isLocating, setIsLocating] = useState(false);

  async function requestPosition() {
    setIsLocating(true);
    const result = await getFreshPosition(location);
    setIsLocating(false);
    if ('position' in result) onPoint(result.position.point);
    else showToast(FAILURE_MESSAGES[result.failure], 'error');
  }

  return { requestPosition, isLocating };
}
