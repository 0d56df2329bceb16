import type { Page } from 'playwright-core';
import {
  refuseRequests,
  stallRequests,
} from '../../../e2e/support/request-faults';
import { goToPath, signInToPanel } from '../../../e2e/support/web-panel';
import { crashPage, crashShell } from '../../../e2e/web/panel-crashes';
import type { Demo } from '../../demo/demo';
import { createOrganisationFixture } from '../../fixtures/organisation-fixture';
import type { ScenarioContext, Scenarios } from '../scenario';

const WIDE_SIZE = { width: 1920, height: 1080 };

const INVITE_LIST = `Spring hires
Name;Email;Team
Ana Ruiz;ana@brightwell.example;installations
Ben Clarke;Ben Clarke <Ben@brightwell.example>;
Chloe Ward;chloe.brightwell.example;Installations
Dev Patel;dev@brightwell.example;Roofing
Ana Ruiz;ana@brightwell.example;`;

/** Each page's name, its path, and a selector that shows it has loaded and that the page before does not match. */
function listMainPages({ employees, calendar }: Demo) {
  const range = `from=${calendar.flaggedDate}&to=${calendar.today}`;
  const employeePath = `/people/${employees.maya.id}`;
  const date = calendar.partialDate;
  return [
    ['live-map', '/map', 'li'],
    ['people', '/people', 'table'],
    ['employee', `${employeePath}/attendance?date=${date}`, 'section a'],
    ['teams', '/teams', 'table'],
    ['route', `${employeePath}/route?date=${date}`, '[role=timer]'],
    ['alerts', '/alerts', 'table'],
    ['geofences', '/geofences', 'li'],
    ['timesheet', `/reports?type=timesheet&${range}`, 'table'],
    ['attendance', `/attendance?month=${date}`, '[role=grid]'],
    ['review', '/review', 'th[aria-sort]'],
    ['settings', '/settings', 'form'],
    ['consent', '/consent', 'table'],
    ['approvals', '/approvals', '[role=group] + [role=group]'],
  ] as const;
}

async function openDemo(
  { getDemo, openWebPanel }: ScenarioContext,
  path: string,
) {
  const demo = await getDemo();
  const page = await openWebPanel();
  await signInToPanel(page, demo.admin, path);
  return { ...demo, page };
}

async function openTable(page: Page, path: string, name: string) {
  await goToPath(page, path);
  await page.getByRole('table', { name }).waitFor();
}

function waitForMap(page: Page) {
  return page.getByRole('button', { name: 'Zoom in' }).waitFor();
}

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first().click();
}

export const scenarios: Scenarios = {
  async auth({ openWebPanel, getDemo, capture }) {
    const page = await openWebPanel();
    await page.getByLabel('Email').waitFor();
    await capture('sign-in');
    await signInToPanel(page, (await getDemo()).employees.maya, '/map');
    await page.getByText('Use the Dayrounds app').waitFor();
    await capture('employee-notice');
  },

  async maps(context) {
    const { capture } = context;
    const { page, employees } = await openDemo(context, '/map');
    await waitForMap(page);
    await capture('live-map');
    await goToPath(page, `/map?person=${employees.maya.id}`);
    await waitForMap(page);
    await capture('live-map-selected');
    await goToPath(page, '/geofences');
    await page.getByRole('region', { name: 'Geofence map' }).waitFor();
    await capture('geofences');
    await page.getByRole('list').getByRole('link').first().click();
    await page.getByText('drag the pin').waitFor();
    await capture('geofence-editor');
  },

  async people(context) {
    const { capture } = context;
    const { page, employees } = await openDemo(context, '/people');
    await clickButton(page, `Manage ${employees.priya.name}`);
    await capture('members');
    await page.getByRole('menuitem', { name: 'Leave' }).click();
    await capture('leave');
    await goToPath(page, `/people/${employees.maya.id}/attendance`);
    await page.getByText('Consent given').waitFor();
    await capture('employee');
    await openTable(page, '/teams', 'Teams');
    await capture('teams');
    await clickButton(page, /^Options for/);
    await page.getByRole('menuitem', { name: 'Team hours' }).click();
    await page.getByRole('switch').check({ force: true });
    await capture('team-hours');
    await openTable(page, '/invites', 'Invites');
    await clickButton(page, 'Invite employee');
    await capture('invite');
    await goToPath(page, '/invites/import');
    await page.getByLabel('Email addresses').fill(INVITE_LIST);
    await capture('bulk-invite');
  },

  async organisation(context) {
    const { capture } = context;
    const { page } = await openDemo(context, '/consent');
    await page.getByRole('table').waitFor();
    await capture('consent');
    await clickButton(page, /^Version/);
    await capture('consent-terms');
    // Opening the inbox would mark the shared demo's alerts as read.
    await stallRequests(page, 'markAlertsRead');
    await openTable(page, '/alerts', 'Alerts');
    await capture('alerts');
    await openTable(page, '/holidays', 'Holidays');
    await capture('holidays');
    await goToPath(page, '/settings');
    await page.getByRole('textbox', { name: 'Tracking interval' }).fill('30');
    await capture('settings');
  },

  async sizes({ getDemo, openWebPanel, capture, hasLongNames }) {
    const demo = await getDemo();
    // The two extremes: the longest text in the narrowest window, and the widest window.
    const page = await openWebPanel(
      hasLongNames ? { language: 'es-ES' } : { size: WIDE_SIZE },
    );
    await stallRequests(page, 'markAlertsRead');
    await signInToPanel(page, demo.admin, '/holidays');
    for (const [name, path, selector] of listMainPages(demo)) {
      await goToPath(page, path);
      await page.locator(`main ${selector}`).first().waitFor();
      await capture(`extreme-${name}`);
    }
  },

  async states({ openWebPanel, capture }) {
    const { admin } = await createOrganisationFixture();
    const page = await openWebPanel();
    await signInToPanel(page, admin, '/map');
    await waitForMap(page);
    await capture('live-map-empty');
    await stallRequests(page, 'firestore');
    await goToPath(page, '/consent');
    await page
      .getByRole('progressbar', { name: 'Loading', exact: true })
      .waitFor();
    await capture('loading');
    await page.context().setOffline(true);
    await goToPath(page, '/alerts');
    await page.getByRole('heading', { name: 'No connection' }).waitFor();
    await capture('offline');
  },

  async failures({ openWebPanel, capture }) {
    const { admin } = await createOrganisationFixture();
    const page = await openWebPanel();
    await refuseRequests(page, 'buildReport');
    await signInToPanel(page, admin, '/reports');
    await page.getByText('Access refused').waitFor();
    await capture('refused');
    await crashPage(page);
    await capture('page-crash');
    await goToPath(page, '/holidays');
    await page.getByText('No holidays yet').waitFor();
    await crashShell(page);
    await capture('panel-crash');
  },
};
