import { METRES_PER_DEGREE_LATITUDE } from '../../../domain/geo/coordinate';
import {
  createNativeModule,
  resetPlatform,
} from '../test-support/native-modules';

const START_TIME = Date.UTC(2027, 0, 11, 9);
const MOVING = { fixIntervalSec: 15, isStationary: false };
const STATIONARY = { fixIntervalSec: 300, isStationary: true };

/** Runs the library's JavaScript over a replaced native module. */
function setUpSource(operatingSystem: 'android' | 'ios') {
  const native = createNativeModule([
    'setConfiguration',
    'startObserving',
    'stopObserving',
  ]);
  const { DeviceEventEmitter } = resetPlatform(operatingSystem, {
    RNCGeolocation: native,
  });
  const source = jest
    .requireActual('./native-location-source')
    .createLocationSource();

  function emitPosition({ northM = 0, accuracy = 10, ...overrides } = {}) {
    const latitude = 51 + northM / METRES_PER_DEGREE_LATITUDE;
    DeviceEventEmitter.emit('geolocationDidChange', {
      coords: { latitude, longitude: -1, accuracy, speed: -1 },
      timestamp: Date.now(),
      ...overrides,
    });
  }

  function isGpsOn(): boolean {
    return native.startObserving.mock.lastCall[0].enableHighAccuracy;
  }

  function emitError(): void {
    DeviceEventEmitter.emit('geolocationError', { code: 1 });
  }

  return { source, native, emitPosition, emitError, isGpsOn, onFix: jest.fn() };
}

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

describe.each(['android', 'ios'] as const)('on %s', operatingSystem => {
  test('a watch never asks for a permission', () => {
    const { native } = setUpSource(operatingSystem);

    expect(native.setConfiguration).toHaveBeenCalledWith(
      expect.objectContaining({ skipPermissionRequests: true }),
    );
  });

  test('a position becomes a fix with a whole timestamp and the mocked flag', () => {
    const { source, emitPosition, onFix } = setUpSource(operatingSystem);
    source.startWatch(MOVING, onFix);

    emitPosition({ timestamp: START_TIME + 0.4, mocked: true });

    expect(onFix.mock.calls).toEqual([
      [
        {
          lat: 51,
          lng: -1,
          ts: START_TIME,
          accuracyM: 10,
          speedMps: -1,
          mocked: true,
        },
      ],
    ]);
  });

  test.each([MOVING, STATIONARY])(
    'an error reaches onError when isStationary is $isStationary',
    options => {
      const { source, emitError, onFix } = setUpSource(operatingSystem);
      const onError = jest.fn();
      source.startWatch(options, onFix, onError);

      emitError();

      expect(onError.mock.calls).toEqual([[]]);
    },
  );

  test('a second watch replaces the first', () => {
    const { source, native, emitPosition, onFix } =
      setUpSource(operatingSystem);
    const onFirstFix = jest.fn();
    source.startWatch(MOVING, onFirstFix);

    source.startWatch(STATIONARY, onFix);
    emitPosition();

    expect(native.stopObserving).toHaveBeenCalled();
    expect(onFirstFix).not.toHaveBeenCalled();
    expect(onFix).toHaveBeenCalledTimes(1);
  });

  test('stopWatch turns the receiver off', () => {
    const { source, native, emitPosition, onFix } =
      setUpSource(operatingSystem);
    source.startWatch(MOVING, onFix);

    source.stopWatch();
    emitPosition();

    expect(native.stopObserving).toHaveBeenCalledTimes(1);
    expect(onFix).not.toHaveBeenCalled();
  });

  test('fixes continue after the clock is set back', () => {
    const { source, emitPosition, onFix } = setUpSource(operatingSystem);
    source.startWatch(MOVING, onFix);

    emitPosition();
    emitPosition({ timestamp: START_TIME - 3_600_000 });

    expect(onFix).toHaveBeenCalledTimes(2);
  });
});

