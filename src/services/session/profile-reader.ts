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
import { settingsSchema } from '../../../domain/schemas/settings';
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

async function readActiveUser(
  firestore: Firestore,
  userId: string,
): Promise<User> {
  const snapshot = await getDoc(doc(firestore, 'User', userId));
  const user = userSchema.nullable().parse(snapshot.data() ?? null);
  assertActive(user);
  return user;
}

/** The organisation and the consent stay those of `profile`, unless its holidays are outdated. */
export async function readUserAndSettings(
  firestore: Firestore,
  profile: Profile,
): Promise<Profile> {
  const user = await readActiveUser(firestore, profile.user.id);
  const snapshot = await getDoc(doc(firestore, 'Settings', user.orgId));
  const settings = settingsSchema.parse(snapshot.data());
  return settings.holidaysVersion === profile.organisation.holidaysVersion
    ? { ...profile, user, settings }
    : readProfile(firestore, user.id);
}

export async function readProfile(
  firestore: Firestore,
  userId: string,
): Promise<Profile> {
  const user = await readActiveUser(firestore, userId);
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
