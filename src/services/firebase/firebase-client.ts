import { deleteApp, initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  type Auth,
  type Persistence,
} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  initializeFirestore,
  memoryLocalCache,
  terminate,
  type Firestore,
} from 'firebase/firestore';
import * as firestoreLite from 'firebase/firestore/lite';
import {
  connectFunctionsEmulator,
  getFunctions,
  type Functions,
} from 'firebase/functions';

export interface EmulatorAddresses {
  host: string;
  authPort: number;
  firestorePort: number;
  functionsPort: number;
}

export interface FirebaseConfig {
  options: FirebaseOptions;
  functionsRegion: string;
  /** Null for a real project. */
  emulators: EmulatorAddresses | null;
  authPersistence: Persistence;
  /** Distinguishes several clients in one process. */
  appName?: string;
}

export interface FirebaseClient {
  auth: Auth;
  /** Listeners, with a cache that lasts as long as the process. */
  firestore: Firestore;
  /** Single reads and writes. It rejects when offline and never queues. */
  firestoreLite: firestoreLite.Firestore;
  functions: Functions;
  close: () => Promise<void>;
}

export function createFirebaseClient(config: FirebaseConfig): FirebaseClient {
  // Firestore Lite logs the body of a failed request, and so its coordinates.
  firestoreLite.setLogLevel('silent');
  const app = initializeApp(config.options, config.appName);
  const client: FirebaseClient = {
    auth: initializeAuth(app, { persistence: config.authPersistence }),
    firestore: initializeFirestore(app, { localCache: memoryLocalCache() }),
    firestoreLite: firestoreLite.getFirestore(app),
    functions: getFunctions(app, config.functionsRegion),
    async close() {
      await terminate(client.firestore);
      await deleteApp(app);
    },
  };
  if (config.emulators !== null) {
    connectEmulators(client, config.emulators);
  }
  return client;
}

function connectEmulators(
  client: FirebaseClient,
  { host, authPort, firestorePort, functionsPort }: EmulatorAddresses,
): void {
  connectAuthEmulator(client.auth, `http://${host}:${authPort}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(client.firestore, host, firestorePort);
  firestoreLite.connectFirestoreEmulator(
    client.firestoreLite,
    host,
    firestorePort,
  );
  connectFunctionsEmulator(client.functions, host, functionsPort);
}
