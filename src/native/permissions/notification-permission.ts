import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { TRACKING_CHANNEL_ID } from '../notifications/notification-content';

export async function canShowTrackingNotification(): Promise<boolean> {
  const [{ authorizationStatus }, isChannelBlocked] = await Promise.all([
    notifee.getNotificationSettings(),
    notifee.isChannelBlocked(TRACKING_CHANNEL_ID),
  ]);
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED && !isChannelBlocked
  );
}

export async function promptForNotifications(): Promise<boolean> {
  await notifee.requestPermission({ alert: true, sound: true, badge: false });
  return canShowTrackingNotification();
}
