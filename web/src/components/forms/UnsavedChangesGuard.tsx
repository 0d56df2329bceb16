import { useWindowEvent } from '@mantine/hooks';
import type { JSX } from 'react';
import { useBlocker } from 'react-router';
import { DiscardDialog } from '../dialogs/DiscardDialog';

/** Asks before a link, a reload or closing the tab loses what was typed. */
export function UnsavedChangesGuard({
  isDirty,
}: {
  isDirty: boolean;
}): JSX.Element | null {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      isDirty && currentLocation.pathname !== nextLocation.pathname,
  );
  useWindowEvent('beforeunload', event => {
    if (isDirty) {
      event.preventDefault();
    }
  });
  return blocker.state === 'blocked' ? (
    <DiscardDialog
      onDiscard={() => blocker.proceed()}
      onKeepEditing={() => blocker.reset()}
    />
  ) : null;
}
