import type { CallableRequest } from '../../../domain/api/requests';
import type { CallableResponse } from '../../../domain/api/responses';
import { DomainError } from '../../../domain/errors';
import { LIMITS } from '../../../domain/limits';
import type { User } from '../../../domain/schemas/user';
import type { GeofenceVersion } from '../../../domain/summary/geofence-lookup';
import { getCollection } from '../platform/collections';
import { readOwnDocument } from '../platform/organisation-data';
import type { Server } from '../platform/server';
import {
  closeCurrentVersion,
  isWithinIndexSize,
  readGeofenceVersions,
  writeGeofenceVersions,
} from './geofence-index';

function checkLimits(versions: GeofenceVersion[]): void {
  const geofenceCount = versions.filter(
    ({ validTo }) => validTo === null,
  ).length;
  if (geofenceCount > LIMITS.geofencesPerOrganisation) {
    throw new DomainError('geofenceLimitReached');
  }
  if (!isWithinIndexSize(versions)) {
    throw new DomainError('geofenceHistoryFull');
  }
}

/** Creates or edits a geofence. The change applies to points from now on. */
export async function saveGeofence(
  { firestore, getTime }: Server,
  { orgId }: User,
  { geofenceId: existingId, ...fields }: CallableRequest<'saveGeofence'>,
): Promise<CallableResponse<'saveGeofence'>> {
  const geofences = getCollection(firestore, 'Geofence');
  const reference =
    existingId === null ? geofences.doc() : geofences.doc(existingId);
  const geofenceId = reference.id;

  await firestore.runTransaction(async transaction => {
    const scope = { firestore, orgId, transaction };
    if (existingId !== null) {
      await readOwnDocument(scope, reference, 'geofenceNotFound');
    }
    const storedVersions = await readGeofenceVersions(scope);
    const time = getTime();
    const versions = [
      ...closeCurrentVersion(storedVersions, geofenceId, time),
      { ...fields, geofenceId, validFrom: time, validTo: null },
    ];
    checkLimits(versions);
    writeGeofenceVersions(scope, versions);
    transaction.set(reference, { ...fields, id: geofenceId, orgId });
  });
  return { geofenceId };
}
