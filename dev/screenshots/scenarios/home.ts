import type { Page } from 'playwright-core';
import {
  getShiftTime,
  pressToggle,
  startTracking,
  WORK_DATE,
  type EmployeePhone,
} from '../../../e2e/phone/employee-phone';
import {
  findText,
  pressButton,
  pressSheetButton,
  waitForHeading,
  waitForText,
} from '../../../e2e/phone/screen-actions';
import { NEW_INSTALL_PERMISSIONS } from '../../stand-ins/device-state';
import { openEmployee } from '../open-employee';
import type { Scenarios } from '../scenario';

/** Two site visits and the start of a third journey, recorded offline. */
async function recordRounds({ controls }: EmployeePhone): Promise<void> {
  await controls.setOnline(false);
  await controls.advanceTo(getShiftTime('09:40'));
  await controls.driveRoute('Depot', 'Elmhurst Clinic');
  await controls.advanceTo(getShiftTime('10:40'));
  await controls.driveRoute('Elmhurst Clinic', 'Riverside Offices');
  await controls.advanceTo(getShiftTime('11:40'));
  await controls.driveRoute('Riverside Offices', 'Market Hall', 4);
  await controls.advanceTo(getShiftTime('11:48'));
}

function scrollToTop(page: Page): Promise<void> {
  return page
    .getByRole('button', { name: 'Account and theme' })
    .scrollIntoViewIfNeeded();
}

export const scenarios: Scenarios = {
  async day(context) {
    const { capture } = context;
    const phone = await openEmployee(context, {
      phone: {
        startTime: getShiftTime('09:02'),
        pageTime: getShiftTime('11:48'),
      },
    });
    const { page, controls } = phone;
    await waitForHeading(page, 'Off');
    await capture('off');

    await startTracking(phone);
    await recordRounds(phone);
    await capture('offline');

    await controls.setOnline(true);
    await waitForText(page, 'All synced');
    await capture('tracking');

    await controls.setOnline(false);
    await controls.standStill();
    await controls.advanceTo(getShiftTime('11:56'));
    await controls.setOnline(true);
    await waitForText(page, 'All synced');
    await capture('stationary');

    await pressButton(page, 'Take a break');
    await capture('break-sheet');
    await pressButton(page, '30 minutes');
    await scrollToTop(page);
    await capture('break');
    await pressButton(page, 'End break');

    await controls.changeSystemSettings({ backgroundLocation: false });
    await waitForHeading(page, 'Waiting for permission');
    await scrollToTop(page);
    await capture('waiting-for-permission');
  },

  async 'day-off'(context) {
    const phone = await openEmployee(context, {
      phone: { permissions: { batteryUnrestricted: false } },
    });
    await startTracking(phone);
    await context.capture('battery-optimisation');

    await pressButton(phone.page, 'Not working today');
    await context.capture('day-off-sheet');
    await pressSheetButton(phone.page, 'Pause today');
    await scrollToTop(phone.page);
    await context.capture('day-off');
  },

  async manual(context) {
    const { page } = await openEmployee(context, { consent: null });
    await pressButton(page, 'Not now');
    await pressButton(page, 'Clock in by hand');
    await findText(page, 'Consent settings').scrollIntoViewIfNeeded();
    await context.capture('clocked-in');

    await pressButton(page, 'Clock out');
    await waitForHeading(page, 'Clock out?');
    await context.capture('clock-out');
  },

  async paused(context) {
    await pressToggle(
      await openEmployee(context, {
        phone: { startTime: getShiftTime('18:20') },
      }),
    );
    await context.capture('outside-hours');

    await pressToggle(
      await openEmployee(context, {
        organisation: { holidays: [{ date: WORK_DATE, name: 'Bank holiday' }] },
        phone: { operatingSystem: 'ios' },
      }),
    );
    await context.capture('holiday-ios');

    const leave = {
      id: 'leave1',
      startDate: WORK_DATE,
      endDate: WORK_DATE,
      note: '',
    };
    await pressToggle(
      await openEmployee(context, { employee: { leavePeriods: [leave] } }),
    );
    await context.capture('leave');
  },

  async 'new-phone'(context) {
    const { page } = await openEmployee(context, {
      phone: { permissions: NEW_INSTALL_PERMISSIONS },
    });
    await waitForText(page, 'Allow location');
    await context.capture('new-phone');
  },
};
