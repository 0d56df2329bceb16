import { z } from 'zod';
import { idSchema, instantSchema } from './primitives';
import { workHoursSchema } from './settings';

export const consentTermsSchema = workHoursSchema.extend({
  intervalSec: z.int(),
  distanceFilterM: z.int(),
  retentionDays: z.int(),
});
export type ConsentTerms = z.output<typeof consentTermsSchema>;

/** `Consent/{id}`. The rules check `terms` and both versions against the server's. */
export const consentSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  userId: idSchema,
  /** `Settings.consentVersion` when it was given. */
  version: z.int(),
  /** `User.hoursVersion` when it was given. */
  hoursVersion: z.int(),
  terms: consentTermsSchema,
  /** The server's time. */
  givenAt: instantSchema,
  /** The phone's time, since withdrawing works offline. */
  withdrawnAt: instantSchema.nullable(),
});
export type Consent = z.output<typeof consentSchema>;

/** `RouteView/{id}`: the record that an admin read a person's location history. */
export const routeViewSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  userId: idSchema,
  viewerId: idSchema,
  viewerName: z.string(),
  /** The route's work date, or null for an export of all of the person's data. */
  date: z.iso.date().nullable(),
  viewedAt: instantSchema,
});
export type RouteView = z.output<typeof routeViewSchema>;
