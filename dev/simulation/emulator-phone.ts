// The real session and tracking services on a stand-in device, against the emulators.
import { setImmediate } from 'node:timers/promises';
import type { User } from '../../domain/schemas/user';
import { createI18n } from '../../src/i18n/create-i18n';
import { createSessionService } from '../../src/services/session/auth-session';
import type { TrackingSnapshot } from '../../src/services/tracking/tracking-contract';
import { createTrackingService } from '../../src/services/tracking/tracking-service';
import { connectClient } from '../emulators/emulator-clients';
import { EMULATOR_ADDRESSES } from '../emulators/emulator-config';
import { TEST_PASSWORD } from '../fixtures/document-builders';
import { waitUntil } from '../fixtures/wait-until';
import {
  createStandInDevice,
  type StandInOptions,
} from '../stand-ins/stand-in-device';

export type EmulatorPhone = Awaited<ReturnType<typeof startEmulatorPhone>>;

/**
 * Signs `user` in, with the toggle off. The app's timers start suspended: the
 * manual clock outruns real requests, and would otherwise time them out.
 */
export async function startEmulatorPhone(
  user: Pick<User, 'email'>,
  options: StandInOptions,
  addresses = EMULATOR_ADDRESSES,
) {
  const firebase = connectClient(addresses);
  const { device, controls } = createStandInDevice({
    clock: 'manual',
    waitForIdle: () => setImmediate(),
    ...options,
  });
  controls.setTimersSuspended(true);

  function startProcess() {
    const store = device.openStore('session');
    const session = createSessionService({ ...device, firebase, store });
    const i18n = createI18n('en');
    const tracking = createTrackingService({ device, firebase, session, i18n });
    return { session, tracking };
  }

  const phone = {
    ...startProcess(),
    firebase,
    device,
    controls,

    getSnapshot(): TrackingSnapshot {
      const snapshot = phone.tracking.getValue();
      if (snapshot === null) {
        throw new Error('The tracking snapshot is null');
      }
      return snapshot;
    },

    /** Resolves when no point or record is pending. The clock does not move. */
    waitForUploads: () =>
      waitUntil(() => {
        const { pendingPointCount, pendingRecordCount } =
          phone.getSnapshot().sync;
        if (pendingPointCount + pendingRecordCount > 0) {
          throw new Error(
            `${pendingPointCount} points and ${pendingRecordCount} records are pending`,
          );
        }
      }),

    kill(): void {
      phone.tracking.dispose();
      phone.session.dispose();
      controls.killProcess();
    },

    /** A new process on the same storage. Auth keeps its session, as it does on a phone. */
    async startAgain(): Promise<void> {
      Object.assign(phone, startProcess());
      await phone.tracking.refresh();
    },
  };

  await phone.session.waitForAuth();
  await phone.session.signIn({ email: user.email, password: TEST_PASSWORD });
  await phone.tracking.refresh();
  return phone;
}
