import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmationSheet } from '../sheets/ConfirmationSheet';

/** Asks before the screen closes while `hasUnsavedChanges` is true. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): React.ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return (
    blockedAction && (
      <ConfirmationSheet
        title="Discard your changes?"
        message="What you entered here hasn’t been saved."
        confirmLabel="Discard"
        dismissLabel="Keep editing"
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(undefined)}
      />
    )
  );
}
