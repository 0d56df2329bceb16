import { orderBy, where } from 'firebase/firestore';
import { splitRange, type DateRange } from '../../../domain/time/calendar-date';
import { concatSources, mapSource } from '../firebase/live-source';
import { queryOrganisation, type MemberScope } from './member-scope';

interface AttendanceFilter extends DateRange {
  /** Null, for admins, is everyone. */
  userId: string | null;
}

/** Everyone's month can be tens of thousands of documents. */
const DAYS_PER_ORGANISATION_QUERY = 7;

export function watchAttendance(
  scope: MemberScope,
  { userId, ...range }: AttendanceFilter,
) {
  const watchRange = ({ startDate, endDate }: DateRange) =>
    queryOrganisation(
      scope,
      'Attendance',
      ...(userId === null ? [] : [where('userId', '==', userId)]),
      where('date', '>=', startDate),
      where('date', '<=', endDate),
    );
  return userId === null
    ? concatSources(
        splitRange(range, DAYS_PER_ORGANISATION_QUERY).map(watchRange),
      )
    : watchRange(range);
}

/** Oldest first, as `findRevision` expects. */
export function watchSettingsRevisions(scope: MemberScope) {
  return mapSource(queryOrganisation(scope, 'SettingsRevision'), revisions =>
    revisions.sort((first, second) => first.createdAt - second.createdAt),
  );
}

/** Newest first. Days whose shift is still running are included. */
export function watchFlaggedDays(scope: MemberScope) {
  return mapSource(
    queryOrganisation(scope, 'Attendance', where('needsReview', '==', true)),
    days => days.sort((first, second) => second.date.localeCompare(first.date)),
  );
}

/** Oldest first. */
export function watchPendingCorrections(scope: MemberScope) {
  return mapSource(
    queryOrganisation(scope, 'Correction', where('status', '==', 'pending')),
    corrections =>
      corrections.sort(
        (first, second) => first.requestedAt - second.requestedAt,
      ),
  );
}

/** Newest first. */
export function watchCorrections(scope: MemberScope, userId: string) {
  return mapSource(
    queryOrganisation(scope, 'Correction', where('userId', '==', userId)),
    corrections =>
      corrections.sort(
        (first, second) => second.requestedAt - first.requestedAt,
      ),
  );
}

export function watchPeriodEvents(scope: MemberScope) {
  return queryOrganisation(scope, 'PeriodEvent', orderBy('createdAt', 'desc'));
}
