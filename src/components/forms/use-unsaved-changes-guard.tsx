import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type JSX } from 'react';
import { DiscardChangesSheet } from '../sheets/DiscardChangesSheet';

/** Asks before the screen is left while `hasChanges`. Render the returned sheet. */
export function useUnsavedChangesGuard(hasChanges: boolean): JSX.Element {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  return (
    <DiscardChangesSheet
      isVisible={blockedAction !== null}
      onDiscard={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
