import type { Firestore } from 'firebase-admin/firestore';
import { instantSchema } from '../../../domain/schemas/primitives';
import { addDays } from '../../../domain/time/calendar-date';
import { DAY_MS } from '../../../domain/time/durations';
import { toLocalDate } from '../../../domain/time/time-zone';
import {
  readGeofenceVersions,
  writeGeofenceVersions,
} from '../geofences/geofence-index';
import { queryMembers } from '../members/member-documents';
import { getCollection } from '../platform/collections';
import { readOrganisation, readSettings } from '../platform/organisation-data';
import {
  runForMembers,
  runForOrganisations,
} from '../platform/organisation-jobs';
import type { Server } from '../platform/server';
import { deleteDocuments } from './delete-documents';
import {
  deleteExpiredDates,
  listDerivedCollections,
} from './delete-expired-dates';

interface RetentionScope {
  firestore: Firestore;
  orgId: string;
  /** What is older than this instant has expired. */
  cutoff: number;
}

async function deleteMembersDates(server: Server, scope: RetentionScope) {
  const { orgId, cutoff } = scope;
  const { docs } = await queryMembers(scope).select().get();
  await runForMembers(
    docs.map(({ id }) => id),
    userId => deleteExpiredDates(server, { orgId, userId }, cutoff),
  );
}

/** Deletes results that no point leads to, such as those of a trigger that ran during an earlier deletion. */
async function deleteOrphanedResults(
  { firestore, orgId, cutoff }: RetentionScope,
  timeZone: string,
) {
  // A shift of the day before the cutoff's date can still have run after the cutoff.
  const firstKeptDate = addDays(toLocalDate(cutoff, timeZone), -1);
  for (const collection of listDerivedCollections(firestore)) {
    await deleteDocuments(
      collection
        .where('orgId', '==', orgId)
        .where('workDate', '<', firstKeptDate),
      'workDate',
    );
  }
}

function deletePushMessages({ firestore, orgId, cutoff }: RetentionScope) {
  return deleteDocuments(
    getCollection(firestore, 'PushMessage')
      .where('orgId', '==', orgId)
      .where('createdAt', '<', new Date(cutoff)),
    'createdAt',
  );
}

async function clearPositions({ firestore, orgId, cutoff }: RetentionScope) {
  const isExpired = (ts: unknown) =>
    (instantSchema.safeParse(ts).data ?? Infinity) < cutoff;
  const { docs } = await getCollection(firestore, 'DeviceStatus')
    .where('orgId', '==', orgId)
    .select('position.ts')
    .get();
  const expiredStatuses = docs.filter(doc => isExpired(doc.get('position.ts')));
  for (const { ref } of expiredStatuses) {
    // The phone may have sent a new position since the query.
    await firestore.runTransaction(async transaction => {
      if (isExpired((await transaction.get(ref)).get('position.ts'))) {
        const changes = { position: null, consentId: null, workDate: null };
        transaction.update(ref, changes);
      }
    });
  }
}

function pruneGeofenceIndex({ firestore, orgId, cutoff }: RetentionScope) {
  return firestore.runTransaction(async transaction => {
    const scope = { firestore, orgId, transaction };
    const versions = await readGeofenceVersions(scope);
    const keptVersions = versions.filter(
      ({ validTo }) => validTo === null || validTo > cutoff,
    );
    if (keptVersions.length < versions.length) {
      writeGeofenceVersions(scope, keptVersions);
    }
  });
}

/** Removes what tells where one organisation's people were more than `retentionDays` ago. */
export async function applyRetention(
  server: Server,
  orgId: string,
): Promise<void> {
  const { firestore, getTime } = server;
  const [{ retentionDays }, { timeZone }] = await Promise.all([
    readSettings({ firestore, orgId }),
    readOrganisation({ firestore, orgId }),
  ]);
  const cutoff = getTime() - retentionDays * DAY_MS;
  const scope = { firestore, orgId, cutoff };
  await deleteMembersDates(server, scope);
  await deleteOrphanedResults(scope, timeZone);
  await deletePushMessages(scope);
  await clearPositions(scope);
  await pruneGeofenceIndex(scope);
}

export function runRetentionJob(
  server: Server,
  orgIds: readonly string[],
): Promise<void> {
  return runForOrganisations('Retention', orgIds, orgId =>
    applyRetention(server, orgId),
  );
}
