export interface KeyValueStore {
  getString: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
  /** Returns the space of removed keys to the system. */
  trim: () => void;
}

/** Opens the encrypted store named `storeId`, creating it when it is missing. */
export type OpenKeyValueStore = (storeId: string) => KeyValueStore;
