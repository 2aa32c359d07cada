import { Camera } from 'expo-camera';

import { BarcodeCameraView } from './BarcodeCameraView';
import { toPermissionStatus } from './permission';
import type { CameraService } from './types';

export const camera: CameraService = {
  requestPermission: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
  loadDecoder: null,
  ScannerView: BarcodeCameraView,
};
