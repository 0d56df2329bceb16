// What a demo employee's phone records on a work date. The same inputs give the
// same points, so an upload can continue from any earlier one.
import { createHash } from 'node:crypto';
import {
  METRES_PER_DEGREE_LATITUDE,
  type Coordinate,
} from '../../domain/geo/coordinate';
import type { LocationPoint } from '../../domain/schemas/tracking';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/time/durations';
import type { Shift } from '../../domain/time/shift';
import { getCoordinateAlong, getPathLengthM } from '../stand-ins/path-motion';
import type { DemoCalendar } from './demo-calendar';
import { DEMO_EMPLOYEES, type EmployeeKey } from './demo-people';
import { SITE_NAMES, type SiteName } from './town';
import { town } from './town-in-node';

const SPEED_MPS = 7;
const STATIONARY_AFTER_MS = 5 * MINUTE_MS;
const DRIFT_DEG = 8 / METRES_PER_DEGREE_LATITUDE;

/** Shortly before the noon at which the demo is seeded. */
const LATE_MORNING_OFFSET_MS = 2 * HOUR_MS + 48 * MINUTE_MS;

/** Earlier dates have fewer points, which keeps seeding quick. */
const TODAY_INTERVALS_MS = { moving: 20 * SECOND_MS, still: 5 * MINUTE_MS };
const HISTORY_INTERVALS_MS = { moving: 40 * SECOND_MS, still: 14 * MINUTE_MS };

type Sample = Pick<
  LocationPoint,
  'ts' | 'lat' | 'lng' | 'speedMps' | 'stationary'
>;

export type PlannedPoint = Sample &
  Pick<LocationPoint, 'accuracyM' | 'battery'>;

/** Returns an integer from `min` to `max`, both included. */
type RandomSource = (min: number, max: number) => number;

interface Day {
  key: EmployeeKey;
  shift: Shift;
  calendar: DemoCalendar;
}

export function planDay(day: Day): PlannedPoint[] {
  const { key, shift, calendar } = day;
  const getRandom = createRandomSource(`${key}/${shift.workDate}`);
  const isFlagged = key === 'jonas' && shift.workDate === calendar.flaggedDate;
  const fullBattery = key === 'priya' ? 42 : getRandom(82, 100);
  const endTime = getEndTime(day);

  const samples = planVisits(day, getRandom).filter(({ ts }) => ts < endTime);
  const hasSignalGap =
    key === 'daniel' && shift.workDate === calendar.signalGapDate;
  return (hasSignalGap ? removeFirstJourney(samples) : samples).map(sample => ({
    ...sample,
    accuracyM: isFlagged ? getRandom(35, 95) : getRandom(5, 14),
    battery: Math.round(
      fullBattery - (5 * (sample.ts - shift.start)) / HOUR_MS,
    ),
  }));
}

function getEndTime({ key, shift, calendar }: Day): number {
  const { workDate } = shift;
  const { routine } = DEMO_EMPLOYEES[key];
  if (
    routine === 'noConsent' ||
    (key === 'sofia' && workDate === calendar.absentDate)
  ) {
    return shift.start;
  }
  const isShortDay =
    (routine === 'leavesEarly' && workDate >= calendar.today) ||
    (key === 'maya' && workDate === calendar.partialDate);
  return isShortDay ? shift.start + LATE_MORNING_OFFSET_MS : shift.end;
}

/** Starts at the depot, and goes from site to site until the shift ends. */
function planVisits(
  { key, shift, calendar }: Day,
  getRandom: RandomSource,
): Sample[] {
  const isHistory = shift.workDate < calendar.today;
  const intervalsMs = isHistory ? HISTORY_INTERVALS_MS : TODAY_INTERVALS_MS;
  const roundsStart =
    !isHistory && DEMO_EMPLOYEES[key].routine === 'rounds'
      ? shift.start + LATE_MORNING_OFFSET_MS
      : Infinity;
  const samples: Sample[] = [];
  let site: SiteName = 'Depot';
  let arrival = shift.start + getRandom(30, 480) * SECOND_MS;
  let stayMs = getRandom(20, 45) * MINUTE_MS;

  while (arrival < shift.end) {
    const shortStayEnd =
      Math.max(arrival, roundsStart) + getRandom(2, 6) * MINUTE_MS;
    const departure = Math.min(arrival + stayMs, shortStayEnd);
    const nextSite = chooseNextSite(site, getRandom);
    const route = town.getRoute(site, nextSite);
    const nextArrival =
      departure + Math.round(getPathLengthM(route) / SPEED_MPS) * SECOND_MS;
    samples.push(
      ...listTimes(arrival, departure, intervalsMs.still).map(ts => ({
        ...addDrift(town.getSite(site), getRandom),
        ts,
        speedMps: 0,
        stationary: ts - arrival >= STATIONARY_AFTER_MS,
      })),
      ...listTimes(departure, nextArrival, intervalsMs.moving).flatMap(ts =>
        sampleJourney(route, departure, ts),
      ),
    );
    site = nextSite;
    arrival = nextArrival;
    stayMs = getRandom(65, 150) * MINUTE_MS;
  }
  return samples;
}

function sampleJourney(
  route: Coordinate[],
  departure: number,
  ts: number,
): Sample[] {
  const distanceM = ((ts - departure) / SECOND_MS) * SPEED_MPS;
  const coordinate = getCoordinateAlong(route, distanceM);
  return coordinate === null
    ? []
    : [{ ...coordinate, ts, speedMps: SPEED_MPS, stationary: false }];
}

/** Leaves no point from the first departure until well after the arrival. */
function removeFirstJourney(samples: Sample[]): Sample[] {
  const departure = samples.find(({ speedMps }) => speedMps !== 0)?.ts ?? 0;
  return samples.filter(
    ({ ts }) => ts <= departure || ts > departure + 25 * MINUTE_MS,
  );
}

function chooseNextSite(site: SiteName, getRandom: RandomSource): SiteName {
  const otherSites = SITE_NAMES.filter(name => name !== site);
  return otherSites[getRandom(0, otherSites.length - 1)] ?? site;
}

function addDrift({ lat, lng }: Coordinate, getRandom: RandomSource) {
  return {
    lat: lat + getRandom(-1, 1) * DRIFT_DEG,
    lng: lng + getRandom(-1, 1) * DRIFT_DEG,
  };
}

/** From `start` up to but not including `end`. */
function listTimes(start: number, end: number, intervalMs: number): number[] {
  return Array.from(
    { length: Math.ceil((end - start) / intervalMs) },
    (_, index) => start + index * intervalMs,
  );
}

function createRandomSource(seed: string): RandomSource {
  let callCount = 0;
  return (min, max) => {
    callCount += 1;
    const hash = createHash('sha256').update(`${seed}/${callCount}`).digest();
    return min + (hash.readUInt32BE() % (max - min + 1));
  };
}
