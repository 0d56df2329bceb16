import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import MapView, { Marker } from 'react-native-maps';
import type {
  MapCanvasHandle,
  MapCanvasProps,
} from '../../components/maps/map-views';
import { NativeMapCanvas } from './NativeMapCanvas';
import { NativeMapMarker } from './NativeMapOverlays';

const mockFitToCoordinates = jest.fn();

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: class extends jest.requireActual('react').Component {
    fitToCoordinates = mockFitToCoordinates;
    render = () => null;
  },
  Marker: () => null,
}));

const BOUNDS = { south: 51, west: -2, north: 52, east: -1 };

function renderCanvas(props: Partial<MapCanvasProps> = {}) {
  mockFitToCoordinates.mockClear();
  render(
    <NativeMapCanvas
      initialBounds={null}
      padding={{ top: 0, right: 22, bottom: 0, left: 22 }}
      accessibilityLabel="Map"
      {...props}
    />,
  );
}

function emitMapEvent(eventName: string, payload?: object): void {
  act(() => screen.UNSAFE_getByType(MapView).props[eventName](payload));
}

function emitLayout(): void {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 300 } } });
}

test('the camera does not move before layout', () => {
  renderCanvas({ initialBounds: BOUNDS });

  emitMapEvent('onMapReady');

  expect(mockFitToCoordinates).not.toHaveBeenCalled();
});

test('a fit requested before the map is ready runs when it is', () => {
  const ref = createRef<MapCanvasHandle>();
  renderCanvas({ ref });

  act(() => ref.current.fitBounds(BOUNDS, { isAnimated: true }));
  emitLayout();
  emitMapEvent('onMapReady');

  expect(mockFitToCoordinates.mock.calls).toEqual([
    [
      [
        { latitude: 51, longitude: -2 },
        { latitude: 52, longitude: -1 },
      ],
      { animated: true },
    ],
  ]);
});

test.each([
  { longitude: 0, longitudeDelta: 45, west: -22.5, east: 22.5 },
  { longitude: 180, longitudeDelta: -315, west: 157.5, east: 202.5 },
])(
  '45 degrees around longitude $longitude in 256 pt are zoom 3',
  ({ west, east, ...region }) => {
    const onViewportChange = jest.fn();
    renderCanvas({ onViewportChange });
    emitLayout();

    emitMapEvent('onRegionChangeComplete', {
      ...region,
      latitude: 10,
      latitudeDelta: 20,
    });

    expect(onViewportChange).toHaveBeenCalledWith({
      bounds: { south: 0, west, north: 20, east },
      zoom: 3,
    });
  },
);

test.each([
  ['press', [{ lat: 51, lng: -1 }]],
  ['marker-press', []],
])('the action %s presses the map at %j', (action, expectedCoordinates) => {
  const onPress = jest.fn();
  renderCanvas({ onPress });

  emitMapEvent('onPress', {
    nativeEvent: { action, coordinate: { latitude: 51, longitude: -1 } },
  });

  expect(onPress.mock.calls.flat()).toEqual(expectedCoordinates);
});

test('a marker anchored at its foot is raised by half its height on Apple Maps', () => {
  render(
    <NativeMapMarker
      coordinate={{ lat: 51, lng: -1 }}
      width={20}
      height={40}
      anchor={{ x: 0.5, y: 1 }}
      appearanceKey="pin"
    >
      {null}
    </NativeMapMarker>,
  );

  expect(screen.UNSAFE_getByType(Marker).props.centerOffset).toEqual({
    x: 0,
    y: -20,
  });
});
