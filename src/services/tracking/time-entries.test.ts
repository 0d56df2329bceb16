import { parseTime } from '../../../dev/fixtures/point-builders';
import {
  startPhone,
  startTrackingPhone,
} from '../../../dev/simulation/simulated-phone';

const TUESDAY_START = parseTime('09:00', '2025-03-04');

describe('clocking by hand', () => {
  test('works offline, without consent or permissions', async () => {
    const phone = await startPhone({
      consent: null,
      permissions: { foregroundLocation: false },
      isOnline: false,
    });

    await phone.tracking.clockIn();
    await phone.advanceTo('12:00');
    await phone.restart();
    await phone.tracking.clockOut();
    await phone.setOnline(true);

    expect(phone.server.listTimeEntries()).toMatchObject([
      {
        kind: 'manual',
        startedAt: parseTime('09:00'),
        endedAt: parseTime('12:00'),
      },
    ]);
  });

  test('sends no DeviceStatus', async () => {
    const phone = await startPhone({ consent: null });

    await phone.tracking.clockIn();
    await phone.waitForIdle();

    expect(phone.link.requests).toMatchObject([{ kind: 'record' }]);
  });

  test('twice makes one entry', async () => {
    const { tracking, getSnapshot } = await startPhone();

    await Promise.all([tracking.clockIn(), tracking.clockIn()]);

    expect(getSnapshot().timeEntries).toHaveLength(1);
  });

  test('is refused outside a shift', async () => {
    const phone = await startPhone({ startTime: parseTime('08:59') });

    await expect(phone.tracking.clockIn()).rejects.toMatchObject({
      reason: 'outsideShift',
    });
  });

  test('allows a clock-out shortly after the shift', async () => {
    const phone = await startPhone({ startTime: parseTime('16:00') });
    await phone.tracking.clockIn();

    await phone.advanceTo('17:05');
    await phone.tracking.clockOut();

    expect(phone.getSnapshot().timeEntries).toMatchObject([
      { endedAt: parseTime('17:05') },
    ]);
  });

  test('allows a clock-out shortly after a night shift', async () => {
    const phone = await startPhone({
      startTime: parseTime('23:00'),
      isForeground: false,
      settings: { workStart: '22:00', workEnd: '06:00' },
    });
    const clockOutTime = parseTime('06:05', '2025-03-04');
    await phone.tracking.clockIn();

    await phone.advanceTo(clockOutTime);
    await phone.tracking.clockOut();

    expect(phone.getSnapshot().timeEntries).toMatchObject([
      { endedAt: clockOutTime },
    ]);
  });

  test('leaves a forgotten entry open for the server, and starts the next day afresh', async () => {
    const phone = await startPhone({ isForeground: false });
    await phone.tracking.clockIn();

    await phone.advanceTo(TUESDAY_START);
    await phone.tracking.clockIn();
    await phone.waitForIdle();

    expect(phone.server.listTimeEntries()).toMatchObject([
      { startedAt: parseTime('09:00'), endedAt: null },
      { startedAt: TUESDAY_START, endedAt: null },
    ]);
  });

  test('sends a clock-out made while the clock-in uploads', async () => {
    const phone = await startPhone();

    await Promise.all([phone.tracking.clockIn(), phone.tracking.clockOut()]);
    await phone.waitForIdle();

    expect(phone.server.listTimeEntries()).toMatchObject([
      { endedAt: parseTime('09:00') },
    ]);
  });
});

