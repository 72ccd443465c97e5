import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { TextField } from '../ui/TextField';
import { showSaveError } from '../ui/toast';
import { PIN_FORMAT_MESSAGE, parsePin } from './pin';
import type { StoredPin } from './stored-pin';

/** Saves when editing ends, so a half-typed PIN is never in force. */
export function PinField({ pin }: { pin: StoredPin }): ReactElement {
  const savedPin = useStore(pin);
  const [draft, setDraft] = useState<string>();
  const [isEditing, setEditing] = useState(false);
  const isInvalid = draft !== undefined && !parsePin(draft);

  function endEditing(): void {
    setEditing(false);
    if (draft === undefined || isInvalid) return;
    pin
      .savePin(draft)
      .then(() => setDraft((current) => (current === draft ? undefined : current)), showSaveError);
  }

  // Neither leaving the screen nor hiding Android's keyboard with Back sends a blur event.
  const handleEditingEnd = useEffectEvent(endEditing);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => handleEditingEnd());
    return () => {
      subscription.remove();
      handleEditingEnd();
    };
  }, []);

  return (
    <TextField
      label="PIN"
      hint="4 to 8 digits. Changing it signs everyone out."
      error={isInvalid && !isEditing ? PIN_FORMAT_MESSAGE : undefined}
      isSecret
      inputMode="numeric"
      returnKeyType="done"
      value={draft ?? savedPin ?? ''}
      onChangeText={(text) => {
        setDraft(text);
        setEditing(true);
      }}
      onBlur={endEditing}
    />
  );
}
