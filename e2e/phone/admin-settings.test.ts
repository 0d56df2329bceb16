import { createOrganisationFixture } from '../../dev/fixtures/organisation-fixture';
import { DEFAULT_SETTINGS } from '../../domain/schemas/settings';
import { updateSettings } from '../../functions/src/settings/update-settings';
import { openPhone } from '../support/phone';
import { registerBrowserCleanup } from '../support/register-cleanup';
import { stallRequests } from '../support/request-faults';
import {
  openAdminTab,
  pickFutureDate,
  pressTopSheetButton,
  readOrganisationDocuments,
  setSlider,
} from './admin-phone';
import {
  fillFields,
  openTab,
  pressButton,
  waitForHeading,
  waitForText,
} from './screen-actions';

registerBrowserCleanup();

async function openSettings(options = {}) {
  const fixture = await createOrganisationFixture(options);
  const maya = await fixture.addMember();
  await fixture.addConsent(maya);
  const { page } = await openAdminTab(fixture, 'Settings');
  const readSettings = async () =>
    (await readOrganisationDocuments(fixture, 'Settings'))[0];
  return { page, fixture, maya, readSettings };
}

test('longer retention warns first, and then the employee is asked for consent again', async () => {
  const { page, maya } = await openSettings();
  const employeePage = (await openPhone({ user: maya })).page;
  await employeePage.getByRole('tab', { name: 'Home' }).waitFor();

  await setSlider(page, 'Keep routes for', 90);
  await waitForText(
    page,
    'Saving will ask your 1 employee for their consent again, as routes are kept longer.',
  );
  await pressButton(page, 'Save');
  await pressTopSheetButton(page, 'Save');

  await employeePage.getByRole('button', { name: 'Agree' }).waitFor();
  await waitForText(employeePage, /90 days/);
});

test('shorter retention says that routes will be deleted, and cancelling saves nothing', async () => {
  const { page, readSettings } = await openSettings();
  await setSlider(page, 'Keep routes for', 7);

  await pressButton(page, 'Save');
  await page
    .getByRole('dialog')
    .getByText('Routes older than 7 days will be deleted')
    .waitFor();
  await pressTopSheetButton(page, 'Cancel');

  expect(await readSettings()).toMatchObject({ retentionDays: 60 });
});

test('mileage typed with a comma saves at once and keeps the consent version', async () => {
  const { page, readSettings } = await openSettings();

  await page.getByRole('radio', { name: 'Miles' }).click();
  await fillFields(page, { 'Rate per mi': '0,45', Currency: 'eur' });
  await pressButton(page, 'Save');

  await waitForText(page, 'Settings saved');
  expect(await readSettings()).toMatchObject({
    distanceUnit: 'mi',
    mileageRate: 0.45,
    currency: 'EUR',
    consentVersion: 1,
  });
  await page.getByRole('button', { name: 'Save', disabled: true }).waitFor();
});

test('a week without work days is refused', async () => {
  const { page, readSettings } = await openSettings({
    settings: { workDays: [1] },
  });

  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await pressButton(page, 'Save');

  await waitForText(page, 'Choose at least one work day.');
  expect(await readSettings()).toMatchObject({ workDays: [1] });
});

test('saving keeps another admin’s change to a different setting', async () => {
  const { page, fixture, readSettings } = await openSettings();
  await setSlider(page, 'Stationary threshold', 60);
  await updateSettings(fixture.server, fixture.admin, {
    ...DEFAULT_SETTINGS,
    intervalSec: 120,
    workDays: [1, 2],
  });
  await waitForText(page, '120 s');

  await pressButton(page, 'Save');

  await waitForText(page, 'Settings saved');
  expect(await readSettings()).toMatchObject({
    stationaryMin: 60,
    intervalSec: 120,
    workDays: [1, 2],
  });
});

test('an edit made while a save is on its way stays unsaved', async () => {
  const { page } = await openSettings();
  const resumeRequests = await stallRequests(page, 'updateSettings');
  await setSlider(page, 'Stationary threshold', 60);
  await Promise.all([
    page.waitForRequest('**/updateSettings'),
    pressButton(page, 'Save'),
  ]);

  await fillFields(page, { 'Rate per km': '0.45' });
  await resumeRequests();

  await waitForText(page, 'Settings saved');
  await page.getByRole('button', { name: 'Save', disabled: false }).waitFor();
  expect(
    await page.getByRole('textbox', { name: 'Rate per km' }).inputValue(),
  ).toBe('0.45');
});

test('leaving the tab with an edit asks first, and discarding restores the saved value', async () => {
  const { page } = await openSettings();
  await setSlider(page, 'Stationary threshold', 60);

  await openTab(page, 'Geofences');
  await pressTopSheetButton(page, 'Discard');
  await waitForHeading(page, 'No geofences yet');
  await openTab(page, 'Settings');

  await waitForText(page, '5 min');
});

test('asking everyone for consent again marks each member', async () => {
  const { page } = await openSettings();

  await pressButton(page, 'Ask everyone for consent again');
  await pressTopSheetButton(page, 'Ask everyone');
  await openTab(page, 'People');

  await waitForText(page, 'Asked again');
});

test('an added holiday is listed as coming up', async () => {
  const { page, fixture } = await openSettings();
  await pressButton(page, 'Holidays');

  await pressButton(page, 'Add holiday');
  await fillFields(page, { Name: 'Founders’ Day' });
  const date = await pickFutureDate(page, 'Date', 15);
  await pressTopSheetButton(page, 'Save');

  await waitForHeading(page, 'Coming up');
  expect(
    await readOrganisationDocuments(fixture, 'Organisation'),
  ).toMatchObject([{ holidays: [{ date, name: 'Founders’ Day' }] }]);
});

test('a holiday is removed after a confirmation', async () => {
  const { page } = await openSettings({
    organisation: { holidays: [{ date: '2025-12-25', name: 'Christmas Day' }] },
  });
  await pressButton(page, 'Holidays');

  await pressButton(page, 'Remove Christmas Day');
  await pressTopSheetButton(page, 'Remove');

  await waitForHeading(page, 'No holidays yet');
});
