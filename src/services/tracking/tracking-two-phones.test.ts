import { parseTime } from '../../../dev/fixtures/point-builders';
import {
  startTrackingPhone,
  type SimulatedPhone,
} from '../../../dev/simulation/simulated-phone';

describe('one account on two phones', () => {
  const OTHER_PHONE = { kind: 'off', reason: 'otherPhone' };

  function startSecondPhone({ server }: SimulatedPhone, time: string) {
    return startTrackingPhone({ server, startTime: parseTime(time) });
  }

  test('the earlier phone turns off, and leaves DeviceStatus to the later one', async () => {
    const phone = await startTrackingPhone();

    const secondPhone = await startSecondPhone(phone, '09:05');

    expect(phone.getSnapshot().state).toEqual(OTHER_PHONE);
    expect(secondPhone.getSnapshot().state.kind).toBe('tracking');
    expect(phone.server.statuses.get('user1')?.state).toBe('tracking');
  });

  test('a phone in the background says why within 15 minutes', async () => {
    const phone = await startTrackingPhone({ isForeground: false });
    await startSecondPhone(phone, '09:05');

    await phone.advanceTo('09:15');

    expect(phone.controls.getState().messages['tracking-stopped']?.body).toBe(
      'You started sharing on another phone.',
    );
  });

  test('the earlier phone uploads its last points, and DeviceStatus stays as it is', async () => {
    const phone = await startTrackingPhone({ isForeground: false });
    await startSecondPhone(phone, '09:05');
    const status = phone.server.statuses.get('user1');

    await phone.emitFixAt('09:06');

    expect(phone.server.listPoints()).toHaveLength(1);
    expect(phone.server.statuses.get('user1')).toEqual(status);
  });

  test('turning the first phone on again takes over', async () => {
    const phone = await startTrackingPhone();
    const secondPhone = await startSecondPhone(phone, '09:05');

    await phone.advanceTo('09:10');
    await phone.setToggle(true);

    expect(phone.getSnapshot().state.kind).toBe('tracking');
    expect(secondPhone.getSnapshot().state).toEqual(OTHER_PHONE);
  });

  test('of two that start at one instant, one continues', async () => {
    const phone = await startTrackingPhone();

    const secondPhone = await startSecondPhone(phone, '09:00');

    const kinds = [phone, secondPhone].map(
      item => item.getSnapshot().state.kind,
    );
    expect(kinds.sort()).toEqual(['off', 'tracking']);
  });
});
