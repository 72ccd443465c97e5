import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from '../../../ui/TextField';
import { findHostWarning } from '../address/value-warnings';
import { AddressCorrection } from './AddressCorrection';
import { getHost } from './destination-form';
import { findPastedDestination, isPaste } from './is-paste';
import type { DestinationEditor } from './use-destination-editor';
import { ValueWarningNotice } from './ValueWarningNotice';

interface UrlFieldProps {
  editor: DestinationEditor;
  label: string;
  placeholder: string;
  hint?: string;
}

export function UrlField({ editor, ...textProps }: UrlFieldProps): ReactElement {
  const { field, fieldState } = useController({ control: editor.form.control, name: 'url' });
  const pasteUrl = (text: string): void => editor.pasteText(text, 'url');

  function handleChange(text: string): void {
    const previous = editor.form.getValues('url');
    const isKeyPaste = findPastedDestination(previous, text) !== undefined;
    if (isKeyPaste || isPaste(previous, text)) pasteUrl(text);
    else field.onChange(text);
  }

  function handleBlur(): void {
    editor.commitUrl();
    if (field.value !== '') field.onBlur();
  }

  return (
    <>
      <TextField
        {...textProps}
        ref={field.ref}
        // Android does not mask a field that has the URL keyboard.
        inputMode={editor.isUrlSecret ? undefined : 'url'}
        isSecret={editor.isUrlSecret}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={handleChange}
        onBlur={handleBlur}
      />
      {fieldState.invalid && (
        <AddressCorrection
          key={field.value}
          kind={editor.values.kind}
          text={field.value}
          onCorrect={pasteUrl}
        />
      )}
      <ValueWarningNotice warning={findHostWarning(getHost(field.value))} />
    </>
  );
}
