import { signInClient } from '../../dev/emulators/emulator-clients';
import { ALL_HOURS } from '../../dev/fixtures/document-builders';
import { createOrganisationFixture } from '../../dev/fixtures/organisation-fixture';
import { waitUntil } from '../../dev/fixtures/wait-until';
import { waitForMail } from '../../dev/mail/read-inbox';
import { callFunction } from '../../src/services/firebase/call-function';
import { closePages } from '../support/browser';
import { openPhone } from '../support/phone';
import { registerBrowserCleanup } from '../support/register-cleanup';
import { stallRequests } from '../support/request-faults';

registerBrowserCleanup();

test('the app hides the splash screen', async () => {
  const { controls } = await openPhone();

  await waitUntil(async () =>
    expect((await controls.getState()).isSplashVisible).toBe(false),
  );
});

test('an offline phone cannot reach the server', async () => {
  const { admin } = await createOrganisationFixture();
  const { controls } = await openPhone({ isOnline: false });

  await expect(controls.signIn(admin.email)).rejects.toThrow();
  await controls.setOnline(true);

  await expect(controls.signIn(admin.email)).resolves.toBeUndefined();
});

test('going offline aborts the connection of an open listener', async () => {
  const { admin } = await createOrganisationFixture();
  const { page, controls } = await openPhone({ user: admin });
  await page.getByText('Invite your first team member').waitFor();

  const [request] = await Promise.all([
    page.waitForEvent('requestfailed', failedRequest =>
      failedRequest.url().includes('/Listen/channel'),
    ),
    controls.setOnline(false),
  ]);

  expect(request.failure()?.errorText).toBe('net::ERR_ABORTED');
});

test('closing a page that lost its network removes its listeners from the emulator', async () => {
  const { admin } = await createOrganisationFixture();
  const { page } = await openPhone({ user: admin });
  await page.getByText('Invite your first team member').waitFor();
  await page.context().setOffline(true);
  const removalStatuses: number[] = [];
  page.on('response', response => {
    if (response.request().postData()?.includes('removeTarget')) {
      removalStatuses.push(response.status());
    }
  });

  await closePages();

  expect(removalStatuses).toContain(200);
});

test('a killed app starts again with the same person signed in', async () => {
  const fixture = await createOrganisationFixture({ settings: ALL_HOURS });
  const employee = await fixture.addMember();
  const consent = await fixture.addConsent(employee);
  const { page, controls } = await openPhone({ user: employee });

  await controls.killApp();
  await page.getByText('Dayrounds is not running.').waitFor();
  await controls.startApp();

  await waitUntil(async () =>
    expect((await controls.getTrackingSnapshot())?.consent).toEqual(consent),
  );
});

test('a request that a kill cuts off gives no crash report', async () => {
  const { admin } = await createOrganisationFixture();
  const { page, controls } = await openPhone();
  await stallRequests(page, 'registerDevice');
  await Promise.all([
    page.waitForRequest('**/registerDevice'),
    controls.signIn(admin.email),
  ]);

  await controls.killApp();

  expect((await controls.getState()).crashReports).toEqual([]);
});

test('mail from the functions arrives in the inbox', async () => {
  const { admin } = await createOrganisationFixture();
  const email = `invitee-${admin.email}`;

  await callFunction(await signInClient(admin), 'createInvite', {
    email,
    teamId: null,
    language: 'en',
  });

  expect((await waitForMail(email)).subject).toContain('Brightwell Services');
});
