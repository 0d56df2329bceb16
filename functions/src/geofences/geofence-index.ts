// `GeofenceIndex/{orgId}` holds every version of every geofence, so an upload
// reads one document however many geofences there are.
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { editableGeofenceSchema } from '../../../domain/schemas/geofence';
import { idSchema } from '../../../domain/schemas/primitives';
import type { GeofenceVersion } from '../../../domain/summary/geofence-lookup';
import { createConverter } from '../platform/collections';
import type { TransactionScope } from '../platform/organisation-transaction';

/** Firestore's limit is 1,048,576. The rest lets every geofence still be deleted. */
const MAX_INDEX_BYTES = 1_000_000;

const geofenceVersionSchema = editableGeofenceSchema.extend({
  geofenceId: idSchema,
  validFrom: z.number(),
  validTo: z.number().nullable(),
});

const geofenceIndexSchema = z.object({
  orgId: idSchema,
  /** JSON text, which has a known size and decodes faster than Firestore maps. */
  versions: z.codec(z.string(), z.array(geofenceVersionSchema), {
    decode: text => JSON.parse(text) as GeofenceVersion[],
    encode: versions => JSON.stringify(versions),
  }),
});

function getIndexReference(firestore: Firestore, orgId: string) {
  return firestore
    .collection('GeofenceIndex')
    .withConverter(createConverter(geofenceIndexSchema))
    .doc(orgId);
}

export async function readGeofenceVersions({
  firestore,
  orgId,
  transaction,
}: TransactionScope): Promise<GeofenceVersion[]> {
  const snapshot = await transaction.get(getIndexReference(firestore, orgId));
  return snapshot.data()?.versions ?? [];
}

export function writeGeofenceVersions(
  { firestore, orgId, transaction }: TransactionScope,
  versions: GeofenceVersion[],
): void {
  transaction.set(getIndexReference(firestore, orgId), { orgId, versions });
}

export function isWithinIndexSize(versions: GeofenceVersion[]): boolean {
  return Buffer.byteLength(JSON.stringify(versions)) <= MAX_INDEX_BYTES;
}

/** Ends the current version of `geofenceId` at `time`. */
export function closeCurrentVersion(
  versions: readonly GeofenceVersion[],
  geofenceId: string,
  time: number,
): GeofenceVersion[] {
  return versions.map(version =>
    version.geofenceId === geofenceId && version.validTo === null
      ? { ...version, validTo: time }
      : version,
  );
}
