import {
  buildOrganisation,
  buildSettings,
  buildUser,
} from '../../dev/fixtures/document-builders';
import { findRevision, getScheduledDay } from './work-schedule';

const MONDAY = '2027-01-11';
const SUNDAY = '2027-01-10';
const NIGHT_HOURS = { workDays: [1], workStart: '22:00', workEnd: '06:00' };

function buildSchedule({ organisation, user, settings } = {}) {
  return {
    organisation: buildOrganisation(organisation),
    user: buildUser(user),
    settings: buildSettings(settings),
  };
}

test('a team’s hours replace the organisation’s', () => {
  const schedule = buildSchedule({
    user: { teamId: 'night' },
    settings: { teamHours: { night: NIGHT_HOURS } },
  });

  expect(getScheduledDay(schedule, MONDAY).hours).toEqual(NIGHT_HOURS);
});

test('a past date keeps the hours of the team of that date', () => {
  const schedule = buildSchedule({
    user: {
      membershipPeriods: [
        { startDate: '2027-01-01', endDate: MONDAY, teamId: null },
        { startDate: '2027-01-12', endDate: null, teamId: 'night' },
      ],
    },
    settings: { teamHours: { night: NIGHT_HOURS } },
  });

  expect(getScheduledDay(schedule, MONDAY).hours.workStart).toBe('09:00');
});

test('a holiday takes precedence over leave', () => {
  const schedule = buildSchedule({
    organisation: { holidays: [{ date: MONDAY, name: 'Founders’ Day' }] },
    user: { leavePeriods: [{ startDate: SUNDAY, endDate: MONDAY }] },
  });

  expect(getScheduledDay(schedule, MONDAY).kind).toBe('holiday');
});

test('a rest day within leave is not leave', () => {
  const schedule = buildSchedule({
    user: { leavePeriods: [{ startDate: SUNDAY, endDate: MONDAY }] },
  });

  expect(getScheduledDay(schedule, SUNDAY).kind).toBe('rest');
});

test('a date before a person joined has no schedule', () => {
  expect(getScheduledDay(buildSchedule(), '2019-12-31').kind).toBe('notMember');
});

test('a date uses the last revision effective on or before it', () => {
  const revisions = [
    { id: 'first', effectiveDate: SUNDAY },
    { id: 'second', effectiveDate: SUNDAY },
    { id: 'third', effectiveDate: MONDAY },
  ];

  expect(findRevision(revisions, SUNDAY).id).toBe('second');
});
