import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { parseNumber } from '../settings/parse-number';
import { TextField } from './TextField';

interface NumberFieldProps {
  label: string;
  hint?: string;
  unit?: string;
  placeholder?: string;
  disabled?: boolean;
  /** Null is an empty field. */
  value: number | null;
  findError: (value: number | null) => string | undefined;
  /** Called with a valid value when editing ends, so a half-typed number never reaches a live stream. */
  onCommit: (value: number | null) => void;
}

export function NumberField({
  value,
  findError,
  onCommit,
  disabled,
  ...props
}: NumberFieldProps): ReactElement {
  const [draft, setDraft] = useState<{ text: string; isEditing: boolean }>();
  const draftValue = draft?.text.trim() ? parseNumber(draft.text, props.unit) : null;
  const error = draft && findError(draftValue);

  const commitDraft = useEffectEvent(() => {
    if (!draft || error !== undefined) return;
    onCommit(draftValue);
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
      inputMode="decimal"
      returnKeyType="done"
      readOnly={disabled}
      value={draft?.text ?? String(value ?? '')}
      error={draft?.isEditing ? undefined : error}
      onChangeText={(text) => setDraft({ text, isEditing: true })}
      onBlur={() => setDraft((current) => current && { ...current, isEditing: false })}
    />
  );
}