describe('on Android', () => {
  test('the interval goes to Play Services, with no distance filter or cached fix', () => {
    const { source, native, onFix } = setUpSource('android');

    source.startWatch(STATIONARY, onFix);

    expect(native.setConfiguration.mock.lastCall[0].locationProvider).toBe(
      'playServices',
    );
    expect(native.startObserving).toHaveBeenCalledWith({
      enableHighAccuracy: true,
      interval: 300_000,
      fastestInterval: 150_000,
      distanceFilter: 0,
      maximumAge: 0,
    });
  });

  test('a fix that arrives a second early is delivered', () => {
    const { source, emitPosition, onFix } = setUpSource('android');
    source.startWatch(MOVING, onFix);

    emitPosition();
    emitPosition({ timestamp: START_TIME + 14_000 });

    expect(onFix).toHaveBeenCalledTimes(2);
  });
});

test('iOS delivers one of its per-second fixes in each interval', () => {
  const { source, emitPosition, onFix } = setUpSource('ios');
  source.startWatch(MOVING, onFix);

  for (let second = 0; second < 60; second++) {
    emitPosition({ timestamp: START_TIME + second * 1_000 });
  }

  expect(onFix.mock.calls.map(([fix]) => fix.ts - START_TIME)).toEqual([
    0, 15_000, 30_000, 45_000,
  ]);
});

describe('a stationary watch on iOS', () => {
  function setUpIdleWatch() {
    const context = setUpSource('ios');
    context.source.startWatch(STATIONARY, context.onFix);
    context.emitPosition();
    context.onFix.mockClear();
    return context;
  }

  test('turns the GPS off after one precise fix', () => {
    expect(setUpIdleWatch().isGpsOn()).toBe(false);
  });

  test('delivers no coarse fix', () => {
    const { emitPosition, onFix } = setUpIdleWatch();

    jest.advanceTimersByTime(120_000);
    emitPosition({ accuracy: 100 });

    expect(onFix).not.toHaveBeenCalled();
  });

  test('samples again after the interval', () => {
    const { emitPosition, onFix } = setUpIdleWatch();

    jest.advanceTimersByTime(300_000);
    emitPosition();

    expect(onFix).toHaveBeenCalledTimes(1);
  });

  test.each([
    { elapsedMs: 60_000, northM: 160, expected: true },
    { elapsedMs: 60_000, northM: 140, expected: false },
    { elapsedMs: 59_000, northM: 160, expected: false },
  ])(
    'a 100 m fix $northM m away after $elapsedMs ms turns the GPS on: $expected',
    ({ elapsedMs, northM, expected }) => {
      const { emitPosition, isGpsOn } = setUpIdleWatch();

      jest.advanceTimersByTime(elapsedMs);
      emitPosition({ northM, accuracy: 100 });

      expect(isGpsOn()).toBe(expected);
    },
  );

  test('ignores the cached fix that starts a sample', () => {
    const { emitPosition, onFix } = setUpIdleWatch();

    jest.advanceTimersByTime(300_000);
    emitPosition({ timestamp: START_TIME });

    expect(onFix).not.toHaveBeenCalled();
  });

  test('delivers the best fix when none is precise within 30 s', () => {
    const { emitPosition, onFix } = setUpIdleWatch();
    jest.advanceTimersByTime(300_000);

    [90, 65, -1, 80].forEach(accuracy => emitPosition({ accuracy }));
    jest.advanceTimersByTime(30_000);

    expect(onFix.mock.calls.map(([fix]) => fix.accuracyM)).toEqual([65]);
  });

  test('stays off when its listener stops it', () => {
    const { source, native, emitPosition } = setUpSource('ios');
    source.startWatch(STATIONARY, () => source.stopWatch());

    emitPosition();
    jest.advanceTimersByTime(600_000);

    expect(native.stopObserving).toHaveBeenCalledTimes(
      native.startObserving.mock.calls.length,
    );
  });
});
