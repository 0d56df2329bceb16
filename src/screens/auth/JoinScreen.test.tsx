/** @jest-environment node */
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderApp } from '../../../dev/fixtures/render-app';
import { startPhone } from '../../../dev/simulation/simulated-phone';

async function openJoinScreen() {
  const phone = await startPhone();
  await phone.setSession({ status: 'signedOut', failure: null });
  const app = await renderApp(phone);
  await app.pressButton('Join with invite code');
  return app;
}

function changeCode(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Invite code'), text);
}

test('a code that is pasted after a wrong one replaces it', async () => {
  await openJoinScreen();
  changeCode('AAAABBBB');

  changeCode('AAAABBBBk7mq-4xtd');

  expect(screen.getByDisplayValue('K7MQ4XTD')).toBeTruthy();
});

test('a ninth character of the code is ignored', async () => {
  await openJoinScreen();
  changeCode('K7MQ4XTD');

  changeCode('K7MQ4XTDA');

  expect(screen.getByDisplayValue('K7MQ4XTD')).toBeTruthy();
});

test('a screen reader announces an error', async () => {
  const { pressButton } = await openJoinScreen();

  await pressButton('Join');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a name.',
  );
});
