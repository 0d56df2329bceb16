import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import type { KeyValueStore } from '../../services/device/key-value-store';

/** Keeps the signed-in user's tokens in `store`. */
export function createAuthPersistence(store: KeyValueStore): Persistence {
  return getReactNativePersistence({
    getItem: key => Promise.resolve(store.getString(key) ?? null),
    setItem: (key, value) => Promise.resolve(store.set(key, value)),
    removeItem: key => Promise.resolve(store.remove(key)),
  });
}
