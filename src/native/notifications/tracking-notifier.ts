import notifee, {
  AndroidForegroundServiceType,
  AndroidVisibility,
  EventType,
  type Event,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  TrackingNotification,
  TrackingNotifier,
  TrackingNotifierEvent,
} from '../../services/device/notifiers';
import { canShowTrackingNotification } from '../permissions/notification-permission';
import { getTrackingResumeModule } from '../specs/NativeTrackingResume';
import { buildNotification, TRACKING_CHANNEL_ID } from './notification-content';

// TrackingResumeService.kt posts under the same id, so Android shows one notification.
const NOTIFICATION_ID = 'tracking';
const IOS_CATEGORY_ID = 'tracking';

const listeners = new Set<(event: TrackingNotifierEvent) => Promise<void>>();

export const trackingNotifier: TrackingNotifier = {
  async show(notification) {
    // Notifee resolves, and starts its service, even when nothing can be shown.
    if (!(await canShowTrackingNotification())) {
      throw new Error('The tracking notification is not permitted');
    }
    await (Platform.OS === 'android'
      ? showOnAndroid(notification)
      : showOnIos(notification));
  },
  hide: () =>
    Platform.OS === 'android'
      ? stopAndroidServices()
      : notifee.cancelNotification(NOTIFICATION_ID),
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

/** Passes a Notifee event that concerns tracking to the subscribers, and waits for them. */
export async function dispatchNotifeeEvent(notifeeEvent: Event): Promise<void> {
  const event = toTrackingNotifierEvent(notifeeEvent);
  if (event !== null) {
    await Promise.all([...listeners].map(listener => listener(event)));
  }
}

async function showOnAndroid(content: TrackingNotification): Promise<void> {
  const base = buildNotification(NOTIFICATION_ID, TRACKING_CHANNEL_ID, content);
  // First, because it rejects where Notifee's service would crash the app.
  await getTrackingResumeModule().startService();
  try {
    await notifee.displayNotification({
      ...base,
      android: {
        ...base.android,
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
        ],
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        visibility: AndroidVisibility.PUBLIC,
        actions: content.actions.map(({ id, label }) => ({
          title: label,
          pressAction: { id },
        })),
      },
    });
  } catch (error) {
    await stopAndroidServices();
    throw error;
  }
}

/** Android removes the shared notification when the second service has stopped. */
async function stopAndroidServices(): Promise<void> {
  await notifee.stopForegroundService();
  await getTrackingResumeModule().stopService();
}

async function showOnIos(content: TrackingNotification): Promise<void> {
  await notifee.setNotificationCategories([
    {
      id: IOS_CATEGORY_ID,
      actions: content.actions.map(({ id, label }) => ({ id, title: label })),
    },
  ]);
  await notifee.displayNotification({
    ...buildNotification(NOTIFICATION_ID, TRACKING_CHANNEL_ID, content),
    ios: {
      categoryId: IOS_CATEGORY_ID,
      // Every change of state posts it again, which must not interrupt.
      interruptionLevel: 'passive',
      foregroundPresentationOptions: { list: true, banner: false },
    },
  });
}

function toTrackingNotifierEvent({
  type,
  detail,
}: Event): TrackingNotifierEvent | null {
  const isTrackingNotification = detail.notification?.id === NOTIFICATION_ID;
  switch (type) {
    case EventType.ACTION_PRESS:
      return isTrackingNotification && detail.pressAction !== undefined
        ? { type: 'actionPressed', actionId: detail.pressAction.id }
        : null;
    case EventType.DISMISSED:
      return isTrackingNotification ? { type: 'dismissed' } : null;
    case EventType.APP_BLOCKED:
      return detail.blocked === true ? { type: 'blocked' } : null;
    case EventType.CHANNEL_BLOCKED:
      return detail.channel?.id === TRACKING_CHANNEL_ID &&
        detail.channel.blocked
        ? { type: 'blocked' }
        : null;
    default:
      return null;
  }
}
