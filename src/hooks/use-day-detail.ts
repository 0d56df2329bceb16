import type { DailyAttendance } from '../../domain/attendance/daily-attendance';
import type { Correction } from '../../domain/schemas/attendance';
import type { User } from '../../domain/schemas/user';
import { useGetCorrectionsQuery } from '../redux/endpoints/attendance-endpoints';
import {
  combineQueries,
  replaceQueryData,
  type Query,
} from './combine-queries';
import { useAttendanceDays } from './use-attendance-days';

interface DayDetail {
  /** Undefined when the date is not a work day and nothing was recorded. */
  day: DailyAttendance | undefined;
  /** Newest first. */
  corrections: Correction[];
}

export function useDayDetail(user: User, date: string): Query<DayDetail> {
  const query = combineQueries({
    days: useAttendanceDays(user, { startDate: date, endDate: date }),
    corrections: useGetCorrectionsQuery(user.id),
  });
  const data = query.currentData;
  return replaceQueryData(
    query,
    data && {
      day: data.days[0],
      corrections: data.corrections.filter(item => item.date === date),
    },
  );
}
