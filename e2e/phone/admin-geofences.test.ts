import { createOrganisationFixture } from '../../dev/fixtures/organisation-fixture';
import { buildGeofence } from '../../dev/fixtures/point-builders';
import { saveGeofence } from '../../functions/src/geofences/save-geofence';
import { registerBrowserCleanup } from '../support/register-cleanup';
import { failRequests } from '../support/request-faults';
import {
  openAdminTab,
  pressTopSheetButton,
  readOrganisationDocuments,
  setSlider,
} from './admin-phone';
import {
  fillFields,
  pressButton,
  waitForHeading,
  waitForText,
} from './screen-actions';

registerBrowserCleanup();

async function openNewGeofence() {
  const fixture = await createOrganisationFixture();
  const { page } = await openAdminTab(fixture, 'Geofences');
  await pressButton(page, 'Add geofence');
  return { page, fixture };
}

async function openDepot() {
  const fixture = await createOrganisationFixture();
  await saveGeofence(fixture.server, fixture.admin, {
    ...buildGeofence(),
    geofenceId: null,
  });
  const { page } = await openAdminTab(fixture, 'Geofences');
  await pressButton(page, 'Depot');
  return { page, fixture };
}

test('a map tap, the slider and a switch create a geofence', async () => {
  const { page, fixture } = await openNewGeofence();

  await page.getByRole('group', { name: 'Geofence map' }).click();
  await fillFields(page, { Name: 'Depot' });
  await setSlider(page, 'Radius', 2_000);
  await page.getByRole('switch', { name: 'Auto clock-in' }).click();
  await page.locator('[data-radius-m="2000"]').waitFor({ state: 'attached' });
  await pressButton(page, 'Save geofence');

  await waitForText(page, '2,000 m radius');
  expect(await readOrganisationDocuments(fixture, 'Geofence')).toMatchObject([
    {
      name: 'Depot',
      lat: expect.closeTo(52.63, 1),
      lng: expect.closeTo(-1.43, 1),
      radiusM: 2_000,
      autoClockIn: true,
    },
  ]);
});

test('pasted coordinates move an existing geofence', async () => {
  const { page, fixture } = await openDepot();

  await fillFields(page, { Name: 'New depot', Centre: '52,64; -1,41' });
  await pressButton(page, 'Save geofence');

  await waitForText(page, 'New depot');
  expect(await readOrganisationDocuments(fixture, 'Geofence')).toMatchObject([
    { lat: 52.64, lng: -1.41, radiusM: 100 },
  ]);
});

test('an unreadable centre is refused with an example', async () => {
  const { page, fixture } = await openNewGeofence();

  await fillFields(page, { Name: 'Depot', Centre: '12 High Street' });
  await pressButton(page, 'Save geofence');

  await waitForText(
    page,
    'Enter a latitude and longitude, like 52.6184, -1.4271.',
  );
  expect(await readOrganisationDocuments(fixture, 'Geofence')).toEqual([]);
});

test('a failed save keeps the edit, and leaving asks first', async () => {
  const { page } = await openDepot();
  await failRequests(page, 'saveGeofence');
  await fillFields(page, { Name: 'New depot' });
  await pressButton(page, 'Save geofence');
  await waitForText(page, /^We couldn’t reach Dayrounds/);

  await pressButton(page, 'Back');
  await pressTopSheetButton(page, 'Keep editing');

  expect(await page.getByRole('textbox', { name: 'Name' }).inputValue()).toBe(
    'New depot',
  );
});

test('a geofence is deleted after a confirmation', async () => {
  const { page, fixture } = await openDepot();

  await pressButton(page, 'Delete geofence');
  await waitForHeading(page, 'Delete Depot?');
  await pressTopSheetButton(page, 'Delete');

  await waitForHeading(page, 'No geofences yet');
  expect(await readOrganisationDocuments(fixture, 'Geofence')).toEqual([]);
});
