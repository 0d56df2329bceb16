import {
  fitCamera,
  getViewport,
  toCoordinate,
  toScreen,
  toWorld,
  zoomCamera,
} from './camera';

const BOUNDS = { south: -33.9, west: 151.1, north: -33.8, east: 151.3 };
const PADDING = { top: 100, right: 20, bottom: 300, left: 40 };
const camera = fitCamera({ width: 390, height: 844 }, BOUNDS, PADDING);

test('fits wide bounds between the left and right padding', () => {
  const getX = (lng: number) => toScreen(camera, toWorld({ lat: 0, lng })).x;

  expect(getX(BOUNDS.west)).toBeCloseTo(40);
  expect(getX(BOUNDS.east)).toBeCloseTo(370);
});

test('zooming keeps the coordinate under the pointer', () => {
  const focus = { x: 50, y: 600 };

  const coordinate = toCoordinate(zoomCamera(camera, 4, focus), focus);

  expect(coordinate.lat).toBeCloseTo(toCoordinate(camera, focus).lat, 8);
  expect(coordinate.lng).toBeCloseTo(toCoordinate(camera, focus).lng, 8);
});

test('the viewport leaves out the padding', () => {
  const { bounds } = getViewport(camera, PADDING);

  expect(bounds.west).toBeCloseTo(BOUNDS.west, 8);
  expect(bounds.east).toBeCloseTo(BOUNDS.east, 8);
});
