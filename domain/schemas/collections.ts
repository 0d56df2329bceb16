import type { z } from 'zod';
import { attendanceSchema, correctionSchema } from './attendance';
import { consentSchema, routeViewSchema } from './consent';
import {
  geofenceEventSchema,
  geofenceSchema,
  pushMessageSchema,
} from './geofence';
import { inviteSchema } from './invite';
import {
  organisationSchema,
  periodEventSchema,
  teamSchema,
} from './organisation';
import { settingsRevisionSchema, settingsSchema } from './settings';
import {
  deviceStatusSchema,
  timeEntrySchema,
  trackingSessionSchema,
} from './tracking';
import { userSchema } from './user';

/** The top-level collections that both the apps and the server use. */
export const collectionSchemas = {
  Attendance: attendanceSchema,
  Consent: consentSchema,
  Correction: correctionSchema,
  DeviceStatus: deviceStatusSchema,
  Geofence: geofenceSchema,
  GeofenceEvent: geofenceEventSchema,
  Invite: inviteSchema,
  Organisation: organisationSchema,
  PeriodEvent: periodEventSchema,
  PushMessage: pushMessageSchema,
  RouteView: routeViewSchema,
  Settings: settingsSchema,
  SettingsRevision: settingsRevisionSchema,
  Team: teamSchema,
  TimeEntry: timeEntrySchema,
  TrackingSession: trackingSessionSchema,
  User: userSchema,
};

export type CollectionName = keyof typeof collectionSchemas;

export type DocumentOf<Name extends CollectionName> = z.output<
  (typeof collectionSchemas)[Name]
>;

export function getCollectionSchema<Name extends CollectionName>(
  name: Name,
): z.ZodType<DocumentOf<Name>> {
  // TypeScript cannot relate an indexed access to its own output type.
  return collectionSchemas[name] as unknown as z.ZodType<DocumentOf<Name>>;
}
