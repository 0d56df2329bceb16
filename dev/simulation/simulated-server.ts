// One organisation in memory, with the conditions that firestore.rules puts on
// a phone's writes. The emulator tests cover the same requests against the rules.
import { getConsentStatus } from '../../domain/consent/consent-status';
import { DomainError } from '../../domain/errors';
import { LIMITS } from '../../domain/limits';
import {
  isCoveredByConsent,
  isErased,
  isTooFarAhead,
} from '../../domain/sampling/point-conditions';
import type { Consent } from '../../domain/schemas/consent';
import type { Organisation } from '../../domain/schemas/organisation';
import type { Settings } from '../../domain/schemas/settings';
import {
  locationPointSchema,
  type LocationPoint,
  type TimeEntry,
  type TrackingSession,
} from '../../domain/schemas/tracking';
import type { User } from '../../domain/schemas/user';
import { createObservable } from '../../src/services/observable';
import { assertActive } from '../../src/services/session/profile-reader';
import type { Profile } from '../../src/services/session/session-state';
import type { OutboxRecord } from '../../src/services/sync/outbox';
import type {
  NewConsent,
  StatusReport,
} from '../../src/services/sync/sync-gateway';

export type SimulatedServer = ReturnType<typeof createSimulatedServer>;

interface ServerData {
  organisation: Organisation;
  settings: Settings;
  users: Map<string, User>;
  /** Oldest first. */
  consents: Map<string, Consent>;
}

function denyUnless(condition: boolean): asserts condition {
  if (!condition) {
    throw new DomainError('forbidden');
  }
}

export function createSimulatedServer(data: ServerData) {
  const points = new Map<string, LocationPoint>();
  const timeEntries = new Map<string, TimeEntry>();
  const statuses = new Map<string, StatusReport>();
  const sessions = createObservable(new Map<string, TrackingSession>());

  function getActiveUser(userId: string): User {
    const user = data.users.get(userId);
    denyUnless(user?.active === true);
    return user;
  }

  function isPermitted(
    user: User,
    ts: number,
    consent: Consent | undefined,
    now: number,
  ): boolean {
    return (
      consent !== undefined &&
      isCoveredByConsent(ts, consent) &&
      !isErased(ts, user.erasedBefore) &&
      !isTooFarAhead(ts, now)
    );
  }

  function canReplace(
    stored: StatusReport,
    status: StatusReport,
    now: number,
  ): boolean {
    const storedStart = stored.sessionStartedAt ?? -Infinity;
    const consent = data.consents.get(stored.consentId ?? '');
    return (
      status.deviceId === stored.deviceId ||
      storedStart > now ||
      (status.sessionStartedAt ?? -Infinity) >= storedStart ||
      (consent?.withdrawnAt ?? null) !== null
    );
  }

  function writePoints(
    userId: string,
    batch: LocationPoint[],
    now: number,
  ): void {
    const user = getActiveUser(userId);
    denyUnless(
      batch.length <= LIMITS.pointsPerBatch &&
        batch.every(
          ({ id, ts, consentId }) =>
            points.has(id) ||
            isPermitted(user, ts, data.consents.get(consentId), now),
        ),
    );
    for (const point of batch) {
      points.set(point.id, locationPointSchema.parse(point));
    }
  }

  function writeBatch(
    batch: LocationPoint[],
    status: StatusReport,
    now: number,
  ): void {
    const user = getActiveUser(status.userId);
    const { position, consentId, sessionStartedAt } = status;
    const consent = data.consents.get(consentId ?? '');
    denyUnless(
      canReplace(statuses.get(user.id) ?? status, status, now) &&
        !isTooFarAhead(sessionStartedAt ?? now, now) &&
        (position === null ||
          (consent?.withdrawnAt === null &&
            isPermitted(user, position.ts, consent, now))),
    );
    writePoints(user.id, batch, now);
    statuses.set(user.id, status);
  }

  function writeRecord(userId: string, record: OutboxRecord, now: number) {
    getActiveUser(userId);
    const { id } = record.document;
    if (record.collection === 'Consent') {
      const consent = data.consents.get(id);
      const { withdrawnAt } = record.document;
      denyUnless(!!consent && withdrawnAt <= (consent.withdrawnAt ?? Infinity));
      data.consents.set(id, { ...consent, withdrawnAt });
      return;
    }
    const { startedAt, endedAt } = record.document;
    denyUnless(
      !isTooFarAhead(endedAt ?? startedAt, now) &&
        startedAt <= (endedAt ?? Infinity),
    );
    if (record.collection === 'TimeEntry') {
      timeEntries.set(id, record.document);
    } else {
      sessions.setValue(new Map(sessions.getValue()).set(id, record.document));
    }
  }

  function writeConsent(newConsent: NewConsent, now: number): void {
    const user = getActiveUser(newConsent.userId);
    const consent = { ...newConsent, givenAt: now };
    denyUnless(
      !data.consents.has(consent.id) &&
        getConsentStatus(consent, data.settings, user) === 'given',
    );
    data.consents.set(consent.id, consent);
  }

  function readProfile(userId: string): Profile {
    const user = data.users.get(userId) ?? null;
    assertActive(user);
    const { organisation, settings, consents } = data;
    const consent =
      [...consents.values()].findLast(item => item.userId === userId) ?? null;
    return { user, organisation, settings, consent };
  }

  return {
    data,
    sessions,
    statuses,
    writePoints,
    writeBatch,
    writeRecord,
    writeConsent,
    readProfile,
    listPoints: () => [...points.values()],
    listSessions: () => [...sessions.getValue().values()],
    listTimeEntries: () => [...timeEntries.values()],

    updateSettings(changes: Partial<Settings>): void {
      data.settings = { ...data.settings, ...changes };
    },

    updateUser(userId: string, changes: Partial<User>): void {
      const user = data.users.get(userId);
      if (user !== undefined) {
        data.users.set(userId, { ...user, ...changes });
      }
    },

    /** A withdrawal made on another phone. */
    withdrawConsent(userId: string, withdrawnAt: number): void {
      const { consent } = readProfile(userId);
      if (consent?.withdrawnAt === null) {
        data.consents.set(consent.id, { ...consent, withdrawnAt });
      }
    },
  };
}
