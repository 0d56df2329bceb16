import { NEW_INSTALL_PERMISSIONS } from '../../dev/stand-ins/device-state';
import { waitUntil } from '../../dev/fixtures/wait-until';
import { updateSettings } from '../../functions/src/settings/update-settings';
import { registerBrowserCleanup } from '../support/register-cleanup';
import {
  openEmployeePhone,
  openPrivacyItem,
  pressToggle,
  startTracking,
} from './employee-phone';
import {
  pressButton,
  pressSheetButton,
  waitForConsentScreen,
  waitForHeading,
  waitForText,
} from './screen-actions';

registerBrowserCleanup();

test('Agree records a consent, and then asks for each permission in order', async () => {
  const { page, controls, readDocuments } = await openEmployeePhone({
    consent: null,
    phone: { permissions: NEW_INSTALL_PERMISSIONS },
  });

  await pressButton(page, 'Agree');

  await waitForHeading(page, 'You’re all set');
  expect(await readDocuments('Consent')).toMatchObject([
    { version: 1, withdrawnAt: null },
  ]);
  expect((await controls.getState()).requestedPermissions).toEqual([
    'foregroundLocation',
    'backgroundLocation',
    'notifications',
  ]);
});

test('acceptance check 3: denying background location shows the blocker card, and tracking stays Off', async () => {
  const phone = await openEmployeePhone({
    consent: null,
    phone: {
      permissions: NEW_INSTALL_PERMISSIONS,
      permissionAnswers: { backgroundLocation: 'deny' },
    },
  });
  const { page, controls } = phone;

  await pressButton(page, 'Agree');
  await waitForText(page, 'Allow background location');
  await pressButton(page, 'Do this later');
  await waitForHeading(page, 'Off');
  await pressButton(page, 'Open settings');
  await pressToggle(phone);

  await waitForHeading(page, 'Tracking health');
  expect(await controls.getState()).toMatchObject({
    watch: null,
    trackingNotification: null,
    openedSettings: ['backgroundLocation'],
  });
});

test('a consent from another phone still leads to this phone’s permission prompts', async () => {
  const phone = await openEmployeePhone({
    phone: { permissions: NEW_INSTALL_PERMISSIONS },
  });

  await pressButton(phone.page, 'Allow');

  await phone.page
    .getByRole('switch', { name: 'Location sharing', exact: true })
    .waitFor();
});

test('the terms name the hours of the employee’s own team', async () => {
  const { page } = await openEmployeePhone({
    settings: {
      teamHours: {
        nights: { workDays: [5, 6], workStart: '22:00', workEnd: '06:00' },
      },
    },
    employee: { teamId: 'nights', teamName: 'Nights' },
    consent: null,
  });

  expect(await page.getByText('each work day').innerText()).toContain(
    'Fri, Sat, 22:00–06:00',
  );
});

test('"Not now" still holds after a restart', async () => {
  const { page, controls } = await openEmployeePhone({ consent: null });
  await pressButton(page, 'Not now');
  await waitForHeading(page, 'Off');

  await controls.killApp();
  await controls.startApp();

  await waitForText(page, 'You haven’t agreed to share your location.');
});

test('longer retention stops tracking and asks again, saying what changed', async () => {
  const phone = await openEmployeePhone();
  const { page, controls, fixture, readDocuments } = phone;
  await startTracking(phone);

  await updateSettings(fixture.server, fixture.admin, {
    ...fixture.settings,
    retentionDays: 90,
  });

  await waitForText(page, 'Routes are kept for 90 days (was 60).');
  expect((await controls.getState()).watch).toBeNull();
  await pressButton(page, 'Agree');
  await waitForHeading(page, 'Off');
  expect(
    (await readDocuments('Consent')).map(({ version }) => version).sort(),
  ).toEqual([1, 2]);
});

test('withdrawing stops tracking at once and returns to Consent', async () => {
  const phone = await openEmployeePhone();
  const { page, controls, readDocuments } = phone;
  await startTracking(phone);

  await openPrivacyItem(phone, 'Withdraw consent');
  await pressSheetButton(page, 'Withdraw');

  await waitForConsentScreen(page);
  expect(await controls.getState()).toMatchObject({
    watch: null,
    trackingNotification: null,
  });
  await waitUntil(async () => {
    expect(await readDocuments('Consent')).toMatchObject([
      { withdrawnAt: expect.any(Number) },
    ]);
    expect(await readDocuments('TrackingSession')).toMatchObject([
      { endReason: 'consentWithdrawn' },
    ]);
  });
});

test('Tracking health opens the setting that fails, and notices the fix', async () => {
  const phone = await openEmployeePhone({
    phone: { permissions: { batteryUnrestricted: false } },
  });
  const { page, controls } = phone;

  await openPrivacyItem(phone, 'Tracking health');
  await pressButton(page, 'Open settings');
  await controls.changeSystemSettings({ batteryUnrestricted: true });

  await waitForHeading(page, '6 of 6 checks passed');
  expect((await controls.getState()).openedSettings).toEqual([
    'batteryUnrestricted',
  ]);
});
