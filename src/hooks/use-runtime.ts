import { createContext, useContext } from 'react';
import type { AppRuntime } from '../runtime/app-runtime';

export const RuntimeContext = createContext<AppRuntime | null>(null);

/** The phone's services: `tracking`, `session` and `device`. */
export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) {
    throw new Error('useRuntime requires a RuntimeContext provider');
  }
  return runtime;
}
