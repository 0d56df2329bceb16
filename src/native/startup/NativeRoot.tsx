import { useEffect, useState, type JSX } from 'react';
import { App } from '../../../App';
import type { AppRuntime } from '../../runtime/app-runtime';
import { nativeViews } from '../views/native-views';
import type { LoadRuntime } from './runtime-loader';
import { StartupFailureScreen } from './StartupFailureScreen';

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

  if (runtime === undefined) {
    return null;
  }
  return runtime === null ? (
    <StartupFailureScreen onRetry={() => void loadRuntime().then(setRuntime)} />
  ) : (
    <App runtime={runtime} views={nativeViews} />
  );
}
