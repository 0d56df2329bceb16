import type {
  MessageNotifier,
  TrackingNotifier,
  TrackingNotifierEvent,
} from '../../src/services/device/notifiers';
import type { DeviceStateStore } from './device-state';

type EventListener = (event: TrackingNotifierEvent) => Promise<void>;

export function createStandInNotifiers(state: DeviceStateStore) {
  const listeners = new Set<EventListener>();
  let isShowFailing = false;

  async function emitEvent(event: TrackingNotifierEvent): Promise<void> {
    await Promise.all([...listeners].map(listener => listener(event)));
  }

  const trackingNotifier: TrackingNotifier = {
    show(trackingNotification) {
      if (isShowFailing || !state.getValue().permissions.notifications) {
        return Promise.reject(
          new Error('The tracking notification cannot be shown'),
        );
      }
      state.update({ trackingNotification });
      return Promise.resolve();
    },
    hide() {
      state.update({ trackingNotification: null });
      return Promise.resolve();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  const messageNotifier: MessageNotifier = {
    show(id, content) {
      const { messages, permissions } = state.getValue();
      if (permissions.notifications) {
        state.update({ messages: { ...messages, [id]: content } });
      }
      return Promise.resolve();
    },
    hide(id) {
      const { [id]: hiddenMessage, ...messages } = state.getValue().messages;
      state.update({ messages });
      return Promise.resolve();
    },
  };

  return {
    trackingNotifier,
    messageNotifier,
    clearListeners: () => listeners.clear(),
    controls: {
      /** `idOrLabel` names an action of the notification that is showing. */
      pressNotificationAction: async (idOrLabel: string) => {
        const action = state
          .getValue()
          .trackingNotification?.actions.find(
            ({ id, label }) => id === idOrLabel || label === idOrLabel,
          );
        if (action === undefined) {
          throw new Error(`No notification shows the action "${idOrLabel}"`);
        }
        await emitEvent({ type: 'actionPressed', actionId: action.id });
      },
      dismissNotification: () => {
        state.update({ trackingNotification: null });
        return emitEvent({ type: 'dismissed' });
      },
      /** Blocks the channel. `setPermissions({ notifications: true })` unblocks it. */
      blockNotifications: () => {
        const { permissions } = state.getValue();
        state.update({
          trackingNotification: null,
          permissions: { ...permissions, notifications: false },
        });
        return emitEvent({ type: 'blocked' });
      },
      /** While true, `show` rejects although the permission is granted. */
      setNotificationFailing: (isFailing: boolean) => {
        isShowFailing = isFailing;
      },
      dismissMessage: messageNotifier.hide,
    },
  };
}
