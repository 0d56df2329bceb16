import type { Firestore, Transaction } from 'firebase-admin/firestore';
import {
  getAttendanceId,
  type Attendance,
} from '../../../domain/schemas/attendance';
import type { Organisation } from '../../../domain/schemas/organisation';
import type { Settings } from '../../../domain/schemas/settings';
import type { User } from '../../../domain/schemas/user';
import type { GeofenceVersion } from '../../../domain/summary/geofence-lookup';
import { readGeofenceVersions } from '../geofences/geofence-index';
import { getCollection } from '../platform/collections';
import { readMember, readOrganisation } from '../platform/organisation-data';
import { readRevision } from '../settings/revisions';
import {
  dailyRouteSchema,
  getDailyRouteReference,
  type DailyRoute,
  type DayKey,
} from './location-collections';

/** Everything but the points that a work date's results depend on. */
export interface DayState {
  user: User;
  organisation: Organisation;
  settings: Settings;
  geofences: GeofenceVersion[];
  attendance: Attendance | undefined;
  /** Undefined too when it is malformed, so that it is rebuilt from the points. */
  route: DailyRoute | undefined;
}

/**
 * Six reads. Holding User orders the transaction with an erasure, Attendance
 * with retention, and Organisation with the approval of a period.
 */
export async function readDayState(
  firestore: Firestore,
  transaction: Transaction,
  dayKey: DayKey,
): Promise<DayState> {
  const { orgId, userId, workDate } = dayKey;
  const scope = { firestore, orgId, transaction };
  const [route, attendance, user, organisation, geofences, settings] =
    await Promise.all([
      transaction.get(
        getDailyRouteReference(firestore, dayKey).withConverter(null),
      ),
      transaction.get(
        getCollection(firestore, 'Attendance').doc(
          getAttendanceId(userId, workDate),
        ),
      ),
      readMember(scope, userId),
      readOrganisation(scope),
      readGeofenceVersions(scope),
      readRevision({ firestore, orgId }, workDate),
    ]);
  return {
    user,
    organisation,
    settings,
    geofences,
    attendance: attendance.data(),
    route: dailyRouteSchema.safeParse(route.data()).data,
  };
}
