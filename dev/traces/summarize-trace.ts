import { z } from 'zod';
import { deriveFigures } from '../../domain/attendance/derive-figures';
import { isValidCoordinate } from '../../domain/geo/coordinate';
import { editableGeofenceSchema } from '../../domain/schemas/geofence';
import { timeZoneSchema } from '../../domain/schemas/organisation';
import {
  editableSettingsSchema,
  workHoursSchema,
} from '../../domain/schemas/settings';
import type { GeofenceVersion } from '../../domain/summary/geofence-lookup';
import {
  summarizeDay,
  type DaySummary,
} from '../../domain/summary/summarize-day';
import type { TrackPoint } from '../../domain/summary/track-point';
import {
  createWeeklyShiftLookup,
  findShiftAt,
  type Shift,
} from '../../domain/time/shift';
import type { TraceFix } from './read-trace';

const traceGeofenceSchema = editableGeofenceSchema
  .pick({ lat: true, lng: true, radiusM: true, autoClockIn: true })
  .extend({ id: z.string() })
  .transform(({ id, ...fields }): GeofenceVersion => ({
    ...fields,
    geofenceId: id,
    name: id,
    alertEnter: false,
    alertExit: false,
    validFrom: -Infinity,
    validTo: null,
  }));

export const traceSettingsSchema = workHoursSchema.extend({
  timeZone: timeZoneSchema,
  stationaryMin: editableSettingsSchema.shape.stationaryMin,
  geofences: z.array(traceGeofenceSchema).default([]),
});
type TraceSettings = z.output<typeof traceSettingsSchema>;

interface TraceDay {
  shift: Shift;
  points: TrackPoint[];
}

/** Drops what a phone would not record: invalid fixes, and those outside every shift. */
function groupByShift(fixes: TraceFix[], settings: TraceSettings): TraceDay[] {
  const getShift = createWeeklyShiftLookup(settings, settings.timeZone);
  const days = new Map<string, TraceDay>();
  for (const fix of fixes.filter(isValidCoordinate)) {
    const shift = findShiftAt(fix.ts, settings.timeZone, getShift);
    if (shift !== null) {
      const day = days.get(shift.workDate) ?? { shift, points: [] };
      const sessionId = fix.sessionId ?? shift.workDate;
      day.points.push({ ...fix, sessionId, mocked: false });
      days.set(shift.workDate, day);
    }
  }
  return [...days.values()].sort(
    (first, second) => first.shift.start - second.shift.start,
  );
}

function formatInstant(instant: number): string {
  return new Date(instant).toISOString();
}

function formatDay(shift: Shift, { tracked, stops, transitions }: DaySummary) {
  const { status } = deriveFigures({
    shift,
    tracked,
    manualEntries: [],
    breaks: [],
    correction: null,
  });
  return {
    date: shift.workDate,
    clockIn: formatInstant(tracked.clockIn),
    clockOut: formatInstant(tracked.clockOut),
    source: tracked.source,
    status,
    distanceKm: Number(tracked.distanceKm.toFixed(3)),
    gapDistanceKm: Number(tracked.gapDistanceKm.toFixed(3)),
    flags: tracked.flags,
    stops: stops.map(({ start, end, geofenceName }) => ({
      start: formatInstant(start),
      end: formatInstant(end),
      geofenceName,
    })),
    geofenceEvents: transitions.map(({ geofence, type, ts }) => ({
      geofenceId: geofence.geofenceId,
      type,
      ts: formatInstant(ts),
    })),
  };
}

/** One entry per work date that has points, oldest first. */
export function summarizeTrace(fixes: TraceFix[], settings: TraceSettings) {
  return groupByShift(fixes, settings).flatMap(({ shift, points }) => {
    const summary = summarizeDay({ ...settings, points });
    return summary === null ? [] : [formatDay(shift, summary)];
  });
}
