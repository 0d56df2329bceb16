import fc from 'fast-check';
import {
  getPositionNorth,
  parseTime,
} from '../../../dev/fixtures/point-builders';
import {
  startTrackingPhone,
  type SimulatedPhone,
} from '../../../dev/simulation/simulated-phone';
import { createMemoryStorage } from '../../../dev/stand-ins/stand-in-storage';
import { ALL_PERMISSIONS } from '../../../dev/stand-ins/device-state';
import { DomainError } from '../../../domain/errors';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time/durations';
import type { StoredPoint } from '../sync/point-log';

const THREE_YEARS_MS = 156 * 7 * DAY_MS;

/** What the person has asked for, kept apart from the engine's own state. */
interface Model {
  phone: SimulatedPhone;
  isToggleOn: boolean;
  isWithdrawn: boolean;
  breakEndsAt: number;
}

const withoutValue = fc.constant(null);

const STEPS = {
  fix: [12, fc.integer({ min: 0, max: 3_000 })],
  wait: [8, fc.constantFrom(15_000, MINUTE_MS, 20 * MINUTE_MS)],
  sleep: [2, fc.constantFrom(3 * HOUR_MS, 16 * HOUR_MS, DAY_MS)],
  turnOn: [6, withoutValue],
  turnOff: [1, withoutValue],
  restart: [2, fc.constantFrom(0, 30 * MINUTE_MS)],
  suspendTimers: [1, fc.boolean()],
  setClockError: [2, fc.constantFrom(0, 0, -HOUR_MS, HOUR_MS, THREE_YEARS_MS)],
  revoke: [
    1,
    fc.constantFrom(
      'backgroundLocation',
      'preciseLocation',
      'locationServices',
      'notifications',
    ),
  ],
  grantAll: [3, withoutValue],
  dismissNotification: [1, withoutValue],
  startBreak: [1, withoutValue],
  withdraw: [1, withoutValue],
  withdrawElsewhere: [1, withoutValue],
  raiseConsentVersion: [1, withoutValue],
  giveConsent: [5, withoutValue],
  setOnline: [2, fc.boolean()],
  setForeground: [1, fc.boolean()],
  setFault: [
    3,
    fc.constantFrom('none', 'none', 'unreachable', 'hung', 'responseLost'),
  ],
} as const;

type StepName = keyof typeof STEPS;
type ValueOf<Name extends StepName> =
  (typeof STEPS)[Name][1] extends fc.Arbitrary<infer Value> ? Value : never;

function ignoreDomainError(error: unknown): void {
  if (!(error instanceof DomainError)) {
    throw error;
  }
}

const RUN_STEP: {
  [Name in StepName]: (model: Model, value: ValueOf<Name>) => unknown;
} = {
  fix: ({ phone }, northM) => phone.controls.emitFix(getPositionNorth(northM)),
  wait: ({ phone }, durationMs) => phone.controls.advanceTime(durationMs),
  sleep: ({ phone: { controls } }, durationMs) =>
    controls.setTime(controls.getTime() + durationMs),
  turnOn(model) {
    model.isToggleOn = true;
    return model.phone.setToggle(true);
  },
  turnOff(model) {
    model.isToggleOn = false;
    return model.phone.setToggle(false);
  },
  async restart({ phone }, downtimeMs) {
    phone.kill();
    await phone.controls.advanceTime(downtimeMs);
    await phone.restart();
  },
  suspendTimers: ({ phone }, value) => phone.controls.setTimersSuspended(value),
  setClockError: ({ phone }, errorMs) => phone.setClockError(errorMs),
  revoke: ({ phone }, name) => phone.controls.setPermissions({ [name]: false }),
  grantAll: ({ phone }) => phone.controls.setPermissions(ALL_PERMISSIONS),
  dismissNotification: ({ phone }) => void phone.controls.dismissNotification(),
  startBreak: model =>
    model.phone.tracking.startBreak(15).then(() => {
      const now = model.phone.controls.getTime();
      const shiftEnd = Math.floor(now / DAY_MS) * DAY_MS + 17 * HOUR_MS;
      model.breakEndsAt = Math.min(now + 15 * MINUTE_MS, shiftEnd);
    }, ignoreDomainError),
  withdraw(model) {
    model.isWithdrawn = true;
    model.isToggleOn = false;
    return model.phone.tracking.withdrawConsent();
  },
  withdrawElsewhere: ({ phone }) =>
    phone.server.withdrawConsent(phone.user.id, phone.getServerTime()),
  raiseConsentVersion: ({ phone: { server } }) =>
    server.updateSettings({
      consentVersion: server.data.settings.consentVersion + 1,
    }),
  giveConsent(model) {
    model.isWithdrawn = false;
    // It is not awaited, because a hung request needs the clock to move.
    void model.phone.tracking.giveConsent().catch(ignoreDomainError);
  },
  setOnline: ({ phone }, isOnline) => phone.setOnline(isOnline),
  setForeground: ({ phone }, value) => phone.controls.setForeground(value),
  setFault: ({ phone }, fault) => phone.link.setFault(fault),
};

