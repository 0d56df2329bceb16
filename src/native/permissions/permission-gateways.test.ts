import { installNotificationModules } from '../test-support/notification-modules';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('react-native-device-info', () => ({
  isLocationEnabled: async () => true,
}));

describe('on Android', () => {
  function setUpGateway(coarse: string, fine: string, background: string) {
    const { notifee } = installNotificationModules('android');
    const permissions = jest.requireMock('react-native-permissions');
    permissions.checkMultiple.mockResolvedValue({
      'android.permission.ACCESS_COARSE_LOCATION': coarse,
      'android.permission.ACCESS_FINE_LOCATION': fine,
      'android.permission.ACCESS_BACKGROUND_LOCATION': background,
    });
    const { androidPermissionGateway } = jest.requireActual(
      './android-permission-gateway',
    );
    return { gateway: androidPermissionGateway, permissions, notifee };
  }

  test('approximate location is foreground access that is not precise', async () => {
    const { gateway } = setUpGateway('granted', 'denied', 'denied');

    expect(await gateway.getReport()).toMatchObject({
      foregroundLocation: true,
      preciseLocation: false,
      backgroundLocation: false,
    });
  });

  test.each([
    ['granted', true],
    ['denied', false],
  ])(
    'before Android 10, %s foreground access makes background access %s',
    async (status, expected) => {
      const { gateway } = setUpGateway(status, status, 'unavailable');

      expect((await gateway.getReport()).backgroundLocation).toBe(expected);
    },
  );

  test('battery optimisation is reported as a restriction', async () => {
    const { gateway, notifee } = setUpGateway('granted', 'granted', 'granted');
    notifee.isBatteryOptimizationEnabled.mockResolvedValue(true);

    expect((await gateway.getReport()).batteryUnrestricted).toBe(false);
  });

  test('fine location is requested with coarse, and background location alone', async () => {
    const { gateway, permissions } = setUpGateway('denied', 'denied', 'denied');

    await gateway.request('foregroundLocation');
    await gateway.request('backgroundLocation');

    expect(permissions.requestMultiple.mock.calls.flat()).toEqual([
      [
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.ACCESS_COARSE_LOCATION',
      ],
      ['android.permission.ACCESS_BACKGROUND_LOCATION'],
    ]);
  });

  test("a blocked channel opens that channel's settings", async () => {
    const { gateway, notifee } = setUpGateway('granted', 'granted', 'granted');
    notifee.isChannelBlocked.mockResolvedValue(true);

    await gateway.openSettings('notifications');

    expect(notifee.openNotificationSettings).toHaveBeenCalledWith('tracking');
  });
});

describe('on iOS', () => {
  function setUpGateway(whenInUse: string, always: string) {
    installNotificationModules('ios');
    const permissions = jest.requireMock('react-native-permissions');
    const getStatus = async (permission: string) =>
      permission === 'ios.permission.LOCATION_ALWAYS' ? always : whenInUse;
    permissions.check.mockImplementation(getStatus);
    permissions.request.mockImplementation(getStatus);
    const { iosPermissionGateway } = jest.requireActual(
      './ios-permission-gateway',
    );
    return { gateway: iosPermissionGateway, permissions };
  }

  test('the report resolves before any permission, when the accuracy check rejects', async () => {
    const { gateway, permissions } = setUpGateway('denied', 'denied');
    permissions.checkLocationAccuracy.mockRejectedValue(
      new Error('not requested'),
    );

    expect((await gateway.getReport()).preciseLocation).toBe(false);
  });

  test('reduced accuracy is not precise', async () => {
    const { gateway, permissions } = setUpGateway('granted', 'granted');
    permissions.checkLocationAccuracy.mockResolvedValue('reduced');

    expect(await gateway.getReport()).toMatchObject({
      backgroundLocation: true,
      preciseLocation: false,
    });
  });

  test('Always is requested only after When In Use', async () => {
    const { gateway, permissions } = setUpGateway('granted', 'granted');

    await gateway.request('backgroundLocation');

    expect(permissions.request.mock.calls.flat()).toEqual([
      'ios.permission.LOCATION_WHEN_IN_USE',
      'ios.permission.LOCATION_ALWAYS',
    ]);
  });

  test('keeping When In Use denies background location', async () => {
    const { gateway } = setUpGateway('granted', 'blocked');

    expect(await gateway.request('backgroundLocation')).toBe(false);
  });
});
