import { getDocumentAsync } from 'expo-document-picker';

import type { PickedDocument } from './types';

export async function launchDocumentPicker(
  mimeTypes: string[],
  { copyToCacheDirectory = true } = {},
): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory, base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.name,
    mimeType: asset.mimeType || 'application/octet-stream',
    sizeBytes: asset.size ?? null,
  };
}
