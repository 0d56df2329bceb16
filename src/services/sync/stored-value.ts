import type { z } from 'zod';
import type { CrashReporter } from '../device/device';
import type { KeyValueStore } from '../device/key-value-store';

export interface StorageDependencies {
  store: KeyValueStore;
  crashReporter: CrashReporter;
}

/** One JSON object under one key. It is read once, and written on every change. */
export interface StoredValue<Value> {
  get: () => Value;
  update: (changes: Partial<Value>) => void;
}

/** Undefined when `key` is missing. A value that fails `schema` is reported and counts as missing. */
export function readJson<Value>(
  { store, crashReporter }: StorageDependencies,
  key: string,
  schema: z.ZodType<Value>,
): Value | undefined {
  const json = store.getString(key);
  try {
    return json === undefined ? undefined : schema.parse(JSON.parse(json));
  } catch {
    // The caught error is left out, because it can quote a coordinate.
    const error = new Error(`The stored value of key "${key}" is malformed`);
    crashReporter.recordError(error, 'read tracking storage');
    return undefined;
  }
}

export function openStoredValue<Value extends object>(
  dependencies: StorageDependencies,
  key: string,
  schema: z.ZodType<Value>,
  initialValue: Value,
): StoredValue<Value> {
  let value = readJson(dependencies, key, schema) ?? initialValue;
  return {
    get: () => value,
    update(changes) {
      value = { ...value, ...changes };
      dependencies.store.set(key, JSON.stringify(value));
    },
  };
}
