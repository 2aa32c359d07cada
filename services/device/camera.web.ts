import { Asset } from 'expo-asset';
import { Camera } from 'expo-camera';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

import { BarcodeCameraView } from './BarcodeCameraView';
import type { CameraService } from './types';

/** Points expo-camera's decoder at the app's own copy of the WebAssembly module. Its default is a CDN. */
async function configureDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: getDecoderUrl } });
}

function getDecoderUrl(): string {
  return Asset.fromModule(decoderAsset).uri;
}

export const camera: CameraService = {
  async requestPermission() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    if (!granted) return 'blocked';
    await configureDecoder();
    return 'granted';
  },
  ScannerView: BarcodeCameraView,
};
