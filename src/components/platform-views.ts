import { createContext, useContext, type ComponentType } from 'react';
import type { MapViews } from './maps/map-views';

/** A modal picker, open for as long as it is mounted. Times are `HH:mm`. */
export interface TimePickerProps {
  title: string;
  value: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** The views that native libraries draw. The entry point hands them in. */
export interface PlatformViews extends MapViews {
  TimePicker: ComponentType<TimePickerProps>;
}

export const PlatformViewsContext = createContext<PlatformViews | null>(null);

export function usePlatformViews(): PlatformViews {
  const views = useContext(PlatformViewsContext);
  if (views === null) {
    throw new Error(
      'usePlatformViews requires a PlatformViewsContext provider',
    );
  }
  return views;
}
