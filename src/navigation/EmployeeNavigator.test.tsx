/** @jest-environment node */
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../dev/fixtures/render-app';
import { startPhone } from '../../dev/simulation/simulated-phone';

test('Android’s Back on Consent returns to Home without consenting', async () => {
  const { pressButton, pressBack } = await renderApp(
    await startPhone({ consent: null }),
  );
  await pressButton('Not now');
  await pressButton('Review consent');

  pressBack();

  expect(
    screen.getByText('You haven’t agreed to share your location.'),
  ).toBeTruthy();
});

test('Android’s Back on the permission setup leads to Home', async () => {
  const phone = await startPhone({
    consent: null,
    permissions: { notifications: false },
    permissionAnswers: { notifications: 'deny' },
  });
  const { pressButton, pressBack } = await renderApp(phone);
  await pressButton('Agree');
  expect(screen.getByText('Set up your phone')).toBeTruthy();

  pressBack();

  expect(
    screen.getByText('Sharing needs a permission from your phone.'),
  ).toBeTruthy();
});

test('on iOS a tab is a button, which VoiceOver announces', async () => {
  await renderApp(await startPhone());

  expect(
    screen.getByRole('button', { name: 'Home', selected: true }),
  ).toBeTruthy();
});
