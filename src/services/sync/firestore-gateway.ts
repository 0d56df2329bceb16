import { getIdTokenResult, type User as AuthUser } from 'firebase/auth';
import { where as listenWhere } from 'firebase/firestore';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  writeBatch,
  type Firestore,
} from 'firebase/firestore/lite';
import { DomainError } from '../../../domain/errors';
import { getCollectionSchema } from '../../../domain/schemas/collections';
import { consentSchema } from '../../../domain/schemas/consent';
import {
  deviceStatusSchema,
  locationPointSchema,
  trackingSessionSchema,
  type LocationPoint,
} from '../../../domain/schemas/tracking';
import type { User } from '../../../domain/schemas/user';
import {
  createQuerySource,
  type ListenerDependencies,
} from '../firebase/live-source';
import type { OutboxRecord } from './outbox';
import type { SyncGateway } from './sync-gateway';

const statusReportSchema = deviceStatusSchema.omit({ updatedAt: true });

function writeRecord(firestore: Firestore, record: OutboxRecord) {
  const reference = doc(firestore, record.collection, record.document.id);
  if (record.collection === 'Consent') {
    const withdrawnAt = new Date(record.document.withdrawnAt);
    return updateDoc(reference, { withdrawnAt });
  }
  const schema = getCollectionSchema(record.collection);
  return setDoc(reference, schema.encode(record.document) as object);
}

function createPointBatch(firestore: Firestore, points: LocationPoint[]) {
  const batch = writeBatch(firestore);
  for (const point of points) {
    batch.set(
      doc(firestore, 'User', point.userId, 'LocationPoint', point.id),
      locationPointSchema.encode(point),
    );
  }
  return batch;
}

export function createFirestoreGateway(
  dependencies: ListenerDependencies,
  { id: userId, orgId }: Pick<User, 'id' | 'orgId'>,
): SyncGateway {
  const { auth, firestoreLite: firestore } = dependencies.firebase;
  const statusReference = doc(firestore, 'DeviceStatus', userId);

  /** The rules deny a request without this user's token, which is not a refusal of its data. */
  async function runSignedIn<Result>(
    request: (authUser: AuthUser) => Promise<Result>,
  ): Promise<Result> {
    await auth.authStateReady();
    if (auth.currentUser?.uid !== userId) {
      throw new DomainError('signInRequired');
    }
    return request(auth.currentUser);
  }

  const listSessionFilters = (workDate: string) =>
    Object.entries({ orgId, userId, workDate });

  return {
    createId: () => doc(collection(firestore, 'TrackingSession')).id,

    writeConsent: consent =>
      runSignedIn(() =>
        setDoc(doc(firestore, 'Consent', consent.id), {
          ...consent,
          givenAt: serverTimestamp(),
        }),
      ),

    writeRecord: record => runSignedIn(() => writeRecord(firestore, record)),

    writeBatch: (points, status) =>
      runSignedIn(() =>
        createPointBatch(firestore, points)
          .set(statusReference, {
            ...statusReportSchema.encode(status),
            updatedAt: serverTimestamp(),
          })
          .commit(),
      ),

    writeBatchKeepingStatus: (points, { workDate, sentAt }) =>
      runSignedIn(() =>
        createPointBatch(firestore, points)
          .update(statusReference, {
            workDate,
            sentAt: new Date(sentAt),
            updatedAt: serverTimestamp(),
          })
          .commit(),
      ),

    readStatusDeviceId: () =>
      runSignedIn(async () => {
        const snapshot = await getDoc(statusReference);
        return (
          deviceStatusSchema.safeParse(snapshot.data()).data?.deviceId ?? null
        );
      }),

    readConsent: consentId =>
      runSignedIn(async () => {
        const snapshot = await getDoc(doc(firestore, 'Consent', consentId));
        return consentSchema.nullable().parse(snapshot.data() ?? null);
      }),

    // A new token carries the server's time, and replaces outdated claims.
    readServerTime: () =>
      runSignedIn(async authUser => {
        const { issuedAtTime } = await getIdTokenResult(authUser, true);
        return Date.parse(issuedAtTime);
      }),

    readSessions: workDate =>
      runSignedIn(async () => {
        const filters = listSessionFilters(workDate).map(([field, value]) =>
          where(field, '==', value),
        );
        const { docs } = await getDocs(
          query(collection(firestore, 'TrackingSession'), ...filters),
        );
        return docs.map(session => trackingSessionSchema.parse(session.data()));
      }),

    createSessionSource: workDate =>
      createQuerySource(
        dependencies,
        'TrackingSession',
        listSessionFilters(workDate).map(([field, value]) =>
          listenWhere(field, '==', value),
        ),
      ),
  };
}
