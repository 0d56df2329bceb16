import { z } from 'zod';
import { isTimeZone } from '../time/time-zone';
import {
  actorSchema,
  dateRangeShape,
  dateSchema,
  failWith,
  idSchema,
  instantSchema,
  nameSchema,
} from './primitives';
import { mileageSettingsSchema } from './settings';

export const timeZoneSchema = z
  .string(failWith('timeZoneInvalid'))
  .refine(isTimeZone, failWith('timeZoneInvalid'));

export const holidaySchema = z.object({ date: dateSchema, name: nameSchema });
export type Holiday = z.output<typeof holidaySchema>;

/** Locked days. They keep the mileage settings of the moment of approval. */
export const approvedPeriodSchema = z.object({
  id: idSchema,
  ...dateRangeShape,
  ...mileageSettingsSchema.shape,
  approvedBy: actorSchema,
  approvedAt: instantSchema,
});
export type ApprovedPeriod = z.output<typeof approvedPeriodSchema>;

/** `Organisation/{orgId}` */
export const organisationSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  timeZone: timeZoneSchema,
  createdAt: instantSchema,
  holidays: z.array(holidaySchema),
  /** Raised by each change of `holidays`, and absent before the first. */
  holidaysVersion: z.int().optional(),
  approvedPeriods: z.array(approvedPeriodSchema),
});
export type Organisation = z.output<typeof organisationSchema>;

/** `PeriodEvent/{id}`: the permanent record of one approval or reopening. */
export const periodEventSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  type: z.enum(['approved', 'reopened']),
  ...dateRangeShape,
  actor: actorSchema,
  reason: z.string(),
  createdAt: instantSchema,
});
export type PeriodEvent = z.output<typeof periodEventSchema>;

/** `Team/{id}` */
export const teamSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
});
export type Team = z.output<typeof teamSchema>;
