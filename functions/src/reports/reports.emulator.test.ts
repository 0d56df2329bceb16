import { closeConnections } from '../../../dev/emulators/emulator-clients';
import { buildAttendance } from '../../../dev/fixtures/attendance-builders';
import { ALL_HOURS, buildUser } from '../../../dev/fixtures/document-builders';
import {
  createPayrollFixture,
  FRIDAY,
  parseCsvFile,
  WORK_WEEK,
  type PayrollFixture,
} from '../../../dev/fixtures/payroll-fixture';
import {
  buildPoint,
  buildPoints,
  MONDAY,
  parseTime,
} from '../../../dev/fixtures/point-builders';
import { LIMITS } from '../../../domain/limits';
import type { User } from '../../../domain/schemas/user';
import { listDates } from '../../../domain/time/calendar-date';
import { MINUTE_MS } from '../../../domain/time/durations';
import { getCollection } from '../platform/collections';
import type { ReportRequest } from './report-context';
import { buildReport, exportReport } from './reports';

afterEach(() => jest.restoreAllMocks());
afterAll(closeConnections);

const TUESDAY = '2025-03-04';
const YEAR_2024 = { startDate: '2024-01-01', endDate: '2024-12-31' };
const REQUEST: ReportRequest = {
  type: 'attendance',
  startDate: MONDAY,
  endDate: MONDAY,
  teamId: null,
  userId: null,
};

async function exportRows(
  { server, admin }: PayrollFixture,
  overrides: Partial<ReportRequest> = {},
) {
  return parseCsvFile(
    await exportReport(server, admin, { ...REQUEST, ...overrides }),
  );
}

/** User documents without accounts, which is quicker for many. */
async function storeUsers(
  { server: { firestore }, organisation: { orgId } }: PayrollFixture,
  userCount: number,
  overrides: Partial<User> = {},
): Promise<User[]> {
  const collection = getCollection(firestore, 'User');
  const users = Array.from({ length: userCount }, () =>
    buildUser({ id: collection.doc().id, orgId, ...overrides }),
  );
  const batch = firestore.batch();
  users.forEach(user => batch.set(collection.doc(user.id), user));
  await batch.commit();
  return users;
}

describe('the Attendance CSV', () => {
  test('has one row, dated Monday, for a night shift into Tuesday', async () => {
    const fixture = await createPayrollFixture({
      settings: { workDays: [1], workStart: '22:00', workEnd: '06:00' },
    });
    await fixture.upload(
      Array.from({ length: 96 }, (_, index) =>
        buildPoint(parseTime('22:00') + index * 5 * MINUTE_MS, 0),
      ),
    );

    expect(await exportRows(fixture, WORK_WEEK)).toMatchObject([
      { date: MONDAY, clockIn: '22:00', clockOut: '05:55', status: 'present' },
    ]);
  });

  test('changes Monday from absent to present after a late upload', async () => {
    const fixture = await createPayrollFixture();
    expect(await exportRows(fixture)).toMatchObject([{ status: 'absent' }]);

    await fixture.upload([buildPoint('09:00', 0), buildPoint('16:55', 0)]);

    expect(await exportRows(fixture)).toMatchObject([{ status: 'present' }]);
  });

  test('keeps names with quotes or formulas as one text cell', async () => {
    const fixture = await createPayrollFixture({
      employee: { name: 'Şen, "Al"' },
    });
    await storeUsers(fixture, 1, { name: '=1+1' });

    const rows = await exportRows(fixture);

    expect(rows.map(row => row.employee)).toEqual(["'=1+1", 'Şen, "Al"']);
  });

  test('has a shift in progress as absent so far, and no future date', async () => {
    const fixture = await createPayrollFixture();
    fixture.clock.now = parseTime('10:00');

    expect(await exportRows(fixture, WORK_WEEK)).toMatchObject([
      { date: MONDAY, status: 'absent' },
    ]);
  });

  test('has no row for a holiday, and absent for leave', async () => {
    const fixture = await createPayrollFixture({
      organisation: { holidays: [{ date: MONDAY, name: 'Founders Day' }] },
      employee: { leavePeriods: [{ id: 'leave1', ...WORK_WEEK, note: '' }] },
    });

    expect(await exportRows(fixture, { endDate: TUESDAY })).toMatchObject([
      { date: TUESDAY, status: 'absent' },
    ]);
  });

  test('for a team has only the days in it, also of a person who has left', async () => {
    const fixture = await createPayrollFixture();
    const team = await fixture.addTeam('North');
    await storeUsers(fixture, 1, {
      active: false,
      membershipPeriods: [
        {
          startDate: MONDAY,
          endDate: MONDAY,
          teamId: team.id,
          teamName: 'North',
        },
        { startDate: TUESDAY, endDate: FRIDAY, teamId: null, teamName: null },
      ],
    });

    expect(
      await exportRows(fixture, { ...WORK_WEEK, teamId: team.id }),
    ).toMatchObject([{ date: MONDAY, team: 'North' }]);
  });
});

