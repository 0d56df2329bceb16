import type { CallableRequest } from '../../../domain/api/requests';
import type { User } from '../../../domain/schemas/user';
import { getCollection } from '../platform/collections';
import { readOwnDocument } from '../platform/organisation-data';
import type { Server } from '../platform/server';
import {
  closeCurrentVersion,
  readGeofenceVersions,
  writeGeofenceVersions,
} from './geofence-index';

/** The geofence's versions stay in the index, for points from before now. */
export async function deleteGeofence(
  { firestore, getTime }: Server,
  { orgId }: User,
  { geofenceId }: CallableRequest<'deleteGeofence'>,
): Promise<void> {
  const reference = getCollection(firestore, 'Geofence').doc(geofenceId);
  await firestore.runTransaction(async transaction => {
    const scope = { firestore, orgId, transaction };
    await readOwnDocument(scope, reference, 'geofenceNotFound');
    const versions = await readGeofenceVersions(scope);
    writeGeofenceVersions(
      scope,
      closeCurrentVersion(versions, geofenceId, getTime()),
    );
    transaction.delete(reference);
  });
}
