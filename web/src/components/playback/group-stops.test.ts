import { groupStopsByLocation } from './group-stops';

test('a return visit joins the first visit’s group and keeps its own number', () => {
  const stops = [52.6, 52.61, 52.6001].map((lat, index) => ({
    lat,
    lng: -1.4,
    start: index,
    end: index + 1,
    geofenceName: null,
  }));

  const groups = groupStopsByLocation(stops);

  expect(groups.map(group => group.map(stop => stop.stopNumber))).toEqual([
    [1, 3],
    [2],
  ]);
});
