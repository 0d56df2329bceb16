import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, type Storage } from 'redux-persist';
import type { KeyValueStore } from '../services/device/key-value-store';
import { baseApi, type Services } from './base-api';
import { preferencesSlice } from './slices/preferences-slice';
import { serviceStateSlice } from './slices/service-state-slice';

function toPersistStorage(store: KeyValueStore): Storage {
  return {
    getItem: (key: string) => Promise.resolve(store.getString(key) ?? null),
    setItem: (key: string, value: string) =>
      Promise.resolve(store.set(key, value)),
    removeItem: (key: string) => Promise.resolve(store.remove(key)),
  };
}

export function createStore(
  services: Services,
  preferencesStore: KeyValueStore,
) {
  const persistConfig = {
    key: 'preferences',
    version: 1,
    storage: toPersistStorage(preferencesStore),
    timeout: 0,
  };
  return configureStore({
    reducer: combineReducers({
      [baseApi.reducerPath]: baseApi.reducer,
      services: serviceStateSlice.reducer,
      preferences: persistReducer(persistConfig, preferencesSlice.reducer),
    }),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks walk every route point on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
    // Requests hold passwords and positions.
    devTools: false,
  });
}

export type Store = ReturnType<typeof createStore>;
export type RootState = ReturnType<Store['getState']>;
