import { useEffect, useState, type JSX } from 'react';
import { App } from '../../../App';
import type { AppRuntime } from '../../runtime/app-runtime';
import { StartupFailureScreen } from '../../screens/failure/StartupFailureScreen';
import { localeReader } from '../locale-reader';
import { hideSplashScreen } from '../splash-screen';
import { nativeViews } from '../views/native-views';
import type { LoadRuntime } from './runtime-loader';

interface NativeRootProps {
  loadRuntime: LoadRuntime;
}

export function NativeRoot({
  loadRuntime,
}: NativeRootProps): JSX.Element | null {
  // Undefined during the first attempt, which the splash screen covers.
  const [runtime, setRuntime] = useState<AppRuntime | null>();

  useEffect(() => {
    void loadRuntime().then(setRuntime);
  }, [loadRuntime]);

  useEffect(() => {
    if (runtime === null) {
      void hideSplashScreen();
    }
  }, [runtime]);

  if (runtime === undefined) {
    return null;
  }
  return runtime === null ? (
    <StartupFailureScreen
      languageTags={localeReader.getLanguageTags()}
      onRetry={() => loadRuntime().then(setRuntime)}
    />
  ) : (
    <App runtime={runtime} views={nativeViews} />
  );
}
