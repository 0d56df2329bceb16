import { useState, type ReactElement } from 'react';
import { MINUTE_MS } from '../../../domain/time/durations';
import { SITE_NAMES, type SiteName } from '../../demo/town';
import { Choice, Panel, useDeviceState, type PanelProps } from './Panel';

const SPEEDS_MPS = { 'Van (12 m/s)': 12, 'Fast (40 m/s)': 40, Walking: 1.5 };

export function LocationPanel({ phone }: PanelProps): ReactElement {
  const { controls } = phone;
  const { watch } = useDeviceState(phone);
  const [lastSite, setLastSite] = useState<SiteName>('Depot');
  const [speedMps, setSpeedMps] = useState(SPEEDS_MPS['Van (12 m/s)']);

  function driveTo(site: SiteName): void {
    controls.driveRoute(lastSite, site, speedMps);
    setLastSite(site);
  }

  return (
    <Panel title="Location">
      <small>Drive from {lastSite} to</small>
      <div className="buttons">
        {SITE_NAMES.filter(site => site !== lastSite).map(site => (
          <button key={site} onClick={() => driveTo(site)}>
            {site}
          </button>
        ))}
      </div>
      <Choice label="Speed" options={SPEEDS_MPS} onChange={setSpeedMps} />
      <div className="buttons">
        <button onClick={controls.standStill}>Stand still</button>
        <button onClick={() => void controls.advanceTime(MINUTE_MS)}>
          Skip a minute
        </button>
      </div>
      <small>
        {watch === null
          ? 'The app is not reading the location.'
          : `The app reads the location every ${watch.fixIntervalSec} s.`}
      </small>
    </Panel>
  );
}
