import fc from 'fast-check';
import { buildLivePerson } from '../../dev/fixtures/live-builders';
import { getPositionNorth } from '../../dev/fixtures/point-builders';
import { getCircleBounds } from '../geo/coordinate';
import { getExpansionBounds, layOutMarkers } from './clusters';

const bounds = getCircleBounds(getPositionNorth(0), 10_000);

function layOutAt(northOffsetsM: number[], zoom: number) {
  const people = northOffsetsM.map((northM, index) =>
    buildLivePerson({ id: `user${index}` }, 'moving', northM),
  );
  return layOutMarkers(people, { bounds, zoom });
}

test('people 200 m apart are one cluster at town zoom', () => {
  expect(layOutAt([0, 200], 13)).toMatchObject({
    people: [],
    clusters: [{ people: { length: 2 } }],
  });
});

test('people 200 m apart have their own markers at street zoom', () => {
  expect(layOutAt([0, 200], 16)).toMatchObject({
    people: { length: 2 },
    clusters: [],
  });
});

test('a cluster lies at the mean of its people', () => {
  expect(layOutAt([0, 200], 13).clusters[0].lat).toBeCloseTo(
    getPositionNorth(100).lat,
    6,
  );
});

test('a view across the antimeridian has the markers of both sides', () => {
  const people = [179.9, -179.9, 0].map(lng => {
    const person = buildLivePerson({ id: `user${lng}` });
    return { ...person, position: { ...person.position, lat: -16.5, lng } };
  });
  const fiji = { south: -17, north: -16, west: 179.5, east: -179.5 };

  expect(layOutMarkers(people, { bounds: fiji, zoom: 12 }).people).toEqual(
    people.slice(0, 2),
  );
});

test('a person outside the viewport has no marker', () => {
  expect(layOutAt([20_000], 13)).toEqual({ people: [], clusters: [] });
});

test('a person without a position has no marker', () => {
  const person = { ...buildLivePerson({}), position: null };

  expect(layOutMarkers([person], { bounds, zoom: 13 })).toEqual({
    people: [],
    clusters: [],
  });
});

test('a cluster takes the most active state of its people', () => {
  const people = [
    buildLivePerson({ id: 'a' }, 'off'),
    buildLivePerson({ id: 'b' }, 'stationary'),
  ];

  expect(layOutMarkers(people, { bounds, zoom: 13 }).clusters[0].state).toBe(
    'stationary',
  );
});

test('every person in view is in exactly one marker, at any zoom', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -5_000, max: 5_000 }), {
        maxLength: 40,
        size: 'max',
      }),
      fc.double({ min: 0, max: 21, noNaN: true }),
      (northOffsetsM, zoom) => {
        const { people, clusters } = layOutAt(northOffsetsM, zoom);
        const ids = [
          ...people,
          ...clusters.flatMap(cluster => cluster.people),
        ].map(({ user }) => user.id);
        expect(ids.sort()).toEqual(
          northOffsetsM.map((_, index) => `user${index}`).sort(),
        );
      },
    ),
    { seed: 1 },
  );
});

test('a spread cluster expands to bounds around its people', () => {
  const expansion = getExpansionBounds(layOutAt([0, 200], 13).clusters[0], 13);

  expect(expansion.south).toBeLessThan(getPositionNorth(0).lat);
  expect(expansion.north).toBeGreaterThan(getPositionNorth(200).lat);
});

test('a cluster at one location does not expand', () => {
  expect(getExpansionBounds(layOutAt([0, 10], 13).clusters[0], 13)).toBeNull();
});

test('no cluster expands beyond street zoom', () => {
  expect(getExpansionBounds(layOutAt([0, 200], 13).clusters[0], 17)).toBeNull();
});
