type OperatingSystem = 'android' | 'ios';

/**
 * Resets the module registry, so that libraries which read the platform or a
 * native module while loading see these values. Require the subject afterwards.
 */
export function resetPlatform(
  operatingSystem: OperatingSystem,
  nativeModules: Record<string, object> = {},
): typeof import('react-native') {
  jest.resetModules();
  const reactNative = jest.requireActual('react-native');
  reactNative.Platform.OS = operatingSystem;
  Object.assign(reactNative.NativeModules, nativeModules);
  return reactNative;
}

/** A native module whose methods resolve, with those that NativeEventEmitter requires. */
export function createNativeModule(
  methodNames: string[],
): Record<string, jest.Mock> {
  return Object.fromEntries(
    [...methodNames, 'addListener', 'removeListeners'].map(name => [
      name,
      jest.fn().mockResolvedValue(undefined),
    ]),
  );
}
