// Node's connections to the running emulators.
import { randomUUID } from 'node:crypto';
import { deleteApp, getApps } from 'firebase-admin/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { getServer, type Server } from '../../functions/src/platform/server';
import {
  createFirebaseClient,
  type FirebaseClient,
} from '../../src/services/firebase/firebase-client';
import { TEST_PASSWORD } from '../fixtures/document-builders';
import {
  EMULATOR_ADDRESSES,
  getEmulatorConfig,
  PROJECT_ID,
} from './emulator-config';

const openClients: FirebaseClient[] = [];

/** The Admin SDK, which the security rules do not apply to. */
export function connectServer(): Server {
  const { host, authPort, firestorePort } = EMULATOR_ADDRESSES;
  process.env.GCLOUD_PROJECT = PROJECT_ID;
  process.env.FIRESTORE_EMULATOR_HOST = `${host}:${firestorePort}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${host}:${authPort}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  return getServer();
}

/** The client SDK as the app configures it, signed out. */
export function connectClient(emulators = EMULATOR_ADDRESSES): FirebaseClient {
  const client = createFirebaseClient({
    ...getEmulatorConfig(inMemoryPersistence),
    emulators,
    appName: randomUUID(),
  });
  openClients.push(client);
  return client;
}

export async function signInClient(
  { email }: { email: string },
  emulators = EMULATOR_ADDRESSES,
): Promise<FirebaseClient> {
  const client = connectClient(emulators);
  await signInWithEmailAndPassword(client.auth, email, TEST_PASSWORD);
  return client;
}

/** Closes every client and the Admin SDK, so that the process can exit. */
export async function closeConnections(): Promise<void> {
  await Promise.all(openClients.splice(0).map(client => client.close()));
  await Promise.all(getApps().map(deleteApp));
}
