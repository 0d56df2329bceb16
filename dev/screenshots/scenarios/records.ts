import type { Page } from 'playwright-core';
import { openTab } from '../../../e2e/phone/screen-actions';
import { openDate } from '../../../e2e/support/date-controls';
import {
  failRequests,
  refuseRequests,
  stallRequests,
} from '../../../e2e/support/request-faults';
import { createOrganisationFixture } from '../../fixtures/organisation-fixture';
import type { Scenarios } from '../scenario';

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).click();
}

export const scenarios: Scenarios = {
  async history({ openPhone, capture, getDemo }) {
    const { employees, calendar } = await getDemo();
    const { page } = await openPhone({ user: employees.daniel });
    await openTab(page, 'History');
    await page.getByRole('slider').waitFor();
    await capture('history-today');

    await openDate(page, calendar.signalGapDate);
    await page.getByText(/No signal/).click();
    await capture('history-playback');

    await pressButton(page, /^\w+ \d{4}$/);
    await capture('history-date-picker');
    await pressButton(page, 'Close');

    await openDate(page, calendar.holidayDate);
    await page.getByRole('heading', { name: 'No route recorded' }).waitFor();
    await capture('history-empty');
  },

  async 'history-states'({ openPhone, capture, getDemo }) {
    const { page, controls } = await openPhone({
      user: (await getDemo()).employees.maya,
    });
    await stallRequests(page, 'getDailyRoute');
    await openTab(page, 'History');
    await capture('history-loading');

    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await refuseRequests(page, 'getDailyRoute');
    await page.getByRole('radio').first().click();
    await page.getByText('Access refused').waitFor();
    await capture('history-refused');

    await controls.setOnline(false);
    await page.getByRole('radio').nth(1).click();
    await page.getByText('No connection').waitFor();
    await capture('history-offline');

    await openTab(page, 'Attendance');
    await page.getByText('No connection').waitFor();
    await capture('attendance-offline');
  },

  async attendance({ openPhone, capture, getDemo }) {
    const { page } = await openPhone({
      user: (await getDemo()).employees.sofia,
    });
    await openTab(page, 'Attendance');
    await page.getByText('In progress').waitFor();
    await capture('attendance');

    await page.getByText('In progress').click();
    await page.getByText('Hours worked').waitFor();
    await capture('day-detail');

    await pressButton(page, 'Request a correction');
    await pressButton(page, 'Send request');
    await page.getByText('Give a reason.').waitFor();
    await capture('day-correction');
  },

  async reports({ openPhone, capture, getDemo }) {
    const { page } = await openPhone({ user: (await getDemo()).admin });
    await openTab(page, 'Reports');
    await page.getByRole('radio', { name: 'Last week' }).click();
    for (const name of ['Distance', 'Attendance', 'Timesheet', 'Site visits']) {
      await page.getByRole('radio', { name }).click();
      await page.getByText('Employee', { exact: true }).waitFor();
      await capture(`reports-${name.toLowerCase().replace(' ', '-')}`);
    }

    await page.getByRole('radio', { name: 'Custom' }).click();
    await capture('reports-custom-range');
    await pressButton(page, 'Close');

    await failRequests(page, 'buildReport');
    await page.getByRole('radio', { name: 'Distance' }).click();
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await capture('reports-unreachable');
  },

  async review({ openPhone, capture, getDemo }) {
    const { admin, employees } = await getDemo();
    const { page } = await openPhone({ user: admin });
    await openTab(page, 'Reports');
    await pressButton(page, /^Review/);
    await page.getByText('Correction requests').waitFor();
    await capture('review-queue');

    await pressButton(page, 'Decline');
    await capture('review-decline');
    await pressButton(page, 'Cancel');

    await pressButton(page, employees.jonas.name);
    await page.getByText('Why this day needs a look').waitFor();
    await capture('day-detail-flagged');
  },

  async 'new-organisation'({ openPhone, capture }) {
    const { admin } = await createOrganisationFixture();
    const { page } = await openPhone({ user: admin });
    await openTab(page, 'Reports');
    await page.getByText('Nothing to report').waitFor();
    await capture('reports-empty');

    await pressButton(page, 'Review');
    await page.getByText('Nothing to review').waitFor();
    await capture('review-empty');

    await pressButton(page, 'Approve a period');
    await pressButton(page, 'Approve these dates');
    await capture('approvals-confirm');

    await pressButton(page, 'Approve and lock');
    await page.getByRole('button', { name: 'Reopen' }).waitFor();
    await capture('approvals');

    await pressButton(page, 'Reopen');
    await capture('approvals-reopen');
  },
};
