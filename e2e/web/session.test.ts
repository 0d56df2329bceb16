import { WEB_PANEL_URL } from '../../dev/addresses';
import { TEST_PASSWORD } from '../../dev/fixtures/document-builders';
import { createOrganisationFixture } from '../../dev/fixtures/organisation-fixture';
import { openPage } from '../support/browser';
import { registerBrowserCleanup } from '../support/register-cleanup';
import { stallRequests } from '../support/request-faults';
import { goToPath, listAxeViolations, openPanel } from '../support/web-panel';
import { chooseMenuItem, clickButton, waitForText } from './panel-actions';

registerBrowserCleanup();

test('an admin signs in from the keyboard after a wrong password, and reaches the linked page', async () => {
  const { admin } = await createOrganisationFixture();
  const page = await openPage(`${WEB_PANEL_URL}#/holidays`);
  await page.getByLabel('Email').fill(admin.email);
  await page.keyboard.press('Tab');
  await page.keyboard.type('mistake\n');
  await waitForText(page, 'Wrong email or password');
  expect(await listAxeViolations(page)).toEqual([]);

  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.type(`${TEST_PASSWORD}\n`);

  await waitForText(page, 'No holidays yet');
});

test('a password reset is confirmed for the typed email', async () => {
  const page = await openPage(WEB_PANEL_URL);
  await page.getByLabel('Email').fill('nobody@example.com');

  await clickButton(page, 'Forgot password?');
  await clickButton(page, 'Send reset link');

  await waitForText(page, 'If nobody@example.com has an account');
});

test('an employee is told to use the phone app, and can sign out', async () => {
  const fixture = await createOrganisationFixture();
  const page = await openPanel(await fixture.addMember(), '/people');

  await waitForText(page, 'Use the Dayrounds app on your phone');
  expect(await page.getByRole('navigation').count()).toBe(0);
  await clickButton(page, 'Sign out');
  await waitForText(page, 'Welcome back');
});

test('the admin who signs in next gets neither the last one’s page nor their data', async () => {
  const first = await createOrganisationFixture();
  const second = await createOrganisationFixture();
  await first.addMember({ name: 'Ana Ruiz' });
  const page = await openPanel(first.admin, '/people?search=ruiz', {
    baseMap: 'none',
  });
  await waitForText(page, 'Ana Ruiz');

  await chooseMenuItem(
    page,
    `${first.admin.name} ${first.admin.email}`,
    'Sign out',
  );
  await page.waitForURL(url => !url.hash.includes('ruiz'));
  await page.getByLabel('Email').fill(second.admin.email);
  await page.keyboard.press('Tab');
  await page.keyboard.type(`${TEST_PASSWORD}\n`);

  await waitForText(page, 'Invite your first team member');
});

test('the chosen language survives a reload', async () => {
  const { admin } = await createOrganisationFixture();
  const page = await openPanel(admin, '/holidays');

  await chooseMenuItem(page, `${admin.name} ${admin.email}`, 'Español');
  await page.waitForFunction(() =>
    localStorage
      .getItem('dayrounds/preferences/persist:preferences')
      .includes('\\"es\\"'),
  );
  await page.reload();

  await page
    .locator('html[lang=es]')
    .getByRole('link', { name: 'Aprobaciones' })
    .waitFor();
});

test('a page shows a skeleton until its data arrives', async () => {
  const { admin } = await createOrganisationFixture();
  const page = await openPanel(admin, '/holidays');
  await stallRequests(page, 'firestore');

  await goToPath(page, '/consent');

  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  expect(await listAxeViolations(page)).toEqual([]);
});

test('offline, every page says so in place of "no data", and loads on reconnection', async () => {
  const { admin } = await createOrganisationFixture();
  const page = await openPanel(admin, '/holidays');
  await page.context().setOffline(true);
  await waitForText(page, 'What you see may be out of date');

  for (const [path, title] of [
    ['/map', 'Live map'],
    ['/people', 'People'],
    ['/geofences', 'Geofences'],
    ['/teams', 'People'],
    ['/alerts', 'Alerts'],
    ['/invites', 'People'],
    ['/consent', 'Consent records'],
  ]) {
    await goToPath(page, path);
    await page.getByRole('heading', { name: title, level: 1 }).waitFor();
    await page.getByRole('heading', { name: 'No connection' }).waitFor();
  }
  await page.context().setOffline(false);

  await waitForText(page, 'No consent records yet');
});
