import { httpsCallable } from 'firebase/functions';
import {
  closeConnections,
  signInClient,
} from '../../dev/emulators/emulator-clients';
import {
  buildApprovedPeriod,
  buildAttendance,
} from '../../dev/fixtures/attendance-builders';
import {
  createPayrollFixture,
  WORK_WEEK,
} from '../../dev/fixtures/payroll-fixture';
import { MONDAY } from '../../dev/fixtures/point-builders';
import { toFailure } from '../../src/services/firebase/failures';
import type { FirebaseClient } from '../../src/services/firebase/firebase-client';

const REPORT = { type: 'attendance', ...WORK_WEEK, teamId: null, userId: null };
const CORRECTION = {
  date: MONDAY,
  clockIn: '09:00',
  clockOut: '17:00',
  distanceKm: null,
  reason: 'Flat battery',
};

let adminClient: FirebaseClient;
/** Ids of documents in another organisation. */
let foreignIds: Record<string, string>;

beforeAll(async () => {
  const period = buildApprovedPeriod();
  const [fixture, other] = await Promise.all([
    createPayrollFixture(),
    createPayrollFixture({ organisation: { approvedPeriods: [period] } }),
  ]);
  await other.storeAttendance([buildAttendance(other.employee, MONDAY)]);
  const team = await other.addTeam('North');
  foreignIds = {
    userId: other.employee.id,
    teamId: team.id,
    periodId: period.id,
  };
  adminClient = await signInClient(fixture.admin);
});

afterAll(closeConnections);

function getFailure(name: string, request: object) {
  return httpsCallable(
    adminClient.functions,
    name,
  )(request).then(() => null, toFailure);
}

test.each([
  ['buildReport', 'userId', 'memberNotFound', REPORT],
  ['exportReport', 'teamId', 'teamNotFound', REPORT],
  ['editAttendance', 'userId', 'memberNotFound', CORRECTION],
  ['markDayReviewed', 'userId', 'attendanceNotFound', { date: MONDAY }],
  ['reopenPeriod', 'periodId', 'periodNotFound', { reason: 'Mistake' }],
  ['addLeave', 'userId', 'memberNotFound', { ...WORK_WEEK, note: '' }],
  ['removeLeave', 'userId', 'memberNotFound', { leaveId: 'leave1' }],
])(
  "%s with another organisation's %s fails with %s",
  async (name, field, reason, request) => {
    expect(
      await getFailure(name, {
        ...request,
        [field]: foreignIds[field],
      }),
    ).toEqual({ reason });
  },
);

test.each([
  ['buildReport', 'type', 'invalidInput', { ...REPORT, type: 'pay' }],
  [
    'buildReport',
    'endDate',
    'rangeReversed',
    { ...REPORT, endDate: '2025-03-02' },
  ],
  [
    'exportReport',
    'endDate',
    'rangeTooLong',
    { ...REPORT, endDate: '2026-03-04' },
  ],
  [
    'requestCorrection',
    'clockIn',
    'timeInvalid',
    { ...CORRECTION, clockIn: '24:00' },
  ],
  [
    'requestCorrection',
    'distanceKm',
    'distanceOutOfRange',
    { ...CORRECTION, distanceKm: -1 },
  ],
  [
    'requestCorrection',
    'reason',
    'reasonRequired',
    { ...CORRECTION, reason: ' ' },
  ],
  [
    'requestCorrection',
    'reason',
    'noteTooLong',
    { ...CORRECTION, reason: 'x'.repeat(501) },
  ],
  ['decideCorrection', 'correctionId', 'invalidInput', { correctionId: 'a/b' }],
  ['approvePeriod', 'startDate', 'dateInvalid', {}],
  ['addHoliday', 'date', 'dateInvalid', { date: '2025-02-30', name: 'None' }],
  ['removeHoliday', 'date', 'dateInvalid', { date: 20250303 }],
])('%s with a bad %s fails with %s', async (name, field, reason, request) => {
  expect(await getFailure(name, request)).toEqual({
    reason,
    field,
  });
});
