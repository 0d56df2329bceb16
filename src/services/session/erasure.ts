// Deletions are not endpoints: they involve the tracking engine or end the session.
import type { CallableRequest } from '../../../domain/api/requests';
import { DomainError } from '../../../domain/errors';
import type { Device } from '../device/device';
import { callFunction } from '../firebase/call-function';
import type { FirebaseClient } from '../firebase/firebase-client';
import type { TrackingService } from '../tracking/tracking-contract';
import { confirmPassword } from './account-actions';
import type { SessionService } from './session-contract';

interface ErasureDependencies {
  firebase: FirebaseClient;
  session: SessionService;
  tracking: TrackingService;
}

/** Stops tracking and uploads first, so that attendance counts the erased points. */
export async function deleteLocationHistory({
  device,
  firebase,
  tracking,
}: Omit<ErasureDependencies, 'session'> & { device: Device }): Promise<void> {
  // A deletion that cannot start must leave tracking on.
  if (!device.connectivityMonitor.getValue()) {
    throw new DomainError('offline');
  }
  await tracking.prepareSignOut();
  await callFunction(firebase, 'deleteLocationHistory', {});
  await tracking.eraseLocalHistory();
}

export async function deleteAccount(
  { firebase, session, tracking }: ErasureDependencies,
  password: string,
): Promise<void> {
  await confirmPassword(firebase, password);
  await tracking.prepareSignOut();
  await callFunction(firebase, 'deleteAccount', {});
  await tracking.eraseLocalHistory();
  await session.signOut();
}

export async function deleteOrganisation(
  { firebase, session }: Omit<ErasureDependencies, 'tracking'>,
  {
    password,
    organisationName,
  }: CallableRequest<'deleteOrganisation'> & { password: string },
): Promise<void> {
  await confirmPassword(firebase, password);
  await callFunction(firebase, 'deleteOrganisation', { organisationName });
  await session.signOut();
}
