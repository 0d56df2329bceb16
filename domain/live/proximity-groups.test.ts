import fc from 'fast-check';
import { groupByProximity } from './proximity-groups';

const RADIUS = 56;

const coordinate = fc.integer({ min: -300, max: 300 });
const pointLists = fc.array(fc.record({ x: coordinate, y: coordinate }), {
  maxLength: 80,
  size: 'max',
});

function checkGroups(assertGroups) {
  fc.assert(
    fc.property(pointLists, points => {
      assertGroups(
        groupByProximity(points, point => point, RADIUS),
        points,
      );
    }),
    { seed: 1 },
  );
}

function isInReach(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y) <= RADIUS;
}

test('every item is within the radius of its group’s first item', () => {
  checkGroups(groups =>
    expect(
      groups.flatMap(group =>
        group.filter(point => !isInReach(point, group[0])),
      ),
    ).toEqual([]),
  );
});

test('no two groups start within the radius of each other', () => {
  checkGroups(groups => {
    const anchors = groups.map(([anchor]) => anchor);
    expect(
      anchors.filter(anchor =>
        anchors.some(other => other !== anchor && isInReach(anchor, other)),
      ),
    ).toEqual([]);
  });
});

test('a group keeps the order of the input', () => {
  checkGroups((groups, points) =>
    expect(groups).toEqual(
      groups.map(group => points.filter(point => group.includes(point))),
    ),
  );
});
