import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { getPowerState } from 'react-native-device-info';
import type {
  BatteryReader,
  ConnectivityMonitor,
  ForegroundMonitor,
} from '../services/device/device';
import { createObservable } from '../services/observable';

const UNKNOWN_BATTERY_LEVEL = -1;

export const batteryReader: BatteryReader = {
  async read() {
    const { batteryLevel = UNKNOWN_BATTERY_LEVEL, batteryState } =
      await getPowerState();
    return {
      percent: Math.round(batteryLevel * 100),
      isCharging: batteryState === 'charging' || batteryState === 'full',
    };
  },
};

/** An unknown state counts as online, so that a request is tried. */
export function createConnectivityMonitor(): ConnectivityMonitor {
  const monitor = createObservable(true);
  // Otherwise NetInfo polls a Google address every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) =>
    monitor.setValue(isConnected !== false),
  );
  return monitor;
}

export function createForegroundMonitor(): ForegroundMonitor {
  const monitor = createObservable(AppState.currentState === 'active');
  AppState.addEventListener('change', state =>
    monitor.setValue(state === 'active'),
  );
  return monitor;
}
