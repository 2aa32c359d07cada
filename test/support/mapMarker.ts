import type { MapMarker } from '@/services/device/map/types';

export function buildMapMarker(onPress: () => void): MapMarker {
  const location = { latitude: 19.0552, longitude: 72.8296 };
  return { key: 'pin', location, accessibilityLabel: 'Hall Road', icon: null, size: 44, anchorY: 1, onPress };
}
