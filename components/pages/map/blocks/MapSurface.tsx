import { type ComponentType, Suspense, useCallback, useState } from 'react';
import { View } from 'react-native';

import { GridMap, type GridMapProps } from '@/components/pages/map/grid/GridMap';
import { useIsOnline } from '@/services/connection/hooks';
import { useDevice } from '@/services/device/context';
import type { TileMapProps } from '@/services/device/map/types';

/** The tile map loads behind the grid and replaces it once it has tiles, so tiles that never arrive need no timeout. */
function TileMapWithFallback({ TileMap, ...props }: GridMapProps & { TileMap: ComponentType<TileMapProps> }) {
  const [hasLoaded, setHasLoaded] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(() => setHasFailed(true), []);
  const hasTiles = hasLoaded && !hasFailed;

  return (
    <>
      {!hasFailed && (
        <View aria-hidden={!hasTiles} className="absolute inset-0">
          <Suspense>
            <TileMap
              camera={props.camera}
              onCameraChange={(camera) => hasTiles && props.onCameraChange(camera)}
              markers={hasTiles ? props.markers : []}
              onLoad={() => setHasLoaded(true)}
              onError={handleError}
            />
          </Suspense>
          {!hasTiles && <View className="absolute inset-0 bg-map" />}
        </View>
      )}
      {!hasTiles && <GridMap {...props} />}
    </>
  );
}

/** Draws the markers on Google's map, or on the grid with no API key, no connection or no tiles. */
export function MapSurface(props: GridMapProps) {
  const { TileMap } = useDevice();
  const isOnline = useIsOnline();
  return TileMap && isOnline ? <TileMapWithFallback {...props} TileMap={TileMap} /> : <GridMap {...props} />;
}
