import { useEffect } from 'react';
import { View } from 'react-native';

import { MarkerButton } from '@/services/device/map/MarkerButton';
import type { TileMapProps } from '@/services/device/map/types';

/** Stands in for Google's map. Its tiles load at once. */
export function StubMap({ markers, onLoad }: TileMapProps) {
  useEffect(onLoad, [onLoad]);
  return (
    <View testID="tile-map">
      {markers.map((marker) => (
        <MarkerButton key={marker.key} marker={marker} />
      ))}
    </View>
  );
}

/** Stands in for a Google map whose tiles never load. */
export function StubMapWithoutTiles() {
  return null;
}
