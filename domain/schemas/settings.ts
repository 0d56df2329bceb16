import { z } from 'zod';
import { SETTING_RANGES } from '../limits';
import {
  createIntegerSchema,
  dateSchema,
  failWith,
  idSchema,
  instantSchema,
  timeSchema,
} from './primitives';

export const workHoursSchema = z.object({
  /** 0 is Sunday. */
  workDays: z
    .array(z.int().min(0).max(6), failWith('workDaysRequired'))
    .min(1, failWith('workDaysRequired'))
    .overwrite(days => [...new Set(days)].sort()),
  workStart: timeSchema,
  /** At or before `workStart`, the shift ends on the next day. */
  workEnd: timeSchema,
});
export type WorkHours = z.output<typeof workHoursSchema>;

export const distanceUnitSchema = z.enum(['km', 'mi']);
export type DistanceUnit = z.output<typeof distanceUnitSchema>;

export const mileageSettingsSchema = z.object({
  distanceUnit: distanceUnitSchema,
  /** Pay per `distanceUnit`, in `currency`. */
  mileageRate: z
    .number(failWith('mileageRateOutOfRange'))
    .min(SETTING_RANGES.mileageRate.min, failWith('mileageRateOutOfRange'))
    .max(SETTING_RANGES.mileageRate.max, failWith('mileageRateOutOfRange')),
  currency: z
    .string(failWith('currencyInvalid'))
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, failWith('currencyInvalid')),
});
export type MileageSettings = z.output<typeof mileageSettingsSchema>;

/** What the Settings form edits. */
export const editableSettingsSchema = z.object({
  intervalSec: createIntegerSchema(
    SETTING_RANGES.intervalSec,
    'intervalOutOfRange',
  ),
  distanceFilterM: createIntegerSchema(
    SETTING_RANGES.distanceFilterM,
    'distanceFilterOutOfRange',
  ),
  retentionDays: createIntegerSchema(
    SETTING_RANGES.retentionDays,
    'retentionOutOfRange',
  ),
  stationaryMin: createIntegerSchema(
    SETTING_RANGES.stationaryMin,
    'stationaryOutOfRange',
  ),
  ...workHoursSchema.shape,
  ...mileageSettingsSchema.shape,
});
export type EditableSettings = z.output<typeof editableSettingsSchema>;

/** `Settings/{orgId}` */
export const settingsSchema = editableSettingsSchema.extend({
  orgId: idSchema,
  consentVersion: z.int(),
  /** Hours that replace the organisation's, by team id. */
  teamHours: z.record(idSchema, workHoursSchema),
  /** A copy of the organisation's, for phones that poll only this document. */
  holidaysVersion: z.int().optional(),
});
export type Settings = z.output<typeof settingsSchema>;

export type HoursSettings = WorkHours & Pick<Settings, 'teamHours'>;

/** `SettingsRevision/{id}`: the settings from `effectiveDate` on. */
export const settingsRevisionSchema = settingsSchema
  .omit({ holidaysVersion: true })
  .extend({
    id: idSchema,
    /** Never earlier than the previous revision's. */
    effectiveDate: dateSchema,
    createdAt: instantSchema,
  });
export type SettingsRevision = z.output<typeof settingsRevisionSchema>;

export const DEFAULT_SETTINGS: EditableSettings = {
  intervalSec: 60,
  distanceFilterM: 50,
  retentionDays: 60,
  stationaryMin: 5,
  workDays: [1, 2, 3, 4, 5],
  workStart: '09:00',
  workEnd: '17:00',
  distanceUnit: 'km',
  mileageRate: 0,
  currency: 'GBP',
};
