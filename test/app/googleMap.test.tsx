import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { type Ref, useImperativeHandle } from 'react';
import { View, type ViewProps } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { GoogleMap } from '@/services/device/map/GoogleMap';
import { buildMapMarker } from '@/test/support/mapMarker';

jest.mock('react-native-maps', () => ({ __esModule: true, default: jest.fn(), Marker: jest.fn() }));

const CAMERA = { center: { latitude: 20, longitude: 78 }, zoom: 5 };
const MOVED_CAMERA = { center: { latitude: 19, longitude: 73 }, zoom: 9 };

function renderMap() {
  const commands = { animateCamera: jest.fn(), setCamera: jest.fn(), getCamera: async () => MOVED_CAMERA };
  function MockMapView({ ref, ...props }: ViewProps & { ref: Ref<typeof commands> }) {
    useImperativeHandle(ref, () => commands);
    return <View testID="native-map" {...props} />;
  }
  (MapView as unknown as jest.Mock).mockImplementation(MockMapView);
  (Marker as unknown as jest.Mock).mockImplementation((props: ViewProps) => <View {...props} />);

  const marker = buildMapMarker(jest.fn());
  const props = { camera: CAMERA, markers: [marker], onCameraChange: jest.fn(), onLoad: jest.fn(), onError: jest.fn() };
  render(<GoogleMap {...props} />);
  return { props, marker, commands, nativeMap: screen.getByTestId('native-map') };
}

test('reports that the tiles have loaded', () => {
  const { props, nativeMap } = renderMap();

  fireEvent(nativeMap, 'mapLoaded');

  expect(props.onLoad).toHaveBeenCalled();
});

test("passes a tap on to the marker's handler", () => {
  const { marker } = renderMap();

  fireEvent.press(screen.getByLabelText(marker.accessibilityLabel));

  expect(marker.onPress).toHaveBeenCalled();
});

test('moves the native map to a new camera', () => {
  const { props, commands } = renderMap();

  screen.rerender(<GoogleMap {...props} camera={MOVED_CAMERA} />);

  expect(commands.animateCamera).toHaveBeenCalledWith(MOVED_CAMERA, expect.anything());
});

test('does not move the native map to a camera that it reported', async () => {
  const { props, commands, nativeMap } = renderMap();
  fireEvent(nativeMap, 'regionChangeComplete');
  await waitFor(() => expect(props.onCameraChange).toHaveBeenCalledWith(MOVED_CAMERA));

  screen.rerender(<GoogleMap {...props} camera={props.onCameraChange.mock.lastCall[0]} />);

  expect(commands.animateCamera).not.toHaveBeenCalled();
});
