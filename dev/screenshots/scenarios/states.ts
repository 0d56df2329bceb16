// Every screen that reads from the server, while it loads and while offline.
import type { Page } from 'playwright-core';
import { openTab, pressButton } from '../../../e2e/phone/screen-actions';
import type { Phone } from '../../../e2e/support/phone';
import { stallRequests } from '../../../e2e/support/request-faults';
import { goToPath, signInToPanel } from '../../../e2e/support/web-panel';
import { createOrganisationFixture } from '../../fixtures/organisation-fixture';
import type { ScenarioContext, Scenarios } from '../scenario';

type Fault = 'loading' | 'offline';

/** Each screen's tab, and the button on it that opens the screen. */
type ScreenPaths = Record<string, [tab: string, button?: string]>;

const ADMIN_SCREENS: ScreenPaths = {
  alerts: ['Map', 'Alerts'],
  people: ['People'],
  geofences: ['Geofences'],
  reports: ['Reports'],
  review: ['Reports', 'Review'],
  approvals: ['Reports', 'Approvals'],
};

const EMPLOYEE_SCREENS: ScreenPaths = {
  attendance: ['Attendance'],
  'route-views': ['Privacy', 'Who viewed my routes'],
};

const PANEL_PATHS = [
  'people',
  'geofences',
  'reports',
  'attendance',
  'review',
  'approvals',
];

async function stallServer(page: Page): Promise<void> {
  await stallRequests(page, 'firestore');
  await stallRequests(page, 'buildReport');
}

/** The restart empties the caches, so that no screen has earlier data to show. */
async function restartWithFault(
  { page, controls }: Phone,
  fault: Fault,
): Promise<void> {
  await page.getByRole('tablist').waitFor();
  await controls.killApp();
  await (fault === 'offline' ? controls.setOnline(false) : stallServer(page));
  await controls.startApp();
}

async function capturePhoneScreens(
  { openPhone, capture }: ScenarioContext,
  user: { email: string },
  screens: ScreenPaths,
): Promise<void> {
  for (const fault of ['loading', 'offline'] as const) {
    const phone = await openPhone({ user });
    await restartWithFault(phone, fault);
    for (const [name, [tab, button]] of Object.entries(screens)) {
      await openTab(phone.page, tab);
      if (button !== undefined) {
        await pressButton(phone.page, button);
      }
      await capture(`${name}-${fault}`);
      if (button !== undefined) {
        await pressButton(phone.page, 'Back');
      }
    }
  }
}

export const scenarios: Scenarios = {
  async admin(context) {
    const { admin } = await createOrganisationFixture();
    await capturePhoneScreens(context, admin, ADMIN_SCREENS);
  },

  async employee(context) {
    const fixture = await createOrganisationFixture();
    const employee = await fixture.addMember();
    await fixture.addConsent(employee);
    await capturePhoneScreens(context, employee, EMPLOYEE_SCREENS);
  },

  async 'web-panel'({ openWebPanel, capture }) {
    const { admin } = await createOrganisationFixture();
    for (const fault of ['loading', 'offline'] as const) {
      const page = await openWebPanel();
      await signInToPanel(page, admin, '/settings');
      await page.getByRole('heading', { name: 'Settings' }).waitFor();
      await (fault === 'offline'
        ? page.context().setOffline(true)
        : stallServer(page));
      for (const path of PANEL_PATHS) {
        await goToPath(page, `/${path}`);
        await capture(`web-${path}-${fault}`);
      }
    }
  },
};
