import { type ReactElement, useEffect } from 'react';
import { Button } from './Button';
import { goBack } from './navigation';
import { Screen, type ScreenProps } from './Screen';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface FormScreenProps extends Omit<ScreenProps, 'action' | 'error'> {
  hasChanges: boolean;
  isSaving?: boolean;
  saveError?: string;
  /** Set it once the save has succeeded. The screen then closes without asking. */
  isDone: boolean;
  onSave: () => void;
  closeScreen?: () => void;
}

/** A screen with a Save button, which asks before its changes are discarded. */
export function FormScreen({
  hasChanges,
  isSaving,
  saveError,
  isDone,
  onSave,
  closeScreen = goBack,
  children,
  ...screenProps
}: FormScreenProps): ReactElement {
  // In an effect, so that the guard is disabled first.
  useEffect(() => {
    if (isDone) closeScreen();
  }, [isDone, closeScreen]);

  return (
    <Screen
      {...screenProps}
      error={saveError}
      action={<Button label="Save" variant="primary" disabled={isSaving || isDone} onPress={onSave} />}
    >
      {children}
      <UnsavedChangesGuard hasChanges={hasChanges && !isDone} />
    </Screen>
  );
}
