import { limit, orderBy, where } from 'firebase/firestore';
import type { User } from '../../../domain/schemas/user';
import {
  createDocumentSource,
  createQuerySource,
  type ListenerDependencies,
} from '../firebase/live-source';
import type { Unsubscribe } from '../observable';
import { assertActive } from './profile-reader';
import type { Profile } from './session-state';

export function listenToProfile(
  dependencies: ListenerDependencies,
  { id: userId, orgId }: User,
  onChange: (change: Partial<Profile>) => void,
  onError: (error: unknown) => void,
): Unsubscribe {
  const userSource = createDocumentSource(dependencies, 'User', userId);
  const organisationSource = createDocumentSource(
    dependencies,
    'Organisation',
    orgId,
  );
  const settingsSource = createDocumentSource(dependencies, 'Settings', orgId);
  const consentSource = createQuerySource(dependencies, 'Consent', [
    where('orgId', '==', orgId),
    where('userId', '==', userId),
    orderBy('givenAt', 'desc'),
    limit(1),
  ]);

  const unsubscribes = [
    userSource(user => {
      try {
        assertActive(user);
        onChange({ user });
      } catch (error) {
        onError(error);
      }
    }, onError),
    organisationSource(
      organisation => organisation && onChange({ organisation }),
      onError,
    ),
    settingsSource(settings => settings && onChange({ settings }), onError),
    consentSource(([consent = null]) => onChange({ consent }), onError),
  ];
  return () => unsubscribes.forEach(unsubscribe => unsubscribe());
}
