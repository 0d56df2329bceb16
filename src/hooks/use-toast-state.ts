import { useEffect, useMemo, useState } from 'react';
import { useErrorText } from './use-error-text';
import type { Toast, ToastControls } from './use-toast';

const TOAST_DURATION_MS = 6_000;

interface ToastState {
  toast: Toast | null;
  /** The value for `ToastContext`. */
  controls: ToastControls;
  dismissToast: () => void;
}

/** A ToastProvider's state. A new toast replaces the one on screen and restarts the timeout. */
export function useToastState(): ToastState {
  const getErrorText = useErrorText();
  const [toast, setToast] = useState<Toast | null>(null);

  const controls = useMemo<ToastControls>(
    () => ({
      showToast: (message, tone = 'accent') => setToast({ message, tone }),
      showError: error =>
        setToast({ message: getErrorText(error), tone: 'danger' }),
    }),
    [getErrorText],
  );

  useEffect(() => {
    if (toast !== null) {
      const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return { toast, controls, dismissToast: () => setToast(null) };
}
