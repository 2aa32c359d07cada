import { type ComponentType, lazy } from 'react';

import { GOOGLE_MAPS_API_KEY } from './apiKey';
import type { TileMapProps } from './types';

async function loadGoogleMap(): Promise<{ default: ComponentType<TileMapProps> }> {
  try {
    return { default: (await import('./GoogleMap')).GoogleMap };
  } catch (error) {
    // On the web the module is a separate download. A component that never calls onLoad leaves the grid in place.
    console.warn('Failed to load the Google map module', error);
    return { default: () => null };
  }
}

/** Null without an API key, because the Android map then crashes when it is mounted. */
export const TileMap = GOOGLE_MAPS_API_KEY ? lazy(loadGoogleMap) : null;
