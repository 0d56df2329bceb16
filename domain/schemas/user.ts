import { z } from 'zod';
import {
  dateRangeShape,
  dateSchema,
  idSchema,
  instantSchema,
} from './primitives';

export const roleSchema = z.enum(['admin', 'employee']);
export type Role = z.output<typeof roleSchema>;

/** Dates on which a person was an active employee of one team. Admins have no attendance. */
export const membershipPeriodSchema = z.object({
  startDate: dateSchema,
  /** Included. Null while the period is open. */
  endDate: dateSchema.nullable(),
  teamId: idSchema.nullable(),
  teamName: z.string().nullable(),
  /** When the person joined or returned. A period that a team move opened has none. */
  joinedAt: instantSchema.optional(),
  /** When the person left. A period that a team move closed has none. */
  leftAt: instantSchema.optional(),
});
export type MembershipPeriod = z.output<typeof membershipPeriodSchema>;

export const leavePeriodSchema = z.object({
  id: idSchema,
  ...dateRangeShape,
  note: z.string(),
});
export type LeavePeriod = z.output<typeof leavePeriodSchema>;

/** `User/{userId}`. It outlives a deleted account, because attendance refers to it. */
export const userSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  role: roleSchema,
  name: z.string(),
  email: z.string(),
  teamId: idSchema.nullable(),
  teamName: z.string().nullable(),
  active: z.boolean(),
  /** Oldest first. */
  membershipPeriods: z.array(membershipPeriodSchema),
  leavePeriods: z.array(leavePeriodSchema),
  /** Raised when this person's own hours widen, which asks them for consent again. */
  hoursVersion: z.int(),
  /** No point with `ts` at or before this instant is stored or accepted. */
  erasedBefore: instantSchema.nullable(),
  /** Alerts created after this instant are unread. */
  alertsReadAt: instantSchema,
  deletedAt: instantSchema.nullable(),
});
export type User = z.output<typeof userSchema>;
