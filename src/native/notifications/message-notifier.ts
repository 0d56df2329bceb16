import notifee from '@notifee/react-native';
import type { MessageNotifier } from '../../services/device/notifiers';
import { buildNotification, MESSAGE_CHANNEL_ID } from './notification-content';

export const messageNotifier: MessageNotifier = {
  async show(id, content) {
    await notifee.displayNotification(
      buildNotification(id, MESSAGE_CHANNEL_ID, content),
    );
  },
  hide: id => notifee.cancelNotification(id),
};
