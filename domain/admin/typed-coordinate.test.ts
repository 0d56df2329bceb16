import fc from 'fast-check';
import { formatCoordinate, parseCoordinate } from './typed-coordinate';

test.each([
  '52.5, -1.25',
  '52.5,-1.25',
  '  52.5   -1.25\n',
  '(52.5, −1.25)',
  '52,5, -1,25',
  '52,5; -1,25',
  '52,5 -1,25',
  '+52.5°, -1.25°',
  '52.5° N, 1.25° W',
  '52,5 n 1,25 o',
  `52°30'00.0"N 1°15'00.0"W`,
  '52° 30′ N, 1° 15′ W',
])('reads %j', text => {
  expect(parseCoordinate(text)).toEqual({ lat: 52.5, lng: -1.25 });
});

test('south is a negative latitude', () => {
  expect(parseCoordinate('33.5 S, 151.25 E')).toEqual({
    lat: -33.5,
    lng: 151.25,
  });
});

test.each([
  '',
  'Depot',
  '52.5',
  '52,61',
  '52.5, ',
  '91, 0.5',
  '52.5, 181',
  '0, 0',
  '1.25 W, 52.5 N',
  '52.5, -1.25, 10',
])('refuses %j', text => {
  expect(parseCoordinate(text)).toBeNull();
});

test('reads back what it formats', () => {
  const createMicrodegrees = (max: number) =>
    fc
      .integer({ min: -max * 1e6, max: max * 1e6 })
      .filter(value => value !== 0);
  fc.assert(
    fc.property(createMicrodegrees(90), createMicrodegrees(180), (lat, lng) => {
      const coordinate = { lat: lat / 1e6, lng: lng / 1e6 };
      expect(parseCoordinate(formatCoordinate(coordinate))).toEqual(coordinate);
    }),
    { seed: 1 },
  );
});
