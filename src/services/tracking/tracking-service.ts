import type { FirebaseClient } from '../firebase/firebase-client';
import { createFirestoreGateway } from '../sync/firestore-gateway';
import type { HostDependencies } from './engine-host';
import { createTrackingCommands } from './tracking-commands';
import type { TrackingService } from './tracking-contract';

interface TrackingDependencies extends Omit<HostDependencies, 'createGateway'> {
  firebase: FirebaseClient;
}

/** Starts at once from stored data, without React, Auth or a network. See docs/tracking.md. */
export function createTrackingService({
  firebase,
  ...dependencies
}: TrackingDependencies): TrackingService {
  const { crashReporter } = dependencies.device;
  return createTrackingCommands({
    ...dependencies,
    createGateway: user =>
      createFirestoreGateway({ firebase, crashReporter }, user),
  });
}
