import type { Page } from 'playwright-core';
import { addDays } from '../../../domain/time/calendar-date';
import {
  failRequests,
  stallRequests,
} from '../../../e2e/support/request-faults';
import { goToPath, signInToPanel } from '../../../e2e/support/web-panel';
import { createOrganisationFixture } from '../../fixtures/organisation-fixture';
import type { Scenarios } from '../scenario';

async function clickButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).last().click();
}

export const scenarios: Scenarios = {
  async reports({ openWebPanel, capture, getDemo }) {
    const { admin, calendar } = await getDemo();
    const page = await openWebPanel();
    await signInToPanel(page, admin, '/reports');
    await clickButton(page, /^Dates/);
    await capture('reports-range-menu');
    await page.getByRole('menuitem', { name: 'Last week' }).click();
    await page.getByRole('button', { name: 'Dates: Last week' }).waitFor();
    for (const name of ['Distance', 'Attendance', 'Timesheet', 'Site visits']) {
      await page.getByRole('radiogroup').getByText(name).click();
      await page.getByRole('table', { name }).waitFor();
      await capture(`reports-${name.toLowerCase().replace(' ', '-')}`);
    }

    await goToPath(
      page,
      `/reports?from=${addDays(calendar.today, -29)}&to=${calendar.today}`,
    );
    await page.getByRole('table', { name: 'Distance' }).waitFor();
    await page.getByLabel('Team or employee').first().click();
    await capture('reports-scope');
  },

  async attendance({ openWebPanel, capture, getDemo }) {
    const { admin, employees, calendar } = await getDemo();
    const page = await openWebPanel();
    await signInToPanel(
      page,
      admin,
      `/attendance?month=${calendar.flaggedDate}`,
    );
    await page.getByRole('grid').waitFor();
    await capture('attendance-grid');

    await clickButton(page, /Needs a look/);
    await page.getByText('Why this day needs a look').waitFor();
    await capture('attendance-day');

    await clickButton(page, 'Edit this day');
    await clickButton(page, 'Save changes');
    await page.getByText('Give a reason.').waitFor();
    await capture('attendance-edit');

    await goToPath(
      page,
      `/people/${employees.maya.id}/attendance?date=${calendar.partialDate}`,
    );
    await page.getByText('Waiting').waitFor();
    await capture('employee-attendance');
  },

  async route({ openWebPanel, capture, getDemo }) {
    const { admin, employees, calendar } = await getDemo();
    const page = await openWebPanel();
    const routePath = `/people/${employees.daniel.id}/route`;
    await signInToPanel(
      page,
      admin,
      `${routePath}?date=${calendar.signalGapDate}`,
    );
    await page
      .getByRole('button', { name: / km · / })
      .first()
      .click();
    for (let minute = 0; minute < 8; minute++) {
      await page.getByRole('slider').press('ArrowRight');
    }
    await capture('route-playback');

    await goToPath(page, `${routePath}?date=${calendar.holidayDate}`);
    await page.getByText('No route recorded').waitFor();
    await capture('route-empty');
  },

  async review({ openWebPanel, capture, getDemo }) {
    const page = await openWebPanel();
    await signInToPanel(page, (await getDemo()).admin, '/review');
    await page.getByRole('table').waitFor();
    await capture('review-queue');

    await clickButton(page, 'Decline');
    await capture('review-decline');

    await goToPath(page, '/approvals');
    await page.getByText('Nothing approved yet').waitFor();
    await capture('approvals-empty');
  },

  async states({ openWebPanel, capture }) {
    const { admin } = await createOrganisationFixture();
    const page = await openWebPanel();
    await signInToPanel(page, admin, '/review');
    await page.getByText('Nothing to review').waitFor();
    await capture('review-empty');

    await goToPath(page, '/approvals');
    await clickButton(page, 'Approve these dates');
    await clickButton(page, 'Approve and lock');
    await clickButton(page, 'Reopen');
    await page.getByLabel('Reason').fill('A late upload from the night crew');
    await capture('approvals-reopen');
    await clickButton(page, 'Reopen');
    await clickButton(page, 'Approve these dates');
    await clickButton(page, 'Approve and lock');
    await page.getByText('Locked', { exact: true }).waitFor();
    await capture('approvals');

    await goToPath(page, '/reports');
    await page.getByText('Nothing to report').waitFor();
    await capture('reports-empty');

    await failRequests(page, 'buildReport');
    await goToPath(page, '/reports?type=timesheet');
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await capture('reports-unreachable');

    await stallRequests(page, 'buildReport');
    await clickButton(page, 'Retry');
    await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    await capture('reports-loading');

    await page.context().setOffline(true);
    await goToPath(page, '/attendance');
    await page.getByText('No connection').waitFor();
    await capture('attendance-offline');
  },
};
