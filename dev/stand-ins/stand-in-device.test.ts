import { getDistanceM } from '../../domain/geo/coordinate';
import type { LocationFix } from '../../src/services/device/location-source';
import { createStandInDevice, type StandInOptions } from './stand-in-device';

const ORIGIN = { lat: 52.6, lng: -1.4 };
const CONTENT = { title: 'Title', body: 'Body' };

function createManualDevice(options: StandInOptions = {}) {
  return createStandInDevice({ clock: 'manual', startTime: 0, ...options });
}

function createWatchingDevice() {
  const standIn = createManualDevice({ position: ORIGIN });
  const fixes: LocationFix[] = [];
  const onError = jest.fn();
  standIn.device.locationSource.startWatch(
    { fixIntervalSec: 15, isStationary: false },
    fix => fixes.push(fix),
    onError,
  );
  return { ...standIn, fixes, onError };
}

test('runs each timer at its due time, in order', async () => {
  const { device, controls } = createManualDevice();
  const runTimes: number[] = [];
  for (const delayMs of [300, 100, 900]) {
    device.scheduler.setTimeout(
      () => runTimes.push(controls.getTime()),
      delayMs,
    );
  }

  await controls.advanceTime(500);

  expect(runTimes).toEqual([100, 300]);
});

test('a real clock runs a timer by itself', async () => {
  const { device, controls } = createStandInDevice({ startTime: 0 });

  await new Promise<void>(resolve => device.scheduler.setTimeout(resolve, 5));

  expect(controls.getTime()).toBeGreaterThanOrEqual(5);
});

test('delivers fixes at the rate of the watch', async () => {
  const { controls, fixes } = createWatchingDevice();

  await controls.advanceTime(40_000);

  expect(fixes.map(fix => fix.ts)).toEqual([0, 15_000, 30_000]);
});

test('follows a path at the given speed', async () => {
  const { controls, fixes } = createWatchingDevice();

  controls.followPath([ORIGIN, { lat: 52.7, lng: -1.4 }], 10);
  await controls.advanceTime(30_000);

  expect(fixes.map(fix => Math.round(getDistanceM(ORIGIN, fix)))).toEqual([
    0, 150, 300,
  ]);
});

test('delivers fixes but no timer while timers are suspended', async () => {
  const { device, controls, fixes } = createWatchingDevice();
  const callback = jest.fn();
  device.scheduler.setTimeout(callback, 1_000);

  controls.setTimersSuspended(true);
  await controls.advanceTime(15_000);

  expect(callback).not.toHaveBeenCalled();
  expect(fixes).toHaveLength(2);
});

test('a kill ends timers and the watch, and keeps storage', () => {
  const { device, controls } = createWatchingDevice();
  device.scheduler.setTimeout(jest.fn(), 1_000);
  device.openStore('tracking').set('toggle', 'on');

  controls.killProcess();

  expect(controls.getTimerDelays()).toEqual([]);
  expect(controls.getState().watch).toBeNull();
  expect(device.openStore('tracking').getString('toggle')).toBe('on');
});

test('a prompt resolves a permission request with its answer', async () => {
  const { device, controls } = createManualDevice({
    permissions: { notifications: false },
    permissionAnswers: { notifications: 'prompt' },
  });

  const request = device.permissionGateway.request('notifications');
  controls.answerPrompt(true);

  expect(await request).toBe(true);
});

test('a watch reports errors in place of fixes while location services are off', async () => {
  const { controls, fixes, onError } = createWatchingDevice();

  controls.setPermissions({ locationServices: false });
  await controls.advanceTime(15_000);

  expect(fixes).toEqual([]);
  expect(onError).toHaveBeenCalled();
});

test('background and precise location need foreground location', async () => {
  const { device } = createManualDevice({
    permissions: { foregroundLocation: false },
  });

  expect(await device.permissionGateway.getReport()).toMatchObject({
    backgroundLocation: false,
    preciseLocation: false,
  });
});

test.each([
  ['android', false],
  ['ios', true],
] as const)(
  'on %s, the tracking notification outlives a kill: %s',
  async (operatingSystem, expectedIsShowing) => {
    const { device, controls } = createManualDevice({ operatingSystem });
    await device.trackingNotifier.show({ ...CONTENT, actions: [] });

    controls.killProcess();

    const isShowing = controls.getState().trackingNotification !== null;
    expect(isShowing).toBe(expectedIsShowing);
  },
);

test('cancelling a wake-up on iOS removes its reminder', async () => {
  const { device, controls } = createManualDevice({ operatingSystem: 'ios' });
  await device.resumeController.scheduleWakeUp(1_000, CONTENT);
  await controls.advanceTime(1_000);
  expect(Object.values(controls.getState().messages)).toEqual([CONTENT]);

  await device.resumeController.cancelWakeUp();

  expect(controls.getState().messages).toEqual({});
});
