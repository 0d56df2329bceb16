// The real tracking engine on a stand-in device, under a manual clock.
import { setImmediate } from 'node:timers/promises';
import type { Consent } from '../../domain/schemas/consent';
import type { Organisation } from '../../domain/schemas/organisation';
import type { Settings } from '../../domain/schemas/settings';
import type { User } from '../../domain/schemas/user';
import { createI18n } from '../../src/i18n/create-i18n';
import type { LocationFix } from '../../src/services/device/location-source';
import { toFailure } from '../../src/services/firebase/failures';
import { createObservable } from '../../src/services/observable';
import type { ProfileScope } from '../../src/services/session/session-contract';
import type { SessionState } from '../../src/services/session/session-state';
import { createTrackingCommands } from '../../src/services/tracking/tracking-commands';
import type { TrackingSnapshot } from '../../src/services/tracking/tracking-contract';
import {
  buildConsent,
  buildOrganisation,
  buildSettings,
  buildUser,
} from '../fixtures/document-builders';
import { getPositionNorth, parseTime } from '../fixtures/point-builders';
import {
  createStandInDevice,
  type StandInOptions,
} from '../stand-ins/stand-in-device';
import { createSimulatedLink } from './simulated-link';
import {
  createSimulatedServer,
  type SimulatedServer,
} from './simulated-server';

interface PhoneOptions extends StandInOptions {
  /** For a second phone. By default the phone gets a server of its own. */
  server?: SimulatedServer;
  organisation?: Partial<Organisation>;
  settings?: Partial<Settings>;
  user?: Partial<User>;
  /** Null for a person who has not consented. */
  consent?: Partial<Consent> | null;
}

export type SimulatedPhone = Awaited<ReturnType<typeof startPhone>>;

/** Nothing here waits on I/O, so one turn of the event loop settles every promise. */
const waitForIdle = () => setImmediate();

function createServer(options: PhoneOptions, user: User): SimulatedServer {
  const settings = buildSettings(options.settings);
  const consents =
    options.consent === null
      ? []
      : [buildConsent(user, settings, options.consent)];
  return createSimulatedServer({
    organisation: buildOrganisation(options.organisation),
    settings,
    users: new Map([[user.id, user]]),
    consents: new Map(consents.map(consent => [consent.id, consent])),
  });
}

/** A signed-in employee's phone with the toggle off. The default time is 09:00 on `MONDAY`. */
export async function startPhone(options: PhoneOptions = {}) {
  const user = buildUser(options.user);
  const server = options.server ?? createServer(options, user);
  const { device, controls } = createStandInDevice({
    clock: 'manual',
    startTime: parseTime('09:00'),
    waitForIdle,
    ...options,
  });
  let clockErrorMs = 0;
  const getServerTime = () => controls.getTime() - clockErrorMs;
  const link = createSimulatedLink(server, getServerTime);
  const i18n = createI18n('en');
  const session = createObservable<SessionState>({
    status: 'signedIn',
    profile: server.readProfile(user.id),
  });

  async function refreshProfile(scope: ProfileScope = 'all'): Promise<void> {
    const state = session.getValue();
    try {
      if (state.status === 'signedIn') {
        const profile = await link.readProfile(state.profile, scope);
        session.setValue({ status: 'signedIn', profile });
      }
    } catch (error) {
      const failure = toFailure(error);
      if (failure.reason === 'accountDeactivated') {
        session.setValue({ status: 'signedOut', failure });
      }
      throw error;
    }
  }

  const startTracking = () =>
    createTrackingCommands({
      device,
      i18n,
      session: { ...session, refreshProfile },
      createGateway: link.createGateway,
    });

  const phone = {
    user,
    server,
    link,
    device,
    controls,
    session,
    i18n,
    getServerTime,
    waitForIdle,
    tracking: startTracking(),

    getSnapshot(): TrackingSnapshot {
      const snapshot = phone.tracking.getValue();
      if (snapshot === null) {
        throw new Error('The tracking snapshot is null');
      }
      return snapshot;
    },

    async setToggle(isOn: boolean) {
      await phone.tracking.setToggle(isOn);
      await waitForIdle();
    },

    /** Runs timers up to `time`, an instant or a time on `MONDAY`. */
    advanceTo: (time: string | number) =>
      controls.advanceTo(typeof time === 'string' ? parseTime(time) : time),

    /** Advances to `time`, and delivers a fix `northM` metres north of the origin. */
    async emitFixAt(
      time: string | number,
      northM = 0,
      overrides: Partial<LocationFix> = {},
    ) {
      await phone.advanceTo(time);
      controls.emitFix({ ...getPositionNorth(northM), ...overrides });
      await waitForIdle();
    },

    async setOnline(isOnline: boolean) {
      controls.setOnline(isOnline);
      await waitForIdle();
    },

    /** Sets the phone's clock `errorMs` ahead of the server's. */
    setClockError(errorMs: number) {
      controls.setTime(getServerTime() + errorMs);
      clockErrorMs = errorMs;
    },

    /** Delivers the server's profile, as the foreground listeners do. */
    async receiveProfile() {
      await Promise.allSettled([refreshProfile()]);
      await waitForIdle();
    },

    async setSession(state: SessionState) {
      session.setValue(state);
      await waitForIdle();
    },

    kill() {
      phone.tracking.dispose();
      controls.killProcess();
    },

    /** Kills the process if it runs, and starts a new one on the same storage. */
    async restart() {
      phone.kill();
      phone.tracking = startTracking();
      await waitForIdle();
    },
  };
  await waitForIdle();
  return phone;
}

/** The same, with the toggle on. */
export async function startTrackingPhone(options: PhoneOptions = {}) {
  const phone = await startPhone(options);
  await phone.setToggle(true);
  return phone;
}
