import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import { CAMERA_ANIMATION_MS, MAX_ZOOM, useCameraSync } from './camera';
import type { MapMarker, TileMapProps } from './types';

/** While a marker tracks its view, the map redraws its bitmap continuously. It needs to only until the first paint. */
const VIEW_TRACKING_MS = 500;

function GoogleMarker({ marker }: { marker: MapMarker }) {
  const { location, accessibilityLabel, icon, size, anchorY, onPress } = marker;
  const [isTrackingView, setIsTrackingView] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTrackingView(false), VIEW_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={location}
      anchor={{ x: 0.5, y: anchorY }}
      // Among overlapping markers, the highest receives the tap.
      zIndex={onPress ? 1 : 0}
      accessibilityLabel={accessibilityLabel}
      tracksViewChanges={isTrackingView}
      onPress={() => onPress?.()}
    >
      <View collapsable={false} style={{ width: size, height: size }}>
        {icon}
      </View>
    </Marker>
  );
}

export function GoogleMap(props: TileMapProps) {
  const { camera, markers, onLoad, onError } = props;
  const mapRef = useRef<MapView>(null);
  const [initialCamera] = useState({ ...camera, heading: 0, pitch: 0 });
  const reportCamera = useCameraSync(props, (nextCamera) =>
    mapRef.current?.animateCamera(nextCamera, { duration: CAMERA_ANIMATION_MS }),
  );

  function handleRegionChange() {
    mapRef.current?.getCamera().then(({ center, zoom = camera.zoom }) => reportCamera({ center, zoom }), onError);
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialCamera={initialCamera}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsIndoors={false}
      // The map ignores camera commands that arrive before it is ready.
      onMapReady={() => mapRef.current?.setCamera(camera)}
      onMapLoaded={() => onLoad()}
      onRegionChangeComplete={handleRegionChange}
      style={StyleSheet.absoluteFill}
    >
      {markers.map((marker) => (
        <GoogleMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}
