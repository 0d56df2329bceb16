import { orderBy, where } from 'firebase/firestore';
import type { DateRange } from '../../../domain/time/calendar-date';
import { mapSource } from '../firebase/live-source';
import { queryOrganisation, type MemberScope } from './member-scope';

export interface AttendanceFilter extends DateRange {
  /** Null, for admins, is everyone. */
  userId: string | null;
}

export function watchAttendance(
  scope: MemberScope,
  { userId, startDate, endDate }: AttendanceFilter,
) {
  return queryOrganisation(
    scope,
    'Attendance',
    ...(userId === null ? [] : [where('userId', '==', userId)]),
    where('date', '>=', startDate),
    where('date', '<=', endDate),
  );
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
