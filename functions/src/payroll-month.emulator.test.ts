// March 2025 at a company in London. Maya and Tom work 09:00 to 17:00 from Monday
// to Friday. Nadia's team works 22:00 to 06:00 from Tuesday to Saturday.
import {
  closeConnections,
  signInClient,
} from '../../dev/emulators/emulator-clients';
import { toLocationPoint } from '../../dev/fixtures/ingestion-fixture';
import {
  buildTimeEntry,
  createPayrollFixture,
  parseCsvFile,
  type PayrollFixture,
} from '../../dev/fixtures/payroll-fixture';
import { buildPoint } from '../../dev/fixtures/point-builders';
import { waitUntil } from '../../dev/fixtures/wait-until';
import type { ReportType } from '../../domain/reports/report';
import type { User } from '../../domain/schemas/user';
import { MINUTE_MS } from '../../domain/time/durations';
import { callFunction } from '../../src/services/firebase/call-function';
import type { FirebaseClient } from '../../src/services/firebase/firebase-client';
import { getPointCollection } from './ingestion/location-collections';
import { getCollection } from './platform/collections';

const MARCH = { startDate: '2025-03-01', endDate: '2025-03-31' };
const DAY_SHIFTS = [
  3, 4, 5, 6, 7, 10, 11, 12, 13, 14, 17, 18, 19, 20, 21, 24, 25, 26, 27, 28, 31,
];
const NIGHT_SHIFTS = [
  1, 4, 5, 6, 7, 8, 11, 12, 13, 14, 15, 18, 19, 20, 21, 22, 25, 26, 27, 28, 29,
];
const HOLIDAY = 19;
const FLAT_BATTERY_DAY = 5;
const BREAK_DAY = 6;
const LEAVE_DAYS = [10, 11];
const OFFLINE_DAY = 28;
const DST_NIGHT = 29;

/** A point every 15 minutes: the 32nd of a shift comes after 7.75 hours and 15.5 km. */
const POINTS_PER_SHIFT = 32;
const METRES_PER_POINT = 500;

let fixture: PayrollFixture;
let adminClient: FirebaseClient;
let maya: User;
let tom: User;
let nadia: User;

function toDate(day: number): string {
  return `2025-03-${String(day).padStart(2, '0')}`;
}

/** London is on UTC until clocks go forward on the 30th. */
function parseLocalTime(day: number, time: string): number {
  return Date.parse(`${toDate(day)}T${time}${day > 30 ? '+01:00' : 'Z'}`);
}

/** Stores the points and the DeviceStatus as a phone does, and waits for the trigger. */
async function uploadShift(
  user: User,
  day: number,
  pointCount = POINTS_PER_SHIFT,
) {
  const { firestore } = fixture.server;
  const workDate = toDate(day);
  const start = parseLocalTime(day, user === nadia ? '22:00' : '09:00');
  const batch = firestore.batch();
  for (let index = 0; index < pointCount; index += 1) {
    const point = buildPoint(
      start + index * 15 * MINUTE_MS,
      index * METRES_PER_POINT,
    );
    const fields = { id: `${day}_${index}`, workDate, consentId: 'consent1' };
    batch.set(
      getPointCollection(firestore, user.id).doc(fields.id),
      toLocationPoint(point, user, fields),
    );
  }
  batch.set(getCollection(firestore, 'DeviceStatus').doc(user.id), {
    orgId: user.orgId,
    userId: user.id,
    deviceId: 'phone1',
    state: 'paused',
    position: null,
    consentId: null,
    battery: 80,
    sessionStartedAt: start,
    workDate,
    sentAt: Date.now(),
    updatedAt: Date.now(),
  });
  await batch.commit();
  await waitForRecord(user, day, {});
}

function waitForRecord(user: User, day: number, expected: object) {
  const reference = getCollection(fixture.server.firestore, 'Attendance').doc(
    `${user.id}_${toDate(day)}`,
  );
  return waitUntil(async () =>
    expect((await reference.get()).data()).toMatchObject(expected),
  );
}

async function uploadMonth(
  user: User,
  days: number[],
  pointCounts: Record<number, number> = {},
) {
  for (const day of days.filter(other => other !== HOLIDAY)) {
    await uploadShift(user, day, pointCounts[day]);
  }
}

async function exportRows(type: ReportType) {
  const request = { type, ...MARCH, teamId: null, userId: null };
  return parseCsvFile(await callFunction(adminClient, 'exportReport', request));
}

