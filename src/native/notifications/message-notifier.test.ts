import { installNotificationModules } from '../test-support/notification-modules';

test.each([
  ['android', 'Ana entered &lt;b>R&amp;D'],
  ['ios', 'Ana entered <b>R&D'],
] as const)(
  'markup in a name is displayed as text on %s',
  async (operatingSystem, expectedBody) => {
    const { notifee } = installNotificationModules(operatingSystem);
    const { messageNotifier } = jest.requireActual('./message-notifier');

    await messageNotifier.show('alert', {
      title: 'Arrival',
      body: 'Ana entered <b>R&D',
    });

    expect(notifee.displayNotification.mock.lastCall[0].body).toBe(
      expectedBody,
    );
  },
);

test('pressing a message opens the app on Android', async () => {
  const { notifee } = installNotificationModules('android');
  const { messageNotifier } = jest.requireActual('./message-notifier');

  await messageNotifier.show('alert', { title: 'Arrival', body: 'Depot' });

  expect(
    notifee.displayNotification.mock.lastCall[0].android.pressAction
      .launchActivity,
  ).toBe('default');
});
