import type { Unsubscribe } from '../observable';

export interface NotificationContent {
  title: string;
  body: string;
}

export interface NotificationAction {
  id: string;
  label: string;
}

export interface TrackingNotification extends NotificationContent {
  /** At most three, which is Android's limit. */
  actions: NotificationAction[];
}

export type TrackingNotifierEvent =
  | { type: 'actionPressed'; actionId: string }
  | { type: 'dismissed' }
  | { type: 'blocked' };

/** The persistent notification. On Android it is the foreground service. */
export interface TrackingNotifier {
  /** Shows or updates it. Rejects when it cannot be shown. */
  show: (notification: TrackingNotification) => Promise<void>;
  hide: () => Promise<void>;
  /** The process stays alive until the promise of `listener` settles. */
  subscribe: (
    listener: (event: TrackingNotifierEvent) => Promise<void>,
  ) => Unsubscribe;
}

/** Dismissible notifications. Showing an `id` again replaces its content. */
export interface MessageNotifier {
  show: (id: string, content: NotificationContent) => Promise<void>;
  hide: (id: string) => Promise<void>;
}
