// The input of every callable function. Forms validate with the same schemas.
import { z } from 'zod';
import { LIMITS } from '../limits';
import { REPORT_TYPES } from '../reports/report';
import { editableGeofenceSchema } from '../schemas/geofence';
import { inviteCodeSchema } from '../schemas/invite';
import { holidaySchema, timeZoneSchema } from '../schemas/organisation';
import {
  checkDateRange,
  dateRangeShape,
  dateSchema,
  emailSchema,
  failWith,
  idSchema,
  languageSchema,
  nameSchema,
  newPasswordSchema,
  noteSchema,
  reasonSchema,
  timeSchema,
} from '../schemas/primitives';
import { editableSettingsSchema, workHoursSchema } from '../schemas/settings';
import { roleSchema } from '../schemas/user';

const emptySchema = z.object({});
const memberSchema = z.object({ userId: idSchema });
const memberDaySchema = memberSchema.extend({ date: dateSchema });
const inviteCodeRequestSchema = z.object({ code: inviteCodeSchema });

const newAccountShape = {
  name: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
};

/** Times are `HH:mm` around the shift of `date`. Null leaves a figure as it is. */
const correctionShape = {
  date: dateSchema,
  clockIn: timeSchema.nullable(),
  clockOut: timeSchema.nullable(),
  distanceKm: z
    .number(failWith('distanceOutOfRange'))
    .min(0, failWith('distanceOutOfRange'))
    .max(LIMITS.correctedDistanceKm, failWith('distanceOutOfRange'))
    .nullable(),
  reason: reasonSchema,
};

/** With both ids null, the report covers everyone. */
const reportRequestSchema = checkDateRange(
  z.object({
    type: z.enum(REPORT_TYPES),
    ...dateRangeShape,
    teamId: idSchema.nullable(),
    userId: idSchema.nullable(),
  }),
);

export const requestSchemas = {
  createOrganisation: z.object({
    ...newAccountShape,
    organisationName: nameSchema,
    timeZone: timeZoneSchema,
    ...workHoursSchema.shape,
  }),
  joinWithInvite: z.object({ code: inviteCodeSchema, ...newAccountShape }),
  registerDevice: z.object({ token: idSchema, language: languageSchema }),

  createInvite: z.object({
    email: emailSchema,
    teamId: idSchema.nullable(),
    language: languageSchema,
  }),
  resendInvite: inviteCodeRequestSchema.extend({ language: languageSchema }),
  revokeInvite: inviteCodeRequestSchema,

  createTeam: z.object({ name: nameSchema }),
  renameTeam: z.object({ teamId: idSchema, name: nameSchema }),
  deleteTeam: z.object({ teamId: idSchema }),
  /** Null returns the team to the organisation's hours. */
  setTeamHours: z.object({
    teamId: idSchema,
    hours: workHoursSchema.nullable(),
  }),

  moveEmployee: memberSchema.extend({ teamId: idSchema.nullable() }),
  deactivateEmployee: memberSchema,
  reactivateEmployee: memberSchema,
  setMemberRole: memberSchema.extend({ role: roleSchema }),

  updateSettings: editableSettingsSchema,
  requestReconsent: emptySchema,

  /** A null `geofenceId` creates one. */
  saveGeofence: editableGeofenceSchema.extend({
    geofenceId: idSchema.nullable(),
  }),
  deleteGeofence: z.object({ geofenceId: idSchema }),
  markAlertsRead: emptySchema,

  getDailyRoute: memberDaySchema,
  buildReport: reportRequestSchema,
  exportReport: reportRequestSchema,

  /** Null asks for the first page; each response names the next. */
  exportPersonalData: memberSchema.extend({
    cursor: z.string().max(200).nullable(),
  }),
  deleteLocationHistory: emptySchema,
  deleteAccount: emptySchema,
  deleteOrganisation: z.object({ organisationName: nameSchema }),

  requestCorrection: z.object(correctionShape),
  editAttendance: memberSchema.extend(correctionShape),
  decideCorrection: z.object({
    correctionId: idSchema,
    decision: z.enum(['approved', 'declined']),
    note: noteSchema,
  }),
  markDayReviewed: memberDaySchema,
  approvePeriod: checkDateRange(z.object(dateRangeShape)),
  reopenPeriod: z.object({ periodId: idSchema, reason: reasonSchema }),
  addHoliday: holidaySchema,
  removeHoliday: z.object({ date: dateSchema }),
  addLeave: checkDateRange(
    memberSchema.extend({ ...dateRangeShape, note: noteSchema }),
  ),
  removeLeave: memberSchema.extend({ leaveId: idSchema }),
};

export type CallableName = keyof typeof requestSchemas;

export type CallableRequest<Name extends CallableName> = z.output<
  (typeof requestSchemas)[Name]
>;

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, failWith('passwordRequired')),
});
export type Credentials = z.output<typeof signInSchema>;
