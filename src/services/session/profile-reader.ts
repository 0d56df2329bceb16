import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  where,
  type Firestore,
} from 'firebase/firestore/lite';
import { DomainError } from '../../../domain/errors';
import { userSchema, type User } from '../../../domain/schemas/user';
import { profileSchema, type Profile } from './session-state';

/** Throws unless `user` may use the app. */
export function assertActive(user: User | null): asserts user is User {
  if (user === null) {
    throw new DomainError('accountIncomplete');
  }
  if (user.deletedAt !== null) {
    throw new DomainError('signInRequired');
  }
  if (!user.active) {
    throw new DomainError('accountDeactivated');
  }
}

export async function readProfile(
  firestore: Firestore,
  userId: string,
): Promise<Profile> {
  const userSnapshot = await getDoc(doc(firestore, 'User', userId));
  const user = userSchema.nullable().parse(userSnapshot.data() ?? null);
  assertActive(user);

  const [organisation, settings, consents] = await Promise.all([
    getDoc(doc(firestore, 'Organisation', user.orgId)),
    getDoc(doc(firestore, 'Settings', user.orgId)),
    getDocs(
      query(
        collection(firestore, 'Consent'),
        where('orgId', '==', user.orgId),
        where('userId', '==', userId),
        orderBy('givenAt', 'desc'),
        limit(1),
      ),
    ),
  ]);
  return profileSchema.parse({
    user,
    organisation: organisation.data(),
    settings: settings.data(),
    consent: consents.docs[0]?.data() ?? null,
  });
}
