import fc from 'fast-check';
import {
  buildApprovedPeriod,
  buildAttendance,
} from '../../dev/fixtures/attendance-builders';
import {
  ALL_HOURS,
  buildOrganisation,
  buildSettings,
  buildUser,
} from '../../dev/fixtures/document-builders';
import { MONDAY } from '../../dev/fixtures/point-builders';
import { listAttendanceDays } from '../attendance/list-attendance-days';
import { DomainError } from '../errors';
import type { ApprovedPeriod } from '../schemas/organisation';
import type { MileageSettings } from '../schemas/settings';
import { addDays } from '../time/calendar-date';
import { buildTimesheet } from './timesheet';

/** The timesheet of one person who drove `distancesKm` on consecutive days from Monday. */
function buildDriverTimesheet(
  distancesKm: number[],
  mileage: Partial<MileageSettings>,
  approvedPeriods: ApprovedPeriod[] = [],
) {
  const user = buildUser();
  const organisation = buildOrganisation({ approvedPeriods });
  const settings = buildSettings({ ...ALL_HOURS, ...mileage });
  const days = listAttendanceDays({
    organisation,
    user,
    revisions: [{ ...settings, effectiveDate: MONDAY }],
    records: distancesKm.map((distanceKm, index) => ({
      ...buildAttendance(user, addDays(MONDAY, index)),
      distanceKm,
    })),
    range: { startDate: MONDAY, endDate: addDays(MONDAY, distancesKm.length) },
    now: Date.parse('2030-01-01'),
  });
  return buildTimesheet([{ user, days }], organisation, settings);
}

test('half a cent rounds up', () => {
  const { rows } = buildDriverTimesheet([2.01], { mileageRate: 0.5 });

  expect(rows[0]?.mileagePay).toBe(1.01);
});

test('a rate per mile applies to the distance in miles', () => {
  const { rows } = buildDriverTimesheet([160.9344], {
    distanceUnit: 'mi',
    mileageRate: 0.45,
  });

  expect(rows[0]?.mileagePay).toBe(45);
});

test('an approved day keeps the rate and unit of its approval', () => {
  const { rows } = buildDriverTimesheet(
    [100, 16.09344],
    { distanceUnit: 'mi', mileageRate: 1 },
    [buildApprovedPeriod({ distanceUnit: 'km', mileageRate: 0.3 })],
  );

  expect(rows[0]?.mileagePay).toBe(40);
});

describe('after a change of currency', () => {
  const mileage = { mileageRate: 1, currency: 'EUR' };
  const periods = [buildApprovedPeriod({ mileageRate: 1, currency: 'GBP' })];

  test('an approved period keeps its currency', () => {
    expect(buildDriverTimesheet([10], mileage, periods).currency).toBe('GBP');
  });

  test('pay in two currencies is refused', () => {
    expect(() => buildDriverTimesheet([10, 10], mileage, periods)).toThrow(
      new DomainError('reportMixesCurrencies'),
    );
  });
});

test('mileage pay equals integer arithmetic on metres and cents', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(400_000), { maxLength: 60, size: 'max' }),
      fc.nat(200),
      (distancesM, rateCents) => {
        const totalM = distancesM.reduce((total, value) => total + value, 0);
        const expectedCents = Math.floor((totalM * rateCents + 500) / 1000);

        const { rows } = buildDriverTimesheet(
          distancesM.map(distanceM => distanceM / 1000),
          { mileageRate: rateCents / 100 },
        );

        expect(rows[0]?.mileagePay).toBe(expectedCents / 100);
      },
    ),
    { seed: 8 },
  );
});
