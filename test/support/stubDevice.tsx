import { Blob, Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { useEffect } from 'react';
import { View } from 'react-native';

import type { Point } from '@/domain/geo';
import { createLocalFile } from '@/services/device/localFile';
import { JPEG_FILE } from '@/services/device/photoCapture';
import type {
  DeviceServices,
  ImageSize,
  LocalFile,
  LocalFileStore,
  PermissionStatus,
  PickedDocument,
  PickedImage,
  Position,
  ScannerViewProps,
} from '@/services/device/types';

const DOCUMENT_DIRECTORY = 'file:///documents/';
const CACHE_DIRECTORY = 'file:///cache/';

/** A grey 8 x 8 JPEG. */
const JPEG_BYTES = Buffer.from(
  `/9j/2wBDAP${'/'.repeat(86)}2wBDAf${'/'.repeat(86)}wAARCAAIAAgDASIAAhEBAxEB/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQ` +
    'AQAAAAAAAAAAAAAAAAAAAAD/xAAUAQEAAAAAAAAAAAAAAAAAAAAA/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AAA//2Q==',
  'base64',
);

const DEFAULT_DEVICE_POINT: Point = { latitude: 19.0552, longitude: 72.8296 };

function buildPosition(overrides: Partial<Position> = {}): Position {
  return { point: DEFAULT_DEVICE_POINT, accuracyM: 8, isMocked: false, timestampMs: Date.now(), ...overrides };
}

function createFileStore(contentByUri: Map<string, Buffer>): LocalFileStore {
  const getUri = (file: LocalFile) => DOCUMENT_DIRECTORY + file.relativePath;

  function readContent(uri: string): Buffer {
    const content = contentByUri.get(uri);
    if (!content) throw new Error(`No file exists at uri "${uri}"`);
    return content;
  }

  return {
    async saveFile(source) {
      const file = createLocalFile(source);
      contentByUri.set(getUri(file), readContent(source.uri));
      contentByUri.delete(source.uri);
      return file;
    },
    deleteFile: async (file) => void contentByUri.delete(getUri(file)),
    getFileUri: async (file) => (contentByUri.has(getUri(file)) ? getUri(file) : null),
    async appendFilePart(formData, { uri, name, mimeType }) {
      formData.append('file', new Blob([readContent(uri)], { type: mimeType }) as globalThis.Blob, name);
    },
  };
}

function mockPermission() {
  return jest.fn(async (): Promise<PermissionStatus> => 'granted');
}

export type StubDevice = ReturnType<typeof createStubDevice>;

/**
 * An online phone at `DEFAULT_DEVICE_POINT` that grants every permission. Rendering the app again with the same
 * device is a restart: its token and files remain. Permissions, pickers and links are Jest mocks.
 */
export function createStubDevice({ apiOrigin }: { apiOrigin: string }) {
  const contentByUri = new Map<string, Buffer>();
  const imageSizeByUri = new Map<string, ImageSize>();
  const encodedSizes: ImageSize[] = [];
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  const scanListeners = new Set<ScannerViewProps['onScan']>();
  let token: string | null = null;
  let isOnline = true;
  let positionOverrides: Partial<Position> = {};

  function writeCacheFile(content: Buffer): string {
    const uri = CACHE_DIRECTORY + randomUUID();
    contentByUri.set(uri, content);
    return uri;
  }

  function createImage({ width = 4000, height = 3000, exif = null }: Partial<ImageSize & PickedImage> = {}) {
    const uri = writeCacheFile(JPEG_BYTES);
    imageSizeByUri.set(uri, { width, height });
    return { uri, exif };
  }

  function createDocument(name = 'quote.pdf', mimeType = 'application/pdf', content = '%PDF-1.4\n%%EOF\n') {
    return { uri: writeCacheFile(Buffer.from(content)), name, mimeType, sizeBytes: content.length };
  }

  function ScannerView({ isTorchOn, onScan }: ScannerViewProps) {
    useEffect(() => {
      scanListeners.add(onScan);
      return () => void scanListeners.delete(onScan);
    }, [onScan]);
    return <View testID={isTorchOn ? 'scanner-with-torch' : 'scanner'} />;
  }

  const services = {
    apiOrigin,
    tokenStore: {
      usesCookie: false,
      getToken: async () => token,
      saveToken: async (newToken) => void (token = newToken),
      deleteToken: async () => void (token = null),
    },
    connectivity: {
      subscribe(listener) {
        connectivityListeners.add(listener);
        listener(isOnline);
        return () => void connectivityListeners.delete(listener);
      },
    },
    runWithLock: (_lockName, task) => task(),
    files: createFileStore(contentByUri),
    location: {
      requestPermission: jest.fn(async (): Promise<PermissionStatus | 'approximate'> => 'granted'),
      hasServicesEnabled: jest.fn(async (): Promise<boolean> => true),
      watchPosition: jest.fn(async (onPosition: (position: Position) => void): Promise<() => void> => {
        onPosition(buildPosition(positionOverrides));
        return jest.fn();
      }),
      getLastPosition: jest.fn(async (): Promise<Position | null> => buildPosition(positionOverrides)),
    },
    camera: { requestPermission: mockPermission(), loadDecoder: null, ScannerView },
    images: {
      requestCameraPermission: mockPermission(),
      launchCamera: jest.fn(async () => [createImage()]),
      launchGallery: jest.fn(async (_selectionLimit: number) => [createImage()]),
      getPendingImages: jest.fn(async (): Promise<PickedImage[]> => []),
      clearCache: jest.fn().mockResolvedValue(undefined),
      async encodeJpeg(uri, getTargetSize) {
        const size = imageSizeByUri.get(uri);
        if (!size) throw new Error(`The file at uri "${uri}" is not an image`);
        encodedSizes.push(getTargetSize(size));
        // The trailing bytes give each photo its own content hash.
        return { ...JPEG_FILE, uri: writeCacheFile(Buffer.concat([JPEG_BYTES, Buffer.from(uri)])) };
      },
    },
    documents: {
      pickDocument: jest.fn(async (_mimeTypes: string[]): Promise<PickedDocument | null> => createDocument()),
      exportRemoteFile: jest.fn().mockResolvedValue(undefined),
    },
    links: {
      openSettings: jest.fn().mockResolvedValue(undefined),
      openDialer: jest.fn().mockResolvedValue(undefined),
      openDirections: jest.fn().mockResolvedValue(undefined),
    },
    /** A test assigns `StubMap` to stand for a build with a Google Maps key. */
    TileMap: null as DeviceServices['TileMap'],
    playHaptic: jest.fn(),
  } satisfies DeviceServices;

  const listUris = (directory: string) => [...contentByUri.keys()].filter((uri) => uri.startsWith(directory));

  return {
    ...services,
    createImage,
    createDocument,
    /** The output size of each `encodeJpeg` call. */
    encodedSizes,
    setOnline(value: boolean) {
      isOnline = value;
      connectivityListeners.forEach((listener) => listener(value));
    },
    setPosition(overrides: Partial<Position>) {
      positionOverrides = overrides;
    },
    scanBarcode: (value: string) => scanListeners.forEach((listener) => listener(value)),
    countSavedFiles: () => listUris(DOCUMENT_DIRECTORY).length,
    emptyCacheDirectory: () => listUris(CACHE_DIRECTORY).forEach((uri) => contentByUri.delete(uri)),
    emptyDocumentDirectory: () => listUris(DOCUMENT_DIRECTORY).forEach((uri) => contentByUri.delete(uri)),
  };
}
