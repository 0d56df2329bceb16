import type { Persistence } from 'firebase/auth';
import firebaseJson from '../../firebase.json';
import type {
  EmulatorAddresses,
  FirebaseConfig,
} from '../../src/services/firebase/firebase-client';

/** The `demo-` prefix keeps the Firebase tools away from real projects. */
export const PROJECT_ID = 'demo-dayrounds';

export const FUNCTIONS_REGION = 'us-central1';

export const EMULATOR_ADDRESSES: EmulatorAddresses = {
  host: firebaseJson.emulators.firestore.host,
  authPort: firebaseJson.emulators.auth.port,
  firestorePort: firebaseJson.emulators.firestore.port,
  functionsPort: firebaseJson.emulators.functions.port,
};

export function getEmulatorConfig(
  authPersistence: Persistence,
): FirebaseConfig {
  return {
    options: { projectId: PROJECT_ID, apiKey: 'emulator' },
    functionsRegion: FUNCTIONS_REGION,
    emulators: EMULATOR_ADDRESSES,
    authPersistence,
  };
}
