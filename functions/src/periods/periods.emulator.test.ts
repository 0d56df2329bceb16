import { closeConnections } from '../../../dev/emulators/emulator-clients';
import {
  buildInterval,
  buildTrackedDay,
} from '../../../dev/fixtures/attendance-builders';
import {
  createPayrollFixture,
  FRIDAY,
  WORK_WEEK,
  type PayrollFixture,
} from '../../../dev/fixtures/payroll-fixture';
import {
  buildPoint,
  MONDAY,
  parseTime,
} from '../../../dev/fixtures/point-builders';
import { applyTrackedDay } from '../attendance/attendance-record';
import { requestCorrection } from '../corrections/corrections';
import { approvePeriod } from './approve-period';
import { reopenPeriod } from './reopen-period';

afterAll(closeConnections);

function approveWeek({ server, admin }: PayrollFixture): Promise<void> {
  return approvePeriod(server, admin, WORK_WEEK);
}

async function reopenWeek(fixture: PayrollFixture): Promise<void> {
  const [period] = (await fixture.readOrganisation()).approvedPeriods;
  await reopenPeriod(fixture.server, fixture.admin, {
    periodId: period?.id ?? '',
    reason: 'Late upload',
  });
}

test('an approval keeps the mileage settings of that moment', async () => {
  const mileage = { mileageRate: 0.45, distanceUnit: 'mi' as const };
  const fixture = await createPayrollFixture({ settings: mileage });

  await approveWeek(fixture);

  expect((await fixture.readOrganisation()).approvedPeriods).toMatchObject([
    { ...WORK_WEEK, ...mileage, approvedBy: { id: fixture.admin.id } },
  ]);
});

test('a period that overlaps an approved one is refused', async () => {
  const fixture = await createPayrollFixture();
  await approveWeek(fixture);

  await expect(
    approvePeriod(fixture.server, fixture.admin, {
      startDate: '2025-03-01',
      endDate: MONDAY,
    }),
  ).rejects.toMatchObject({ reason: 'periodOverlaps' });
});

test("a period is refused until a night team's last shift has ended", async () => {
  const night = { workDays: [5], workStart: '22:00', workEnd: '06:00' };
  const fixture = await createPayrollFixture({
    settings: { teamHours: { night } },
  });
  fixture.clock.now = parseTime('05:59', '2025-03-08');

  await expect(approveWeek(fixture)).rejects.toMatchObject({
    reason: 'periodUnfinished',
  });
  fixture.clock.now = parseTime('06:00', '2025-03-08');
  await expect(approveWeek(fixture)).resolves.toBeUndefined();
});

test('a period with a future rest day is refused', async () => {
  const { server, admin } = await createPayrollFixture();

  await expect(
    approvePeriod(server, admin, { startDate: MONDAY, endDate: '2025-03-09' }),
  ).rejects.toMatchObject({ reason: 'periodUnfinished' });
});

test('a period with an unanswered request is refused', async () => {
  const fixture = await createPayrollFixture();
  await requestCorrection(fixture.server, fixture.employee, {
    date: FRIDAY,
    clockIn: '09:00',
    clockOut: '17:00',
    distanceKm: null,
    reason: 'Phone at home',
  });

  await expect(approveWeek(fixture)).rejects.toMatchObject({
    reason: 'periodHasRequests',
  });
});

test('no figure changes once an approval has returned, whatever uploads are in flight', async () => {
  const fixture = await createPayrollFixture();
  await fixture.upload([buildPoint('09:00', 0)]);
  const uploads = (async () => {
    for (const time of ['10:00', '11:00', '12:00', '13:00']) {
      await fixture.upload([buildPoint(time, 0)]);
    }
  })();

  await fixture.runTrigger();
  await approveWeek(fixture);
  const approvedRecord = await fixture.readAttendance();
  await uploads;

  expect((await fixture.readAttendance())?.inputs).toEqual(
    approvedRecord?.inputs,
  );
});

test('reopening applies the points that arrived after the approval', async () => {
  const fixture = await createPayrollFixture();
  await approveWeek(fixture);
  await fixture.upload([buildPoint('09:00', 0), buildPoint('09:10', 0)]);

  await reopenWeek(fixture);

  expect(await fixture.readAttendance()).toMatchObject({
    status: 'partial',
    flags: [],
    deferredInputs: null,
  });
});

test('reopening applies more deferred days than one transaction holds', async () => {
  const fixture = await createPayrollFixture();
  await approveWeek(fixture);
  const organisation = await fixture.readOrganisation();
  const shift = buildInterval('09:00', '17:00');
  const day = {
    organisation,
    date: MONDAY,
    shift,
    tracked: buildTrackedDay(shift),
  };
  await fixture.storeAttendance(
    Array.from({ length: 501 }, (_, index) =>
      applyTrackedDay(undefined, {
        ...day,
        user: { ...fixture.employee, id: `${organisation.id}${index}` },
      }),
    ),
  );

  await reopenWeek(fixture);

  const records = await fixture.readDocuments('Attendance');
  expect(records.filter(record => record.status === 'present')).toHaveLength(
    501,
  );
});

test('approving and reopening are both recorded', async () => {
  const fixture = await createPayrollFixture();
  await approveWeek(fixture);

  await reopenWeek(fixture);

  const events = await fixture.readDocuments('PeriodEvent');
  const actor = { id: fixture.admin.id };
  expect(events.sort((a, b) => a.type.localeCompare(b.type))).toMatchObject([
    { type: 'approved', ...WORK_WEEK, actor },
    { type: 'reopened', ...WORK_WEEK, actor, reason: 'Late upload' },
  ]);
});
