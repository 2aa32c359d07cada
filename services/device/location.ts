import * as Location from 'expo-location';

import { LAST_POSITION_MAX_AGE_MS } from './freshPosition';
import { toPermissionStatus } from './permission';
import type { LocationService, Position } from './types';

const WATCH_OPTIONS = { accuracy: Location.Accuracy.Highest, timeInterval: 1000, distanceInterval: 0 };

function toPosition({ coords, mocked, timestamp }: Location.LocationObject): Position {
  return {
    point: { latitude: coords.latitude, longitude: coords.longitude },
    accuracyM: coords.accuracy,
    isMocked: mocked ?? false,
    timestampMs: timestamp,
  };
}

export const location: LocationService = {
  async requestPermission() {
    const response = await Location.requestForegroundPermissionsAsync();
    const isApproximate = response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced';
    return response.granted && isApproximate ? 'approximate' : toPermissionStatus(response);
  },

  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),

  async watchPosition(onPosition) {
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (fix) => onPosition(toPosition(fix)));
    return () => subscription.remove();
  },

  async getLastPosition() {
    const { granted } = await Location.getForegroundPermissionsAsync();
    if (!granted || !(await Location.hasServicesEnabledAsync())) return null;
    const fix = await Location.getLastKnownPositionAsync({ maxAge: LAST_POSITION_MAX_AGE_MS });
    return fix && toPosition(fix);
  },
};
