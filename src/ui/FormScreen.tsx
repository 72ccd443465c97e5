import { type ReactElement, useEffect } from 'react';
import { Button } from './Button';
import { Notice } from './Notice';
import { goBack } from './navigation';
import { Screen, type ScreenProps } from './Screen';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface FormScreenProps extends Omit<ScreenProps, 'action'> {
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
      action={<Button label="Save" variant="primary" disabled={isSaving || isDone} onPress={onSave} />}
    >
      {saveError !== undefined && <Notice tone="danger" text={saveError} />}
      {children}
      <UnsavedChangesGuard hasChanges={hasChanges && !isDone} />
    </Screen>
  );
}
