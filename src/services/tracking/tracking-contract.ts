import type { RecordedRoute } from '../../../domain/route/recorded-route';
import type { ConsentStatus } from '../../../domain/consent/consent-status';
import type { Consent } from '../../../domain/schemas/consent';
import type { Position, TimeEntry } from '../../../domain/schemas/tracking';
import type { Shift } from '../../../domain/time/shift';
import type { BatteryReading } from '../device/device';
import type { PermissionReport } from '../device/permission-gateway';
import type { Observable } from '../observable';
import type { RejectionReason } from '../sync/rejection';

export type OffReason =
  | 'user'
  | 'consentRequired'
  | 'consentWithdrawn'
  | 'consentOutdated'
  | 'permissionMissing'
  | 'otherPhone'
  | 'queueFull';

export type PauseReason =
  'outsideHours' | 'holiday' | 'leave' | 'break' | 'dayOff';

export type TrackingState =
  | { kind: 'off'; reason: OffReason }
  | { kind: 'tracking' }
  | { kind: 'stationary' }
  | { kind: 'paused'; reason: PauseReason; resumesAt: number | null }
  /** The toggle is on, and a permission has been lost since. */
  | { kind: 'waitingForPermission' };

/** The first unmet condition for tracking, in the order in which to fix them. */
export type TrackingBlocker =
  | 'consent'
  | 'foregroundLocation'
  | 'backgroundLocation'
  | 'preciseLocation'
  | 'locationServices'
  | 'notifications';

export const BREAK_DURATIONS_MIN = [15, 30, 60] as const;
export type BreakDurationMin = (typeof BREAK_DURATIONS_MIN)[number];

export interface SyncSnapshot {
  pendingPointCount: number;
  /** Clock-ins, breaks, sessions and withdrawals that are not sent yet. */
  pendingRecordCount: number;
  /** Points and records that the server refused. They stay until `retryRejected`, and points no longer than the retention period. */
  rejection: {
    pointCount: number;
    recordCount: number;
    reason: RejectionReason;
  } | null;
  isQueueFull: boolean;
}

/** Everything that the employee's screens show. It is serialisable. */
export interface TrackingSnapshot {
  state: TrackingState;
  isToggleOn: boolean;
  /** While not null, the toggle cannot be turned on. It can always be turned off. */
  blocker: TrackingBlocker | null;
  permissions: PermissionReport;
  /** The latest consent, with a withdrawal that is not sent yet applied. */
  consent: Consent | null;
  consentStatus: ConsentStatus;
  currentShift: Shift | null;
  nextShift: Shift | null;
  /** The work date of `currentShift`, or else the date in the organisation's zone. */
  workDate: string;
  /** From this phone's own points of `workDate`. */
  route: RecordedRoute | null;
  /** This phone's manual entries and breaks of `workDate`. */
  timeEntries: TimeEntry[];
  /** The end of a break or day off in progress, with the toggle on or off. */
  suspension: { reason: 'break' | 'dayOff'; endsAt: number } | null;
  lastFix: Position | null;
  /** When the last session ended, or null while one is open. */
  stoppedAt: number | null;
  /** Null when the level is unknown. */
  battery: BatteryReading | null;
  sync: SyncSnapshot;
}

/**
 * The value is null while no employee is signed in, and until the first check
 * of the permissions has finished. Only `giveConsent` needs a network.
 */
export interface TrackingService extends Observable<TrackingSnapshot | null> {
  /** Checks every input again, and resolves when the resulting state is applied. */
  refresh: () => Promise<void>;
  /** `refresh`, and then the requests that it starts. For a task after which the process may be suspended. */
  refreshAndSync: () => Promise<void>;
  /** With a blocker or a full queue, the toggle stays off. */
  setToggle: (isOn: boolean) => Promise<void>;
  giveConsent: () => Promise<void>;
  withdrawConsent: () => Promise<void>;
  /** Works during a shift, without consent or permissions. Otherwise it rejects with `outsideShift`. */
  clockIn: () => Promise<void>;
  clockOut: () => Promise<void>;
  startBreak: (durationMin: BreakDurationMin) => Promise<void>;
  /** "Not working today": pauses until the shift in progress, or today's, ends. */
  startDayOff: () => Promise<void>;
  /** Ends a break or a day off early. */
  endSuspension: () => Promise<void>;
  retryRejected: () => Promise<void>;
  /** Stops tracking and tries one last upload. Call it before signing out. */
  prepareSignOut: () => Promise<void>;
  /** Removes the person's points from this phone, sent or not, and turns the toggle off. */
  eraseLocalHistory: () => Promise<void>;
  /** Releases timers and subscriptions without changing stored state, as a kill does. */
  dispose: () => void;
}
