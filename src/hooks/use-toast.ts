import { createContext, useContext } from 'react';
import { useAsyncAction, type AsyncAction } from './use-async-action';

export interface Toast {
  message: string;
  tone: 'accent' | 'warning' | 'danger';
}

export interface ToastControls {
  showToast: (message: string, tone?: Toast['tone']) => void;
  /** `error` is an `ErrorReason`, a `Failure` or a thrown value. */
  showError: (error: unknown) => void;
}

export const ToastContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  const controls = useContext(ToastContext);
  if (controls === null) {
    throw new Error('useToast requires a ToastProvider');
  }
  return controls;
}

/** An asynchronous action that shows its failure as a toast. */
export function useToastAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  return useAsyncAction(action, useToast().showError);
}
