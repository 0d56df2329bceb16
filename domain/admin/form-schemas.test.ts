import { buildGeofence } from '../../dev/fixtures/point-builders';
import { DEFAULT_SETTINGS } from '../schemas/settings';
import {
  geofenceFormSchema,
  settingsFormSchema,
  toGeofenceFormValues,
  toSettingsFormValues,
} from './form-schemas';

function parseSettings(mileageRate: string) {
  return settingsFormSchema.safeParse({
    ...toSettingsFormValues(DEFAULT_SETTINGS),
    mileageRate,
  });
}

test('an unedited geofence form gives the geofence back', () => {
  const values = toGeofenceFormValues({
    ...buildGeofence(),
    id: 'depot',
    orgId: 'org1',
  });

  expect(geofenceFormSchema.parse(values)).toEqual(buildGeofence());
});

test('an empty geofence form names both missing fields', () => {
  expect(
    geofenceFormSchema.safeParse(toGeofenceFormValues(null)).error.issues,
  ).toMatchObject([
    { path: ['name'], message: 'nameRequired' },
    { path: ['center'], message: 'coordinateInvalid' },
  ]);
});

test('an unedited settings form gives the settings back', () => {
  const settings = { ...DEFAULT_SETTINGS, mileageRate: 0.455 };

  expect(settingsFormSchema.parse(toSettingsFormValues(settings))).toEqual(
    settings,
  );
});

test('an empty mileage rate is zero', () => {
  expect(parseSettings(' ').data.mileageRate).toBe(0);
});

test.each(['45p', '-1', '10001'])(
  'the mileage rate "%s" is refused with its range',
  text => {
    expect(parseSettings(text).error.issues).toMatchObject([
      { path: ['mileageRate'], message: 'mileageRateOutOfRange' },
    ]);
  },
);
