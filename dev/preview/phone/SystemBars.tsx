import { BatteryMedium, Plane, Wifi } from 'lucide-react';
import { useEffect, useState, type ReactElement } from 'react';
import { SECOND_MS } from '../../../domain/time/durations';
import type { Device } from '../../../src/services/device/device';
import { useObservable } from '../use-observable';

/** The status bar and home indicator, which show what a screen must stay clear of. */
export function SystemBars({ device }: { device: Device }): ReactElement {
  const isOnline = useObservable(device.connectivityMonitor);
  const [time, setTime] = useState(device.scheduler.getTime);

  useEffect(() => {
    const timer = setInterval(
      () => setTime(device.scheduler.getTime()),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, [device]);

  const clockText = new Date(time).toLocaleTimeString('en-GB', {
    timeStyle: 'short',
    timeZone: device.localeReader.getTimeZone(),
  });
  const NetworkIcon = isOnline ? Wifi : Plane;

  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar" data-time={clockText}>
        <NetworkIcon size="1.15em" strokeWidth={2.5} />
        <BatteryMedium size="1.6em" />
      </div>
      <div className="home-indicator" />
    </div>
  );
}
