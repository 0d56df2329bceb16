import type { ZodError } from 'zod';
import { GEOFENCE_RADIUS_RANGE, LIMITS, SETTING_RANGES } from './limits';

const { intervalSec, distanceFilterM, retentionDays, stationaryMin } =
  SETTING_RANGES;

/**
 * Every failure that a person can see. Schemas and functions fail with a key;
 * the server sends this English text, and the apps translate the key.
 */
export const ERROR_MESSAGES = {
  offline: 'You’re offline. Check your connection and try again.',
  unreachable:
    'We couldn’t reach Dayrounds. Check your connection and try again.',
  unexpected: 'Something went wrong on our side. Please try again.',
  signInRequired: 'Your session has ended. Please sign in again.',
  forbidden: 'You don’t have permission to do this (403).',
  invalidInput: 'This value is missing or isn’t valid.',
  tooManyAttempts: `Too many attempts. The limit is ${LIMITS.attemptsPerAddress} in ${LIMITS.attemptWindowMin} minutes, so please try again later.`,
  signInThrottled:
    'Too many attempts. Try again later, or reset your password.',

  wrongCredentials: 'Wrong email or password. Please try again.',
  wrongPassword: 'That password isn’t right.',
  passwordConfirmationRequired: 'Please enter your password again to confirm.',
  accountDeactivated: 'This account has been deactivated. Ask your admin.',
  accountIncomplete:
    'This account isn’t part of an organisation. Join one with an invite code.',
  emailInUse: 'An account with this email already exists.',
  emailInvalid: 'Enter an email address like name@example.com.',
  passwordRequired: 'Enter your password.',
  passwordTooShort: `Use at least ${LIMITS.minPasswordLength} characters.`,
  passwordTooLong: `Use at most ${LIMITS.maxPasswordLength} characters.`,
  nameRequired: 'Enter a name.',
  nameTooLong: `A name can have at most ${LIMITS.nameLength} characters.`,
  reasonRequired: 'Give a reason.',
  noteTooLong: `Use at most ${LIMITS.noteLength} characters.`,
  timeZoneInvalid: 'Choose a time zone from the list.',

  inviteCodeInvalid: 'Enter the 8 letters and digits of your invite code.',
  inviteNotFound: 'We don’t recognise this code. Check it and try again.',
  inviteExpired: 'Invite expired, ask your admin',
  inviteUsed: 'This invite has already been used.',
  inviteLimitReached: `You can send ${LIMITS.invitesPerDay} invites a day. Try again tomorrow.`,
  alreadyMember: 'This person is already in your organisation.',

  memberNotFound: 'This person isn’t in your organisation.',
  memberLimitReached: `An organisation can have at most ${LIMITS.membersPerOrganisation} members.`,
  memberDeactivated: 'Reactivate this person first.',
  memberIsAdmin: 'Admins don’t belong to a team.',
  memberDeleted: 'This person has deleted their account.',
  memberStillActive: 'Current members download their own data, in Privacy.',
  lastAdmin: 'You are the only admin. Make someone else an admin first.',
  organisationNameMismatch: 'Type the organisation’s name exactly as shown.',

  teamNotFound: 'This team isn’t in your organisation.',
  teamNameTaken: 'A team with this name already exists.',
  teamNotEmpty: 'Move everyone out of this team before deleting it.',
  teamLimitReached: `An organisation can have at most ${LIMITS.teamsPerOrganisation} teams.`,

  geofenceNotFound: 'This geofence isn’t in your organisation.',
  geofenceLimitReached: `An organisation can have at most ${LIMITS.geofencesPerOrganisation} geofences.`,
  geofenceHistoryFull:
    'Too many geofence changes are on record. Older ones clear with your retention period.',
  coordinateInvalid: 'Enter a latitude and longitude, like 52.6184, -1.4271.',
  radiusOutOfRange: `The radius must be ${GEOFENCE_RADIUS_RANGE.min} to ${GEOFENCE_RADIUS_RANGE.max} m.`,

  intervalOutOfRange: `The tracking interval must be ${intervalSec.min} to ${intervalSec.max} seconds.`,
  distanceFilterOutOfRange: `The distance filter must be ${distanceFilterM.min} to ${distanceFilterM.max} m.`,
  retentionOutOfRange: `Routes can be kept for ${retentionDays.min} to ${retentionDays.max} days.`,
  stationaryOutOfRange: `The stationary threshold must be ${stationaryMin.min} to ${stationaryMin.max} minutes.`,
  mileageRateOutOfRange: `The mileage rate must be a number from 0 to ${SETTING_RANGES.mileageRate.max}.`,
  currencyInvalid: 'Enter a three-letter currency code, like GBP.',
  workDaysRequired: 'Choose at least one work day.',
  timeInvalid: 'Enter a time like 09:00.',
  outsideShift: 'You can do this during your work hours.',
  consentOutdated: 'The terms have just changed. Please read them again.',

  dateInvalid: 'Choose a valid date.',
  rangeReversed: 'The end date can’t be before the start date.',
  rangeTooLong: `Choose at most ${LIMITS.rangeDays} days.`,
  reportMixesCurrencies:
    'These dates were approved in different currencies. Run one Timesheet for each period.',
  reportTooLarge: `A report can have at most ${LIMITS.reportRows} rows. Choose fewer days or one team.`,

  correctionEmpty: 'Change the clock-in, the clock-out or the distance.',
  correctionTimesIncomplete: 'This day needs both a clock-in and a clock-out.',
  correctionTimesReversed: 'Clock-out must be after clock-in.',
  correctionInFuture: 'That time hasn’t happened yet.',
  correctionNotFound: 'This request isn’t in your organisation.',
  correctionAlreadyPending:
    'A request for this day is already waiting for an admin.',
  correctionAlreadyDecided: 'This request has already been answered.',
  distanceOutOfRange: `The distance must be a number from 0 to ${LIMITS.correctedDistanceKm} km.`,
  notAWorkDay: 'This isn’t one of this person’s work days.',
  attendanceNotFound: 'Nothing is recorded for this day.',
  periodLocked:
    'This falls in an approved period. An admin must reopen it first.',
  periodOverlaps: 'Part of this period is already approved.',
  periodUnfinished: 'A period can be approved once its last shift has ended.',
  periodHasRequests:
    'Answer this period’s correction requests before approving it.',
  periodNotFound: 'This period isn’t approved.',
  holidayExists: 'This date is already a holiday.',
  holidayLimitReached: `An organisation can have at most ${LIMITS.holidaysPerOrganisation} holidays.`,
  leaveOverlaps: 'This person already has leave on one of these days.',
  leaveLimitReached: `A person can have at most ${LIMITS.leavePeriodsPerMember} leave periods.`,
} as const;

export type ErrorReason = keyof typeof ERROR_MESSAGES;

/** The serialisable form of a failure. `field` is the dotted path of the input at fault. */
export interface Failure {
  reason: ErrorReason;
  field?: string;
}

export class DomainError extends Error implements Failure {
  readonly reason: ErrorReason;
  readonly field: string | undefined;

  constructor(reason: ErrorReason, field?: string) {
    super(ERROR_MESSAGES[reason]);
    this.name = 'DomainError';
    this.reason = reason;
    this.field = field;
  }
}

export function isErrorReason(value: unknown): value is ErrorReason {
  return typeof value === 'string' && Object.hasOwn(ERROR_MESSAGES, value);
}

/** The first issue of a failed parse. A schema's messages are `ErrorReason` keys. */
export function toDomainError({ issues: [issue] }: ZodError): DomainError {
  return new DomainError(
    isErrorReason(issue?.message) ? issue.message : 'invalidInput',
    issue?.path.join('.') || undefined,
  );
}
