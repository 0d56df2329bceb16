import type { ReactElement } from 'react';
import { App } from '../../../App';
import type { PlatformViews } from '../../../src/components/platform-views';
import { StandInMapCanvas } from '../map/StandInMapCanvas';
import { StandInMapMarker } from '../map/StandInMapMarker';
import { StandInMapCircle, StandInMapPolyline } from '../map/StandInMapShapes';
import { useObservable } from '../use-observable';
import type { PreviewPhone } from './preview-phone';
import { StandInTimePicker } from './StandInTimePicker';
import { SystemBars } from './SystemBars';

const STAND_IN_VIEWS: PlatformViews = {
  MapCanvas: StandInMapCanvas,
  MapMarker: StandInMapMarker,
  MapPolyline: StandInMapPolyline,
  MapCircle: StandInMapCircle,
  TimePicker: StandInTimePicker,
};

export function PhoneScreen({ phone }: { phone: PreviewPhone }): ReactElement {
  const runtime = useObservable(phone.runtime);
  return (
    <>
      {runtime === null ? (
        <p className="home-screen">Dayrounds is not running.</p>
      ) : (
        <App runtime={runtime} views={STAND_IN_VIEWS} />
      )}
      <SystemBars phone={phone} />
    </>
  );
}
