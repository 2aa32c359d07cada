import { LAST_POSITION_MAX_AGE_MS } from './freshPosition';
import type { LocationService, Position } from './types';

// The browser starts this timeout after the user has answered the permission prompt.
const CACHED_FIX_OPTIONS = { maximumAge: LAST_POSITION_MAX_AGE_MS, timeout: 3000 };
const WATCH_OPTIONS = { maximumAge: 0, enableHighAccuracy: true };

function toPosition({ coords }: GeolocationPosition, timestampMs: number): Position {
  const point = { latitude: coords.latitude, longitude: coords.longitude };
  return { point, accuracyM: coords.accuracy, isMocked: false, timestampMs };
}

function requestCachedFix(): Promise<GeolocationPosition | GeolocationPositionError> {
  return new Promise((resolve) => navigator.geolocation.getCurrentPosition(resolve, resolve, CACHED_FIX_OPTIONS));
}

// expo-location's web module has no timeout on its permission request, and confuses its watch IDs with the browser's.
export const location: LocationService = {
  async requestPermission() {
    const result = await requestCachedFix();
    return 'code' in result && result.code === result.PERMISSION_DENIED ? 'denied' : 'granted';
  },

  hasServicesEnabled: () => Promise.resolve(true),

  async watchPosition(onPosition) {
    // `maximumAge: 0` guarantees a new fix, so the time of receipt is used whatever clock stamped the fix.
    const handleFix = (fix: GeolocationPosition) => onPosition(toPosition(fix, Date.now()));
    const watchId = navigator.geolocation.watchPosition(handleFix, null, WATCH_OPTIONS);
    return () => navigator.geolocation.clearWatch(watchId);
  },

  async getLastPosition() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    if (state !== 'granted') return null;
    const result = await requestCachedFix();
    return 'coords' in result ? toPosition(result, result.timestamp) : null;
  },
};
