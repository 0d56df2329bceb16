import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// Metro resolves Firebase's React Native build, whose extra export the package's types omit.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}
