import {
  fillFields,
  pressButton,
  pressSheetButton,
  waitForText,
} from '../../../e2e/phone/screen-actions';
import {
  failRequests,
  stallRequests,
} from '../../../e2e/support/request-faults';
import type { Scenarios } from '../scenario';

const UNKNOWN_ACCOUNT = {
  Email: 'nobody@brightwell.example',
  Password: 'not the password',
};

export const scenarios: Scenarios = {
  async 'sign-in'({ openPhone, capture }) {
    const { page } = await openPhone();
    await waitForText(page, 'Welcome back');
    await capture('sign-in');

    await fillFields(page, UNKNOWN_ACCOUNT);
    await pressButton(page, 'Sign in');
    await page.getByRole('alert').waitFor();
    await capture('sign-in-wrong-password');

    await failRequests(page, 'auth');
    await pressButton(page, 'Sign in');
    await waitForText(page, 'Retry');
    await capture('sign-in-unreachable');

    await stallRequests(page, 'auth');
    await pressButton(page, 'Retry');
    await capture('sign-in-pending');
  },

  async recovery({ openPhone, capture }) {
    const { page } = await openPhone();
    await fillFields(page, UNKNOWN_ACCOUNT);
    await pressButton(page, 'Forgot password?');
    await capture('recovery');

    await pressButton(page, 'Send reset link');
    await waitForText(page, 'Check your email');
    await capture('recovery-sent');
  },

  async join({ openPhone, capture }) {
    const { page } = await openPhone();
    await pressButton(page, 'Join with invite code');
    await capture('join');

    await fillFields(page, {
      'Invite code': 'k7mq-4xtd',
      'Your name': 'Maya Okafor',
      ...UNKNOWN_ACCOUNT,
    });
    await page.getByRole('button', { name: 'Join', exact: true }).click();
    await page.getByRole('alert').waitFor();
    await capture('join-unknown-code');

    await pressButton(page, 'Back');
    await capture('join-discard');
    await pressSheetButton(page, 'Discard');
    await waitForText(page, 'Welcome back');
  },

  async 'create-organisation'({ openPhone, capture }) {
    const { page } = await openPhone();
    await pressButton(page, 'Create organisation');
    await capture('create');

    await pressButton(page, 'Create organisation');
    await capture('create-invalid');

    await pressButton(page, 'Time zone');
    await page.getByRole('searchbox').fill('america m');
    await capture('create-time-zone');
  },
};
