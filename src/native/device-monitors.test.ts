import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { getPowerState } from 'react-native-device-info';
import {
  batteryReader,
  createConnectivityMonitor,
  createForegroundMonitor,
} from './device-monitors';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () => ({ getPowerState: jest.fn() }));

test('the battery level becomes a whole percentage', async () => {
  jest
    .mocked(getPowerState)
    .mockResolvedValue({ batteryLevel: 0.759999, batteryState: 'charging' });

  expect(await batteryReader.read()).toEqual({ percent: 76, isCharging: true });
});

test.each([{ batteryLevel: -1 }, {}])(
  'the unknown battery level of %j is negative',
  async powerState => {
    jest.mocked(getPowerState).mockResolvedValue(powerState);

    expect((await batteryReader.read()).percent).toBeLessThan(0);
  },
);

test.each([
  [false, false],
  [null, true],
  [true, true],
])('isConnected %s makes the connectivity %s', (isConnected, expected) => {
  const monitor = createConnectivityMonitor();

  jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected });

  expect(monitor.getValue()).toBe(expected);
});

test('the foreground monitor follows the app state', () => {
  const listener = jest.fn();
  createForegroundMonitor().subscribe(listener);
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  ['active', 'inactive', 'background', 'active'].forEach(emitState);

  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});
