import type { ReactElement } from 'react';
import { App } from '../../../App';
import type { PlatformViews } from '../../../src/components/platform-views';
import { StartupFailureScreen } from '../../../src/screens/failure/StartupFailureScreen';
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

interface PhoneScreenProps {
  phone: PreviewPhone;
  hasStorageFailure?: boolean;
}

export function PhoneScreen({
  phone,
  hasStorageFailure = false,
}: PhoneScreenProps): ReactElement {
  const runtime = useObservable(phone.runtime);

  function renderContent(): ReactElement {
    if (hasStorageFailure) {
      return (
        <StartupFailureScreen
          languageTags={phone.device.localeReader.getLanguageTags()}
          onRetry={() => Promise.resolve()}
        />
      );
    }
    return runtime === null ? (
      <p className="home-screen">Dayrounds is not running.</p>
    ) : (
      <App runtime={runtime} views={STAND_IN_VIEWS} />
    );
  }

  return (
    <>
      {renderContent()}
      <SystemBars phone={phone} />
    </>
  );
}
