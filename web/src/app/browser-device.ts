import type { CoreDevice } from '../../../src/runtime/core-runtime';
import type { KeyValueStore } from '../../../src/services/device/key-value-store';
import {
  createObservable,
  type Observable,
} from '../../../src/services/observable';

function openStore(storeId: string): KeyValueStore {
  const toStorageKey = (key: string) => `dayrounds/${storeId}/${key}`;
  return {
    getString: key => localStorage.getItem(toStorageKey(key)) ?? undefined,
    set: (key, value) => localStorage.setItem(toStorageKey(key), value),
    remove: key => localStorage.removeItem(toStorageKey(key)),
    trim: () => undefined,
  };
}

/** Reads the value again after each of the window's `eventNames`. */
function observeWindow(
  eventNames: string[],
  readValue: () => boolean,
): Observable<boolean> {
  const observable = createObservable(readValue());
  for (const eventName of eventNames) {
    window.addEventListener(eventName, () => observable.setValue(readValue()));
  }
  return observable;
}

export function createBrowserDevice(): CoreDevice {
  return {
    openStore,
    connectivityMonitor: observeWindow(
      ['online', 'offline'],
      () => navigator.onLine,
    ),
    foregroundMonitor: observeWindow(
      ['visibilitychange'],
      () => !document.hidden,
    ),
    crashReporter: {
      recordError: (error, context) => console.error(context, error),
    },
    localeReader: {
      getLanguageTags: () => [...navigator.languages],
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
  };
}
