// `npm run replay -- TRACE.csv` plays a trace as a new employee of the demo
// organisation, in its last finished shift. It needs `npm run dev` running.
import { deepStrictEqual } from 'node:assert';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import type { User } from '../../domain/schemas/user';
import { addDays } from '../../domain/time/calendar-date';
import type { Shift } from '../../domain/time/shift';
import { toLocalTime } from '../../domain/time/time-zone';
import { createShiftLookup } from '../../domain/time/work-schedule';
import { getCollection } from '../../functions/src/platform/collections';
import { readUser, withTime, type Demo } from '../demo/demo';
import { getDemoEmail } from '../demo/demo-people';
import { prepareDemo } from '../demo/prepare-demo';
import { addEmployee } from '../demo/seed-demo';
import { closeConnections, connectServer } from '../emulators/emulator-clients';
import { EMULATOR_ADDRESSES } from '../emulators/emulator-config';
import { buildConsent } from '../fixtures/document-builders';
import { waitUntil } from '../fixtures/wait-until';
import { isPortInUse } from '../launcher/ports';
import { readTrace } from './read-trace';
import { compareAttendance, playTrace } from './replay-trace';

const FIX_DELAY_MS = 40;
const SHIFT_SEARCH_DAYS = 14;

function findLastFinishedShift(demo: Demo): Shift {
  const getShift = createShiftLookup({ ...demo, user: demo.employees.maya });
  for (let dayOffset = 0; dayOffset < SHIFT_SEARCH_DAYS; dayOffset += 1) {
    const shift = getShift(addDays(demo.calendar.today, -dayOffset));
    if (shift !== null && shift.end <= Date.now()) {
      return shift;
    }
  }
  throw new Error(`The demo has no shift in ${SHIFT_SEARCH_DAYS} days`);
}

/** A person of its own keeps the trace apart from the seeded history and from earlier replays. */
async function addReplayEmployee(
  { admin, settings, employees }: Demo,
  name: string,
  joinTime: number,
): Promise<User> {
  const server = withTime(connectServer(), joinTime);
  const email = getDemoEmail('replay', randomUUID().slice(0, 8));
  const { teamId } = employees.maya;
  await addEmployee(server, admin, { name, email, teamId });
  const employee = await readUser(server, email);
  const consent = buildConsent(employee, settings, { givenAt: joinTime });
  await getCollection(server.firestore, 'Consent').doc(consent.id).set(consent);
  return employee;
}

async function replayTrace(tracePath: string): Promise<void> {
  const fixes = readTrace(new TextDecoder().decode(readFileSync(tracePath)));
  if (!(await isPortInUse(EMULATOR_ADDRESSES.firestorePort))) {
    throw new Error('The emulators are not running. Start `npm run dev` first');
  }
  const demo = await prepareDemo();
  const shift = findLastFinishedShift(demo);
  const name = `Replay of ${basename(tracePath, '.csv').slice(0, 60)}`;
  const employee = await addReplayEmployee(demo, name, shift.start);
  console.log(
    `Playing ${fixes.length} fixes on ${shift.workDate} as "${name}". ${demo.admin.email} sees the marker on the live map.`,
  );

  await playTrace({ employee, shift, fixes, fixDelayMs: FIX_DELAY_MS });

  const { pointCount, expected } = await waitUntil(async () => {
    const day = await compareAttendance(
      employee,
      shift.workDate,
      demo.settings,
    );
    deepStrictEqual(day.actual, day.expected);
    return day;
  });
  if (expected === undefined) {
    throw new Error('The engine kept no fix of this trace');
  }
  const [clockIn, clockOut] = [expected.clockIn, expected.clockOut].map(time =>
    toLocalTime(time, demo.organisation.timeZone),
  );
  console.log(
    `The Attendance document equals summarizeDay of the ${pointCount} uploaded points: ${clockIn} to ${clockOut}, ${expected.distanceKm.toFixed(3)} km.`,
  );
}

const [tracePath] = process.argv.slice(2);
if (tracePath === undefined) {
  console.error('Usage: npm run replay -- TRACE.csv');
  process.exit(2);
}
replayTrace(tracePath)
  .catch((error: Error) => {
    console.error(`${tracePath}: ${error.message}`);
    process.exitCode = 1;
  })
  .finally(() => void closeConnections());
