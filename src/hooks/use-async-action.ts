import { useRef, useState } from 'react';

export interface AsyncAction<Args extends unknown[]> {
  /** Does nothing while an earlier call is pending. */
  run: (...args: Args) => void;
  isPending: boolean;
}

export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError: (error: unknown) => void,
): AsyncAction<Args> {
  const [isPending, setIsPending] = useState(false);
  // Two presses can arrive before the render that disables the button.
  const isRunning = useRef(false);

  async function runOnce(args: Args): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsPending(true);
    try {
      await action(...args);
    } catch (error) {
      onError(error);
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run: (...args) => void runOnce(args), isPending };
}
