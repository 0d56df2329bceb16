import type { ReactElement } from 'react';
import { useObservable } from '../use-observable';
import { Panel, Toggle, useDeviceState, type PanelProps } from './Panel';

const SYSTEM_RESTART_DELAY_MS = 2_000;

export function SystemPanel({ phone }: PanelProps): ReactElement {
  const { controls, device } = phone;
  const { battery, crashReports } = useDeviceState(phone);
  const isOnline = useObservable(device.connectivityMonitor);
  const isForeground = useObservable(device.foregroundMonitor);
  const isRunning = useObservable(phone.runtime) !== null;

  async function killApp(): Promise<void> {
    await controls.killApp();
    if (controls.shouldRestartAfterKill()) {
      setTimeout(controls.startApp, SYSTEM_RESTART_DELAY_MS);
    }
  }

  return (
    <Panel title="Phone">
      <Toggle label="Online" isOn={isOnline} onChange={controls.setOnline} />
      <Toggle
        label="App in the foreground"
        isOn={isForeground}
        onChange={controls.setForeground}
      />
      <label>
        Battery {battery.percent}%
        <input
          type="range"
          value={battery.percent}
          onChange={({ target }) =>
            controls.setBattery({ ...battery, percent: target.valueAsNumber })
          }
        />
      </label>
      {isRunning ? (
        <button onClick={() => void killApp()}>Kill the app</button>
      ) : (
        <button onClick={controls.startApp}>Start the app</button>
      )}
      {crashReports.map(({ context, message }, index) => (
        <small key={index} role="alert">
          Crash report ({context}): {message}
        </small>
      ))}
    </Panel>
  );
}
