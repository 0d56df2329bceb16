import type { ReactElement } from 'react';
import { Panel, useDeviceState, type PanelProps } from './Panel';

export function NotificationPanel({ phone }: PanelProps): ReactElement {
  const { controls } = phone;
  const { trackingNotification, messages } = useDeviceState(phone);
  const messageEntries = Object.entries(messages);

  return (
    <Panel title="Notifications">
      {trackingNotification && (
        <>
          <div className="tile">
            <strong>{trackingNotification.title}</strong>
            <small>{trackingNotification.body}</small>
            <div className="buttons">
              {trackingNotification.actions.map(({ id, label }) => (
                <button
                  key={id}
                  className="accent"
                  onClick={() => void controls.pressNotificationAction(id)}
                >
                  {label}
                </button>
              ))}
            </div>
          </div>
          <div className="buttons">
            <button onClick={() => void controls.dismissNotification()}>
              Swipe away
            </button>
            <button onClick={() => void controls.blockNotifications()}>
              Block
            </button>
          </div>
        </>
      )}
      {messageEntries.map(([id, { title, body }]) => (
        <button
          key={id}
          className="tile"
          title="Dismiss"
          onClick={() => void controls.dismissMessage(id)}
        >
          <strong>{title}</strong>
          <small>{body}</small>
        </button>
      ))}
      {!trackingNotification && messageEntries.length === 0 && (
        <small>None is showing.</small>
      )}
    </Panel>
  );
}
