import type { MapPoint } from './viewport';

interface Group<Item> {
  /** The point of the group's first item. */
  anchor: MapPoint;
  items: Item[];
}

/** The cell itself comes first, since it is the likeliest to have a group in reach. */
const CELL_OFFSETS = [0, -1, 1];

/**
 * Each item joins a group whose first item is within `radius`, or else starts one.
 * Groups and their items keep the order of `items`. The time is linear: a grid of
 * `radius`-sized cells limits each search to nine cells of at most four groups.
 */
export function groupByProximity<Item>(
  items: readonly Item[],
  getPoint: (item: Item) => MapPoint,
  radius: number,
): Item[][] {
  const groups: Item[][] = [];
  const groupsByCell = new Map<string, Group<Item>[]>();

  function getCellKey(
    { x, y }: MapPoint,
    columnOffset = 0,
    rowOffset = 0,
  ): string {
    return `${Math.floor(x / radius) + columnOffset}:${Math.floor(y / radius) + rowOffset}`;
  }

  function findGroup(point: MapPoint): Group<Item> | undefined {
    for (const columnOffset of CELL_OFFSETS) {
      for (const rowOffset of CELL_OFFSETS) {
        const group = groupsByCell
          .get(getCellKey(point, columnOffset, rowOffset))
          ?.find(
            ({ anchor }) =>
              Math.hypot(anchor.x - point.x, anchor.y - point.y) <= radius,
          );
        if (group !== undefined) {
          return group;
        }
      }
    }
    return undefined;
  }

  function addGroup(anchor: MapPoint): Group<Item> {
    const group = { anchor, items: [] };
    const key = getCellKey(anchor);
    groupsByCell.set(key, [...(groupsByCell.get(key) ?? []), group]);
    groups.push(group.items);
    return group;
  }

  for (const item of items) {
    const point = getPoint(item);
    (findGroup(point) ?? addGroup(point)).items.push(item);
  }
  return groups;
}
