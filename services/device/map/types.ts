import type { ReactNode } from 'react';

import type { Point } from '@/domain/geo';

/** At `zoom` the Web Mercator world is 256 × 2 ** zoom layout pixels wide. */
export type MapCamera = { center: Point; zoom: number };

export type MapMarker = {
  /** Changes whenever `icon` does, because the native map draws each icon to a bitmap once. */
  key: string;
  location: Point;
  accessibilityLabel: string;
  /** Drawn in a square of side `size`, which is centred horizontally on `location`. */
  icon: ReactNode;
  size: number;
  /** The fraction of the square's height that lies above `location`. */
  anchorY: number;
  onPress?: () => void;
};

export type MapViewProps = {
  /** The view moves to each new value, unless it reported that value itself. */
  camera: MapCamera;
  /** Called when the view has stopped moving. */
  onCameraChange: (camera: MapCamera) => void;
  markers: readonly MapMarker[];
};

export type TileMapProps = MapViewProps & {
  /** The visible tiles have loaded. May be called repeatedly, or never. */
  onLoad: () => void;
  /** The provider could not be loaded, or refused the API key. */
  onError: () => void;
};
