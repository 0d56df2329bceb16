import { DEFAULT_SETTINGS } from '../../../domain/schemas/settings';
import {
  openPrivacyItem,
  pressToggle,
} from '../../../e2e/phone/employee-phone';
import {
  openTab,
  pressButton,
  waitForText,
} from '../../../e2e/phone/screen-actions';
import { NEW_INSTALL_PERMISSIONS } from '../../stand-ins/device-state';
import { openEmployee } from '../open-employee';
import type { Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  async 'first-time'(context) {
    const { capture } = context;
    const { page, controls } = await openEmployee(context, {
      consent: null,
      phone: {
        permissions: NEW_INSTALL_PERMISSIONS,
        permissionAnswers: { backgroundLocation: 'deny' },
      },
    });
    await waitForText(page, 'Agree');
    await capture('prompt');

    await controls.setOnline(false);
    await pressButton(page, 'Agree');
    await page.getByRole('alert').waitFor();
    await capture('prompt-offline');

    await controls.setOnline(true);
    await pressButton(page, 'Agree');
    await waitForText(page, 'Open settings');
    await capture('permissions-denied');

    await controls.changeSystemSettings({ backgroundLocation: true });
    await waitForText(page, 'Continue');
    await capture('permissions-ready');
  },

  async changed(context) {
    const { page } = await openEmployee(context, {
      settings: { consentVersion: 2, retentionDays: 90, workEnd: '18:00' },
      consent: { version: 1, terms: DEFAULT_SETTINGS },
      phone: { operatingSystem: 'ios' },
    });
    await waitForText(page, 'Agree');
    await context.capture('changed-ios');

    await pressButton(page, 'Not now');
    await context.capture('declined-home');
    await openTab(page, 'Privacy');
    await context.capture('declined-privacy');
  },

  async health(context) {
    const phone = await openEmployee(context);
    const { page, controls } = phone;
    await openPrivacyItem(phone, 'Tracking health');
    await context.capture('health');

    await controls.changeSystemSettings({
      notifications: false,
      batteryUnrestricted: false,
    });
    await pressButton(page, 'Back');
    await pressToggle(phone);
    await context.capture('health-blocked');
  },
};
