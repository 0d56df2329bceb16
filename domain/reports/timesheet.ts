import { findApprovedPeriod } from '../attendance/approved-periods';
import { sumAttendanceDays } from '../attendance/attendance-totals';
import { convertFromKm } from '../distance-unit';
import { DomainError } from '../errors';
import type { Organisation } from '../schemas/organisation';
import type { MileageSettings } from '../schemas/settings';
import type { EmployeeDays } from './employee-days';
import type { TimesheetRow } from './report';
import { roundToHundredths } from './rounding';

type MileageLookup = (date: string) => MileageSettings;

/**
 * An approved date is paid at the rate of its approval, and any other at the
 * rate in `settings`. `employees` are in name order.
 */
export function buildTimesheet(
  employees: readonly EmployeeDays[],
  organisation: Pick<Organisation, 'approvedPeriods'>,
  settings: MileageSettings,
): { rows: TimesheetRow[]; currency: string } {
  const getMileage: MileageLookup = date =>
    findApprovedPeriod(organisation, date) ?? settings;
  return {
    rows: employees
      .filter(({ days }) => days.length > 0)
      .map(employee => buildRow(employee, getMileage)),
    currency: findPaidCurrency(employees, getMileage) ?? settings.currency,
  };
}

function buildRow(
  { user, days }: EmployeeDays,
  getMileage: MileageLookup,
): TimesheetRow {
  const { dayCounts, workedMs, distanceKm } = sumAttendanceDays(days);
  const unroundedPay = days.reduce((total, day) => {
    const { distanceUnit, mileageRate } = getMileage(day.date);
    return total + convertFromKm(day.distanceKm, distanceUnit) * mileageRate;
  }, 0);
  return {
    userId: user.id,
    employee: user.name,
    email: user.email,
    team: days.at(-1)?.teamName ?? '',
    workedDayCount: dayCounts.present + dayCounts.partial,
    absentDayCount: dayCounts.absent,
    leaveDayCount: dayCounts.leave,
    holidayCount: dayCounts.holiday,
    workedMs,
    distanceKm,
    mileagePay: roundToHundredths(unroundedPay),
  };
}

/** Throws `reportMixesCurrencies` when pay in two currencies would be added up. */
function findPaidCurrency(
  employees: readonly EmployeeDays[],
  getMileage: MileageLookup,
): string | undefined {
  const [currency, otherCurrency] = new Set(
    employees
      .flatMap(({ days }) => days.filter(day => day.distanceKm > 0))
      .map(day => getMileage(day.date))
      .filter(mileage => mileage.mileageRate > 0)
      .map(mileage => mileage.currency),
  );
  if (otherCurrency !== undefined) {
    throw new DomainError('reportMixesCurrencies');
  }
  return currency;
}
