/** @jest-environment node */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { parseTime } from '../../../dev/fixtures/point-builders';
import { renderApp } from '../../../dev/fixtures/render-app';
import {
  startPhone,
  startTrackingPhone,
} from '../../../dev/simulation/simulated-phone';
import { createMemoryStorage } from '../../../dev/stand-ins/stand-in-storage';
import { LIMITS } from '../../../domain/limits';
import { DAY_MS } from '../../../domain/time/durations';

test('a last fix from today shows its accuracy', async () => {
  const phone = await startTrackingPhone();
  await phone.emitFixAt('09:30', 0, { accuracyM: 12 });

  await renderApp(phone);

  expect(screen.getByLabelText('Last fix, 09:30, Within 12 m')).toBeTruthy();
});

test('a last fix from an earlier day shows its date', async () => {
  const phone = await startTrackingPhone();
  await phone.emitFixAt('09:30');
  await phone.setToggle(false);
  await phone.advanceTo(parseTime('10:00') + DAY_MS);

  await renderApp(phone);

  expect(screen.getByLabelText(/^Last fix, 09:30, Mon/)).toBeTruthy();
});

test('a second press where "Clock in by hand" was does not clock out', async () => {
  const phone = await startPhone();
  const { pressButton } = await renderApp(phone);

  await pressButton('Clock in by hand');
  await pressButton('Clock out');

  expect(phone.getSnapshot().timeEntries).toMatchObject([{ endedAt: null }]);
});

test('after the shift, Today shows no clock-out until the person clocks out', async () => {
  const phone = await startPhone();
  await phone.tracking.clockIn();
  await phone.advanceTo('17:05');

  await renderApp(phone);

  expect(screen.getByLabelText('Clock-out –')).toBeTruthy();
});

test('a night shift can be clocked out just after it ends', async () => {
  const phone = await startPhone({
    settings: { workStart: '22:00', workEnd: '06:00' },
    startTime: parseTime('22:00'),
  });
  await phone.tracking.clockIn();
  await phone.advanceTo(parseTime('06:05') + DAY_MS);
  const { pressButton } = await renderApp(phone);

  await pressButton('Clock out');
  await pressButton('Clock out');

  expect(screen.getByLabelText('Clock-out 06:05')).toBeTruthy();
});

test('a break that would outlast the shift is offered until the shift’s end', async () => {
  const phone = await startTrackingPhone({ startTime: parseTime('16:20') });
  const { pressButton } = await renderApp(phone);

  await pressButton('Take a break');

  expect(
    screen.getAllByText(/^Until/).map(text => text.props.children),
  ).toEqual(['Until 16:35', 'Until 16:50', 'Until 17:00']);
});

test('a phone that another one replaced says so', async () => {
  const phone = await startTrackingPhone();
  await renderApp(phone);

  await act(() =>
    startTrackingPhone({ server: phone.server, startTime: parseTime('09:05') }),
  );

  expect(
    screen.getByText(/^You started sharing on another phone/),
  ).toBeTruthy();
});

describe('offline with a full queue', () => {
  async function renderFullPhone(): Promise<void> {
    const storage = createMemoryStorage();
    storage.setItem('tracking-user1/tail', String(LIMITS.unsyncedPoints));
    await renderApp(await startPhone({ storage, isOnline: false }));
  }

  test('Home does not say that everything is being saved', async () => {
    await renderFullPhone();

    expect(
      screen.getByText('This phone is full of unsent points'),
    ).toBeTruthy();
    expect(screen.queryByText(/Everything is saved/)).toBeNull();
  });

  test('the toggle says why it is unavailable', async () => {
    await renderFullPhone();

    fireEvent.press(screen.getByRole('switch'));

    expect(screen.getByText(/has to send its saved points/)).toBeTruthy();
  });
});
