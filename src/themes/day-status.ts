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
