import { z } from 'zod';
import { GEOFENCE_RADIUS_RANGE } from '../limits';
import {
  coordinateShape,
  createIntegerSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from './primitives';

const switchShape = {
  autoClockIn: z.boolean(),
  alertEnter: z.boolean(),
  alertExit: z.boolean(),
};

export const editableGeofenceSchema = z.object({
  name: nameSchema,
  ...coordinateShape,
  radiusM: createIntegerSchema(GEOFENCE_RADIUS_RANGE, 'radiusOutOfRange'),
  ...switchShape,
});
export type EditableGeofence = z.output<typeof editableGeofenceSchema>;

/** `Geofence/{id}` */
export const geofenceSchema = editableGeofenceSchema.extend({
  id: idSchema,
  orgId: idSchema,
});
export type Geofence = z.output<typeof geofenceSchema>;

/** `GeofenceEvent/{id}`, with the geofence's name and switches at `ts`. */
export const geofenceEventSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  geofenceId: idSchema,
  geofenceName: z.string(),
  ...switchShape,
  userId: idSchema,
  userName: z.string(),
  type: z.enum(['enter', 'exit']),
  ts: instantSchema,
  workDate: dateSchema,
  /** True when the switch for `type` was on, which puts it in the inbox. */
  isAlert: z.boolean(),
  createdAt: instantSchema,
});
export type GeofenceEvent = z.output<typeof geofenceEventSchema>;

/** `PushMessage/{id}` */
export const pushMessageSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  /** The recipient. */
  userId: idSchema,
  /** The person whom it is about, so that their erasure removes it. */
  subjectUserId: idSchema,
  title: z.string(),
  body: z.string(),
  createdAt: instantSchema,
});
