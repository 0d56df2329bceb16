import type { DailyAttendance } from '../../domain/attendance/daily-attendance';
import type { Correction } from '../../domain/schemas/attendance';
import type { Tone } from './tokens';

/** What screens show for a day. A shift that is still running has no verdict yet. */
export type DayStatus = DailyAttendance['status'] | 'inProgress';

export const DAY_STATUS_TONES: Record<DayStatus, Tone> = {
  present: 'accent',
  partial: 'warning',
  absent: 'danger',
  inProgress: 'neutral',
  holiday: 'neutral',
  leave: 'neutral',
};

export function getDayStatus({
  status,
  isInProgress,
  timeOff = null,
}: Pick<DailyAttendance, 'status' | 'isInProgress'> & {
  timeOff?: 'holiday' | 'leave' | null;
}): DayStatus {
  return timeOff ?? (isInProgress ? 'inProgress' : status);
}

export const CORRECTION_STATUS_TONES: Record<Correction['status'], Tone> = {
  pending: 'warning',
  approved: 'accent',
  declined: 'danger',
};

const RING_PATH = 'M1.75 5a3.25 3.25 0 1 0 6.5 0a3.25 3.25 0 1 0-6.5 0';

/** SVG paths in a 10 by 10 box: `outline` is stroked, and `fill` is filled. */
export const DAY_STATUS_SHAPES: Record<
  DayStatus,
  { outline: string; fill?: string }
> = {
  present: { outline: RING_PATH, fill: RING_PATH },
  partial: { outline: RING_PATH, fill: 'M5 2a3 3 0 0 0 0 6z' },
  absent: { outline: 'M2 2l6 6M8 2L2 8' },
  inProgress: { outline: RING_PATH },
  holiday: {
    outline: 'M5 1.8L8.2 5 5 8.2 1.8 5z',
    fill: 'M5 1.8L8.2 5 5 8.2 1.8 5z',
  },
  leave: { outline: 'M1.5 5h7' },
};
