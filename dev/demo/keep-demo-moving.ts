import { setTimeout as sleep } from 'node:timers/promises';
import { createFirestorePushSender } from '../../functions/src/push/firestore-push-sender';
import { connectServer } from '../emulators/emulator-clients';
import { prepareDemo } from './prepare-demo';

const UPLOAD_INTERVAL_MS = 10_000;

/** Uploads the demo employees' points until the process ends. Alerts reach the admin as in production. */
export async function keepDemoMoving(): Promise<never> {
  const pushSender = createFirestorePushSender(connectServer());
  for (;;) {
    await sleep(UPLOAD_INTERVAL_MS);
    await prepareDemo({}, pushSender).catch((error: unknown) =>
      console.error(`The demo's upload failed: ${String(error)}`),
    );
  }
}
