import { openSettings } from 'expo-linking';
import { Linking, Platform } from 'react-native';

import type { Point } from '@/domain/geo';

import type { LinkService } from './types';

function buildDirectionsUrl(destination: Point | string): string {
  const query = encodeURIComponent(
    typeof destination === 'string' ? destination : `${destination.latitude},${destination.longitude}`,
  );
  return Platform.select({
    ios: `https://maps.apple.com/?daddr=${query}`,
    android: `geo:0,0?q=${query}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${query}`,
  });
}

// In the browser React Native's openURL opens a new tab, whereas expo-linking's replaces the app's page.
export const links: LinkService = {
  openSettings: Platform.OS === 'web' ? null : openSettings,
  openDialer: (phoneNumber) => Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`),
  openDirections: (destination) => Linking.openURL(buildDirectionsUrl(destination)),
};
