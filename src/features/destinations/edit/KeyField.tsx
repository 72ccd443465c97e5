import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { FormTextField } from '../../../ui/FormTextField';
import { Notice } from '../../../ui/Notice';
import type { TextFieldProps } from '../../../ui/TextField';
import type { KeyName } from '../address/address';
import { getKeyLabel } from '../describe-destination';
import { previewKey } from './describe-paste';
import { getHost } from './destination-form';
import { findPastedDestination } from './is-paste';
import type { DestinationEditor } from './use-destination-editor';

interface KeyFieldProps extends Pick<TextFieldProps, 'label' | 'hint' | 'placeholder' | 'autoFocus'> {
  editor: DestinationEditor;
  name: KeyName;
}

/** A masked key, with a question if the last paste can be read in several ways. */
export function KeyField({ editor, name, ...textProps }: KeyFieldProps): ReactElement {
  const { form, values, confirmKey } = editor;
  const candidates = values.keyCandidates.filter(({ key }) => key === name);
  const keyLabel = getKeyLabel(name, values.url);

  function handleChange(text: string): void {
    const pastedText = findPastedDestination(form.getValues(name), text);
    // A passphrase of the user's choice can have the shape of a platform's key.
    const isPassphrase = name === 'passphrase' && values.url !== '' && !text.includes('://');
    // Some SRT servers take an address as the stream id.
    const isStreamId = values.kind === 'srt' && values.url !== '' && /^srt:/i.test(text);
    if (pastedText && !isPassphrase && !isStreamId)
      editor.pasteText(pastedText, name === 'streamId' ? name : 'form');
    else confirmKey(name, text);
  }

  return (
    <>
      <FormTextField {...textProps} control={form.control} name={name} isSecret onChangeText={handleChange} />
      {candidates.length > 0 && (
        <>
          <Notice tone="warning" text={`Which ${keyLabel} is for sending to ${getHost(values.url)}?`} />
          {candidates.map(({ label, value }) => (
            <Button
              key={value}
              label={`${label} ${previewKey(value)}`}
              onPress={() => confirmKey(name, value)}
            />
          ))}
          <Button label={`No ${keyLabel}`} onPress={() => confirmKey(name, '')} />
        </>
      )}
    </>
  );
}
