import { MONDAY, parseTime } from '../../../dev/fixtures/point-builders';
import { ALL_HOURS } from '../../../dev/fixtures/document-builders';
import { startTrackingPhone } from '../../../dev/simulation/simulated-phone';
import { HOUR_MS } from '../../../domain/time/durations';

const TUESDAY = '2025-03-04';
const TUESDAY_START = parseTime('09:00', TUESDAY);

test('without a timer, of fixes at 16:59 and 17:01 only the first is stored', async () => {
  const phone = await startTrackingPhone();
  phone.controls.setTimersSuspended(true);

  await phone.emitFixAt('16:59');
  await phone.emitFixAt('17:01', 500);

  expect(phone.server.listPoints()).toMatchObject([{ ts: parseTime('16:59') }]);
  expect(phone.getSnapshot().state.kind).toBe('paused');
  expect(phone.server.listSessions()).toMatchObject([
    { endReason: 'workEnd', endedAt: parseTime('17:00') },
  ]);
});

test('the watch stops at the end of the shift, and the notification says so', async () => {
  const phone = await startTrackingPhone({ startTime: parseTime('16:50') });

  await phone.advanceTo('17:00');

  expect(phone.controls.getState()).toMatchObject({
    watch: null,
    wakeUp: { time: TUESDAY_START },
    trackingNotification: {
      title: 'Paused – outside work hours',
      body: 'Your location isn’t read until Tue 4 Mar, 09:00.',
    },
  });
});

test('the next shift opens a new session', async () => {
  const phone = await startTrackingPhone({ isForeground: false });

  await phone.advanceTo(TUESDAY_START);

  expect(phone.server.listSessions()).toMatchObject([
    { workDate: MONDAY, endReason: 'workEnd' },
    { workDate: TUESDAY, startedAt: TUESDAY_START, endedAt: null },
  ]);
});

test('back-to-back shifts have separate sessions', async () => {
  const phone = await startTrackingPhone({
    settings: ALL_HOURS,
    startTime: parseTime('23:58'),
  });

  await phone.emitFixAt('23:59');
  await phone.emitFixAt(parseTime('00:01', TUESDAY));

  const [first, second] = phone.server.listPoints();
  expect([first?.workDate, second?.workDate]).toEqual([MONDAY, TUESDAY]);
  expect(first?.sessionId).not.toBe(second?.sessionId);
});

test('a night shift stamps points after midnight with the date of its start', async () => {
  const phone = await startTrackingPhone({
    settings: { workStart: '22:00', workEnd: '06:00' },
    startTime: parseTime('05:50', TUESDAY),
  });

  await phone.emitFixAt(parseTime('05:55', TUESDAY));

  expect(phone.server.listPoints()).toMatchObject([{ workDate: MONDAY }]);
});

test('hours are in the time zone of the organisation', async () => {
  const phone = await startTrackingPhone({
    organisation: { timeZone: 'America/New_York' },
  });

  expect(phone.getSnapshot().state).toEqual({
    kind: 'paused',
    reason: 'outsideHours',
    resumesAt: parseTime('14:00'),
  });
});

test('a holiday pauses until the next shift', async () => {
  const phone = await startTrackingPhone({
    organisation: { holidays: [{ date: MONDAY, name: 'Founding day' }] },
  });

  expect(phone.getSnapshot().state).toEqual({
    kind: 'paused',
    reason: 'holiday',
    resumesAt: TUESDAY_START,
  });
});

test('leave pauses until the first shift after it', async () => {
  const leave = { id: 'leave1', startDate: MONDAY, endDate: TUESDAY, note: '' };

  const phone = await startTrackingPhone({ user: { leavePeriods: [leave] } });

  expect(phone.getSnapshot().state).toEqual({
    kind: 'paused',
    reason: 'leave',
    resumesAt: parseTime('09:00', '2025-03-05'),
  });
});

test('the hours of the team replace those of the organisation', async () => {
  const teamHours = { workDays: [1], workStart: '12:00', workEnd: '20:00' };

  const phone = await startTrackingPhone({
    settings: { teamHours: { team1: teamHours } },
    user: { teamId: 'team1' },
  });

  expect(phone.getSnapshot().state).toMatchObject({
    resumesAt: parseTime('12:00'),
  });
});

test('hours that end earlier during a shift pause at the new end', async () => {
  const phone = await startTrackingPhone();
  phone.server.updateSettings({ workEnd: '09:30' });

  await phone.receiveProfile();
  await phone.advanceTo('09:45');

  expect(phone.server.listSessions()).toMatchObject([
    { endReason: 'workEnd', endedAt: parseTime('09:30') },
  ]);
});

test('in the background, a settings change arrives within 15 minutes', async () => {
  const phone = await startTrackingPhone({ isForeground: false });

  phone.server.updateSettings({ intervalSec: 600 });
  await phone.advanceTo('09:15');

  expect(phone.controls.getState().watch?.fixIntervalSec).toBe(150);
});

test('a clock that is set back starts a new session and keeps recording', async () => {
  const phone = await startTrackingPhone({ startTime: parseTime('12:00') });
  await phone.emitFixAt('12:00');

  phone.setClockError(-HOUR_MS);
  await phone.emitFixAt('11:00');

  expect(phone.server.listPoints()).toHaveLength(2);
  expect(phone.server.listSessions()).toMatchObject([
    { endReason: 'interrupted', endedAt: parseTime('12:00') },
    { startedAt: parseTime('11:00') },
  ]);
});
