import { PREVIEW_URL } from '../../dev/addresses';
import { ALL_HOURS, TEST_PASSWORD } from '../../dev/fixtures/document-builders';
import { createOrganisationFixture } from '../../dev/fixtures/organisation-fixture';
import { waitUntil } from '../../dev/fixtures/wait-until';
import { openPage } from '../support/browser';
import { registerBrowserCleanup } from '../support/register-cleanup';

registerBrowserCleanup();

/** The desk, with an employee who has turned sharing on in the framed phone. */
async function openTrackingDesk() {
  const fixture = await createOrganisationFixture({ settings: ALL_HOURS });
  const employee = await fixture.addMember();
  await fixture.addConsent(employee);
  const desk = await openPage(PREVIEW_URL);
  const phone = desk.frameLocator('iframe');

  const settings = desk.getByRole('region', { name: 'System settings' });
  await settings.getByLabel('Location while in use').check();
  await settings.getByLabel('Location all the time').check();
  await settings.getByLabel('Notifications').check();
  await phone.getByLabel('Email').fill(employee.email);
  await phone.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await phone.getByRole('button', { name: 'Sign in' }).click();
  await phone.getByRole('switch').click();
  await desk.getByText('Location sharing on for work').waitFor();
  return { desk, phone };
}

test('the desk presses an action of the notification', async () => {
  const { desk, phone } = await openTrackingDesk();

  await desk.getByRole('button', { name: /^Stop/ }).click();

  await waitUntil(async () =>
    expect(await phone.getByRole('switch').isChecked()).toBe(false),
  );
});

test('the desk restarts a killed app that was tracking', async () => {
  const { desk, phone } = await openTrackingDesk();
  const notification = desk.getByText('Location sharing on for work');
  const notificationBeforeKill = await notification.elementHandle();

  await desk.getByRole('button', { name: 'Kill the app' }).click();
  await notificationBeforeKill?.waitForElementState('hidden');

  await notification.waitFor();
  expect(await phone.getByRole('switch').isChecked()).toBe(true);
});
