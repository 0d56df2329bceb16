/** @jest-environment node */
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/fixtures/render-app';
import { startPhone } from '../../../dev/simulation/simulated-phone';

test('a notification that fails with every permission granted is not reported as ready', async () => {
  const phone = await startPhone();
  phone.controls.setNotificationFailing(true);
  await phone.setToggle(true);
  const { pressButton } = await renderApp(phone);

  await pressButton('Privacy');
  await pressButton('Tracking health');

  expect(screen.getByText('Allow notifications')).toBeTruthy();
  expect(screen.queryByText('This phone is ready')).toBeNull();
});
