/** @jest-environment node */
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/fixtures/render-app';
import { startPhone } from '../../../dev/simulation/simulated-phone';
import { DAY_MS } from '../../../domain/time/durations';

test('signing out warns about points that the server refused', async () => {
  const phone = await startPhone();
  phone.setClockError(7 * DAY_MS);
  await phone.setToggle(true);
  await phone.emitFixAt(phone.controls.getTime());
  await phone.setToggle(false);
  expect(phone.getSnapshot().sync.pendingPointCount).toBe(0);
  const { pressButton } = await renderApp(phone);

  await pressButton('Account and theme');
  await pressButton('Sign out');

  expect(screen.getByText(/^1 point hasn’t been sent yet/)).toBeTruthy();
});
