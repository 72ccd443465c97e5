import { type ReactElement, use, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { InvalidDraftContext } from './DraftGuard';
import { TextField, type TextFieldProps } from './TextField';
import { showToast } from './toast';

interface DraftTextFieldProps extends Omit<TextFieldProps, 'error' | 'onChangeText' | 'onBlur'> {
  /** Must validate against current state, not the last render's: it is also called after unmounting. */
  findError: (text: string) => string | undefined;
  onCommit: (text: string) => void;
}

/** Commits valid text when editing ends, so a half-typed value is never in force. */
export function DraftTextField({ value, findError, onCommit, ...props }: DraftTextFieldProps): ReactElement {
  const [draft, setDraft] = useState<{ text: string; isEditing: boolean }>();
  const error = draft && findError(draft.text);
  const registerInvalidDraft = use(InvalidDraftContext);
  useEffect(
    () => (error === undefined ? undefined : registerInvalidDraft({ label: props.label, error })),
    [error, props.label, registerInvalidDraft],
  );

  function commitOrReject(text: string): void {
    const finalError = findError(text);
    if (finalError === undefined) onCommit(text);
    else showToast(`${props.label} was not changed. ${finalError}`);
  }

  const commitDraft = useEffectEvent(() => {
    if (!draft) return;
    if (error === undefined) commitOrReject(draft.text);
    // A closing screen commits all its fields in one pass, and a later field may make this text valid.
    else queueMicrotask(() => commitOrReject(draft.text));
    setDraft(undefined);
  });
  // A rejected minimum becomes valid when the maximum is raised, and is committed then.
  const isReadyToCommit = draft?.isEditing === false && error === undefined;
  useEffect(() => {
    if (isReadyToCommit) commitDraft();
  }, [isReadyToCommit]);
  // Leaving the screen with the keyboard open sends no blur event.
  useEffect(() => () => commitDraft(), []);
  // Nor does hiding the keyboard with Android's Back button.
  useEffect(() => {
    if (!draft?.isEditing) return undefined;
    const subscription = Keyboard.addListener('keyboardDidHide', Keyboard.dismiss);
    return () => subscription.remove();
  }, [draft?.isEditing]);

  return (
    <TextField
      {...props}
      returnKeyType="done"
      value={draft?.text ?? value}
      error={draft?.isEditing ? undefined : error}
      onChangeText={(text) => setDraft({ text, isEditing: true })}
      onBlur={() => setDraft((current) => current && { ...current, isEditing: false })}
    />
  );
}
