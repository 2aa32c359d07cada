import { getApiOrigin } from './apiOrigin';
import { camera } from './camera';
import { createConnectivity } from './connectivity';
import { documents } from './documents';
import { files } from './files';
import { playHaptic } from './haptics';
import { images } from './images';
import { links } from './links';
import { location } from './location';
import { runWithLock } from './lock';
import { TileMap } from './map/tileMap';
import { tokenStore } from './tokenStore';
import type { DeviceServices } from './types';

const apiOrigin = getApiOrigin();

/** The real services. Metro resolves each import to its `.web.ts` implementation where one exists. */
export const deviceServices: DeviceServices = {
  apiOrigin,
  tokenStore,
  connectivity: createConnectivity(apiOrigin),
  runWithLock,
  files,
  location,
  camera,
  images,
  documents,
  links,
  TileMap,
  playHaptic,
};
