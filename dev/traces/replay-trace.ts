// Plays a recorded trace through the real engine, uploader, rules and functions.
import { setTimeout as sleep } from 'node:timers/promises';
import {
  getAttendanceId,
  type TrackedDay,
} from '../../domain/schemas/attendance';
import type { Settings } from '../../domain/schemas/settings';
import type { User } from '../../domain/schemas/user';
import { summarizeDay } from '../../domain/summary/summarize-day';
import { DAY_MS, MINUTE_MS } from '../../domain/time/durations';
import type { Shift } from '../../domain/time/shift';
import { getPointCollection } from '../../functions/src/ingestion/location-collections';
import { getCollection } from '../../functions/src/platform/collections';
import { readDocuments } from '../../functions/src/platform/read-documents';
import { connectServer } from '../emulators/emulator-clients';
import { readVersions } from '../fixtures/geofence-versions';
import { startEmulatorPhone } from '../simulation/emulator-phone';
import type { TraceFix } from './read-trace';

interface Replay {
  /** Their consent must predate `shift`. */
  employee: User;
  /** The trace starts with it. The engine drops fixes after its end. */
  shift: Shift;
  fixes: TraceFix[];
  /** Real time between two fixes, which lets the marker move visibly. */
  fixDelayMs: number;
}

/** A receiver can report a time that is years off, so the trace's day is that of its median. */
function createPlausibleTimeCheck(
  fixes: TraceFix[],
): (fix: TraceFix) => boolean {
  const times = fixes
    .map(fix => fix.ts)
    .sort((first, second) => first - second);
  const median = times[Math.floor(times.length / 2)] ?? NaN;
  return fix => Math.abs(fix.ts - median) < DAY_MS;
}

/** Delivers every fix in file order, repeated and reversed ones too, and waits for the uploads. */
export async function playTrace({
  employee,
  shift,
  fixes,
  fixDelayMs,
}: Replay): Promise<void> {
  const hasPlausibleTime = createPlausibleTimeCheck(fixes);
  const offsetMs = shift.start - (fixes.find(hasPlausibleTime)?.ts ?? 0);
  const phone = await startEmulatorPhone(employee, {
    startTime: shift.start,
    isForeground: false,
  });
  const { controls, tracking } = phone;
  try {
    await tracking.setToggle(true);
    for (const fix of fixes) {
      const ts = fix.ts + offsetMs;
      if (hasPlausibleTime(fix)) {
        controls.setTime(Math.max(controls.getTime(), Math.min(ts, shift.end)));
      }
      controls.emitFix({ ...fix, ts });
      await sleep(fixDelayMs);
    }
    controls.setTime(controls.getTime() + MINUTE_MS);
    await tracking.prepareSignOut();
    await phone.waitForUploads();
    const { rejection } = phone.getSnapshot().sync;
    if (rejection !== null) {
      throw new Error(`The server refused data: ${JSON.stringify(rejection)}`);
    }
  } finally {
    phone.kill();
  }
}

interface DayComparison {
  pointCount: number;
  /** `summarizeDay` of the stored points. */
  expected: TrackedDay | undefined;
  /** What the Attendance document holds. */
  actual: TrackedDay | null | undefined;
}

export async function compareAttendance(
  { id: userId, orgId }: User,
  workDate: string,
  { stationaryMin }: Settings,
): Promise<DayComparison> {
  const { firestore } = connectServer();
  const points = await readDocuments({}, getPointCollection(firestore, userId));
  const geofences = await readVersions(firestore, orgId);
  const attendance = await getCollection(firestore, 'Attendance')
    .doc(getAttendanceId(userId, workDate))
    .get();
  return {
    pointCount: points.length,
    expected: summarizeDay({ points, stationaryMin, geofences })?.tracked,
    actual: attendance.data()?.inputs.tracked,
  };
}
