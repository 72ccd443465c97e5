import type { ReactElement } from 'react';
import { FormTextField } from '../../../ui/FormTextField';
import { findPastedDestination } from './is-paste';
import type { DestinationEditor } from './use-destination-editor';

export function NameField({ editor }: { editor: DestinationEditor }): ReactElement {
  const { form } = editor;

  // The name is shown on the Live screen and the remote panel, so a key must not stay in it.
  function handleChange(text: string): void {
    const pastedText = findPastedDestination(form.getValues('name'), text);
    if (pastedText) editor.pasteText(pastedText, 'form');
    else
      form.setValue('name', text, { shouldDirty: true, shouldValidate: form.getFieldState('name').invalid });
  }

  return (
    <FormTextField
      control={form.control}
      name="name"
      label="Name"
      placeholder="My stream"
      autoCapitalize="sentences"
      onChangeText={handleChange}
    />
  );
}
