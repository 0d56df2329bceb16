import { buildApprovedPeriod } from '../../../dev/fixtures/attendance-builders';
import { buildOrganisation } from '../../../dev/fixtures/document-builders';
import { MONDAY, parseTime } from '../../../dev/fixtures/point-builders';
import { getEffectiveDate } from './effective-date';

const TUESDAY = '2025-03-04';
const DAY = { workDays: [1], workStart: '09:00', workEnd: '17:00' };
const EARLY = { ...DAY, workStart: '05:00' };
const LATE = { ...DAY, workEnd: '20:00' };
const REST = { ...DAY, workDays: [2] };

test.each([
  ['during the shift', '16:59', DAY, EARLY, MONDAY],
  ['after the shift', '17:00', DAY, EARLY, TUESDAY],
  ['that leaves time to work', '18:00', DAY, LATE, MONDAY],
  ['that adds the date before its shift', '08:00', REST, DAY, MONDAY],
  ['that adds the date after its shift', '18:00', REST, DAY, TUESDAY],
  ['that removes the date before its shift', '08:00', DAY, REST, MONDAY],
  ['that removes the date after its shift', '18:00', DAY, REST, TUESDAY],
  ['on a date without a shift', '18:00', REST, REST, MONDAY],
])(
  'the effective date of a change %s',
  (_, time, hours, nextHours, expectedDate) => {
    expect(
      getEffectiveDate(parseTime(time), buildOrganisation(), hours, nextHours),
    ).toBe(expectedDate);
  },
);

test('a change never applies to an approved date', () => {
  const approvedPeriods = [buildApprovedPeriod()];
  const organisation = buildOrganisation({ approvedPeriods });

  expect(getEffectiveDate(parseTime('08:00'), organisation, REST, DAY)).toBe(
    TUESDAY,
  );
});
