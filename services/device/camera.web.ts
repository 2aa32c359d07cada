import { Asset } from 'expo-asset';
import { Camera } from 'expo-camera';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

import { BarcodeCameraView } from './BarcodeCameraView';
import type { CameraService } from './types';

/** Loads expo-camera's decoder from the app's own copy of the WebAssembly module. Its default is a CDN. */
async function loadDecoder(): Promise<void> {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  try {
    await prepareZXingModule({ overrides: { locateFile: getDecoderUrl }, fireImmediately: true });
  } catch (error) {
    // The library caches a failed download.
    purgeZXingModule();
    throw error;
  }
}

function getDecoderUrl(): string {
  return Asset.fromModule(decoderAsset).uri;
}

export const camera: CameraService = {
  async requestPermission() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    if (!granted) return 'denied';
    await loadDecoder();
    return 'granted';
  },
  loadDecoder,
  ScannerView: BarcodeCameraView,
};
