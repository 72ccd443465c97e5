import type { ReactElement } from 'react';
import { type Choice, ChoiceField } from '../../../ui/ChoiceField';
import { Section } from '../../../ui/Section';
import { KEY_LENGTHS_BYTES, MAX_PASSPHRASE_BYTES, MIN_PASSPHRASE_BYTES } from '../address/limits';
import { findStreamIdWarning } from '../address/value-warnings';
import type { DestinationForm } from './destination-form';
import { KeyField } from './KeyField';
import { StaleKeysQuestion } from './StaleKeysQuestion';
import type { DestinationEditor } from './use-destination-editor';
import { ValueWarningNotice } from './ValueWarningNotice';

const KEY_LENGTH_CHOICES: Choice<DestinationForm['keyLengthBytes']>[] = [
  { value: 0, label: 'Auto' },
  ...KEY_LENGTHS_BYTES.map((bytes) => ({ value: bytes, label: String(bytes * 8) })),
];

interface KeysSectionProps {
  editor: DestinationEditor;
  autoFocus?: boolean;
}

export function KeysSection({ editor, autoFocus }: KeysSectionProps): ReactElement {
  const { form, values } = editor;
  return (
    <Section title="Keys" note="Keys are kept in the phone’s secure storage.">
      <StaleKeysQuestion editor={editor} />
      <KeyField
        editor={editor}
        name="streamId"
        label="Stream ID"
        placeholder="Optional"
        autoFocus={autoFocus}
      />
      <ValueWarningNotice warning={findStreamIdWarning(values.streamId.trim())} />
      <KeyField
        editor={editor}
        name="passphrase"
        label="Passphrase"
        placeholder="Optional"
        hint={`${MIN_PASSPHRASE_BYTES} to ${MAX_PASSPHRASE_BYTES} characters, the same as on the server`}
      />
      {values.passphrase !== '' && (
        <ChoiceField
          label="AES key length in bits"
          choices={KEY_LENGTH_CHOICES}
          value={values.keyLengthBytes}
          onChange={(bytes) => form.setValue('keyLengthBytes', bytes, { shouldDirty: true })}
        />
      )}
    </Section>
  );
}
