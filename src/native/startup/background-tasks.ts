import notifee, { type Event } from '@notifee/react-native';
import { AppRegistry } from 'react-native';
import type { AppRuntime } from '../../runtime/app-runtime';
import type { CrashReporter } from '../../services/device/device';
import { dispatchNotifeeEvent } from '../notifications/tracking-notifier';
import type { LoadRuntime } from './runtime-loader';

// RefreshTask.kt starts the task by this name.
const REFRESH_TASK_NAME = 'RefreshTracking';

/** Call it while the entry file loads: Android can start the process for any of these. */
export function registerBackgroundTasks(
  loadRuntime: LoadRuntime,
  crashReporter: CrashReporter,
): void {
  /** Never rejects, because React Native does not end a headless task that rejects. */
  async function runTask(
    context: string,
    task: (runtime: AppRuntime) => Promise<void>,
  ): Promise<void> {
    const runtime = await loadRuntime();
    if (runtime !== null) {
      await task(runtime).catch((error: unknown) =>
        crashReporter.recordError(error, context),
      );
    }
  }

  function handleNotifeeEvent(event: Event): Promise<void> {
    return runTask('notificationEvent', () => dispatchNotifeeEvent(event));
  }

  // In the background, Android runs JavaScript timers, which `fetch` needs, only during a task.
  notifee.registerForegroundService(() => new Promise(() => undefined));
  notifee.onBackgroundEvent(handleNotifeeEvent);
  notifee.onForegroundEvent(event => void handleNotifeeEvent(event));
  AppRegistry.registerHeadlessTask(
    REFRESH_TASK_NAME,
    () => () =>
      runTask('refreshTask', runtime => runtime.tracking.refreshAndSync()),
  );
}
