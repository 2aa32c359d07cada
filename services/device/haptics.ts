import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import type { DeviceServices } from './types';

const EFFECTS = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: selectionAsync,
};

export const playHaptic: DeviceServices['playHaptic'] = (kind) => {
  // Chromium logs an error when a page vibrates without a preceding tap, as it would on a scan.
  if (Platform.OS !== 'web') void EFFECTS[kind]();
};
