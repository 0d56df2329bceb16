import type { JSX } from 'react';
import { useUnsavedChangesBlocker } from '../../hooks/use-unsaved-changes-blocker';
import { DiscardDialog } from '../dialogs/DiscardDialog';

/** Asks before a link, a reload or closing the tab loses what was typed. */
export function UnsavedChangesGuard({
  isDirty,
}: {
  isDirty: boolean;
}): JSX.Element | null {
  const blocker = useUnsavedChangesBlocker(isDirty);
  return blocker.state === 'blocked' ? (
    <DiscardDialog
      onDiscard={() => blocker.proceed()}
      onKeepEditing={() => blocker.reset()}
    />
  ) : null;
}
