import { z } from 'zod';
import { actorSchema, dateSchema, idSchema, instantSchema } from './primitives';

/** Reasons why a day's figures need a look. */
export const dayFlagSchema = z.enum([
  'lowAccuracy',
  'gapDistance',
  'longSilence',
  'mockedLocation',
  'clockAhead',
  'lateGeofenceClockIn',
  'pointLimit',
  'missingClockOut',
  'clockInBeforeShift',
  'manualTimeUnconfirmed',
  'changedAfterApproval',
]);
export type DayFlag = z.output<typeof dayFlagSchema>;

export const attendanceStatusSchema = z.enum(['present', 'partial', 'absent']);
export type AttendanceStatus = z.output<typeof attendanceStatusSchema>;

export const attendanceSourceSchema = z.enum([
  'geofence',
  'firstPoint',
  'manual',
]);
export type AttendanceSource = z.output<typeof attendanceSourceSchema>;

/** Epoch milliseconds, stored as numbers. */
const intervalSchema = z.object({ start: z.number(), end: z.number() });
export type Interval = z.output<typeof intervalSchema>;

/** What a work date's points say about attendance. Instants are stored as numbers. */
export const trackedDaySchema = z.object({
  clockIn: z.number(),
  clockOut: z.number(),
  source: z.enum(['geofence', 'firstPoint']),
  distanceKm: z.number(),
  gapDistanceKm: z.number(),
  /** First to last point of each session. */
  intervals: z.array(intervalSchema),
  flags: z.array(dayFlagSchema),
});
export type TrackedDay = z.output<typeof trackedDaySchema>;

/** The three correctable figures. In a correction, null leaves a figure as it is. */
export const dayValuesSchema = z.object({
  clockIn: instantSchema.nullable(),
  clockOut: instantSchema.nullable(),
  distanceKm: z.number().nullable(),
});
export type DayValues = z.output<typeof dayValuesSchema>;

/** What counts for pay, derived from the inputs. */
export const attendanceFiguresSchema = z.object({
  clockIn: instantSchema.nullable(),
  clockOut: instantSchema.nullable(),
  source: attendanceSourceSchema,
  status: attendanceStatusSchema,
  distanceKm: z.number(),
  coveredMs: z.number(),
  /** Clock-in to clock-out, less breaks. */
  workedMs: z.number(),
  flags: z.array(dayFlagSchema),
});
export type AttendanceFigures = z.output<typeof attendanceFiguresSchema>;

/** `start` and `end` are the phone's times. */
const manualEntrySchema = z.object({
  start: z.number(),
  /** Null until the person clocks out. */
  end: z.number().nullable(),
  /** The server's times of the entry's first and latest write. Absent when they were not recorded. */
  receivedAt: z.object({ start: z.number(), end: z.number() }).optional(),
});
export type ManualEntry = z.output<typeof manualEntrySchema>;

export const attendanceInputsSchema = z.object({
  shift: intervalSchema,
  tracked: trackedDaySchema.nullable(),
  manualEntries: z.array(manualEntrySchema),
  breaks: z.array(intervalSchema),
  /** All approved corrections, combined. */
  correction: dayValuesSchema.nullable(),
});
export type AttendanceInputs = z.output<typeof attendanceInputsSchema>;

/** `Attendance/{userId}_{date}`. A work day without one is absent. */
export const attendanceSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  userId: idSchema,
  date: dateSchema,
  ...attendanceFiguresSchema.shape,
  inputs: attendanceInputsSchema,
  /** Inputs that arrived while the day was approved. Reopening applies them. */
  deferredInputs: attendanceInputsSchema.nullable(),
  /** What had been tracked when the person erased their history. Later points add to it. */
  erasure: z
    .object({ erasedBefore: z.number(), tracked: trackedDaySchema })
    .nullable(),
  /** The flags that an admin has seen and accepted. */
  reviewedFlags: z.array(dayFlagSchema),
  /** True while `flags` has one that is not in `reviewedFlags`. */
  needsReview: z.boolean(),
  /** Set when the day's points are deleted. No later upload changes `inputs.tracked`. */
  finalized: z.boolean(),
});
export type Attendance = z.output<typeof attendanceSchema>;

export function getAttendanceId(userId: string, date: string): string {
  return `${userId}_${date}`;
}

/** `Correction/{id}`. An admin's direct edit is created as approved. */
export const correctionSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  userId: idSchema,
  userName: z.string(),
  date: dateSchema,
  status: z.enum(['pending', 'approved', 'declined']),
  values: dayValuesSchema,
  /** The day's figures before this correction. */
  previousValues: dayValuesSchema,
  reason: z.string(),
  requestedBy: actorSchema,
  requestedAt: instantSchema,
  decidedBy: actorSchema.nullable(),
  decidedAt: instantSchema.nullable(),
  decisionNote: z.string(),
});
export type Correction = z.output<typeof correctionSchema>;
