import type { ReactElement } from 'react';
import type { PermissionName } from '../../../src/services/device/permission-gateway';
import { Panel, Toggle, useDeviceState, type PanelProps } from './Panel';

const LABELS: Record<PermissionName, string> = {
  foregroundLocation: 'Location while in use',
  backgroundLocation: 'Location all the time',
  preciseLocation: 'Precise location',
  locationServices: 'Location services',
  notifications: 'Notifications',
  batteryUnrestricted: 'Unrestricted battery use',
};

export function PermissionPanel({ phone }: PanelProps): ReactElement {
  const { permissions, openedSettings } = useDeviceState(phone);
  const openedSetting = openedSettings.at(-1);

  return (
    <Panel title="System settings">
      {(Object.keys(LABELS) as PermissionName[]).map(name => (
        <Toggle
          key={name}
          label={LABELS[name]}
          isOn={permissions[name]}
          onChange={isOn =>
            phone.controls.changeSystemSettings({ [name]: isOn })
          }
        />
      ))}
      {openedSetting && !permissions[openedSetting] && (
        <small role="alert">
          The app opened the settings for “{LABELS[openedSetting]}”.
        </small>
      )}
    </Panel>
  );
}

/** The system's permission dialog, over the phone's screen. */
export function PermissionPrompt({ phone }: PanelProps): ReactElement | null {
  const { permissionPrompt } = useDeviceState(phone);
  const { answerPrompt } = phone.controls;

  return (
    permissionPrompt && (
      <div className="prompt" role="dialog">
        <Panel title={`Allow “${LABELS[permissionPrompt]}” for Dayrounds?`}>
          <button className="accent" onClick={() => answerPrompt(true)}>
            Allow
          </button>
          <button onClick={() => answerPrompt(false)}>Don’t allow</button>
        </Panel>
      </div>
    )
  );
}
