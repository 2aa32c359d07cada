/// <reference types="google.maps" />
import { APIProvider, Map as MapView, type MapEvent, useMap } from '@vis.gl/react-google-maps';
import { useEffect, useMemo } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';

import type { Point } from '@/domain/geo';

import { GOOGLE_MAPS_API_KEY } from './apiKey';
import { MAX_ZOOM, useCameraSync } from './camera';
import { getMarkerFrame, MarkerButton } from './MarkerButton';
import type { MapMarker, TileMapProps } from './types';

declare global {
  interface Window {
    /** Google calls this when it refuses the API key. APIProvider does not report that. */
    gm_authFailure?: () => void;
  }
}

// APIProvider repeats its loading effect whenever this array's identity changes, as that of its default does.
const EXTRA_LIBRARIES: string[] = [];

function toLatLng({ latitude, longitude }: Point): google.maps.LatLngLiteral {
  return { lat: latitude, lng: longitude };
}

/** Keeps `element` at `position` on `map`. Returns the function that removes it. */
function attachOverlay(map: google.maps.Map, element: HTMLElement, position: google.maps.LatLngLiteral): () => void {
  const overlay = new google.maps.OverlayView();
  overlay.onAdd = () => overlay.getPanes()?.overlayMouseTarget.append(element);
  overlay.onRemove = () => element.remove();
  overlay.draw = () => {
    const pixel = overlay.getProjection().fromLatLngToDivPixel(position);
    if (pixel) element.style.cssText = `position: absolute; left: ${pixel.x}px; top: ${pixel.y}px`;
  };
  google.maps.OverlayView.preventMapHitsAndGesturesFrom(element);
  overlay.setMap(map);
  return () => overlay.setMap(null);
}

/** An overlay, because AdvancedMarker requires a map ID in addition to the API key. */
function GoogleMarker({ marker }: { marker: MapMarker }) {
  const map = useMap();
  const element = useMemo(() => document.createElement('div'), []);
  const { lat, lng } = toLatLng(marker.location);

  useEffect(() => (map ? attachOverlay(map, element, { lat, lng }) : undefined), [map, element, lat, lng]);

  return createPortal(
    <View style={{ ...getMarkerFrame(marker), position: 'absolute', pointerEvents: marker.onPress ? 'auto' : 'none' }}>
      <MarkerButton marker={marker} />
    </View>,
    element,
  );
}

function SyncedMap(props: TileMapProps) {
  const { camera, markers, onLoad } = props;
  const map = useMap();
  const reportCamera = useCameraSync(props, ({ center, zoom }) => map?.moveCamera({ center: toLatLng(center), zoom }));

  function handleIdle(event: MapEvent) {
    const center = event.map.getCenter();
    const zoom = event.map.getZoom();
    if (!center || zoom === undefined) return;
    // After a pan across the antimeridian getCenter is unwrapped, and the constructor wraps it.
    const { lat, lng } = new google.maps.LatLng(center.toJSON()).toJSON();
    reportCamera({ center: { latitude: lat, longitude: lng }, zoom });
  }

  return (
    <MapView
      defaultCenter={toLatLng(camera.center)}
      defaultZoom={camera.zoom}
      maxZoom={MAX_ZOOM}
      isFractionalZoomEnabled
      disableDefaultUI
      clickableIcons={false}
      gestureHandling="greedy"
      onTilesLoaded={() => onLoad()}
      onIdle={handleIdle}
    >
      {markers.map((marker) => (
        <GoogleMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}

export function GoogleMap(props: TileMapProps) {
  const { onError } = props;

  useEffect(() => {
    window.gm_authFailure = onError;
    return () => void delete window.gm_authFailure;
  }, [onError]);

  return (
    <APIProvider apiKey={GOOGLE_MAPS_API_KEY} libraries={EXTRA_LIBRARIES} disableUsageAttribution onError={onError}>
      <SyncedMap {...props} />
    </APIProvider>
  );
}
