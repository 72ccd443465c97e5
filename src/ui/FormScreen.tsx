import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Button } from './Button';
import { ErrorViewsContext } from './ErrorAnchor';
import { goBack } from './navigation';
import { Screen, type ScreenProps } from './Screen';
import { spacing } from './theme';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface FormScreenProps extends Omit<ScreenProps, 'action' | 'error' | 'scrollRef'> {
  hasChanges: boolean;
  isSaving?: boolean;
  saveError?: string;
  /** Set it once the save has succeeded. The screen then closes without asking. */
  isDone: boolean;
  /** If it validates asynchronously, it returns a promise of the end. */
  onSave: () => unknown;
  closeScreen?: () => void;
}

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

/** A screen with a Save button. It scrolls to the cause of a refused save, and asks before discarding changes. */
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
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [errorViews] = useState(() => new Set<View>());
  const [saveCount, setSaveCount] = useState(0);

  async function saveForm(): Promise<void> {
    await onSave();
    setSaveCount((count) => count + 1);
  }

  // In an effect, so that the errors of this save have been rendered.
  useEffect(() => {
    const content = contentRef.current;
    if (saveCount === 0 || errorViews.size === 0 || !content) return;
    void Promise.all([...errorViews].map((view) => measureTop(view, content))).then((tops) =>
      scrollRef.current?.scrollTo({ y: Math.min(...tops), animated: false }),
    );
  }, [saveCount, errorViews]);

  // In an effect, so that the guard is disabled first.
  useEffect(() => {
    if (isDone) closeScreen();
  }, [isDone, closeScreen]);

  return (
    <Screen
      {...screenProps}
      scrollRef={scrollRef}
      error={saveError}
      action={<Button label="Save" variant="primary" disabled={isSaving || isDone} onPress={saveForm} />}
    >
      {screenProps.isScrollable === false ? (
        children
      ) : (
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
        </View>
      )}
      {!isDone && <UnsavedChangesGuard hasChanges={hasChanges} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xl } });
