import { failRequests } from '../../../e2e/support/request-faults';
import type { Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  async 'sign-in'({ openPhone, capture }) {
    const { page } = await openPhone();
    await page.getByRole('button', { name: 'Sign in' }).waitFor();
    await capture('sign-in');

    await failRequests(page, 'auth');
    await page.getByLabel('Email').fill('maya@brightwell.example');
    await page.getByLabel('Password', { exact: true }).fill('any password');
    await page.getByRole('button', { name: 'Sign in' }).click();
    await page.getByRole('alert').waitFor();
    await capture('sign-in-unreachable');
  },
};
