import { buildAlert } from '../../dev/fixtures/live-builders';
import { createOrganisationFixture } from '../../dev/fixtures/organisation-fixture';
import { getCollection } from '../../functions/src/platform/collections';
import { readOrganisationDocuments } from '../phone/admin-phone';
import { openPhone } from '../support/phone';
import { registerBrowserCleanup } from '../support/register-cleanup';
import { goToPath, listAxeViolations, openPanel } from '../support/web-panel';
import {
  clickButton,
  findRow,
  submitDialog,
  waitForText,
} from './panel-actions';

registerBrowserCleanup();

async function openOrganisation(path: string) {
  const fixture = await createOrganisationFixture();
  const maya = await fixture.addMember({ name: 'Maya Okafor' });
  await fixture.addConsent(maya);
  return { page: await openPanel(fixture.admin, path), fixture, maya };
}

test('longer retention warns first, and then the phone asks for consent again', async () => {
  const { page, maya } = await openOrganisation('/settings');
  const phone = await openPhone({ user: maya });
  await phone.page.getByRole('tab', { name: 'Home' }).waitFor();

  await page.getByRole('textbox', { name: 'Keep routes for' }).fill('90');
  await waitForText(
    page,
    'Saving will ask your 1 employee for their consent again',
  );
  expect(await listAxeViolations(page)).toEqual([]);
  await clickButton(page, 'Save');
  await submitDialog(page, 'Save');

  await phone.page.getByRole('button', { name: 'Agree' }).waitFor();
  await waitForText(phone.page, /90 days/);
});

test('a value out of range is refused at its field', async () => {
  const { page } = await openOrganisation('/settings');

  await page.getByRole('textbox', { name: 'Tracking interval' }).fill('5');
  await page.keyboard.press('Enter');

  await waitForText(page, 'The tracking interval must be 30 to 600 seconds.');
});

test('miles and a rate typed with a comma are saved', async () => {
  const { page, fixture } = await openOrganisation('/settings');

  await page.getByText('Miles').click();
  await page.getByLabel('Rate per mi').fill('0,45');
  await clickButton(page, 'Save');

  await waitForText(page, 'Settings saved');
  expect(await readOrganisationDocuments(fixture, 'Settings')).toMatchObject([
    { distanceUnit: 'mi', mileageRate: 0.45 },
  ]);
});

test('a holiday can be added and removed', async () => {
  const { page } = await openOrganisation('/holidays');
  await clickButton(page, 'Add holiday');
  await page.getByLabel('Name').fill('Founders’ Day');
  await page.getByLabel('Date').fill('2099-05-04');
  await submitDialog(page, 'Save');
  await waitForText(findRow(page, 'Founders’ Day'), '4 May 2099');
  expect(await listAxeViolations(page)).toEqual([]);

  await clickButton(page, 'Remove Founders’ Day');
  await submitDialog(page, 'Remove');

  await waitForText(page, 'No holidays yet');
});

test('a consent record shows the terms that were agreed to', async () => {
  const { page } = await openOrganisation('/consent');
  await findRow(page, 'Maya Okafor').waitFor();
  expect(await listAxeViolations(page)).toEqual([]);

  await clickButton(page, 'Version 1');

  await waitForText(page.getByRole('dialog'), '60 days');
});

test('asking everyone again marks the records', async () => {
  const { page } = await openOrganisation('/consent');

  await clickButton(page, 'Ask everyone for consent again');
  await submitDialog(page, 'Ask everyone');

  await waitForText(findRow(page, 'Maya Okafor'), 'Asked again');
});

test('a new alert is counted until it is seen, and links to its moment on the route', async () => {
  const { page, fixture, maya } = await openOrganisation('/holidays');
  const alert = buildAlert(maya, Date.now() - 1_000);
  await getCollection(fixture.server.firestore, 'GeofenceEvent')
    .doc(alert.id)
    .set(alert);
  await page.getByRole('link', { name: 'Alerts 1' }).waitFor();

  await goToPath(page, '/alerts');

  await page.getByRole('link', { name: 'Alerts', exact: true }).waitFor();
  expect(
    await findRow(page, 'Entered Depot')
      .getByRole('link', { name: 'Open route' })
      .getAttribute('href'),
  ).toBe(`#/people/${maya.id}/route?date=${alert.workDate}&time=${alert.ts}`);
  expect(await listAxeViolations(page)).toEqual([]);
});
