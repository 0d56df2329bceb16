import { MAX_CLOCK_OUT_DELAY_MS } from '../../../domain/attendance/derive-figures';
import {
  findNextShift,
  findShiftAt,
  type Shift,
} from '../../../domain/time/shift';
import { toLocalDate } from '../../../domain/time/time-zone';
import {
  createShiftLookup,
  getScheduledDay,
  type WorkSchedule,
} from '../../../domain/time/work-schedule';

/** Where an instant lies in one person's schedule. */
export interface SchedulePosition {
  currentShift: Shift | null;
  nextShift: Shift | null;
  /** That of `currentShift` or of a shift that still allows a clock-out, or else the date in the organisation's zone. */
  workDate: string;
  timeOff: 'holiday' | 'leave' | null;
}

export function getSchedulePosition(
  schedule: WorkSchedule,
  instant: number,
): SchedulePosition {
  const { timeZone } = schedule.organisation;
  const getShift = createShiftLookup(schedule);
  const currentShift = findShiftAt(instant, timeZone, getShift);
  const latestShift =
    currentShift ??
    findShiftAt(instant - MAX_CLOCK_OUT_DELAY_MS, timeZone, getShift);
  const workDate = latestShift?.workDate ?? toLocalDate(instant, timeZone);
  const { kind } = getScheduledDay(schedule, workDate);
  return {
    currentShift,
    nextShift: findNextShift(instant, timeZone, getShift),
    workDate,
    timeOff: kind === 'holiday' || kind === 'leave' ? kind : null,
  };
}
