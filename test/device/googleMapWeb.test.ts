// @vitest-environment jsdom
import { EventEmitter } from 'node:events';
import { act, createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { expect, onTestFinished, test, vi } from 'vitest';

import { GoogleMap } from '@/services/device/map/GoogleMap.web';
import type { TileMapProps } from '@/services/device/map/types';
import { buildMapMarker } from '@/test/support/mapMarker';

vi.mock('react-native', () => vi.importActual('react-native-web'));
vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);

const CAMERA = { center: { latitude: 20, longitude: 78 }, zoom: 5 };

class MockLatLng {
  constructor(private readonly literal: google.maps.LatLngLiteral) {}
  toJSON = () => this.literal;
}

class MockOverlayView {
  static preventMapHitsAndGesturesFrom = vi.fn();
  onAdd = vi.fn();
  onRemove = vi.fn();
  getPanes = () => ({ overlayMouseTarget: document.body });
  setMap = (map: unknown) => (map ? this.onAdd() : this.onRemove());
}

/** Defines `google.maps`, in which case @vis.gl/react-google-maps loads no script. Returns its only map. */
function mockGoogleMaps(importLibrary: () => Promise<unknown>) {
  const events = new EventEmitter();
  const map = {
    setOptions: vi.fn(),
    moveCamera: vi.fn(),
    getCenter: () => new MockLatLng({ lat: 19, lng: 73 }),
    getZoom: () => 9,
    emit: (eventName: string) => events.emit(eventName),
  };

  function addListener(_target: unknown, eventName: string, listener: () => void) {
    events.on(eventName, listener);
    return { remove: () => events.off(eventName, listener) };
  }

  vi.stubGlobal('google', {
    maps: {
      importLibrary,
      Map: function MockMap() {
        return map;
      },
      LatLng: MockLatLng,
      OverlayView: MockOverlayView,
      Settings: { getInstance: vi.fn() },
      event: { addListener, clearInstanceListeners: vi.fn() },
    },
  });
  return map;
}

async function renderMap(importLibrary = async () => ({})) {
  const map = mockGoogleMaps(importLibrary);
  const marker = buildMapMarker(vi.fn());
  const props = { camera: CAMERA, markers: [marker], onCameraChange: vi.fn(), onLoad: vi.fn(), onError: vi.fn() };
  const root = createRoot(document.createElement('div'));
  const setProps = (changes: Partial<TileMapProps>) =>
    act(async () => root.render(createElement(GoogleMap, { ...props, ...changes })));
  onTestFinished(() => act(async () => root.unmount()));
  await setProps({});
  return { map, marker, props, setProps };
}

test('reports that the tiles have loaded', async () => {
  const { map, props } = await renderMap();

  map.emit('tilesloaded');

  expect(props.onLoad).toHaveBeenCalled();
});

test('draws a marker as a button', async () => {
  const { marker } = await renderMap();

  document.querySelector<HTMLElement>(`button[aria-label="${marker.accessibilityLabel}"]`)?.click();

  expect(marker.onPress).toHaveBeenCalled();
});

test('reports where the map has stopped', async () => {
  const { map, props } = await renderMap();

  map.emit('idle');

  expect(props.onCameraChange).toHaveBeenCalledWith({ center: { latitude: 19, longitude: 73 }, zoom: 9 });
});

test('moves the map to a new camera', async () => {
  const { map, setProps } = await renderMap();

  await setProps({ camera: { ...CAMERA, zoom: 6 } });

  expect(map.moveCamera).toHaveBeenCalledWith({ center: { lat: 20, lng: 78 }, zoom: 6 });
});

test('reports a refused API key', async () => {
  const { props } = await renderMap();

  window.gm_authFailure?.();

  expect(props.onError).toHaveBeenCalled();
});

test('reports that the library could not be loaded', async () => {
  const { props } = await renderMap(() => Promise.reject(new Error('The script is blocked')));

  expect(props.onError).toHaveBeenCalled();
});
