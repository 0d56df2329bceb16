import { closeConnections } from '../../../dev/emulators/emulator-clients';
import { buildApprovedPeriod } from '../../../dev/fixtures/attendance-builders';
import {
  createPayrollFixture,
  type PayrollFixture,
} from '../../../dev/fixtures/payroll-fixture';
import {
  buildPoint,
  MONDAY,
  parseTime,
} from '../../../dev/fixtures/point-builders';
import type { CallableRequest } from '../../../domain/api/requests';
import {
  decideCorrection,
  editAttendance,
  requestCorrection,
} from './corrections';

afterAll(closeConnections);

const REQUEST: CallableRequest<'requestCorrection'> = {
  date: MONDAY,
  clockIn: null,
  clockOut: '17:00',
  distanceKm: null,
  reason: 'Flat battery',
};

/** Monday is tracked from 09:00 to 11:00. */
async function createShortDayFixture(): Promise<PayrollFixture> {
  const fixture = await createPayrollFixture();
  await fixture.upload([buildPoint('09:00', 0), buildPoint('11:00', 0)]);
  return fixture;
}

async function createRequestFixture() {
  const fixture = await createShortDayFixture();
  await requestCorrection(fixture.server, fixture.employee, REQUEST);
  const [correction] = await fixture.readDocuments('Correction');
  const decide = (decision: 'approved' | 'declined', admin = fixture.admin) =>
    decideCorrection(fixture.server, admin, {
      correctionId: correction?.id ?? '',
      decision,
      note: 'Checked',
    });
  return { ...fixture, decide };
}

function editDay(
  { server, admin, employee }: PayrollFixture,
  overrides: Partial<typeof REQUEST> = {},
) {
  return editAttendance(server, admin, {
    ...REQUEST,
    userId: employee.id,
    ...overrides,
  });
}

test('a request changes no figure', async () => {
  const { readAttendance } = await createRequestFixture();

  expect((await readAttendance())?.clockOut).toBe(parseTime('11:00'));
});

test('an approved request corrects the day and takes it off the review queue', async () => {
  const { decide, readAttendance } = await createRequestFixture();

  await decide('approved');

  expect(await readAttendance()).toMatchObject({
    clockOut: parseTime('17:00'),
    status: 'present',
    flags: ['longSilence'],
    needsReview: false,
  });
});

test('an approval records who changed what and why', async () => {
  const { decide, readDocuments, admin, employee } =
    await createRequestFixture();

  await decide('approved');

  expect(await readDocuments('Correction')).toMatchObject([
    {
      status: 'approved',
      previousValues: { clockOut: parseTime('11:00') },
      values: { clockOut: parseTime('17:00') },
      reason: 'Flat battery',
      requestedBy: { id: employee.id },
      decidedBy: { id: admin.id, name: admin.name },
      decisionNote: 'Checked',
    },
  ]);
});

test('a declined request leaves the day as measured', async () => {
  const { decide, readAttendance, readDocuments } =
    await createRequestFixture();

  await decide('declined');

  expect(await readDocuments('Correction')).toMatchObject([
    { status: 'declined' },
  ]);
  expect((await readAttendance())?.status).toBe('partial');
});

test('a request is decided once', async () => {
  const { decide } = await createRequestFixture();
  await decide('declined');

  await expect(decide('approved')).rejects.toMatchObject({
    reason: 'correctionAlreadyDecided',
  });
});

test("another organisation's admin cannot decide a request", async () => {
  const { decide } = await createRequestFixture();
  const other = await createPayrollFixture();

  await expect(decide('approved', other.admin)).rejects.toMatchObject({
    reason: 'correctionNotFound',
  });
});

test('of two concurrent requests for one day, one is stored', async () => {
  const { server, employee, readDocuments } = await createShortDayFixture();

  await Promise.allSettled([
    requestCorrection(server, employee, REQUEST),
    requestCorrection(server, employee, REQUEST),
  ]);

  expect(await readDocuments('Correction')).toHaveLength(1);
});

test('a later upload does not undo an edit', async () => {
  const fixture = await createShortDayFixture();
  await editDay(fixture);

  await fixture.upload([buildPoint('11:30', 0)]);

  expect(await fixture.readAttendance()).toMatchObject({
    clockOut: parseTime('17:00'),
    inputs: { tracked: { clockOut: parseTime('11:30') } },
  });
});

test('a second edit keeps the figures of the first that it does not name', async () => {
  const fixture = await createShortDayFixture();
  await editDay(fixture);

  await editDay(fixture, { clockOut: null, distanceKm: 12.5 });

  expect(await fixture.readAttendance()).toMatchObject({
    clockOut: parseTime('17:00'),
    distanceKm: 12.5,
  });
});

test('an absent night shift can be entered across midnight', async () => {
  const fixture = await createPayrollFixture({
    settings: { workStart: '22:00', workEnd: '06:00' },
  });

  await editDay(fixture, { clockIn: '22:00', clockOut: '06:00' });

  expect(await fixture.readAttendance()).toMatchObject({
    clockOut: parseTime('06:00', '2025-03-04'),
    status: 'present',
  });
});

test.each([
  ['notAWorkDay', '2025-03-02'],
  ['periodLocked', MONDAY],
  ['correctionInFuture', '2025-03-10'],
])('an edit fails with %s on %s and stores nothing', async (reason, date) => {
  const fixture = await createPayrollFixture({
    organisation: { approvedPeriods: [buildApprovedPeriod()] },
  });

  await expect(
    editDay(fixture, { date, clockIn: '09:00' }),
  ).rejects.toMatchObject({ reason });
  expect(await fixture.readDocuments('Correction')).toEqual([]);
});
