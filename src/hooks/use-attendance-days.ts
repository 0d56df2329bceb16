import { useMemo } from 'react';
import { listAttendanceDays } from '../../domain/attendance/list-attendance-days';
import type { User } from '../../domain/schemas/user';
import type { DateRange } from '../../domain/time/calendar-date';
import { useGetAttendanceQuery } from '../redux/endpoints/attendance-endpoints';
import { useGetSettingsRevisionsQuery } from '../redux/endpoints/settings-endpoints';
import { combineQueries, replaceQueryData } from './combine-queries';
import { useNow } from './use-now';
import { useProfile } from './use-profile';

/** A query result with one person's days in the range, oldest first. */
export function useAttendanceDays(
  user: User,
  { startDate, endDate }: DateRange,
) {
  const { organisation } = useProfile();
  const now = useNow();
  const recordsQuery = useGetAttendanceQuery({
    userId: user.id,
    startDate,
    endDate,
  });
  const revisionsQuery = useGetSettingsRevisionsQuery();
  const records = recordsQuery.currentData;
  const revisions = revisionsQuery.currentData;

  const days = useMemo(
    () =>
      records &&
      revisions &&
      listAttendanceDays({
        organisation,
        user,
        revisions,
        records,
        range: { startDate, endDate },
        now,
      }),
    [organisation, user, revisions, records, startDate, endDate, now],
  );
  return replaceQueryData(
    combineQueries({ recordsQuery, revisionsQuery }),
    days,
  );
}
