import type { i18n } from 'i18next';
import { persistStore, type Persistor } from 'redux-persist';
import { chooseLanguage, createI18n } from '../i18n/create-i18n';
import { baseApi } from '../redux/base-api';
import { updateServiceState } from '../redux/slices/service-state-slice';
import { createStore, type Store } from '../redux/store';
import type { Device } from '../services/device/device';
import {
  createFirebaseClient,
  type FirebaseClient,
  type FirebaseConfig,
} from '../services/firebase/firebase-client';
import { observeValue } from '../services/observable';
import { createSessionService } from '../services/session/auth-session';
import type { SessionService } from '../services/session/session-contract';
import { getAccessKey } from '../services/session/session-state';

/** The capabilities that a browser has too. */
export type CoreDevice = Pick<
  Device,
  | 'openStore'
  | 'connectivityMonitor'
  | 'foregroundMonitor'
  | 'crashReporter'
  | 'localeReader'
>;

export interface CoreRuntime {
  firebase: FirebaseClient;
  session: SessionService;
  store: Store;
  persistor: Persistor;
  i18n: i18n;
  dispose: () => Promise<void>;
}

/** Creates and connects what the phone app and the web panel share. */
export function createCoreRuntime(
  device: CoreDevice,
  firebaseConfig: FirebaseConfig,
): CoreRuntime {
  const { connectivityMonitor, foregroundMonitor, crashReporter } = device;
  const firebase = createFirebaseClient(firebaseConfig);
  const session = createSessionService({
    firebase,
    store: device.openStore('session'),
    foregroundMonitor,
    crashReporter,
  });
  const store = createStore(
    { firebase, session, connectivityMonitor, crashReporter },
    device.openStore('preferences'),
  );
  const systemLanguage = chooseLanguage(device.localeReader.getLanguageTags());
  const i18nInstance = createI18n(systemLanguage);
  let accessKey = getAccessKey(session.getValue());

  const unsubscribes = [
    observeValue(session, sessionState => {
      store.dispatch(updateServiceState({ session: sessionState }));
      // One person's or one role's data must not reach the next.
      const previousAccessKey = accessKey;
      accessKey = getAccessKey(sessionState);
      if (previousAccessKey !== null && previousAccessKey !== accessKey) {
        store.dispatch(baseApi.util.resetApiState());
      }
    }),
    observeValue(connectivityMonitor, isOnline => {
      const { onOnline, onOffline } = baseApi.internalActions;
      store.dispatch(updateServiceState({ isOnline }));
      store.dispatch(isOnline ? onOnline() : onOffline());
    }),
    store.subscribe(() => {
      const { language } = store.getState().preferences;
      const nextLanguage = language === 'system' ? systemLanguage : language;
      if (nextLanguage !== i18nInstance.language) {
        void i18nInstance.changeLanguage(nextLanguage);
      }
    }),
  ];

  return {
    firebase,
    session,
    store,
    persistor: persistStore(store),
    i18n: i18nInstance,
    async dispose() {
      unsubscribes.forEach(unsubscribe => unsubscribe());
      store.dispatch(baseApi.util.resetApiState());
      session.dispose();
      await firebase.close();
    },
  };
}
