import type { ComponentType } from 'react';

import type { Point } from '@/domain/geo';

import type { TileMapProps } from './map/types';

/** Everything that differs between the phone, the browser and a test. `createApp` receives one implementation. */
export type DeviceServices = {
  /** The server's origin, without `/api` or a trailing slash. */
  apiOrigin: string;
  tokenStore: TokenStore;
  connectivity: Connectivity;
  /** Runs `task` once no other browser tab holds `lockName`. The phone has one process, so it runs `task` at once. */
  runWithLock<Result>(lockName: string, task: () => Promise<Result>): Promise<Result>;
  files: LocalFileStore;
  location: LocationService;
  camera: CameraService;
  images: ImageService;
  documents: DocumentService;
  links: LinkService;
  /** Google's map, which fills its parent and may suspend. Null when the build has no API key. */
  TileMap: ComponentType<TileMapProps> | null;
  playHaptic(kind: 'success' | 'error' | 'selection'): void;
};

/** In the browser the session is an HttpOnly cookie: `getToken` returns null and the other two do nothing. */
export type TokenStore = {
  usesCookie: boolean;
  getToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
};

export type Connectivity = {
  /** Calls `listener` with the current state and then on each change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
};

/** A picker's or encoder's output. `uri` is in a cache that the OS may empty, or is a `blob:` URL. */
export type TemporaryFile = { uri: string; name: string; mimeType: string };

/** A file that survives restarts. It is JSON-serialisable, so drafts and outbox items can hold it. */
export type LocalFile = {
  /** The `clientRef` that the file is uploaded with. */
  fileRef: string;
  /** Excludes the document directory, whose absolute path changes on each iOS app update. */
  relativePath: string;
  name: string;
  mimeType: string;
};

export type LocalFileStore = {
  /** Moves `source` to durable storage under a new `fileRef`. */
  saveFile(source: TemporaryFile): Promise<LocalFile>;
  /** Does nothing when `file` does not exist. */
  deleteFile(file: LocalFile): Promise<void>;
  /** Returns a URI that an image view or `appendFilePart` can read, or null when `file` does not exist. */
  getFileUri(file: LocalFile): Promise<string | null>;
  /** Appends the content at `file.uri` to `formData` as the part named `file`. */
  appendFilePart(formData: FormData, file: TemporaryFile): Promise<void>;
};

export type PermissionStatus = 'granted' | 'denied';

export type Position = { point: Point; accuracyM: number | null; isMocked: boolean; timestampMs: number };

/** Screens call `getFreshPosition` in `./freshPosition`, which adds the timeout and the age check. */
export type LocationService = {
  /** Resolves to `approximate` when the user has granted location but not precise location. */
  requestPermission(): Promise<PermissionStatus | 'approximate'>;
  hasServicesEnabled(): Promise<boolean>;
  /** Calls `onPosition` with each fix, of which the first may be cached. Resolves to the function that stops. */
  watchPosition(onPosition: (position: Position) => void): Promise<() => void>;
  /** Never prompts. Returns null without the permission or without a recent fix. */
  getLastPosition(): Promise<Position | null>;
};

export type ScannerViewProps = {
  isTorchOn: boolean;
  /** Fires repeatedly while a code is in view. */
  onScan: (value: string) => void;
  /** The camera could not start. */
  onError: () => void;
};

export type CameraService = {
  requestPermission(): Promise<PermissionStatus>;
  /** Downloads the barcode decoder. Null on the phone, where it is built in. */
  loadDecoder: (() => Promise<void>) | null;
  /** A camera preview that fills its parent and reads QR codes and barcodes. Mount it only with the permission. */
  ScannerView: ComponentType<ScannerViewProps>;
};

export type ImageSize = { width: number; height: number };

export type PickedImage = { uri: string; exif: Record<string, unknown> | null };

/** Screens call the functions in `./photoCapture`, which read EXIF, compress and store the result. */
export type ImageService = {
  /** Always `granted` in the browser, whose file input needs no permission. */
  requestCameraPermission(): Promise<PermissionStatus>;
  /** The three pickers return an empty array when the user cancels. */
  launchCamera(): Promise<PickedImage[]>;
  launchGallery(selectionLimit: number): Promise<PickedImage[]>;
  /** Returns what a picker produced after Android killed the app behind it. */
  getPendingImages(): Promise<PickedImage[]>;
  /** Replaces the file at `uri` with an upright JPEG. `getTargetSize` receives the upright size. */
  encodeJpeg(uri: string, getTargetSize: (size: ImageSize) => ImageSize): Promise<TemporaryFile>;
  /** Deletes the downloaded images. Does nothing in the browser. */
  clearCache(): Promise<unknown>;
};

export type PickedDocument = TemporaryFile & { sizeBytes: number | null };

type RemoteFile = { url: string; headers: Record<string, string>; fileName: string };

/** Exporting opens the share sheet on the phone and starts a download in the browser. */
export type DocumentService = {
  /** Returns null when the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<PickedDocument | null>;
  exportRemoteFile(file: RemoteFile): Promise<void>;
};

export type LinkService = {
  /** Null in the browser, where a page cannot open the settings. */
  openSettings: (() => Promise<void>) | null;
  openDialer(phoneNumber: string): Promise<void>;
  /** Opens the maps app with a route to a point or a postal address. */
  openDirections(destination: Point | string): Promise<void>;
};
