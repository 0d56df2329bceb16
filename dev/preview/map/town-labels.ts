import { getDistanceM, type Coordinate } from '../../../domain/geo/coordinate';
import type { TownFeature } from '../../demo/town';
import { town } from '../../demo/town-in-browser';
import { toWorld, type Camera, type Point } from './camera';

interface TownLabel {
  kind: 'road' | 'park' | 'water';
  text: string;
  position: Point;
  /** Radians from the horizontal, never upside down. */
  angle: number;
}

const MIN_LABEL_ZOOM = 11;
/** Screen points between centres: a little more than the longest name's width. */
const MIN_LABEL_SPACING = 80;

const roads = town.getFeatures('majorRoad').flatMap(road => road.lines);

/** Most important first. */
const TOWN_LABELS: TownLabel[] = [
  ...town.getFeatures('water').flatMap(createRiverLabels),
  ...town.getFeatures('park').flatMap(createParkLabels),
  ...town.getFeatures('label').flatMap(createRoadLabels),
];

/** Leaves out each label that would stand too near a more important one. */
export function listVisibleLabels({ scale }: Camera): TownLabel[] {
  const visibleLabels: TownLabel[] = [];
  for (const label of Math.log2(scale) < MIN_LABEL_ZOOM ? [] : TOWN_LABELS) {
    const { x, y } = label.position;
    const hasRoom = visibleLabels.every(
      ({ position }) =>
        Math.hypot(position.x - x, position.y - y) * scale >= MIN_LABEL_SPACING,
    );
    if (hasRoom) {
      visibleLabels.push(label);
    }
  }
  return visibleLabels;
}

function createRoadLabels({ name = '', lines }: TownFeature): TownLabel[] {
  const anchor = getMean(lines.flat());
  const [nearest] = roads
    .flatMap(line =>
      line.map((vertex, index) => ({
        distanceM: getDistanceM(vertex, anchor),
        angle: getAngleAt(line, index),
      })),
    )
    .sort((left, right) => left.distanceM - right.distanceM);
  const angle = nearest?.angle ?? 0;
  return [{ kind: 'road', text: name, position: toWorld(anchor), angle }];
}

function createParkLabels({ name, lines }: TownFeature): TownLabel[] {
  const position = toWorld(getMean(lines.flat()));
  return name ? [{ kind: 'park', text: name, position, angle: 0 }] : [];
}

/** The river's ring runs down one bank and back up the other. */
function createRiverLabels({ name = '', lines }: TownFeature): TownLabel[] {
  const ring = lines.flat().slice(0, -1);
  const centreLine = ring
    .slice(0, ring.length / 2)
    .map((bank, index) => getMean([bank, ring.at(-1 - index) ?? bank]));
  const index = Math.floor(centreLine.length / 2);
  const position = toWorld(getMean(centreLine.slice(index, index + 1)));
  const angle = getAngleAt(centreLine, index);
  return [{ kind: 'water', text: name, position, angle }];
}

function getAngleAt(line: Coordinate[], index: number): number {
  const section = line.slice(Math.max(0, index - 2), index + 3).map(toWorld);
  const [from, to] = [section[0], section.at(-1)];
  return from && to ? Math.atan((to.y - from.y) / (to.x - from.x)) : 0;
}

function getMean(coordinates: Coordinate[]): Coordinate {
  const { length } = coordinates;
  return {
    lat: coordinates.reduce((sum, { lat }) => sum + lat, 0) / length,
    lng: coordinates.reduce((sum, { lng }) => sum + lng, 0) / length,
  };
}
