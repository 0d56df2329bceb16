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
  /** The work date of `currentShift`, or else the date in the organisation's zone. */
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
  const workDate = currentShift?.workDate ?? toLocalDate(instant, timeZone);
  const { kind } = getScheduledDay(schedule, workDate);
  return {
    currentShift,
    nextShift: findNextShift(instant, timeZone, getShift),
    workDate,
    timeOff: kind === 'holiday' || kind === 'leave' ? kind : null,
  };
}
