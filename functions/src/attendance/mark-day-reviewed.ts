import type { CallableRequest } from '../../../domain/api/requests';
import { getCurrentFigures } from '../../../domain/attendance/derive-figures';
import { getAttendanceId } from '../../../domain/schemas/attendance';
import type { User } from '../../../domain/schemas/user';
import { getCollection } from '../platform/collections';
import { readOwnDocument } from '../platform/organisation-data';
import { runOrganisationTransaction } from '../platform/organisation-transaction';
import type { Server } from '../platform/server';
import { markFlagsReviewed } from './attendance-record';
import { writeAttendance } from './attendance-store';

/** Takes a day out of the review queue. It changes no figure, so an approved day allows it too. */
export function markDayReviewed(
  server: Server,
  caller: User,
  { userId, date }: CallableRequest<'markDayReviewed'>,
): Promise<void> {
  return runOrganisationTransaction(server, caller, async scope => {
    const record = await readOwnDocument(
      scope,
      getCollection(scope.firestore, 'Attendance').doc(
        getAttendanceId(userId, date),
      ),
      'attendanceNotFound',
    );
    const { flags } = getCurrentFigures(record, server.getTime());
    writeAttendance(scope, markFlagsReviewed(record, flags));
  });
}
