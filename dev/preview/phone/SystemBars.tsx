import { BatteryMedium, Plane, Wifi } from 'lucide-react';
import { useEffect, useState, type ReactElement } from 'react';
import { toLocalTime } from '../../../domain/time/time-zone';
import { useObservable } from '../use-observable';
import type { PreviewPhone } from './preview-phone';

const CLOCK_REFRESH_MS = 250;

/** The status bar and home indicator, which show what a screen must stay clear of. */
export function SystemBars({ phone }: { phone: PreviewPhone }): ReactElement {
  const isOnline = useObservable(phone.device.connectivityMonitor);
  const [clockText, setClockText] = useState(() => getClockText(phone));

  useEffect(() => {
    const timer = setInterval(
      () => setClockText(getClockText(phone)),
      CLOCK_REFRESH_MS,
    );
    return () => clearInterval(timer);
  }, [phone]);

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

/** A signed-in person is taken to be in their organisation's time zone. */
function getClockText({ device, runtime }: PreviewPhone): string {
  const session = runtime.getValue()?.session.getValue();
  const timeZone =
    session?.status === 'signedIn'
      ? session.profile.organisation.timeZone
      : device.localeReader.getTimeZone();
  return toLocalTime(device.scheduler.getTime(), timeZone);
}
