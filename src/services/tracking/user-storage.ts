// One user's tracking data on this phone. docs/tracking.md describes the format.
import { z } from 'zod';
import { coordinateShape, idSchema } from '../../../domain/schemas/primitives';
import {
  deviceStatusSchema,
  positionSchema,
  timeEntrySchema,
  trackingSessionSchema,
} from '../../../domain/schemas/tracking';
import type { Device } from '../device/device';
import type { KeyValueStore } from '../device/key-value-store';
import { openOutbox, type Outbox } from '../sync/outbox';
import { openPointQueue, type PointQueue } from '../sync/point-queue';
import { openStoredValue, type StoredValue } from '../sync/stored-value';

const FORMAT_VERSION = '1';
const FORMAT_VERSION_KEY = 'formatVersion';

const storedStateSchema = z.object({
  /** Random, and different for each user of a phone. Null before the first use. */
  deviceId: idSchema.nullable(),
  isToggleOn: z.boolean(),
  /** When the toggle was last turned on. */
  toggledOnAt: z.number(),
  isReplacedByOtherPhone: z.boolean(),
  suspension: z
    .object({ reason: z.enum(['break', 'dayOff']), endsAt: z.number() })
    .nullable(),
  /** The latest session, which is open while its `endedAt` is null. */
  session: trackingSessionSchema.nullable(),
  /** The end of the latest session's shift. */
  sessionShiftEnd: z.number(),
  timeEntries: z.array(timeEntrySchema),
  /** `withdrawnAt` by consent id, for withdrawals made here or elsewhere. */
  withdrawals: z.record(idSchema, z.number()),
  /** The `User.erasedBefore` that the stored points already comply with. */
  erasedBefore: z.number().nullable(),
  /** The state for DeviceStatus. */
  reportedState: deviceStatusSchema.shape.state,
});
export type StoredState = z.output<typeof storedStateSchema>;

const INITIAL_STORED_STATE: StoredState = {
  deviceId: null,
  isToggleOn: false,
  toggledOnAt: 0,
  isReplacedByOtherPhone: false,
  suspension: null,
  session: null,
  sessionShiftEnd: 0,
  timeEntries: [],
  withdrawals: {},
  erasedBefore: null,
  reportedState: 'off',
};

const coordinateSchema = z.object(coordinateShape);

const lastPointSchema = z.object({
  sessionId: idSchema,
  consentId: idSchema,
  /** The phone's clock, which may differ from the receiver's `position.ts`. */
  recordedAt: z.number(),
  position: positionSchema,
  span: z
    .object({
      anchor: coordinateSchema,
      start: z.number(),
      end: z.number(),
      mean: coordinateSchema,
      pointCount: z.int(),
    })
    .nullable(),
});
type LastPoint = z.output<typeof lastPointSchema>;

const samplingSchema = z.object({ lastPoint: lastPointSchema.nullable() });

export interface UserStorage {
  state: StoredValue<StoredState>;
  /** Apart from `state`, because every point rewrites it. */
  sampling: StoredValue<z.output<typeof samplingSchema>>;
  queue: PointQueue;
  outbox: Outbox;
}

/** Data in another format is left untouched, since it may hold unsent points. */
function assertFormatVersion(store: KeyValueStore): void {
  const formatVersion = store.getString(FORMAT_VERSION_KEY);
  if (formatVersion === undefined) {
    store.set(FORMAT_VERSION_KEY, FORMAT_VERSION);
  } else if (formatVersion !== FORMAT_VERSION) {
    throw new Error(
      `Tracking storage has formatVersion ${formatVersion}; expected ${FORMAT_VERSION}`,
    );
  }
}

export function openUserStorage(
  { openStore, crashReporter }: Pick<Device, 'openStore' | 'crashReporter'>,
  userId: string,
): UserStorage {
  const store = openStore(`tracking-${userId}`);
  const dependencies = { store, crashReporter };
  assertFormatVersion(store);
  return {
    state: openStoredValue(
      dependencies,
      'state',
      storedStateSchema,
      INITIAL_STORED_STATE,
    ),
    sampling: openStoredValue(dependencies, 'sampling', samplingSchema, {
      lastPoint: null,
    }),
    queue: openPointQueue(dependencies),
    outbox: openOutbox(dependencies),
  };
}

export function getOpenSession({ state }: UserStorage) {
  const { session } = state.get();
  return session?.endedAt === null ? session : null;
}

/** Null when no session is open, or when the open one has no point yet. */
export function getSessionLastPoint(storage: UserStorage): LastPoint | null {
  const { lastPoint } = storage.sampling.get();
  return lastPoint !== null &&
    lastPoint.sessionId === getOpenSession(storage)?.id
    ? lastPoint
    : null;
}
