import { getPositionNorth } from '../../dev/fixtures/point-builders';
import { getCircleBounds } from '../geo/coordinate';
import { addOverscan, isCircleVisible } from './viewport';

const viewport = {
  bounds: getCircleBounds(getPositionNorth(0), 1_000),
  zoom: 14,
};

test('a circle that reaches into the view is visible', () => {
  expect(
    isCircleVisible({ ...getPositionNorth(1_400), radiusM: 500 }, viewport),
  ).toBe(true);
});

test('a circle beyond the view is not visible', () => {
  expect(
    isCircleVisible({ ...getPositionNorth(1_600), radiusM: 500 }, viewport),
  ).toBe(false);
});

test('a circle smaller than a dot is not visible', () => {
  expect(
    isCircleVisible(
      { ...getPositionNorth(0), radiusM: 50 },
      { ...viewport, zoom: 9 },
    ),
  ).toBe(false);
});

test('a view across the antimeridian shows circles on both sides', () => {
  const fiji = {
    bounds: { south: -17, north: -16, west: 179.5, east: -179.5 },
    zoom: 12,
  };
  const visibility = [179.9, -179.9, 0].map(lng =>
    isCircleVisible({ lat: -16.5, lng, radiusM: 500 }, fiji),
  );

  expect(visibility).toEqual([true, true, false]);
});

test('overscan wraps at the antimeridian', () => {
  const { bounds } = addOverscan({
    bounds: { south: 0, north: 1, west: 176, east: 180 },
    zoom: 7,
  });

  expect(bounds).toEqual({ south: -1, north: 2, west: 174, east: -178 });
});

test('overscan of half the world is the whole world', () => {
  const { bounds } = addOverscan({
    bounds: { south: 0, north: 1, west: -100, east: 100 },
    zoom: 1,
  });

  expect(bounds).toMatchObject({ west: -180, east: 180 });
});
