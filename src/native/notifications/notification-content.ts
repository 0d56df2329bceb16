import { AndroidStyle, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationContent } from '../../services/device/notifiers';
import { THEMES } from '../../themes/tokens';

// NotificationChannels.kt creates these channels, with translated names.
export const TRACKING_CHANNEL_ID = 'tracking';
export const MESSAGE_CHANNEL_ID = 'messages';

/** A notification that opens the app when it is pressed. */
export function buildNotification(
  id: string,
  channelId: string,
  { title, body }: NotificationContent,
): Notification {
  return {
    id,
    title: toNotificationText(title),
    body: toNotificationText(body),
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: THEMES.light.colors.accentText,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: toNotificationText(body) },
    },
  };
}

/** On Android, Notifee parses text as HTML, and text can hold names that people typed. */
function toNotificationText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}
