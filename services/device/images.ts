import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';

import { encodeJpeg, readExif } from './imageCodec';
import { toPermissionStatus } from './permission';
import type { ImageService, PickedImage } from './types';

// `quality: 1` skips the picker's own compression, because encodeJpeg compresses afterwards.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], exif: true, quality: 1 };

function toPickedImages({ assets }: ImagePicker.ImagePickerResult): Promise<PickedImage[]> {
  return Promise.all((assets ?? []).map(async (asset) => ({ uri: asset.uri, exif: await readExif(asset) })));
}

export const images: ImageService = {
  requestCameraPermission: async () => toPermissionStatus(await ImagePicker.requestCameraPermissionsAsync()),

  launchCamera: async () =>
    toPickedImages(await ImagePicker.launchCameraAsync({ ...PICKER_OPTIONS, cameraType: ImagePicker.CameraType.back })),

  // The system photo picker needs no permission on either platform.
  launchGallery: async (selectionLimit) =>
    toPickedImages(
      await ImagePicker.launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: selectionLimit > 1,
        selectionLimit,
      }),
    ),

  async getPendingImages() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? toPickedImages(result) : [];
  },

  encodeJpeg,

  clearCache: () => Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]),
};
