import {
  type NavigationAction,
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmationSheet } from '../sheets/ConfirmationSheet';

let isGuardSuspended = false;

/** Runs navigation that follows a save or a deletion, which no guard should question. */
export function navigateUnguarded(navigate: () => void): void {
  isGuardSuspended = true;
  try {
    navigate();
  } finally {
    isGuardSuspended = false;
  }
}

interface UnsavedChangesGuardProps {
  /** Asks before the screen closes. */
  hasUnsavedChanges?: boolean;
  /** Keeps the screen open, so that the user sees the outcome. */
  isSaving?: boolean;
}

export function UnsavedChangesGuard({
  hasUnsavedChanges = false,
  isSaving = false,
}: UnsavedChangesGuardProps): React.ReactNode {
  const navigation = useNavigation();
  // A covered screen cannot show its question.
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isFocused && (hasUnsavedChanges || isSaving), ({ data }) => {
    if (isGuardSuspended) {
      navigation.dispatch(data.action);
    } else if (!isSaving) {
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
