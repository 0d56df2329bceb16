// The only code that decides whether location may be read. It is pure.
import {
  getConsentStatus,
  type ConsentStatus,
} from '../../../domain/consent/consent-status';
import type { Consent } from '../../../domain/schemas/consent';
import type { PermissionReport } from '../device/permission-gateway';
import type { Profile } from '../session/session-state';
import {
  getSchedulePosition,
  type SchedulePosition,
} from './schedule-position';
import type {
  OffReason,
  TrackingBlocker,
  TrackingState,
} from './tracking-contract';
import type { StoredState } from './user-storage';

export interface TrackingInputs {
  now: number;
  profile: Profile;
  permissions: PermissionReport;
  /** False when showing the notification has just failed. */
  canShowNotification: boolean;
  stored: StoredState;
  isStationary: boolean;
  isQueueFull: boolean;
  /** True for the first decision of a process. */
  isRestart: boolean;
}

export interface TrackingDecision extends TrackingInputs, SchedulePosition {
  state: TrackingState;
  blocker: TrackingBlocker | null;
  consent: Consent | null;
  consentStatus: ConsentStatus;
  /** Null once it has ended. */
  suspension: StoredState['suspension'];
}

type Conditions = Omit<TrackingDecision, 'state'>;

const REQUIRED_PERMISSIONS = [
  'foregroundLocation',
  'backgroundLocation',
  'preciseLocation',
  'locationServices',
  'notifications',
] as const;

const CONSENT_OFF_REASONS = {
  missing: 'consentRequired',
  withdrawn: 'consentWithdrawn',
  outdated: 'consentOutdated',
} as const;

export function isRecordingState({ kind }: TrackingState): boolean {
  return kind === 'tracking' || kind === 'stationary';
}

/** The profile's consent, with a withdrawal that the profile does not show yet. */
export function getEffectiveConsent(
  { consent }: Profile,
  { withdrawals }: StoredState,
): Consent | null {
  return (
    consent && {
      ...consent,
      withdrawnAt: withdrawals[consent.id] ?? consent.withdrawnAt,
    }
  );
}

function findBlocker(
  consentStatus: ConsentStatus,
  { permissions, canShowNotification }: TrackingInputs,
): TrackingBlocker | null {
  if (consentStatus !== 'given') {
    return 'consent';
  }
  return (
    REQUIRED_PERMISSIONS.find(name => !permissions[name]) ??
    (canShowNotification ? null : 'notifications')
  );
}

function findOffReason(conditions: Conditions): OffReason | null {
  const { consentStatus, blocker, stored, isQueueFull, isRestart } = conditions;
  if (consentStatus !== 'given') {
    return CONSENT_OFF_REASONS[consentStatus];
  }
  if (isQueueFull) {
    return 'queueFull';
  }
  if (stored.isReplacedByOtherPhone) {
    return 'otherPhone';
  }
  if (!stored.isToggleOn) {
    return blocker === null ? 'user' : 'permissionMissing';
  }
  // Location services are a quick setting, and are often off for minutes only.
  const isRevoked = REQUIRED_PERMISSIONS.some(
    name => name !== 'locationServices' && !conditions.permissions[name],
  );
  return isRestart && isRevoked ? 'permissionMissing' : null;
}

function findPause(conditions: Conditions): TrackingState | null {
  const { suspension, currentShift, nextShift, timeOff, profile } = conditions;
  if (suspension !== null) {
    const { reason, endsAt } = suspension;
    const shifts = getSchedulePosition(profile, endsAt);
    const resumesAt = shifts.currentShift
      ? endsAt
      : (shifts.nextShift?.start ?? null);
    return { kind: 'paused', reason, resumesAt };
  }
  if (currentShift === null) {
    const resumesAt = nextShift?.start ?? null;
    return { kind: 'paused', reason: timeOff ?? 'outsideHours', resumesAt };
  }
  return null;
}

function deriveState(conditions: Conditions): TrackingState {
  const reason = findOffReason(conditions);
  if (reason !== null) {
    return { kind: 'off', reason };
  }
  if (conditions.blocker !== null) {
    return { kind: 'waitingForPermission' };
  }
  return (
    findPause(conditions) ?? {
      kind: conditions.isStationary ? 'stationary' : 'tracking',
    }
  );
}

export function decideTracking(inputs: TrackingInputs): TrackingDecision {
  const { now, profile, stored } = inputs;
  const { suspension } = stored;
  const consent = getEffectiveConsent(profile, stored);
  const consentStatus = getConsentStatus(
    consent,
    profile.settings,
    profile.user,
  );
  const conditions: Conditions = {
    ...inputs,
    ...getSchedulePosition(profile, now),
    consent,
    consentStatus,
    blocker: findBlocker(consentStatus, inputs),
    suspension: suspension && now < suspension.endsAt ? suspension : null,
  };
  return { ...conditions, state: deriveState(conditions) };
}
