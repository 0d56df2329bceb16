import { useMemo } from 'react';
import type { DailyAttendance } from '../../../../domain/attendance/daily-attendance';
import {
  listAttendanceDays,
  type AttendanceDaysInput,
} from '../../../../domain/attendance/list-attendance-days';
import type { Attendance } from '../../../../domain/schemas/attendance';
import type { User } from '../../../../domain/schemas/user';
import {
  addDays,
  isDateInRange,
  type DateRange,
} from '../../../../domain/time/calendar-date';
import {
  combineQueries,
  replaceQueryData,
  type Query,
} from '../../../../src/hooks/combine-queries';
import { useNow, useToday } from '../../../../src/hooks/use-now';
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

/** Every member's days in `range`, in the order of the members. */
function useMemberDays({
  startDate,
  endDate,
}: DateRange): Query<MemberMonth[]> {
  const { organisation } = useProfile();
  const now = useNow();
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

/**
 * Every member's days in `month`. Uploads change the last two dates all day, so
 * those have their own listener, and the rest of the month is not derived again.
 */
export function useTeamMonth(month: DateRange): Query<MemberMonth[]> {
  const yesterday = addDays(useToday(), -1);
  const splitDate = isDateInRange(yesterday, month) ? yesterday : month.endDate;
  const query = combineQueries({
    earlier: useMemberDays({ ...month, endDate: addDays(splitDate, -1) }),
    recent: useMemberDays({ ...month, startDate: splitDate }),
  });
  const { earlier, recent = [] } = query.currentData ?? {};

  return replaceQueryData(
    query,
    earlier?.map(({ member, days }, index) => ({
      member,
      days: [...days, ...(recent[index]?.days ?? [])],
    })),
  );
}
