import { isDeepStrictEqual } from 'node:util';
import type { TrackedDay } from '../../../domain/schemas/attendance';
import type { GeofenceEvent } from '../../../domain/schemas/geofence';
import type { DeviceStatus } from '../../../domain/schemas/tracking';
import { summarizeDay } from '../../../domain/summary/summarize-day';
import { MINUTE_MS } from '../../../domain/time/durations';
import { buildShift } from '../../../domain/time/shift';
import {
  findMembership,
  getTeamHours,
} from '../../../domain/time/work-schedule';
import { applyTrackedDay } from '../attendance/attendance-record';
import { writeAttendance } from '../attendance/attendance-store';
import type { Server } from '../platform/server';
import type { PushSender } from '../push/push-sender';
import { sendAlerts } from '../push/send-alerts';
import {
  filterByShifts,
  getWorkDateRange,
  readCountedShifts,
  spansSeveralShifts,
} from './day-shifts';
import {
  getDailyRouteReference,
  hasErasedPoints,
  type DayKey,
} from './location-collections';
import { readDayPoints, type DayPoints } from './read-day-points';
import { readDayState, type DayState } from './read-day-state';
import {
  getEventKey,
  writeEventChanges,
  writeStopChanges,
  type DayWriter,
} from './write-day-changes';

const MAX_CLOCK_LEAD_MS = 5 * MINUTE_MS;

export type Upload = DayKey & Pick<DeviceStatus, 'sentAt' | 'updatedAt'>;

export async function processUpload(
  server: Server,
  pushSender: PushSender,
  { orgId, userId, workDate, sentAt, updatedAt }: Upload,
): Promise<void> {
  const { organisation, createdEvents } = await processWorkDate(
    server,
    { orgId, userId, workDate },
    { isClockAhead: sentAt - updatedAt > MAX_CLOCK_LEAD_MS },
  );
  await sendAlerts(server, pushSender, organisation, createdEvents);
}

/**
 * Brings a work date's DailyRoute, Stop, GeofenceEvent and Attendance documents
 * up to date with its stored points. Repeated, late and concurrent calls converge.
 */
export function processWorkDate(
  server: Server,
  dayKey: DayKey,
  { isClockAhead } = { isClockAhead: false },
) {
  return server.firestore.runTransaction(async transaction => {
    const state = await readDayState(server.firestore, transaction, dayKey);
    const writer = { server, transaction, dayKey };
    return {
      organisation: state.organisation,
      createdEvents: await updateDay(writer, state, isClockAhead),
    };
  });
}

/** Returns the events that it created. Without news it writes nothing, so a finished day keeps its results. */
async function updateDay(
  writer: DayWriter,
  state: DayState,
  isClockAhead: boolean,
): Promise<GeofenceEvent[]> {
  const { user, attendance, route } = state;
  if (attendance?.finalized || user.deletedAt !== null) {
    return [];
  }
  const known =
    route && !hasErasedPoints(route, user.erasedBefore) ? route : undefined;
  const changedPoints = await readChangedPoints(writer, state, known);
  const hasNewClockFlag = isClockAhead && !known?.isClockAhead;
  const dayPoints = changedPoints ?? (hasNewClockFlag ? known : undefined);
  if (dayPoints === undefined) {
    return [];
  }
  return writeResults(
    writer,
    state,
    dayPoints,
    isClockAhead || (known?.isClockAhead ?? false),
  );
}

function readChangedPoints(
  { server, dayKey }: DayWriter,
  { user, organisation }: DayState,
  known: DayPoints | undefined,
): Promise<DayPoints | null> {
  const range = getWorkDateRange(dayKey.workDate, organisation.timeZone);
  const start = Math.max(range.start, (user.erasedBefore ?? -Infinity) + 1);
  return readDayPoints(server.firestore, dayKey, { ...range, start }, known);
}

async function writeResults(
  writer: DayWriter,
  state: DayState,
  { points, rawPointCount, nextTs }: DayPoints,
  isClockAhead: boolean,
): Promise<GeofenceEvent[]> {
  const { server, transaction, dayKey } = writer;
  const { user, organisation, settings, geofences, route } = state;
  const shifts = await readCountedShifts(
    { firestore: server.firestore, orgId: dayKey.orgId },
    { user, workDate: dayKey.workDate, timeZone: organisation.timeZone },
    settings,
    points,
  );
  const countedPoints = filterByShifts(points, shifts);
  const summary = summarizeDay({
    points: countedPoints,
    stationaryMin: settings.stationaryMin,
    geofences,
    isClockAhead,
    hasSeveralShifts: spansSeveralShifts(countedPoints, shifts),
  });
  const { stops = [], transitions = [], tracked } = summary ?? {};

  transaction.set(getDailyRouteReference(server.firestore, dayKey), {
    ...dayKey,
    points,
    rawPointCount,
    nextTs,
    shifts,
    isClockAhead,
    stops,
    eventKeys: transitions.map(getEventKey),
    distanceKm: tracked?.distanceKm ?? 0,
    flags: tracked?.flags ?? [],
  });
  if (tracked !== undefined) {
    updateAttendance(writer, state, tracked);
  }
  writeStopChanges(writer, route?.stops ?? [], stops);
  return writeEventChanges(
    writer,
    user.name,
    route?.eventKeys ?? [],
    transitions,
  );
}

function updateAttendance(
  { server, transaction, dayKey }: DayWriter,
  { user, organisation, settings, attendance }: DayState,
  tracked: TrackedDay,
): void {
  const date = dayKey.workDate;
  const teamId = findMembership(user.membershipPeriods, date)?.teamId ?? null;
  const hours = getTeamHours(settings, teamId);
  const shift = buildShift(date, hours, organisation.timeZone);
  const day = { user, organisation, date, shift, tracked };
  const record = applyTrackedDay(attendance, day);
  if (!isDeepStrictEqual(record, attendance)) {
    writeAttendance(
      { firestore: server.firestore, transaction, orgId: dayKey.orgId },
      record,
    );
  }
}
