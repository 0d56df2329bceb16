import {
  buildApprovedPeriod,
  buildAttendance,
} from '../../dev/fixtures/attendance-builders';
import {
  buildOrganisation,
  buildSettings,
  buildUser,
} from '../../dev/fixtures/document-builders';
import { MONDAY, parseTime } from '../../dev/fixtures/point-builders';
import { HOUR_MS } from '../time/durations';
import { sumAttendanceDays } from './attendance-totals';
import {
  listAttendanceDays,
  type AttendanceDaysInput,
} from './list-attendance-days';

const TUESDAY = '2025-03-04';
const user = buildUser();
const revision = { ...buildSettings(), effectiveDate: '2025-01-02' };
const holidayOrganisation = buildOrganisation({
  holidays: [{ date: MONDAY, name: 'Founders Day' }],
});

function listWeek(overrides: Partial<AttendanceDaysInput> = {}) {
  return listAttendanceDays({
    organisation: buildOrganisation(),
    user,
    revisions: [revision],
    records: [],
    range: { startDate: MONDAY, endDate: '2025-03-09' },
    now: parseTime('12:00', '2025-04-02'),
    ...overrides,
  });
}

function listDaysOfMonth(overrides: Partial<AttendanceDaysInput>): number[] {
  return listWeek(overrides).map(day => Number(day.date.slice(-2)));
}

test('a finished work day without a record is absent', () => {
  const days = listWeek({ records: [buildAttendance(user, TUESDAY)] });

  expect(days.map(day => day.status)).toEqual([
    'absent',
    'present',
    'absent',
    'absent',
    'absent',
  ]);
});

test('the record of another person is ignored', () => {
  const records = [buildAttendance(buildUser({ id: 'other' }), MONDAY)];

  expect(listWeek({ records })[0]?.status).toBe('absent');
});

test.each([
  ['08:59', [false]],
  ['09:00', [false, true]],
  ['17:00', [false, false]],
])(
  'at %s on Tuesday, the listed days are in progress: %j',
  (time, expected) => {
    const days = listWeek({ now: parseTime(time, TUESDAY) });

    expect(days.map(day => day.isInProgress)).toEqual(expected);
  },
);

test("a night team's shift is still in progress on the next morning", () => {
  const night = { workDays: [1], workStart: '22:00', workEnd: '06:00' };

  const days = listWeek({
    user: buildUser({ teamId: 'night', teamName: 'Night' }),
    revisions: [{ ...revision, teamHours: { night } }],
    now: parseTime('05:00', TUESDAY),
  });

  expect(days).toMatchObject([{ date: MONDAY, isInProgress: true }]);
});

test("today is the date in the organisation's time zone", () => {
  const organisation = buildOrganisation({ timeZone: 'Pacific/Auckland' });

  expect(listDaysOfMonth({ organisation, now: parseTime('21:00') })).toEqual([
    3, 4,
  ]);
});

test('a change of work days leaves earlier dates as they were', () => {
  const change = { ...revision, workDays: [6], effectiveDate: '2025-03-05' };

  expect(listDaysOfMonth({ revisions: [revision, change] })).toEqual([3, 4, 8]);
});

test('only days of membership are listed, each with the team of that day', () => {
  const membershipPeriods = [
    { startDate: TUESDAY, endDate: TUESDAY, teamId: 'a', teamName: 'North' },
    { startDate: '2025-03-07', endDate: null, teamId: 'b', teamName: 'South' },
  ];

  expect(listWeek({ user: buildUser({ membershipPeriods }) })).toMatchObject([
    { date: TUESDAY, teamName: 'North' },
    { date: '2025-03-07', teamName: 'South' },
  ]);
});

test.each([
  ['joins during Monday’s shift', { joinedAt: parseTime('16:59') }, [3, 4]],
  ['joins after Monday’s shift', { joinedAt: parseTime('17:00') }, [4]],
  [
    'leaves before Tuesday’s shift',
    { leftAt: parseTime('08:59', TUESDAY) },
    [3],
  ],
  [
    'leaves during Tuesday’s shift',
    { leftAt: parseTime('09:01', TUESDAY) },
    [3, 4],
  ],
])('the absences of someone who %s', (_, instants, expectedDays) => {
  const period = { startDate: MONDAY, endDate: TUESDAY, ...instants };
  const membershipPeriods = [{ ...period, teamId: null, teamName: null }];

  expect(listDaysOfMonth({ user: buildUser({ membershipPeriods }) })).toEqual(
    expectedDays,
  );
});

test('a rest day with recorded time is listed', () => {
  const records = [buildAttendance(user, '2025-03-08')];

  expect(listDaysOfMonth({ records })).toContain(8);
});

test('holidays and leave are apart from absences', () => {
  const leavePeriods = [
    { id: 'leave1', startDate: MONDAY, endDate: TUESDAY, note: 'Wedding' },
  ];

  const days = listWeek({
    organisation: holidayOrganisation,
    user: buildUser({ leavePeriods }),
  });

  expect(days.slice(0, 3)).toMatchObject([
    { status: 'holiday', note: 'Founders Day' },
    { status: 'leave', note: 'Wedding' },
    { status: 'absent', note: null },
  ]);
});

test('a holiday that is added later keeps the time recorded on it', () => {
  const [day] = listWeek({
    organisation: holidayOrganisation,
    records: [buildAttendance(user, MONDAY)],
  });

  expect(day).toMatchObject({ status: 'holiday', workedMs: 8 * HOUR_MS });
});

test('a corrected day has its measured values beside the corrected ones', () => {
  const correction = { clockIn: null, clockOut: null, distanceKm: 25 };

  const [day] = listWeek({
    records: [buildAttendance(user, MONDAY, { correction })],
  });

  expect(day).toMatchObject({ distanceKm: 25, measured: { distanceKm: 10 } });
});

test('a day in an approved period is marked, also without a record', () => {
  const approvedPeriods = [buildApprovedPeriod()];

  const days = listWeek({
    organisation: buildOrganisation({ approvedPeriods }),
  });

  expect(days.filter(day => day.isApproved)).toMatchObject([{ date: MONDAY }]);
});

test('totals do not count a shift in progress as an absence', () => {
  const days = listWeek({
    records: [buildAttendance(user, MONDAY)],
    now: parseTime('10:00', '2025-03-05'),
  });

  expect(sumAttendanceDays(days)).toEqual({
    dayCounts: { present: 1, partial: 0, absent: 1, holiday: 0, leave: 0 },
    workedMs: 8 * HOUR_MS,
    distanceKm: 10,
  });
});