/** The company pays 0.45 a mile. */
function getExpectedRow(
  user: User,
  dayCounts: number[],
  hours: number,
  distanceKm: number,
) {
  const [daysWorked, daysAbsent, daysLeave] = dayCounts.map(String);
  const miles = distanceKm / 1.609344;
  return {
    employee: user.name,
    email: user.email,
    team: user.teamName ?? '',
    daysWorked,
    daysAbsent,
    daysLeave,
    daysHoliday: '1',
    hours: hours.toFixed(2),
    distanceMi: miles.toFixed(2),
    mileagePay: (miles * 0.45).toFixed(2),
    currency: 'GBP',
  };
}

async function createCompany() {
  const night = {
    workDays: [2, 3, 4, 5, 6],
    workStart: '22:00',
    workEnd: '06:00',
  };
  fixture = await createPayrollFixture({
    organisation: { timeZone: 'Europe/London' },
    settings: { teamHours: { night }, distanceUnit: 'mi', mileageRate: 0.45 },
  });
  maya = fixture.employee;
  tom = await fixture.addMember({ name: 'Tom Reed' });
  nadia = await fixture.addMember({
    name: 'Nadia Haddad',
    teamId: 'night',
    teamName: 'Night',
  });
  adminClient = await signInClient(fixture.admin);
  await callFunction(adminClient, 'addHoliday', {
    date: toDate(HOLIDAY),
    name: 'Founders Day',
  });
  await callFunction(adminClient, 'addLeave', {
    userId: tom.id,
    startDate: toDate(10),
    endDate: toDate(11),
    note: 'Wedding',
  });
}

async function workMonth() {
  const tomsDays = DAY_SHIFTS.filter(
    day => ![...LEAVE_DAYS, OFFLINE_DAY].includes(day),
  );
  await Promise.all([
    uploadMonth(maya, DAY_SHIFTS, { [FLAT_BATTERY_DAY]: 9 }),
    uploadMonth(tom, tomsDays),
    uploadMonth(nadia, NIGHT_SHIFTS, { [DST_NIGHT]: 28 }),
  ]);
  await fixture.storeTimeEntry(
    buildTimeEntry(maya, {
      kind: 'break',
      workDate: toDate(BREAK_DAY),
      startedAt: parseLocalTime(BREAK_DAY, '12:00'),
      endedAt: parseLocalTime(BREAK_DAY, '12:30'),
    }),
  );
  await waitForRecord(maya, BREAK_DAY, { inputs: { breaks: [{}] } });
}

async function correctFlatBatteryDay() {
  await callFunction(await signInClient(maya), 'requestCorrection', {
    date: toDate(FLAT_BATTERY_DAY),
    clockIn: null,
    clockOut: '17:00',
    distanceKm: 20,
    reason: 'My battery went flat at 11:00',
  });
  const [correction] = await fixture.readDocuments('Correction');
  await callFunction(adminClient, 'decideCorrection', {
    correctionId: correction?.id ?? '',
    decision: 'approved',
    note: '',
  });
}

afterAll(closeConnections);

test('a month with a flat battery, a holiday, a night team and a late upload exports the right totals', async () => {
  await createCompany();
  await workMonth();
  await correctFlatBatteryDay();
  await callFunction(adminClient, 'approvePeriod', MARCH);
  await uploadShift(tom, OFFLINE_DAY);
  await waitForRecord(tom, OFFLINE_DAY, { flags: ['changedAfterApproval'] });

  // 19 ordinary days, the corrected day of 8 hours and 20 km, and a half-hour break.
  const mayasRow = getExpectedRow(
    maya,
    [20, 0, 0],
    19 * 7.75 + 8 - 0.5,
    19 * 15.5 + 20,
  );
  // 19 ordinary nights, and one that is an hour shorter.
  const nadiasRow = getExpectedRow(
    nadia,
    [20, 0, 0],
    19 * 7.75 + 6.75,
    19 * 15.5 + 13.5,
  );
  expect(await exportRows('timesheet')).toEqual([
    mayasRow,
    nadiasRow,
    getExpectedRow(tom, [17, 1, 2], 17 * 7.75, 17 * 15.5),
  ]);

  const attendanceRows = await exportRows('attendance');
  const presentRows = attendanceRows.filter(row => row.status === 'present');
  expect([attendanceRows.length, presentRows.length]).toEqual([
    3 * 20,
    20 + 20 + 17,
  ]);

  const [period] = (await fixture.readOrganisation()).approvedPeriods;
  await callFunction(adminClient, 'reopenPeriod', {
    periodId: period?.id ?? '',
    reason: "Tom's phone was offline",
  });
  expect(await exportRows('timesheet')).toEqual([
    mayasRow,
    nadiasRow,
    getExpectedRow(tom, [18, 0, 2], 18 * 7.75, 18 * 15.5),
  ]);
}, 300_000);
