import notifee from '@notifee/react-native';
import { Linking } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type {
  PermissionGateway,
  PermissionReport,
} from '../../services/device/permission-gateway';
import { TRACKING_CHANNEL_ID } from '../notifications/notification-content';
import {
  canShowTrackingNotification,
  promptForNotifications,
} from './notification-permission';

const {
  ACCESS_BACKGROUND_LOCATION,
  ACCESS_COARSE_LOCATION,
  ACCESS_FINE_LOCATION,
} = PERMISSIONS.ANDROID;

type LocationPermissions = Pick<
  PermissionReport,
  'foregroundLocation' | 'backgroundLocation' | 'preciseLocation'
>;

export const androidPermissionGateway: PermissionGateway = {
  async getReport() {
    const [location, locationServices, notifications, isBatteryOptimized] =
      await Promise.all([
        checkLocationPermissions(),
        isLocationEnabled(),
        canShowTrackingNotification(),
        notifee.isBatteryOptimizationEnabled(),
      ]);
    return {
      ...location,
      locationServices,
      notifications,
      batteryUnrestricted: !isBatteryOptimized,
    };
  },

  async request(permission) {
    if (permission === 'notifications') {
      return promptForNotifications();
    }
    // Android ignores a request for fine without coarse, or for background with either.
    await requestMultiple(
      permission === 'foregroundLocation'
        ? [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]
        : [ACCESS_BACKGROUND_LOCATION],
    );
    return (await checkLocationPermissions())[permission];
  },

  openSettings(permission) {
    switch (permission) {
      case 'locationServices':
        return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
      case 'batteryUnrestricted':
        return notifee.openBatteryOptimizationSettings();
      case 'notifications':
        return openNotificationSettings();
      default:
        return openSettings('application');
    }
  },
};

async function checkLocationPermissions(): Promise<LocationPermissions> {
  const statuses = await checkMultiple([
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
    ACCESS_BACKGROUND_LOCATION,
  ]);
  const preciseLocation = statuses[ACCESS_FINE_LOCATION] === RESULTS.GRANTED;
  const foregroundLocation =
    preciseLocation || statuses[ACCESS_COARSE_LOCATION] === RESULTS.GRANTED;
  // It is unavailable before Android 10, where foreground access includes it.
  const isBackgroundAllowed =
    statuses[ACCESS_BACKGROUND_LOCATION] === RESULTS.GRANTED ||
    statuses[ACCESS_BACKGROUND_LOCATION] === RESULTS.UNAVAILABLE;
  return {
    foregroundLocation,
    preciseLocation,
    backgroundLocation: foregroundLocation && isBackgroundAllowed,
  };
}

async function openNotificationSettings(): Promise<void> {
  await ((await notifee.isChannelBlocked(TRACKING_CHANNEL_ID))
    ? notifee.openNotificationSettings(TRACKING_CHANNEL_ID)
    : openSettings('notifications'));
}
