import { spawnSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { MAIL_CONFIG } from '../addresses';
import { PROJECT_ID } from '../emulators/emulator-config';
import type { ProcessManager } from './child-processes';
import { findExecutable } from './find-executable';
import { CACHE_DIRECTORY, PROJECT_DIRECTORY } from './project-paths';

const CONFIG_DIRECTORY = path.join(CACHE_DIRECTORY, 'firebase-config');

/** Keeps the Firebase CLI away from outside hosts and from the developer's real credentials. */
const EMULATOR_ENVIRONMENT = {
  XDG_CONFIG_HOME: CONFIG_DIRECTORY,
  GOOGLE_APPLICATION_CREDENTIALS: undefined,
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  FUNCTIONS_EMULATOR_PARALLEL: '20',
  FUNCTIONS_DISCOVERY_TIMEOUT: '90',
};

const FAILED_FUNCTIONS_PATTERN = /Failed to load function definition.*/;

export function checkEmulatorPrerequisites(): void {
  if (findExecutable('firebase') === undefined) {
    throw new Error(
      'The Firebase CLI ("firebase", 14.27 or newer) is not on PATH. Install it with "npm install --global firebase-tools".',
    );
  }
  // macOS has a "java" command even without Java, so finding it is not enough.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error(
      'Java ("java", 21 or newer) is not on PATH. The Firestore emulator needs it.',
    );
  }
}

export function buildFunctions(processes: ProcessManager): Promise<void> {
  return processes.runCommand(process.execPath, ['functions/build.mjs']);
}

export async function startEmulators(processes: ProcessManager): Promise<void> {
  writeLocalConfiguration();
  await buildFunctions(processes);
  await processes.startInBackground({
    name: 'emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      '--non-interactive',
    ],
    env: EMULATOR_ENVIRONMENT,
    isReady(log) {
      // The CLI reports "ready" even when it could not load the functions.
      const failure = FAILED_FUNCTIONS_PATTERN.exec(log);
      if (failure !== null) {
        throw new Error(failure[0]);
      }
      return log.includes('All emulators ready');
    },
  });
}

/** Without these values the CLI prompts for a parameter and asks Secret Manager for a secret. */
function writeLocalConfiguration(): void {
  const functionsDirectory = path.join(PROJECT_DIRECTORY, 'functions');
  writeFileSync(
    path.join(functionsDirectory, '.env.local'),
    `MAIL_FROM="${MAIL_CONFIG.from}"\n`,
  );
  writeFileSync(
    path.join(functionsDirectory, '.secret.local'),
    `SMTP_URL=${MAIL_CONFIG.url}\n`,
  );

  // A recent fetch time stops the CLI from requesting its message of the day.
  const storeDirectory = path.join(CONFIG_DIRECTORY, 'configstore');
  mkdirSync(storeDirectory, { recursive: true });
  writeFileSync(
    path.join(storeDirectory, 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
}
