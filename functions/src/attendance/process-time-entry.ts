import { isDeepStrictEqual } from 'node:util';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import type {
  AttendanceInputs,
  Interval,
} from '../../../domain/schemas/attendance';
import {
  timeEntrySchema,
  type TimeEntry,
} from '../../../domain/schemas/tracking';
import { toInstant } from '../../../domain/time/time-zone';
import {
  runOrganisationTransaction,
  type TransactionScope,
} from '../platform/organisation-transaction';
import type { Server } from '../platform/server';
import { rethrowIfTransient } from '../platform/transient-errors';
import { updateInputs } from './attendance-record';
import {
  readStoredDay,
  writeAttendance,
  type StoredDay,
} from './attendance-store';

/** Keeps the Attendance document far below Firestore's size limit. */
const MAX_ENTRIES_PER_WORK_DATE = 500;

/** Firestore stamps each write, so a phone cannot choose `receivedAt`. An identical repeat does not move it. */
type ReceivedEntry = TimeEntry & { receivedAt: Interval };

/**
 * Brings the attendance of a written entry's work date up to date. `document`
 * only names that date: the stored entries are read again, so repeated and
 * reordered events give the same result.
 */
export async function processTimeEntry(
  server: Server,
  document: unknown,
): Promise<void> {
  const { data: entry } = timeEntrySchema.safeParse(document);
  if (entry === undefined) {
    warn('Ignored a TimeEntry that does not match its schema');
    return;
  }
  try {
    await runOrganisationTransaction(server, entry, scope =>
      updateWorkDate(scope, entry),
    );
  } catch (error) {
    const ids = { entryId: entry.id };
    rethrowIfTransient(error, 'Time entry cannot be processed', ids);
  }
}

async function updateWorkDate(
  scope: TransactionScope,
  { userId, workDate }: TimeEntry,
): Promise<void> {
  const day = await readStoredDay(scope, userId, workDate);
  const entries = await readEntries(scope, day);
  if (day.kind === 'notMember' || entries.length === 0) {
    return;
  }
  const record = updateInputs(day.record, day, toInputs(entries));
  if (!isDeepStrictEqual(record, day.record)) {
    writeAttendance(scope, record);
  }
}

/** Leaves out entries that are malformed or start before their work date. */
async function readEntries(
  { firestore, transaction, orgId }: TransactionScope,
  { user, organisation, date }: StoredDay,
): Promise<ReceivedEntry[]> {
  const snapshot = await transaction.get(
    firestore
      .collection('TimeEntry')
      .where('orgId', '==', orgId)
      .where('userId', '==', user.id)
      .where('workDate', '==', date)
      .limit(MAX_ENTRIES_PER_WORK_DATE),
  );
  const dateStart = toInstant(date, '00:00', organisation.timeZone);
  return snapshot.docs
    .flatMap(parseEntry)
    .filter(entry => entry.startedAt >= dateStart);
}

/** An empty list for a malformed document. */
function parseEntry(document: QueryDocumentSnapshot): ReceivedEntry[] {
  const entry = timeEntrySchema.safeParse(document.data()).data;
  const receivedAt = {
    start: document.createTime.toMillis(),
    end: document.updateTime.toMillis(),
  };
  return entry === undefined ? [] : [{ ...entry, receivedAt }];
}

function toInputs(
  entries: ReceivedEntry[],
): Pick<AttendanceInputs, 'manualEntries' | 'breaks'> {
  return {
    manualEntries: entries
      .filter(({ kind }) => kind === 'manual')
      .map(({ startedAt, endedAt, receivedAt }) => ({
        start: startedAt,
        end: endedAt,
        receivedAt,
      })),
    breaks: entries.flatMap(({ kind, startedAt, endedAt }) =>
      kind === 'break' && endedAt !== null
        ? { start: startedAt, end: endedAt }
        : [],
    ),
  };
}
