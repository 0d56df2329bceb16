import { MONDAY, parseTime } from '../../../dev/fixtures/point-builders';
import { simulateDay } from '../../../dev/simulation/simulated-day';
import {
  startPhone,
  startTrackingPhone,
  type SimulatedPhone,
} from '../../../dev/simulation/simulated-phone';

const TUESDAY = '2025-03-04';

function startBackgroundPhone(time = '09:00') {
  return startTrackingPhone({
    isForeground: false,
    startTime: parseTime(time),
  });
}

function listFullPollTimes({ link }: SimulatedPhone): number[] {
  return link.requests
    .filter(request => request.kind === 'profile')
    .map(request => request.time);
}

describe('while recording', () => {
  test('a day takes at most half as many requests as it has points', async () => {
    const day = await simulateDay(1);

    expect(
      day.uploadCount + day.recordCount + day.readCount,
    ).toBeLessThanOrEqual(day.pointCount / 2);
  });

  test('only the first poll of a work date reads the whole profile', async () => {
    const phone = await startBackgroundPhone();

    await phone.advanceTo('16:59');

    expect(listFullPollTimes(phone)).toEqual([parseTime('09:00')]);
  });

  test('a withdrawal made elsewhere stops tracking at the next upload', async () => {
    const phone = await startBackgroundPhone();
    phone.server.withdrawConsent('user1', parseTime('09:01'));

    await phone.emitFixAt('09:02');

    expect(phone.controls.getState().watch).toBeNull();
    expect(phone.server.listPoints()).toEqual([]);
  });

  test('a raised consentVersion stops tracking within 15 minutes', async () => {
    const phone = await startBackgroundPhone();
    phone.server.updateSettings({ consentVersion: 2 });

    await phone.advanceTo('09:15');

    expect(phone.getSnapshot().state).toEqual({
      kind: 'off',
      reason: 'consentOutdated',
    });
  });

  test('a watch error finds a lost permission without a timer', async () => {
    const phone = await startPhone({ isForeground: false });
    const startWatch = jest.spyOn(phone.device.locationSource, 'startWatch');
    await phone.setToggle(true);
    const [[, , onError]] = startWatch.mock.calls;
    phone.controls.setPermissions({ foregroundLocation: false });

    onError();
    await phone.waitForIdle();

    expect(phone.controls.getState().messages).toHaveProperty(
      'tracking-stopped',
    );
  });
});

describe('while paused', () => {
  test('polls are 4 hours apart, with one more before the shift', async () => {
    const phone = await startBackgroundPhone('17:00');

    await phone.advanceTo(parseTime('08:59', TUESDAY));

    expect(listFullPollTimes(phone)).toEqual([
      parseTime('17:00'),
      parseTime('21:00'),
      parseTime('01:00', TUESDAY),
      parseTime('05:00', TUESDAY),
      parseTime('08:45', TUESDAY),
    ]);
  });

  test('leave that is added just before the shift opens no session', async () => {
    const phone = await startBackgroundPhone('08:00');
    const leave = {
      id: 'leave1',
      startDate: MONDAY,
      endDate: MONDAY,
      note: '',
    };
    await phone.advanceTo('08:40');
    phone.server.updateUser('user1', { leavePeriods: [leave] });

    await phone.advanceTo('09:30');

    expect(phone.server.listSessions()).toEqual([]);
  });
});

test('refreshAndSync resolves only when the upload has ended', async () => {
  const phone = await startBackgroundPhone();
  phone.controls.setPermissions({ backgroundLocation: false });
  phone.link.setFault('hung');

  const endTime = phone.tracking
    .refreshAndSync()
    .then(() => phone.controls.getTime());
  await phone.waitForIdle();
  await phone.advanceTo('09:01');

  expect(await endTime).toBe(parseTime('09:00:30'));
});