const stepArbitrary = fc.oneof(
  ...Object.entries(STEPS).map(([name, [weight, value]]) => ({
    weight,
    arbitrary: fc.tuple(
      fc.constant(name as StepName),
      value as fc.Arbitrary<never>,
    ),
  })),
);

/** Why no point may be recorded at this moment. */
function listObjections(model: Model, point: StoredPoint): string[] {
  const { controls, session } = model.phone;
  const { permissions, trackingNotification } = controls.getState();
  const state = session.getValue();
  const profile = state.status === 'signedIn' ? state.profile : null;
  const date = new Date(point.ts);
  const checks = {
    toggle: model.isToggleOn,
    consent:
      !model.isWithdrawn &&
      profile?.consent?.id === point.consentId &&
      profile.consent.withdrawnAt === null &&
      profile.consent.version === profile.settings.consentVersion,
    permissions: Object.values(permissions).every(Boolean),
    notification:
      trackingNotification?.title === 'Location sharing on for work',
    workDay: date.getUTCDay() >= 1 && date.getUTCDay() <= 5,
    workHours: date.getUTCHours() >= 9 && date.getUTCHours() < 17,
    break: point.ts >= model.breakEndsAt,
  };
  return Object.entries(checks).flatMap(([name, isMet]) => (isMet ? [] : name));
}

/** Runs `steps`, then restores the network. Points are observed as they reach storage. */
async function simulate(steps: [StepName, never][]) {
  const storage = createMemoryStorage();
  const recordedPoints: StoredPoint[] = [];
  const objections: string[] = [];
  const phone = await startTrackingPhone({
    startTime: parseTime('14:00'),
    isForeground: false,
    storage: {
      ...storage,
      setItem(key, value) {
        if (key.includes('/point.')) {
          const point = JSON.parse(value) as StoredPoint;
          recordedPoints.push(point);
          objections.push(...listObjections(model, point));
        }
        storage.setItem(key, value);
      },
    },
  });
  const model = { phone, isToggleOn: true, isWithdrawn: false, breakEndsAt: 0 };

  for (const [name, value] of steps) {
    await RUN_STEP[name](model, value);
    await phone.waitForIdle();
  }
  phone.link.setFault('none');
  await phone.setOnline(true);
  await phone.restart();
  return { phone, recordedPoints, objections };
}

const stepsArbitrary = fc.array(stepArbitrary, {
  minLength: 20,
  maxLength: 80,
  size: 'max',
});

test('no point is recorded when it may not be', async () => {
  let pointCount = 0;
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const { phone, recordedPoints, objections } = await simulate(steps);
    pointCount += recordedPoints.length;

    expect(objections).toEqual([]);
    expect(phone.controls.getState().crashReports).toEqual([]);
  });

  await fc.assert(property, { seed: 1201, numRuns: 60 });

  expect(pointCount).toBeGreaterThan(60);
});

test('every point is stored once, shown as rejected, or follows a withdrawal', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const { phone, recordedPoints } = await simulate(steps);
    const { sync } = phone.getSnapshot();
    const storedIds = new Set(phone.server.listPoints().map(({ id }) => id));
    const missingPoints = recordedPoints.filter(({ id }) => !storedIds.has(id));
    const coveredMissingPoints = missingPoints.filter(
      ({ consentId, ts }) =>
        ts <= (phone.server.data.consents.get(consentId)?.withdrawnAt ?? ts),
    );
    const rejectedCount = sync.rejection?.pointCount ?? 0;

    expect([sync.pendingPointCount, sync.pendingRecordCount]).toEqual([0, 0]);
    expect(storedIds.size + missingPoints.length).toBe(recordedPoints.length);
    expect(rejectedCount).toBeGreaterThanOrEqual(coveredMissingPoints.length);
    expect(rejectedCount).toBeLessThanOrEqual(missingPoints.length);
  });

  await fc.assert(property, { seed: 1202, numRuns: 60 });
});
