import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from './ConfirmDialog';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  message?: string;
}

/** Asks before any kind of back navigation discards what the user entered. */
export function UnsavedChangesGuard({
  hasChanges,
  message = 'What you changed has not been saved.',
}: UnsavedChangesGuardProps): ReactNode {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setPendingAction(data.action);
  });
  // Dismissing the keyboard commits the focused field, which can make another field valid.
  useEffect(() => {
    if (!pendingAction || hasChanges) return;
    setPendingAction(undefined);
    navigation.dispatch(pendingAction);
  }, [hasChanges, navigation, pendingAction]);

  return (
    pendingAction && (
      <ConfirmDialog
        title="Discard changes?"
        message={message}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => navigation.dispatch(pendingAction)}
        onClose={() => setPendingAction(undefined)}
      />
    )
  );
}
