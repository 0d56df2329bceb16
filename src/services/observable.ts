export type Unsubscribe = () => void;

export interface Observable<Value> {
  getValue: () => Value;
  /** `listener` runs on every later change, not for the current value. */
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
}

interface WritableObservable<Value> extends Observable<Value> {
  setValue: (value: Value) => void;
}

export function createObservable<Value>(
  initialValue: Value,
): WritableObservable<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;

  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value !== currentValue) {
        currentValue = value;
        listeners.forEach(listener => listener(currentValue));
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Runs `listener` with the current value, and then on every change. */
export function observeValue<Value>(
  observable: Observable<Value>,
  listener: (value: Value) => void,
): Unsubscribe {
  listener(observable.getValue());
  return observable.subscribe(listener);
}
