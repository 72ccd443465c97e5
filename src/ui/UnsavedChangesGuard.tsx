import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

/** Asks before any kind of back navigation discards what the user entered. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setPendingAction(data.action));

  return (
    pendingAction && (
      <ConfirmDialog
        title="Discard changes?"
        message="What you changed has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => navigation.dispatch(pendingAction)}
        onClose={() => setPendingAction(undefined)}
      />
    )
  );
}
