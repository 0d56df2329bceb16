import type { OpenKeyValueStore } from '../../src/services/device/key-value-store';

/** The part of the Web Storage API that the stores need, so `localStorage` fits. */
export interface StorageBackend {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
}

/** Pass `entries` to inspect them. Their keys are `storeId/key`. */
export function createMemoryStorage(
  entries = new Map<string, string>(),
): StorageBackend {
  return {
    getItem: key => entries.get(key) ?? null,
    setItem: (key, value) => void entries.set(key, value),
    removeItem: key => void entries.delete(key),
  };
}

const ZERO_COUNTS = {
  readCount: 0,
  writeCount: 0,
  removeCount: 0,
  trimCount: 0,
  writtenCharacterCount: 0,
};

export function createStandInStorage(backend: StorageBackend) {
  let counts = { ...ZERO_COUNTS };

  const openStore: OpenKeyValueStore = storeId => ({
    getString(key) {
      counts.readCount += 1;
      return backend.getItem(`${storeId}/${key}`) ?? undefined;
    },
    set(key, value) {
      counts.writeCount += 1;
      counts.writtenCharacterCount += value.length;
      backend.setItem(`${storeId}/${key}`, value);
    },
    remove(key) {
      counts.removeCount += 1;
      backend.removeItem(`${storeId}/${key}`);
    },
    trim() {
      counts.trimCount += 1;
    },
  });

  return {
    openStore,
    controls: {
      getStorageCounts: () => ({ ...counts }),
      resetStorageCounts: () => {
        counts = { ...ZERO_COUNTS };
      },
    },
  };
}
