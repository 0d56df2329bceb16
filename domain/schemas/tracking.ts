// Documents that a phone writes. The id of a Consent, TrackingSession or
// TimeEntry starts with `${userId}_`, so nobody can take another person's id.
import { z } from 'zod';
import {
  coordinateShape,
  dateSchema,
  idSchema,
  instantSchema,
} from './primitives';

const batterySchema = z.int().min(0).max(100).nullable();

/** `User/{userId}/LocationPoint/{id}` */
export const locationPointSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  userId: idSchema,
  sessionId: idSchema,
  consentId: idSchema,
  workDate: dateSchema,
  ts: instantSchema,
  ...coordinateShape,
  accuracyM: z.number().min(0),
  speedMps: z.number().min(0).nullable(),
  battery: batterySchema,
  stationary: z.boolean(),
  mocked: z.boolean(),
});
export type LocationPoint = z.output<typeof locationPointSchema>;

export const endReasonSchema = z.enum([
  'user',
  'workEnd',
  'consentWithdrawn',
  'permissionLost',
  'interrupted',
]);
export type EndReason = z.output<typeof endReasonSchema>;

/** `TrackingSession/{id}`. It lies within one work date and one consent. */
export const trackingSessionSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  userId: idSchema,
  consentId: idSchema,
  deviceId: idSchema,
  workDate: dateSchema,
  startedAt: instantSchema,
  endedAt: instantSchema.nullable(),
  endReason: endReasonSchema.nullable(),
});
export type TrackingSession = z.output<typeof trackingSessionSchema>;

export const positionSchema = z.object({
  ts: instantSchema,
  ...coordinateShape,
  accuracyM: z.number().min(0),
  /** Clockwise from north; null before any movement. */
  bearingDeg: z.number().min(0).max(360).nullable(),
});
export type Position = z.output<typeof positionSchema>;

/** `DeviceStatus/{userId}`. Every upload rewrites it, which starts the server's processing. */
export const deviceStatusSchema = z.object({
  orgId: idSchema,
  userId: idSchema,
  deviceId: idSchema,
  state: z.enum(['tracking', 'stationary', 'paused', 'off']),
  /** The phone's newest point. Null without an unwithdrawn consent. */
  position: positionSchema.nullable(),
  /** The consent that covers `position`. */
  consentId: idSchema.nullable(),
  battery: batterySchema,
  /** The start of this phone's latest session. */
  sessionStartedAt: instantSchema.nullable(),
  /** The work date of the points in this upload; null when it has none. */
  workDate: dateSchema.nullable(),
  /** The phone's time of the upload. */
  sentAt: instantSchema,
  /** The server's time of the upload. */
  updatedAt: instantSchema,
});
export type DeviceStatus = z.output<typeof deviceStatusSchema>;

/** `TimeEntry/{id}`: time clocked by hand, or a break. It has no location and needs no consent. */
export const timeEntrySchema = z.object({
  id: idSchema,
  orgId: idSchema,
  userId: idSchema,
  kind: z.enum(['manual', 'break']),
  workDate: dateSchema,
  startedAt: instantSchema,
  /** Null until clock-out. A break has its planned end from the start, and may only end earlier. */
  endedAt: instantSchema.nullable(),
});
export type TimeEntry = z.output<typeof timeEntrySchema>;
