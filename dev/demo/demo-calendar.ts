// The demo is mid-shift at any instant, because its time zone and work days are chosen to fit.
import type { Organisation } from '../../domain/schemas/organisation';
import type { WorkHours } from '../../domain/schemas/settings';
import {
  addDays,
  getWeekday,
  listDates,
} from '../../domain/time/calendar-date';
import {
  listTimeZones,
  toInstant,
  toLocalDate,
  toLocalTime,
} from '../../domain/time/time-zone';

const HISTORY_DAY_COUNT = 14;
const SEEDING_HOUR = '12';

/** Familiar names to try before all the others. */
const PREFERRED_TIME_ZONES = [
  'Europe/London',
  'Europe/Berlin',
  'Europe/Athens',
  'Europe/Istanbul',
  'Asia/Dubai',
  'Asia/Kolkata',
  'Asia/Singapore',
  'Asia/Tokyo',
  'Australia/Sydney',
  'Pacific/Auckland',
  'America/Los_Angeles',
  'America/Denver',
  'America/Chicago',
  'America/New_York',
  'America/Halifax',
  'America/Sao_Paulo',
];

type Founding = Pick<Organisation, 'timeZone' | 'createdAt'>;

export interface DemoCalendar {
  /** The day of seeding. */
  today: string;
  hours: WorkHours;
  /** Maya stopped sharing at noon, and has asked for a correction. */
  partialDate: string;
  /** Jonas's GPS was poor, which flags the day. */
  flaggedDate: string;
  /** Daniel's route has a signal gap. */
  signalGapDate: string;
  /** Sofia did not work. */
  absentDate: string;
  /** Priya was on leave. */
  leaveDate: string;
  holidayDate: string;
}

/** A time zone in which `now` is just after noon, and the morning two weeks before. */
export function chooseFounding(now: number): Founding {
  const timeZone = [...PREFERRED_TIME_ZONES, ...listTimeZones()].find(zone =>
    toLocalTime(now, zone).startsWith(SEEDING_HOUR),
  );
  if (timeZone === undefined) {
    throw new Error(`No time zone is in hour ${SEEDING_HOUR} at ${now}`);
  }
  const date = addDays(toLocalDate(now, timeZone), -HISTORY_DAY_COUNT);
  return { timeZone, createdAt: toInstant(date, '07:00', timeZone) };
}

export function getDemoCalendar({
  timeZone,
  createdAt,
}: Founding): DemoCalendar {
  const startDate = toLocalDate(createdAt, timeZone);
  const today = addDays(startDate, HISTORY_DAY_COUNT);
  const workDays = chooseWorkDays(getWeekday(today));
  const workDates = listDates({ startDate, endDate: today }).filter(date =>
    workDays.includes(getWeekday(date)),
  );
  const getWorkDate = (workDaysAgo: number) =>
    workDates.at(-1 - workDaysAgo) ?? startDate;
  return {
    today,
    hours: { workDays, workStart: '09:00', workEnd: '17:00' },
    signalGapDate: getWorkDate(1),
    flaggedDate: getWorkDate(2),
    partialDate: getWorkDate(3),
    leaveDate: getWorkDate(4),
    absentDate: getWorkDate(5),
    holidayDate: getWorkDate(7),
  };
}

/** Five days in a row that include `weekday`, from Monday where possible. */
function chooseWorkDays(weekday: number): number[] {
  const firstDay = { 0: 0, 6: 2 }[weekday] ?? 1;
  return [0, 1, 2, 3, 4].map(offset => firstDay + offset);
}
