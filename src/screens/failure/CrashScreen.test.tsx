/** @jest-environment node */
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/fixtures/render-app';
import { startTrackingPhone } from '../../../dev/simulation/simulated-phone';

const MapCanvas = jest.fn();

/** Home's map throws while the phone is tracking. */
async function renderCrashedApp() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  MapCanvas.mockImplementation(() => {
    throw new Error('MapCanvas failed');
  });
  const phone = await startTrackingPhone();
  await phone.emitFixAt('09:01');
  return { phone, ...(await renderApp(phone, { MapCanvas })) };
}

test('sharing can be turned off after a render error', async () => {
  const { phone, pressButton } = await renderCrashedApp();

  await pressButton('Turn sharing off');

  expect(phone.controls.getState().watch).toBeNull();
});

test('Retry renders the screens again', async () => {
  const { pressButton } = await renderCrashedApp();
  MapCanvas.mockReturnValue(null);

  await pressButton('Retry');

  expect(screen.getByText('Tracking')).toBeTruthy();
});