test('the Distance CSV for one person is in km, whatever the unit setting', async () => {
  const fixture = await createPayrollFixture({
    settings: { distanceUnit: 'mi' },
  });
  await storeUsers(fixture, 1);
  await fixture.upload(buildPoints('09:00', [0, 1234]));

  const rows = await exportRows(fixture, {
    type: 'distance',
    userId: fixture.employee.id,
  });

  expect(rows).toEqual([
    { date: MONDAY, employee: 'Maya Okafor', team: '', distanceKm: '1.23' },
  ]);
});

test('Site visits ends a visit without an exit at the last point, and has totals', async () => {
  const fixture = await createPayrollFixture();
  fixture.clock.now = parseTime('08:00');
  await fixture.saveGeofence();
  await fixture.upload([
    ...buildPoints('09:00', [0, 0]),
    ...buildPoints('09:30', [500, 500]),
    ...buildPoints('15:00', [0, 0]),
    buildPoint('16:00', 0),
  ]);

  const totals = {
    site: 'Depot',
    siteTotalVisits: '2',
    siteTotalHours: '1.50',
  };
  expect(await exportRows(fixture, { type: 'siteVisits' })).toMatchObject([
    {
      ...totals,
      arrived: '09:00',
      left: '09:30',
      exitRecorded: 'true',
      hours: '0.50',
    },
    {
      ...totals,
      arrived: '15:00',
      left: '16:00',
      exitRecorded: 'false',
      hours: '1.00',
    },
  ]);
});

test("a large team's year, which takes several queries, counts each record once", async () => {
  const fixture = await createPayrollFixture({ settings: ALL_HOURS });
  const team = await fixture.addTeam('North');
  const users = await storeUsers(fixture, 61, { teamId: team.id });
  const dates = listDates(YEAR_2024);
  await fixture.storeAttendance(
    users.flatMap((user, userIndex) =>
      dates
        .filter((_, dateIndex) => dateIndex % users.length === userIndex)
        .map(date => buildAttendance(user, date)),
    ),
  );

  const rows = await exportRows(fixture, {
    ...YEAR_2024,
    type: 'timesheet',
    teamId: team.id,
  });

  expect(rows.map(row => [row.hours, row.daysAbsent])).toEqual(
    users.map(() => ['48.00', '360']),
  );
});

test('a report over the row limit is refused', async () => {
  const fixture = await createPayrollFixture({ settings: ALL_HOURS });
  await storeUsers(fixture, 273);

  await expect(exportRows(fixture, YEAR_2024)).rejects.toMatchObject({
    reason: 'reportTooLarge',
  });
});

test('Site visits over the row limit is refused', async () => {
  const fixture = await createPayrollFixture();
  fixture.clock.now = parseTime('08:00');
  await fixture.saveGeofence();
  await fixture.upload(buildPoints('09:00', [0, 0, 500, 500, 0, 0]));
  jest.replaceProperty(LIMITS, 'reportRows', 1);

  await expect(
    exportRows(fixture, { type: 'siteVisits' }),
  ).rejects.toMatchObject({
    reason: 'reportTooLarge',
  });
});

test('a malformed Attendance document fails the report, and is not exported as an absence', async () => {
  const fixture = await createPayrollFixture();
  const record = buildAttendance(fixture.employee, MONDAY);
  await fixture.server.firestore
    .doc(`Attendance/${record.id}`)
    .set({ ...record, workedMs: 'eight hours' });

  await expect(exportRows(fixture)).rejects.toThrow('workedMs');
});

test('a report that long names make too large for a response is refused', async () => {
  const fixture = await createPayrollFixture({ settings: ALL_HOURS });
  const name = '名'.repeat(80);
  await storeUsers(fixture, 150, { name, teamId: 'team1', teamName: name });

  await expect(
    buildReport(fixture.server, fixture.admin, { ...REQUEST, ...YEAR_2024 }),
  ).rejects.toMatchObject({ reason: 'reportTooLarge' });
});
