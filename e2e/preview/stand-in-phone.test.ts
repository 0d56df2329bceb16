import { signInClient } from '../../dev/emulators/emulator-clients';
import { ALL_HOURS } from '../../dev/fixtures/document-builders';
import { createOrganisationFixture } from '../../dev/fixtures/organisation-fixture';
import { waitUntil } from '../../dev/fixtures/wait-until';
import { waitForMail } from '../../dev/mail/read-inbox';
import { callFunction } from '../../src/services/firebase/call-function';
import { openPhone } from '../support/phone';
import { registerBrowserCleanup } from '../support/register-cleanup';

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
