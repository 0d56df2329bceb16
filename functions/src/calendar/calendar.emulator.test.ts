import { closeConnections } from '../../../dev/emulators/emulator-clients';
import { buildApprovedPeriod } from '../../../dev/fixtures/attendance-builders';
import {
  createPayrollFixture,
  FRIDAY,
  WORK_WEEK,
  type PayrollFixture,
} from '../../../dev/fixtures/payroll-fixture';
import { MONDAY } from '../../../dev/fixtures/point-builders';
import { LIMITS } from '../../../domain/limits';
import { addDays } from '../../../domain/time/calendar-date';
import { readMember } from '../platform/organisation-data';
import { addHoliday, removeHoliday } from './holidays';
import { addLeave, removeLeave } from './leave';

afterAll(closeConnections);

const HOLIDAY = { date: MONDAY, name: 'Founders Day' };
const LEAVE = { id: 'leave1', ...WORK_WEEK, note: 'Wedding' };
const approvedPeriods = [buildApprovedPeriod()];

function listPastDates(dateCount: number): string[] {
  return Array.from({ length: dateCount }, (_, index) =>
    addDays('2020-01-01', index),
  );
}

async function readLeavePeriods({ server, employee }: PayrollFixture) {
  const scope = { firestore: server.firestore, orgId: employee.orgId };
  return (await readMember(scope, employee.id)).leavePeriods;
}

describe('holidays', () => {
  test('are stored in date order', async () => {
    const { server, admin, readOrganisation } = await createPayrollFixture();

    await addHoliday(server, admin, { ...HOLIDAY, date: FRIDAY });
    await addHoliday(server, admin, HOLIDAY);

    expect((await readOrganisation()).holidays).toMatchObject([
      HOLIDAY,
      { date: FRIDAY },
    ]);
  });

  test('can be removed', async () => {
    const { server, admin, readOrganisation } = await createPayrollFixture({
      organisation: { holidays: [HOLIDAY] },
    });

    await removeHoliday(server, admin, HOLIDAY);

    expect((await readOrganisation()).holidays).toEqual([]);
  });

  const fullHolidays = listPastDates(LIMITS.holidaysPerOrganisation).map(
    date => ({ ...HOLIDAY, date }),
  );

  test.each([
    ['holidayExists', { holidays: [HOLIDAY] }],
    ['holidayLimitReached', { holidays: fullHolidays }],
    ['periodLocked', { approvedPeriods }],
  ])('adding one fails with %s', async (reason, organisation) => {
    const { server, admin } = await createPayrollFixture({ organisation });

    await expect(addHoliday(server, admin, HOLIDAY)).rejects.toMatchObject({
      reason,
    });
  });

  test('cannot be removed from an approved period', async () => {
    const { server, admin } = await createPayrollFixture({
      organisation: { holidays: [HOLIDAY], approvedPeriods },
    });

    await expect(removeHoliday(server, admin, HOLIDAY)).rejects.toMatchObject({
      reason: 'periodLocked',
    });
  });
});

describe('leave', () => {
  const employeeOnLeave = { leavePeriods: [LEAVE] };
  const addWeek = ({ server, admin, employee }: PayrollFixture) =>
    addLeave(server, admin, { ...LEAVE, userId: employee.id });
  const removeWeek = ({ server, admin, employee }: PayrollFixture) =>
    removeLeave(server, admin, { userId: employee.id, leaveId: LEAVE.id });

  test('is stored on the person', async () => {
    const fixture = await createPayrollFixture();

    await addWeek(fixture);

    expect(await readLeavePeriods(fixture)).toEqual([
      { ...LEAVE, id: expect.any(String) },
    ]);
  });

  test('can be removed', async () => {
    const fixture = await createPayrollFixture({ employee: employeeOnLeave });

    await removeWeek(fixture);

    expect(await readLeavePeriods(fixture)).toEqual([]);
  });

  const fullLeave = listPastDates(LIMITS.leavePeriodsPerMember).map(date => ({
    ...LEAVE,
    startDate: date,
    endDate: date,
  }));

  test.each([
    ['leaveOverlaps', { employee: employeeOnLeave }],
    ['leaveLimitReached', { employee: { leavePeriods: fullLeave } }],
    ['periodLocked', { organisation: { approvedPeriods } }],
  ])('adding it fails with %s', async (reason, options) => {
    const fixture = await createPayrollFixture(options);

    await expect(addWeek(fixture)).rejects.toMatchObject({ reason });
  });

  test('cannot be removed while one of its days is approved', async () => {
    const fixture = await createPayrollFixture({
      employee: employeeOnLeave,
      organisation: { approvedPeriods },
    });

    await expect(removeWeek(fixture)).rejects.toMatchObject({
      reason: 'periodLocked',
    });
  });
});
