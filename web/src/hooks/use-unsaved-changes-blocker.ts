import { useWindowEvent } from '@mantine/hooks';
import { useBlocker, type Blocker } from 'react-router';

/** While `isDirty`, blocks navigation to another page, and makes the browser ask before it unloads. */
export function useUnsavedChangesBlocker(isDirty: boolean): Blocker {
  useWindowEvent('beforeunload', event => {
    if (isDirty) {
      event.preventDefault();
    }
  });
  return useBlocker(
    ({ currentLocation, nextLocation }) =>
      isDirty && currentLocation.pathname !== nextLocation.pathname,
  );
}
