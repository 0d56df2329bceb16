import {
  getAttendanceId,
  type Attendance,
} from '../../../domain/schemas/attendance';
import type { Organisation } from '../../../domain/schemas/organisation';
import type { User } from '../../../domain/schemas/user';
import { buildShift, type Shift } from '../../../domain/time/shift';
import {
  getScheduledDay,
  getTeamHours,
  type ScheduledDay,
} from '../../../domain/time/work-schedule';
import { getCollection } from '../platform/collections';
import { readMember, readOrganisation } from '../platform/organisation-data';
import type { TransactionScope } from '../platform/organisation-transaction';
import { readRevision } from '../settings/revisions';

/** One person's date, with all that a change to its attendance depends on. */
export interface StoredDay {
  organisation: Organisation;
  user: User;
  date: string;
  kind: ScheduledDay['kind'];
  shift: Shift;
  record: Attendance | undefined;
}

/** Throws `memberNotFound` when `userId` is not in the scope's organisation. */
export async function readStoredDay(
  scope: TransactionScope,
  userId: string,
  date: string,
): Promise<StoredDay> {
  const user = await readMember(scope, userId);
  const organisation = await readOrganisation(scope);
  const settings = await readRevision(scope, date);
  const snapshot = await scope.transaction.get(
    getCollection(scope.firestore, 'Attendance').doc(
      getAttendanceId(userId, date),
    ),
  );
  const scheduled = getScheduledDay({ organisation, user, settings }, date);
  const hours =
    scheduled.kind === 'notMember'
      ? getTeamHours(settings, user.teamId)
      : scheduled.hours;
  return {
    organisation,
    user,
    date,
    kind: scheduled.kind,
    shift: buildShift(date, hours, organisation.timeZone),
    record: snapshot.data(),
  };
}

export function writeAttendance(
  { firestore, transaction }: TransactionScope,
  record: Attendance,
): void {
  transaction.set(
    getCollection(firestore, 'Attendance').doc(record.id),
    record,
  );
}