describe('a break', () => {
  async function startBreak(options = {}) {
    const phone = await startTrackingPhone(options);
    await phone.tracking.startBreak(30);
    await phone.waitForIdle();
    return phone;
  }

  test('stops the watch and says when sharing resumes', async () => {
    const phone = await startBreak();

    expect(phone.controls.getState()).toMatchObject({
      watch: null,
      trackingNotification: {
        title: 'Paused – on a break',
        body: 'Your location isn’t read until 09:30.',
      },
    });
  });

  test('is stored with its planned end', async () => {
    const phone = await startBreak();

    expect(phone.server.listTimeEntries()).toMatchObject([
      { kind: 'break', endedAt: parseTime('09:30') },
    ]);
  });

  test('resumes by itself in a new session', async () => {
    const phone = await startBreak();

    await phone.advanceTo('09:30');

    expect(phone.server.listSessions()).toMatchObject([
      { endReason: 'user' },
      { startedAt: parseTime('09:30'), endedAt: null },
    ]);
  });

  test('ends with a reminder on iOS', async () => {
    const phone = await startBreak({ operatingSystem: 'ios' });
    phone.kill();

    await phone.advanceTo('09:30');

    expect(Object.values(phone.controls.getState().messages)).toMatchObject([
      { title: 'Time to resume location sharing' },
    ]);
  });

  test('survives a restart', async () => {
    const phone = await startBreak();

    await phone.restart();

    expect(phone.getSnapshot().state).toMatchObject({ reason: 'break' });
  });

  test('is shortened by Resume now', async () => {
    const phone = await startBreak();

    await phone.advanceTo('09:10');
    await phone.controls.pressNotificationAction('Resume now');

    expect(phone.getSnapshot()).toMatchObject({
      state: { kind: 'tracking' },
      timeEntries: [{ endedAt: parseTime('09:10') }],
    });
  });

  test('ends with the shift at the latest', async () => {
    const phone = await startBreak({ startTime: parseTime('16:45') });

    expect(phone.getSnapshot()).toMatchObject({
      state: { resumesAt: TUESDAY_START },
      timeEntries: [{ endedAt: parseTime('17:00') }],
    });
  });

  test('taken with the toggle off does not turn sharing on', async () => {
    const phone = await startPhone();

    await phone.tracking.startBreak(15);
    await phone.advanceTo('09:20');

    expect(phone.getSnapshot().state.kind).toBe('off');
  });

  test('takes two presses in the notification', async () => {
    const phone = await startTrackingPhone();

    await phone.controls.pressNotificationAction('Take a break');
    await phone.controls.pressNotificationAction('60 min');

    expect(phone.getSnapshot().suspension).toEqual({
      reason: 'break',
      endsAt: parseTime('10:00'),
    });
  });

  test('gives the notification its Stop action back when no duration is chosen', async () => {
    const phone = await startTrackingPhone();
    await phone.controls.pressNotificationAction('Take a break');

    await phone.advanceTo('09:00:30');

    const { trackingNotification } = phone.controls.getState();
    expect(trackingNotification?.actions.map(({ label }) => label)).toEqual([
      'Stop',
      'Take a break',
      'Not working today',
    ]);
  });
});

describe('Not working today', () => {
  const DAY_OFF = {
    kind: 'paused',
    reason: 'dayOff',
    resumesAt: TUESDAY_START,
  };

  test('pauses until the next shift, and writes no entry', async () => {
    const phone = await startTrackingPhone();

    await phone.controls.pressNotificationAction('Not working today');

    expect(phone.getSnapshot()).toMatchObject({
      state: DAY_OFF,
      timeEntries: [],
    });
  });

  test('can be chosen before the shift starts', async () => {
    const phone = await startTrackingPhone({ startTime: parseTime('08:00') });

    await phone.tracking.startDayOff();
    await phone.advanceTo('09:30');

    expect(phone.getSnapshot().state).toEqual(DAY_OFF);
  });

  test('clocks out', async () => {
    const phone = await startPhone();
    await phone.tracking.clockIn();

    await phone.advanceTo('10:00');
    await phone.tracking.startDayOff();

    expect(phone.getSnapshot().timeEntries).toMatchObject([
      { endedAt: parseTime('10:00') },
    ]);
  });

  test('pressed after the shift has ended only updates the notification', async () => {
    const phone = await startTrackingPhone();
    phone.controls.setTime(parseTime('17:01'));

    await phone.controls.pressNotificationAction('Not working today');

    expect(phone.controls.getState().trackingNotification?.title).toBe(
      'Paused – outside work hours',
    );
  });
});
