import { useMemo } from 'react';
import type { DailyAttendance } from '../../../../domain/attendance/daily-attendance';
import {
  listAttendanceDays,
  type AttendanceDaysInput,
} from '../../../../domain/attendance/list-attendance-days';
import type { Attendance } from '../../../../domain/schemas/attendance';
import type { User } from '../../../../domain/schemas/user';
import { addDays, type DateRange } from '../../../../domain/time/calendar-date';
import { toInstant, toLocalDate } from '../../../../domain/time/time-zone';
import {
  combineQueries,
  replaceQueryData,
  type Query,
} from '../../../../src/hooks/combine-queries';
import { useNow } from '../../../../src/hooks/use-now';
import { useProfile } from '../../../../src/hooks/use-profile';
import { useGetAttendanceQuery } from '../../../../src/redux/endpoints/attendance-endpoints';
import { useGetMembersQuery } from '../../../../src/redux/endpoints/people-endpoints';
import { useGetSettingsRevisionsQuery } from '../../../../src/redux/endpoints/settings-endpoints';

export interface MemberMonth {
  member: User;
  days: DailyAttendance[];
}

function listMemberDays(
  members: readonly User[],
  input: Omit<AttendanceDaysInput, 'user'>,
): MemberMonth[] {
  const recordsByUserId = new Map<string, Attendance[]>(
    members.map(({ id }) => [id, []]),
  );
  for (const record of input.records) {
    recordsByUserId.get(record.userId)?.push(record);
  }
  return members.map(member => ({
    member,
    days: listAttendanceDays({
      ...input,
      user: member,
      records: recordsByUserId.get(member.id) ?? [],
    }),
  }));
}

/** Every member's days in `range` as they are at `now`, in the order of the members. */
function useMemberDays(
  { startDate, endDate }: DateRange,
  now: number,
): Query<MemberMonth[]> {
  const { organisation } = useProfile();
  const membersQuery = useGetMembersQuery();
  const revisionsQuery = useGetSettingsRevisionsQuery();
  const recordsQuery = useGetAttendanceQuery({
    userId: null,
    startDate,
    endDate,
  });
  const members = membersQuery.currentData;
  const revisions = revisionsQuery.currentData;
  const records = recordsQuery.currentData;

  const rows = useMemo(
    () =>
      members &&
      revisions &&
      records &&
      listMemberDays(members, {
        organisation,
        revisions,
        records,
        range: { startDate, endDate },
        now,
      }),
    [organisation, members, revisions, records, startDate, endDate, now],
  );
  return replaceQueryData(
    combineQueries({ membersQuery, revisionsQuery, recordsQuery }),
    rows,
  );
}

function clampDate(date: string, { startDate, endDate }: DateRange): string {
  if (date < startDate) {
    return startDate;
  }
  return date > endDate ? endDate : date;
}

/**
 * Every member's days in `month`. Uploads and the clock change the last two dates
 * all day, so those have their own listener, and the rest is not derived again.
 */
export function useTeamMonth(month: DateRange): Query<MemberMonth[]> {
  const { timeZone } = useProfile().organisation;
  const now = useNow();
  const today = toLocalDate(now, timeZone);
  const splitDate = clampDate(addDays(today, -1), month);
  // A shift lasts at most a day, so each of these had ended when today began.
  const earlierQuery = useMemberDays(
    { ...month, endDate: addDays(splitDate, -1) },
    toInstant(today, '00:00', timeZone),
  );
  const recentQuery = useMemberDays({ ...month, startDate: splitDate }, now);
  const earlier = earlierQuery.currentData;
  const recent = recentQuery.currentData;

  // A row keeps its identity through a search, so that `GridRow` does not render again.
  const rows = useMemo(
    () =>
      recent &&
      earlier?.map(({ member, days }, index) => ({
        member,
        days: [...days, ...(recent[index]?.days ?? [])],
      })),
    [earlier, recent],
  );
  return replaceQueryData(combineQueries({ earlierQuery, recentQuery }), rows);
}
