import { createAppRuntime, type AppRuntime } from '../../runtime/app-runtime';
import type { CrashReporter } from '../../services/device/device';
import { createNativeDevice } from '../native-device';
import type { ProjectConfig } from '../project-config';
import { createAuthPersistence } from '../storage/auth-persistence';

/** Resolves to null when the start failed. The next call tries again. */
export type LoadRuntime = () => Promise<AppRuntime | null>;

/** The screens and the background tasks share the one runtime that it loads. */
export function createRuntimeLoader(
  projectConfig: ProjectConfig,
  crashReporter: CrashReporter,
): LoadRuntime {
  let runtimePromise: Promise<AppRuntime | null> | null = null;

  async function startRuntime(): Promise<AppRuntime> {
    const device = await createNativeDevice(crashReporter);
    const authPersistence = createAuthPersistence(device.openStore('auth'));
    return createAppRuntime({
      device,
      firebaseConfig: { ...projectConfig, authPersistence },
    });
  }

  return () => {
    runtimePromise ??= startRuntime().catch((error: unknown) => {
      crashReporter.recordError(error, 'startRuntime');
      runtimePromise = null;
      return null;
    });
    return runtimePromise;
  };
}
