import { createNativeModule, resetPlatform } from './native-modules';

const AUTHORIZED = 1;

/** Replaces only the native side, so Notifee's own validation runs on every call. */
export function installNotificationModules(operatingSystem: 'android' | 'ios') {
  const notifee = createNativeModule([
    'cancelAllNotificationsWithIds',
    'cancelNotification',
    'createTriggerNotification',
    'displayNotification',
    'getNotificationSettings',
    'isBatteryOptimizationEnabled',
    'isChannelBlocked',
    'openNotificationSettings',
    'setNotificationCategories',
    'stopForegroundService',
  ]);
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AUTHORIZED,
  });
  notifee.isChannelBlocked.mockResolvedValue(false);
  const trackingResume = createNativeModule([
    'cancelWakeUp',
    'scheduleWakeUp',
    'setToggleOn',
    'startService',
    'stopService',
  ]);
  const significantChange = createNativeModule(['setMonitoring']);

  const reactNative = resetPlatform(operatingSystem, {
    NotifeeApiModule: { ...notifee, ANDROID_API_LEVEL: 36 },
    TrackingResumeAndroid: trackingResume,
    SignificantChangeIOS: significantChange,
  });
  return { notifee, trackingResume, significantChange, reactNative };
}
