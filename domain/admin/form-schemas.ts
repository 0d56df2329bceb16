// Forms hold typed text where a request holds numbers. These schemas convert it.
import { z } from 'zod';
import { editableGeofenceSchema, type Geofence } from '../schemas/geofence';
import { failWith } from '../schemas/primitives';
import {
  editableSettingsSchema,
  type EditableSettings,
} from '../schemas/settings';
import { parseDecimal } from '../typed-decimal';
import { formatCoordinate, parseCoordinate } from './typed-coordinate';

const centerSchema = z
  .string()
  .transform(parseCoordinate)
  .pipe(
    z.object(
      { lat: z.number(), lng: z.number() },
      failWith('coordinateInvalid'),
    ),
  );

export const geofenceFormSchema = editableGeofenceSchema
  .omit({ lat: true, lng: true })
  .extend({ center: centerSchema })
  .transform(({ center, ...fields }) => ({ ...fields, ...center }));
export type GeofenceFormValues = z.input<typeof geofenceFormSchema>;

export const GEOFENCE_SWITCHES = [
  'autoClockIn',
  'alertEnter',
  'alertExit',
] as const;

const NEW_GEOFENCE_VALUES: GeofenceFormValues = {
  name: '',
  center: '',
  radiusM: 150,
  autoClockIn: false,
  alertEnter: true,
  alertExit: true,
};

/** A null `geofence` gives the values of a new one. */
export function toGeofenceFormValues(
  geofence: Geofence | null,
): GeofenceFormValues {
  if (geofence === null) {
    return NEW_GEOFENCE_VALUES;
  }
  const { name, radiusM, autoClockIn, alertEnter, alertExit } = geofence;
  return {
    name,
    center: formatCoordinate(geofence),
    radiusM,
    autoClockIn,
    alertEnter,
    alertExit,
  };
}

/** An empty mileage rate means no mileage pay. */
export function parseMileageRate(text: string): number {
  return text.trim() === '' ? 0 : parseDecimal(text);
}

export const settingsFormSchema = editableSettingsSchema.extend({
  mileageRate: z
    .string()
    .transform(parseMileageRate)
    .pipe(editableSettingsSchema.shape.mileageRate),
});
export type SettingsFormValues = z.input<typeof settingsFormSchema>;

export function toSettingsFormValues(
  settings: EditableSettings,
): SettingsFormValues {
  return {
    ...editableSettingsSchema.parse(settings),
    mileageRate: String(settings.mileageRate),
  };
}
