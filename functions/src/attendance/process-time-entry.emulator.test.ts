import { closeConnections } from '../../../dev/emulators/emulator-clients';
import { buildApprovedPeriod } from '../../../dev/fixtures/attendance-builders';
import { ALL_HOURS } from '../../../dev/fixtures/document-builders';
import {
  buildTimeEntry,
  createPayrollFixture,
  type PayrollFixture,
} from '../../../dev/fixtures/payroll-fixture';
import {
  buildPoint,
  MONDAY,
  parseTime,
} from '../../../dev/fixtures/point-builders';
import { waitUntil } from '../../../dev/fixtures/wait-until';
import { HOUR_MS } from '../../../domain/time/durations';
import { toLocalDate } from '../../../domain/time/time-zone';
import { markDayReviewed } from './mark-day-reviewed';
import { processTimeEntry } from './process-time-entry';

jest.mock('firebase-functions/logger');

afterAll(closeConnections);

/** Stores a manual entry from 09:00 and processes it without waiting for the trigger. */
async function clockInByHand(fixture: PayrollFixture, endTime: string | null) {
  const endedAt = endTime === null ? null : parseTime(endTime);
  const entry = buildTimeEntry(fixture.employee, { endedAt });
  await fixture.storeTimeEntry(entry);
  await processTimeEntry(fixture.server, entry);
  return entry;
}

async function readReceivedAt({ readAttendance }: PayrollFixture) {
  return (await readAttendance())?.inputs.manualEntries[0]?.receivedAt;
}

test('the trigger turns manual time and a break into attendance, without consent', async () => {
  const { employee, storeTimeEntry, readAttendance } =
    await createPayrollFixture();

  await storeTimeEntry(
    buildTimeEntry(employee, { endedAt: parseTime('17:00') }),
  );
  await storeTimeEntry(
    buildTimeEntry(employee, {
      kind: 'break',
      startedAt: parseTime('12:00'),
      endedAt: parseTime('13:00'),
    }),
  );

  await waitUntil(async () =>
    expect(await readAttendance()).toMatchObject({
      status: 'present',
      source: 'manual',
      workedMs: 7 * HOUR_MS,
    }),
  );
});

test('a clock-in event that arrives after the clock-out does not reopen the entry', async () => {
  const fixture = await createPayrollFixture();
  const entry = await clockInByHand(fixture, '12:00');

  await processTimeEntry(fixture.server, { ...entry, endedAt: null });

  expect((await fixture.readAttendance())?.clockOut).toBe(parseTime('12:00'));
});

describe('the time of receipt', () => {
  test('flags an entry that is dated earlier, and sends the day to review', async () => {
    const fixture = await createPayrollFixture();

    await clockInByHand(fixture, '17:00');

    expect(await fixture.readAttendance()).toMatchObject({
      workedMs: 8 * HOUR_MS,
      flags: ['manualTimeUnconfirmed'],
      needsReview: true,
    });
  });

  test('confirms an entry that is stored at once', async () => {
    const fixture = await createPayrollFixture({ settings: ALL_HOURS });
    const now = Date.now();
    const workDate = toLocalDate(now, 'UTC');
    const times = { workDate, startedAt: now, endedAt: now };
    const entry = buildTimeEntry(fixture.employee, times);

    await fixture.storeTimeEntry(entry);
    await processTimeEntry(fixture.server, entry);

    expect((await fixture.readAttendance(workDate))?.flags).toEqual([]);
  });

  test('of a clock-in stays when the clock-out arrives', async () => {
    const fixture = await createPayrollFixture();
    await clockInByHand(fixture, null);
    const before = await readReceivedAt(fixture);

    await clockInByHand(fixture, '17:00');

    const after = await readReceivedAt(fixture);
    expect(after?.start).toBe(before?.start);
    expect(after?.end).toBeGreaterThan(before?.end ?? Infinity);
  });

  test('stays when a write is repeated after a lost response', async () => {
    const fixture = await createPayrollFixture();
    await clockInByHand(fixture, '17:00');
    const attendance = await fixture.readAttendance();

    await clockInByHand(fixture, '17:00');

    expect(await fixture.readAttendance()).toEqual(attendance);
  });
});

test('a manual entry and a concurrent upload both count', async () => {
  const fixture = await createPayrollFixture();
  await fixture.storePoints([buildPoint('11:00', 0), buildPoint('14:00', 0)]);

  await Promise.all([clockInByHand(fixture, '12:00'), fixture.runTrigger()]);

  expect((await fixture.readAttendance())?.coveredMs).toBe(5 * HOUR_MS);
});

test('an entry on an approved day flags it and changes no figure', async () => {
  const fixture = await createPayrollFixture({
    organisation: { approvedPeriods: [buildApprovedPeriod()] },
  });

  await clockInByHand(fixture, '17:00');

  expect(await fixture.readAttendance()).toMatchObject({
    workedMs: 0,
    flags: ['changedAfterApproval'],
  });
});

test.each([
  ['a malformed entry', { startedAt: 'noon' }],
  ['an entry from before its work date', { startedAt: new Date('2025-03-02') }],
])('%s does not affect the valid ones', async (_, fields) => {
  const fixture = await createPayrollFixture();
  const id = `${fixture.employee.id}_invalid`;
  const invalid = { ...buildTimeEntry(fixture.employee), id, ...fields };
  await fixture.server.firestore.collection('TimeEntry').doc(id).set(invalid);

  await processTimeEntry(fixture.server, invalid);
  await clockInByHand(fixture, '12:00');

  expect((await fixture.readAttendance())?.workedMs).toBe(3 * HOUR_MS);
});

test('an entry of a missing user does not ask for a retry', async () => {
  const { server, employee } = await createPayrollFixture();
  const entry = buildTimeEntry({ ...employee, id: 'missing' });

  await expect(processTimeEntry(server, entry)).resolves.toBeUndefined();
});

test('a malformed Attendance document does not ask for a retry', async () => {
  const { server, employee } = await createPayrollFixture();
  await server.firestore.doc(`Attendance/${employee.id}_${MONDAY}`).set({});

  await expect(
    processTimeEntry(server, buildTimeEntry(employee)),
  ).resolves.toBeUndefined();
});

describe('markDayReviewed', () => {
  async function reviewOpenEntryAt(time: string) {
    const fixture = await createPayrollFixture();
    const { server, admin, employee, clock } = fixture;
    await clockInByHand(fixture, null);
    clock.now = parseTime(time);
    await markDayReviewed(server, admin, { userId: employee.id, date: MONDAY });
    return fixture.readAttendance();
  }

  test('takes a forgotten clock-out off the queue and keeps its flag', async () => {
    expect(await reviewOpenEntryAt('18:00')).toMatchObject({
      flags: ['missingClockOut', 'manualTimeUnconfirmed'],
      needsReview: false,
    });
  });

  test('during the shift does not accept a clock-out that is forgotten later', async () => {
    expect((await reviewOpenEntryAt('12:00'))?.needsReview).toBe(true);
  });
});
