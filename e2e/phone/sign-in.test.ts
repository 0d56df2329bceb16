import {
  EMULATOR_ADDRESSES,
  PROJECT_ID,
} from '../../dev/emulators/emulator-config';
import { TEST_PASSWORD } from '../../dev/fixtures/document-builders';
import { createOrganisationFixture } from '../../dev/fixtures/organisation-fixture';
import { deactivateEmployee } from '../../functions/src/members/activation';
import { openPhone, type Phone } from '../support/phone';
import { registerBrowserCleanup } from '../support/register-cleanup';
import { failRequests } from '../support/request-faults';
import {
  fillFields,
  pressButton,
  waitForConsentScreen,
  waitForHeading,
  waitForText,
} from './screen-actions';

registerBrowserCleanup();

async function openSignIn() {
  const fixture = await createOrganisationFixture();
  return {
    ...(await openPhone()),
    fixture,
    employee: await fixture.addMember(),
  };
}

async function submitSignIn(
  { page }: Phone,
  email: string,
  password = TEST_PASSWORD,
): Promise<void> {
  await fillFields(page, { Email: email, Password: password });
  await pressButton(page, 'Sign in');
}

async function listResetRecipients(): Promise<string[]> {
  const { host, authPort } = EMULATOR_ADDRESSES;
  const response = await fetch(
    `http://${host}:${authPort}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  const { oobCodes } = (await response.json()) as {
    oobCodes: { email: string; requestType: string }[];
  };
  return oobCodes
    .filter(({ requestType }) => requestType === 'PASSWORD_RESET')
    .map(({ email }) => email);
}

test('an email with capitals and spaces signs in', async () => {
  const phone = await openSignIn();

  await submitSignIn(phone, ` ${phone.employee.email.toUpperCase()} `);

  await waitForConsentScreen(phone.page);
});

test('a wrong password shows an inline error', async () => {
  const phone = await openSignIn();

  await submitSignIn(phone, phone.employee.email, 'not the password');

  expect(await phone.page.getByRole('alert').innerText()).toBe(
    'Wrong email or password. Please try again.',
  );
});

test('a deactivated employee is refused inline', async () => {
  const phone = await openSignIn();
  const { fixture, employee } = phone;
  await deactivateEmployee(fixture.server, fixture.admin, {
    userId: employee.id,
  });

  await submitSignIn(phone, employee.email);

  expect(await phone.page.getByRole('alert').innerText()).toBe(
    'This account has been deactivated. Ask your admin.',
  );
});

test('an unreachable service shows an inline error, and Retry signs in', async () => {
  const phone = await openSignIn();
  const { page } = phone;
  const removeFault = await failRequests(page, 'auth');
  await submitSignIn(phone, phone.employee.email);
  await waitForText(page, /We couldn’t reach Dayrounds/);

  await removeFault();
  await pressButton(page, 'Retry');

  await waitForConsentScreen(page);
});

test('a reset link goes to the email that was typed on Sign in', async () => {
  const { page, employee } = await openSignIn();
  await fillFields(page, { Email: employee.email });

  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send reset link');

  await waitForHeading(page, 'Check your email');
  expect(await listResetRecipients()).toContain(employee.email);
});
