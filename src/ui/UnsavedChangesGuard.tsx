import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useState } from 'react';
import { ConfirmDialog } from './ConfirmDialog';
import { goBack } from './navigation';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Set it once the save has succeeded. The guard then leaves the screen without asking. */
  isSaved: boolean;
}

/** Asks before any kind of back navigation discards what the user entered. */
export function UnsavedChangesGuard({ hasChanges, isSaved }: UnsavedChangesGuardProps): ReactNode {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges && !isSaved, ({ data }) => setPendingAction(data.action));
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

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
