import { isLocationEnabled } from 'react-native-device-info';
import {
  check,
  checkLocationAccuracy,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import type { PermissionGateway } from '../../services/device/permission-gateway';
import {
  canShowTrackingNotification,
  promptForNotifications,
} from './notification-permission';

const { LOCATION_ALWAYS, LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;

export const iosPermissionGateway: PermissionGateway = {
  async getReport() {
    const [whenInUseStatus, alwaysStatus, locationServices, notifications] =
      await Promise.all([
        check(LOCATION_WHEN_IN_USE),
        check(LOCATION_ALWAYS),
        isLocationEnabled(),
        canShowTrackingNotification(),
      ]);
    const foregroundLocation = whenInUseStatus === RESULTS.GRANTED;
    return {
      foregroundLocation,
      backgroundLocation: alwaysStatus === RESULTS.GRANTED,
      // checkLocationAccuracy rejects without a location permission.
      preciseLocation:
        foregroundLocation && (await checkLocationAccuracy()) === 'full',
      locationServices,
      notifications,
      batteryUnrestricted: true,
    };
  },

  async request(permission) {
    if (permission === 'notifications') {
      return promptForNotifications();
    }
    // Asked first, Always reports a provisional grant that nobody has given.
    if ((await request(LOCATION_WHEN_IN_USE)) !== RESULTS.GRANTED) {
      return false;
    }
    return (
      permission === 'foregroundLocation' ||
      (await request(LOCATION_ALWAYS)) === RESULTS.GRANTED
    );
  },

  openSettings: permission =>
    openSettings(
      permission === 'notifications' ? 'notifications' : 'application',
    ),
};
