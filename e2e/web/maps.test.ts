import { buildPosition } from '../../dev/fixtures/live-builders';
import { createOrganisationFixture } from '../../dev/fixtures/organisation-fixture';
import { getPositionNorth } from '../../dev/fixtures/point-builders';
import { waitUntil } from '../../dev/fixtures/wait-until';
import { saveGeofence } from '../../functions/src/geofences/save-geofence';
import {
  readOrganisationDocuments,
  storeDeviceStatus,
} from '../phone/admin-phone';
import { openPhone } from '../support/phone';
import { registerBrowserCleanup } from '../support/register-cleanup';
import { goToPath, listAxeViolations, openPanel } from '../support/web-panel';
import { clickButton, submitDialog, waitForText } from './panel-actions';

registerBrowserCleanup();

/** A 24-hour shift on every day. */
const ALL_HOURS = {
  workDays: [0, 1, 2, 3, 4, 5, 6],
  workStart: '00:00',
  workEnd: '00:00',
};

/** Software WebGL draws the demo town slowly, so most tests leave it out. */
const NO_BASE_MAP = { baseMap: 'none' };

/** Ana and Ben are at one spot, and Cleo is stationary 2 km north. */
async function openLiveMap(path = '/map', options = {}) {
  const fixture = await createOrganisationFixture();
  for (const [name, state, northM] of [
    ['Ana Ruiz', 'tracking', 0],
    ['Ben Cole', 'tracking', 5],
    ['Cleo Ward', 'stationary', 2_000],
  ]) {
    await storeDeviceStatus(fixture, await fixture.addMember({ name }), {
      state,
      position: buildPosition(Date.now(), northM),
    });
  }
  return openPanel(fixture.admin, path, options);
}

async function openDepotEditor() {
  const fixture = await createOrganisationFixture();
  await saveGeofence(fixture.server, fixture.admin, {
    geofenceId: null,
    name: 'Depot',
    ...getPositionNorth(0),
    radiusM: 200,
    autoClockIn: false,
    alertEnter: true,
    alertExit: true,
  });
  const page = await openPanel(fixture.admin, '/geofences', NO_BASE_MAP);
  await page.getByRole('list').getByRole('link', { name: 'Depot' }).click();
  return { page, fixture };
}

test('a phone’s upload moves its marker', async () => {
  const fixture = await createOrganisationFixture({ settings: ALL_HOURS });
  const maya = await fixture.addMember({ name: 'Maya Okafor' });
  await fixture.addConsent(maya);
  const phone = await openPhone({ user: maya, position: getPositionNorth(0) });
  await phone.page.getByRole('switch').click();
  const page = await openPanel(fixture.admin, '/map', NO_BASE_MAP);
  const marker = page.getByRole('button', { name: 'Maya Okafor on the map' });
  await marker.hover();
  const { y: startY } = await marker.boundingBox();

  await phone.controls.setPosition(getPositionNorth(120));
  await phone.controls.advanceTime(61_000);

  await waitUntil(async () =>
    expect((await marker.boundingBox()).y).toBeLessThan(startY - 100),
  );
});

test('people at one spot share a marker that lists them', async () => {
  const page = await openLiveMap('/map', NO_BASE_MAP);

  await clickButton(page, '2 people here');
  await page.getByRole('menuitem', { name: 'Ben Cole' }).click();

  await page
    .getByRole('region', { name: 'Ben Cole' })
    .getByRole('link', { name: 'Today’s route' })
    .waitFor();
  expect(await listAxeViolations(page)).toEqual([]);
});

test('the state filter narrows the list and the map, and survives a reload', async () => {
  const page = await openLiveMap();

  await clickButton(page, 'Stationary 1');
  await page.reload();

  await page.getByRole('button', { name: 'Cleo Ward on the map' }).waitFor();
  expect(await page.getByRole('listitem').allInnerTexts()).toEqual([
    expect.stringContaining('Cleo Ward'),
  ]);
  expect(await page.getByRole('button', { name: 'people here' }).count()).toBe(
    0,
  );
});

test.each([
  ['none', 'set VITE_MAP_STYLE_URL'],
  ['/missing/style.json', 'The base map didn’t load'],
])(
  'with the base map %s, markers still draw and a line says why',
  async (baseMap, expectedText) => {
    const page = await openLiveMap('/map', { baseMap });

    await waitForText(page, expectedText);
    await page.getByRole('button', { name: 'Cleo Ward on the map' }).waitFor();
  },
);

test('without WebGL, a message replaces the map and the list still works', async () => {
  const page = await openLiveMap('/holidays');
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });

  await goToPath(page, '/map');

  await waitForText(page, 'This browser can’t draw the map');
  await waitForText(page.getByRole('list'), 'Cleo Ward');
});

test('a new geofence takes its centre from a click on the map', async () => {
  const fixture = await createOrganisationFixture();
  const page = await openPanel(fixture.admin, '/geofences', NO_BASE_MAP);
  await page.getByRole('link', { name: 'Add geofence' }).click();
  await page.getByLabel('Name').fill('Quarry');
  await page.getByRole('textbox', { name: 'Radius' }).fill('300');

  await page.getByRole('region', { name: 'Geofence map' }).click();
  await waitForText(page, 'drag the pin');
  const [lat, lng] = (await page.getByLabel('Centre').inputValue())
    .split(', ')
    .map(Number);
  expect(await listAxeViolations(page)).toEqual([]);
  await clickButton(page, 'Save geofence');

  await page.getByRole('list').getByRole('link', { name: 'Quarry' }).waitFor();
  expect(await readOrganisationDocuments(fixture, 'Geofence')).toMatchObject([
    { name: 'Quarry', radiusM: 300, lat, lng },
  ]);
  expect(await listAxeViolations(page)).toEqual([]);
});

test('leaving an edited geofence asks first', async () => {
  const { page } = await openDepotEditor();
  await page.getByLabel('Name').fill('Main depot');

  await page.getByRole('link', { name: 'Alerts' }).click();
  await submitDialog(page, 'Keep editing');

  expect(await page.getByLabel('Name').inputValue()).toBe('Main depot');
});

test('deleting a geofence returns to the list', async () => {
  const { page } = await openDepotEditor();

  await clickButton(page, 'Delete');
  await submitDialog(page, 'Delete geofence');

  await waitForText(page, 'No geofences yet');
});
