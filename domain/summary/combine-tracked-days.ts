import { dayFlagSchema, type TrackedDay } from '../schemas/attendance';

/** Joins two parts of one work date. `later` starts after `earlier` ends. */
export function combineTrackedDays(
  earlier: TrackedDay,
  later: TrackedDay,
): TrackedDay {
  // The later part's clock-in is discarded, and with it the flag about it.
  const laterFlags = later.flags.filter(flag => flag !== 'lateGeofenceClockIn');
  return {
    clockIn: earlier.clockIn,
    clockOut: later.clockOut,
    source: earlier.source,
    distanceKm: earlier.distanceKm + later.distanceKm,
    gapDistanceKm: earlier.gapDistanceKm + later.gapDistanceKm,
    intervals: [...earlier.intervals, ...later.intervals],
    flags: dayFlagSchema.options.filter(
      flag => earlier.flags.includes(flag) || laterFlags.includes(flag),
    ),
  };
}
