import {
  INBOX_PORT,
  LOCAL_HOST,
  METRO_PORT,
  PREVIEW_PORT,
  SMTP_PORT,
} from '../addresses';
import { EMULATOR_ADDRESSES } from '../emulators/emulator-config';
import { startInboxServer } from '../mail/inbox-server';
import type { ProcessManager } from './child-processes';
import { checkEmulatorPrerequisites, startEmulators } from './emulators';
import { isPortInUse, type NamedPorts } from './ports';
import { getPackageCommand } from './project-paths';

export interface Service {
  ports: NamedPorts;
  /** Throws an error that names a missing program. */
  checkPrerequisites?: () => void;
  start: (processes: ProcessManager) => Promise<void>;
}

const VITE_COMMAND = getPackageCommand('vite');
const VITE_OPTIONS = ['--config', 'dev/vite.config.mts'];

export const emulators: Service = {
  ports: {
    'Auth emulator': EMULATOR_ADDRESSES.authPort,
    'Firestore emulator': EMULATOR_ADDRESSES.firestorePort,
    'Functions emulator': EMULATOR_ADDRESSES.functionsPort,
  },
  checkPrerequisites: checkEmulatorPrerequisites,
  start: startEmulators,
};

/** It runs inside the launcher's process, and ends with it. */
export const mailInbox: Service = {
  ports: { SMTP: SMTP_PORT, 'mail inbox': INBOX_PORT },
  start: startInboxServer,
};

/** The preview from source, reloading on every change. */
export const livePreview: Service = {
  ports: { preview: PREVIEW_PORT },
  start: processes => startVite(processes, 'dev'),
};

/** The preview built once, which loads faster. */
export const builtPreview: Service = {
  ports: livePreview.ports,
  async start(processes) {
    await processes.runCommand(VITE_COMMAND, [
      'build',
      ...VITE_OPTIONS,
      '--logLevel=error',
    ]);
    await startVite(processes, 'preview');
  },
};

export const metro: Service = {
  ports: { Metro: METRO_PORT },
  start: processes =>
    processes.startInBackground({
      name: 'metro',
      command: getPackageCommand('react-native'),
      args: [
        'start',
        `--host=${LOCAL_HOST}`,
        `--port=${METRO_PORT}`,
        '--no-interactive',
      ],
      isReady: () => isPortInUse(METRO_PORT),
    }),
};

function startVite(
  processes: ProcessManager,
  subcommand: 'dev' | 'preview',
): Promise<void> {
  return processes.startInBackground({
    name: 'preview',
    command: VITE_COMMAND,
    args: [
      subcommand,
      ...VITE_OPTIONS,
      `--host=${LOCAL_HOST}`,
      `--port=${PREVIEW_PORT}`,
      '--strictPort',
    ],
    isReady: () => isPortInUse(PREVIEW_PORT),
  });
}
