import { installNotificationModules } from '../test-support/notification-modules';

const NOTIFEE_EVENT_TASK_NAME = 'app.notifee.notification-event';

function setUpTasks(loadRuntime: () => Promise<unknown>) {
  const { reactNative } = installNotificationModules('android');
  const registerTask = jest.spyOn(
    reactNative.AppRegistry,
    'registerHeadlessTask',
  );
  const crashReporter = { recordError: jest.fn() };
  jest
    .requireActual('./background-tasks')
    .registerBackgroundTasks(loadRuntime, crashReporter);

  function runHeadlessTask(taskName: string, data?: object): Promise<void> {
    return new Map(registerTask.mock.calls).get(taskName)()(data);
  }

  return { runHeadlessTask, crashReporter };
}

test('an action pressed while the app is dead reaches the engine once it has started', async () => {
  const listener = jest.fn();
  const { runHeadlessTask } = setUpTasks(async () => {
    await new Promise(setImmediate);
    jest
      .requireActual('../notifications/tracking-notifier')
      .trackingNotifier.subscribe(listener);
    return {};
  });

  await runHeadlessTask(NOTIFEE_EVENT_TASK_NAME, {
    type: jest.requireActual('@notifee/react-native').EventType.ACTION_PRESS,
    detail: { notification: { id: 'tracking' }, pressAction: { id: 'stop' } },
  });

  expect(listener).toHaveBeenCalledWith({
    type: 'actionPressed',
    actionId: 'stop',
  });
});

test('the headless task refreshes tracking', async () => {
  const refreshAndSync = jest.fn().mockResolvedValue(undefined);
  const { runHeadlessTask } = setUpTasks(async () => ({
    tracking: { refreshAndSync },
  }));

  await runHeadlessTask('RefreshTracking');

  expect(refreshAndSync).toHaveBeenCalledTimes(1);
});

test('a failed refresh is reported, and the task ends', async () => {
  const error = new Error('failed');
  const { runHeadlessTask, crashReporter } = setUpTasks(async () => ({
    tracking: { refreshAndSync: () => Promise.reject(error) },
  }));

  await runHeadlessTask('RefreshTracking');

  expect(crashReporter.recordError).toHaveBeenCalledWith(error, 'refreshTask');
});

test('the task ends when the runtime cannot start', async () => {
  const { runHeadlessTask } = setUpTasks(async () => null);

  await expect(runHeadlessTask('RefreshTracking')).resolves.toBeUndefined();
});
