import { installNotificationModules } from '../test-support/notification-modules';

const NOTIFICATION = {
  title: 'Location sharing on for work',
  body: 'Until 17:00',
  actions: [
    { id: 'stop', label: 'Stop' },
    { id: 'break', label: 'Take a break' },
    { id: 'dayOff', label: 'Not working today' },
  ],
};

function setUpNotifier(operatingSystem: 'android' | 'ios') {
  return {
    ...installNotificationModules(operatingSystem),
    ...jest.requireActual('./tracking-notifier'),
    ...jest.requireActual('@notifee/react-native'),
  };
}

describe.each(['android', 'ios'] as const)('on %s', operatingSystem => {
  test('show rejects when notifications are denied', async () => {
    const { trackingNotifier, notifee, AuthorizationStatus } =
      setUpNotifier(operatingSystem);
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus.DENIED,
    });

    await expect(trackingNotifier.show(NOTIFICATION)).rejects.toThrow(
      'not permitted',
    );
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  test('show starts an ongoing foreground service of type location', async () => {
    const { trackingNotifier, notifee } = setUpNotifier('android');

    await trackingNotifier.show(NOTIFICATION);

    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      title: 'Location sharing on for work',
      android: {
        asForegroundService: true,
        // ServiceInfo.FOREGROUND_SERVICE_TYPE_LOCATION
        foregroundServiceTypes: [8],
        ongoing: true,
      },
    });
  });

  test('the actions work without opening the app', async () => {
    const { trackingNotifier, notifee } = setUpNotifier('android');

    await trackingNotifier.show(NOTIFICATION);

    expect(
      notifee.displayNotification.mock.lastCall[0].android.actions,
    ).toEqual([
      { title: 'Stop', pressAction: { id: 'stop' } },
      { title: 'Take a break', pressAction: { id: 'break' } },
      { title: 'Not working today', pressAction: { id: 'dayOff' } },
    ]);
  });

  test('show rejects when only the tracking channel is blocked', async () => {
    const { trackingNotifier, notifee } = setUpNotifier('android');
    notifee.isChannelBlocked.mockResolvedValue(true);

    await expect(trackingNotifier.show(NOTIFICATION)).rejects.toThrow(
      'not permitted',
    );
  });

  test("Notifee's service is not started when Android refuses the resume service", async () => {
    const { trackingNotifier, notifee, trackingResume } =
      setUpNotifier('android');
    trackingResume.startService.mockRejectedValue(new Error('refused'));

    await expect(trackingNotifier.show(NOTIFICATION)).rejects.toThrow(
      'refused',
    );
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  test('the resume service stops when Notifee fails', async () => {
    const { trackingNotifier, notifee, trackingResume } =
      setUpNotifier('android');
    notifee.displayNotification.mockRejectedValue(new Error('failed'));

    await expect(trackingNotifier.show(NOTIFICATION)).rejects.toThrow('failed');
    expect(trackingResume.stopService).toHaveBeenCalled();
  });

  test('hide stops both services', async () => {
    const { trackingNotifier, notifee, trackingResume } =
      setUpNotifier('android');

    await trackingNotifier.hide();

    expect(notifee.stopForegroundService).toHaveBeenCalled();
    expect(trackingResume.stopService).toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  test("the actions are in the notification's category", async () => {
    const { trackingNotifier, notifee } = setUpNotifier('ios');

    await trackingNotifier.show(NOTIFICATION);

    expect(notifee.setNotificationCategories).toHaveBeenCalledWith([
      {
        id: notifee.displayNotification.mock.lastCall[0].ios.categoryId,
        actions: [
          { id: 'stop', title: 'Stop' },
          { id: 'break', title: 'Take a break' },
          { id: 'dayOff', title: 'Not working today' },
        ],
      },
    ]);
  });

  test('hide removes the notification that show posted', async () => {
    const { trackingNotifier, notifee } = setUpNotifier('ios');
    await trackingNotifier.show(NOTIFICATION);

    await trackingNotifier.hide();

    expect(notifee.cancelNotification).toHaveBeenCalledWith(
      notifee.displayNotification.mock.lastCall[0].id,
    );
  });
});

describe('a Notifee event', () => {
  const notification = { id: 'tracking' };

  test.each([
    [
      'ACTION_PRESS',
      { notification, pressAction: { id: 'stop' } },
      [{ type: 'actionPressed', actionId: 'stop' }],
    ],
    ['PRESS', { notification, pressAction: { id: 'default' } }, []],
    ['DISMISSED', { notification }, [{ type: 'dismissed' }]],
    ['DISMISSED', { notification: { id: 'alert' } }, []],
    ['APP_BLOCKED', { blocked: true }, [{ type: 'blocked' }]],
    ['APP_BLOCKED', { blocked: false }, []],
    [
      'CHANNEL_BLOCKED',
      { channel: { id: 'tracking', blocked: true } },
      [{ type: 'blocked' }],
    ],
    ['CHANNEL_BLOCKED', { channel: { id: 'tracking', blocked: false } }, []],
    ['CHANNEL_BLOCKED', { channel: { id: 'messages', blocked: true } }, []],
  ])('%s with %j delivers %j', async (typeName, detail, expectedEvents) => {
    const { trackingNotifier, dispatchNotifeeEvent, EventType } =
      setUpNotifier('android');
    const listener = jest.fn();
    trackingNotifier.subscribe(listener);

    await dispatchNotifeeEvent({ type: EventType[typeName], detail });

    expect(listener.mock.calls.flat()).toEqual(expectedEvents);
  });
});
