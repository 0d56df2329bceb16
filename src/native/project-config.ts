import type { NativeConfig } from 'react-native-config';
import type {
  EmulatorAddresses,
  FirebaseConfig,
} from '../services/firebase/firebase-client';

export type ProjectConfig = Omit<FirebaseConfig, 'authPersistence'>;

/** `env` holds the values that react-native-config compiled in from `.env`. */
export function parseProjectConfig(env: NativeConfig): ProjectConfig {
  return {
    options: {
      projectId: getRequiredValue(env, 'FIREBASE_PROJECT_ID'),
      apiKey: getRequiredValue(env, 'FIREBASE_API_KEY'),
    },
    functionsRegion: getRequiredValue(env, 'FIREBASE_FUNCTIONS_REGION'),
    emulators: parseEmulatorAddresses(env),
  };
}

function parseEmulatorAddresses(env: NativeConfig): EmulatorAddresses | null {
  if (!env.FIREBASE_EMULATOR_HOST) {
    return null;
  }
  return {
    host: env.FIREBASE_EMULATOR_HOST,
    authPort: getPort(env, 'FIREBASE_AUTH_EMULATOR_PORT'),
    firestorePort: getPort(env, 'FIREBASE_FIRESTORE_EMULATOR_PORT'),
    functionsPort: getPort(env, 'FIREBASE_FUNCTIONS_EMULATOR_PORT'),
  };
}

function getPort(env: NativeConfig, key: string): number {
  const value = getRequiredValue(env, key);
  if (!/^\d+$/.test(value)) {
    throw new Error(`${key} in .env must be a port number, not "${value}"`);
  }
  return Number(value);
}

function getRequiredValue(env: NativeConfig, key: string): string {
  const value = env[key];
  if (!value) {
    throw new Error(
      `${key} is missing from .env. Copy .env.example to .env and rebuild the app.`,
    );
  }
  return value;
}
