import {
  CommonActions,
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmationSheet } from '../sheets/ConfirmationSheet';

const DISCARD_ACTION = {
  ...CommonActions.goBack(),
  payload: { discardsChanges: true },
};

/** Returns a function that closes a form without asking, for when its record has been deleted. */
export function useDiscardAndClose(): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(DISCARD_ACTION);
}

/** Asks before the screen closes while `hasUnsavedChanges` is true. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): React.ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (data.action.payload === DISCARD_ACTION.payload) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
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
