import { uniq } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { type Choice, ChoiceField } from '../../../ui/ChoiceField';
import { FormTextField } from '../../../ui/FormTextField';
import { Notice } from '../../../ui/Notice';
import { Section } from '../../../ui/Section';
import { KEY_LENGTHS_BYTES, MAX_PASSPHRASE_BYTES, MIN_PASSPHRASE_BYTES } from '../address/limits';
import { findStreamIdWarning } from '../address/value-warnings';
import { type DestinationForm, listStaleKeys } from './destination-form';
import type { DestinationEditor } from './use-destination-editor';
import { ValueWarningNotice } from './ValueWarningNotice';

const KEY_LABELS = { streamId: 'stream ID', passphrase: 'passphrase' };

const KEY_LENGTH_CHOICES: Choice<DestinationForm['keyLengthBytes']>[] = [
  { value: 0, label: 'Auto' },
  ...KEY_LENGTHS_BYTES.map((bytes) => ({ value: bytes, label: String(bytes * 8) })),
];

interface KeysSectionProps {
  editor: DestinationEditor;
  autoFocus?: boolean;
}

export function KeysSection({ editor, autoFocus }: KeysSectionProps): ReactElement {
  const { form, values, confirmKey } = editor;
  return (
    <Section title="Keys" note="Keys are kept in the phone’s secure storage.">
      <StaleKeysQuestion editor={editor} />
      <FormTextField
        control={form.control}
        name="streamId"
        label="Stream ID"
        placeholder="Optional"
        isSecret
        autoFocus={autoFocus}
        onChange={() => confirmKey('streamId')}
      />
      <ValueWarningNotice warning={findStreamIdWarning(values.streamId.trim())} />
      <FormTextField
        control={form.control}
        name="passphrase"
        label="Passphrase"
        placeholder="Optional"
        hint={`${MIN_PASSPHRASE_BYTES} to ${MAX_PASSPHRASE_BYTES} characters, the same as on the server`}
        isSecret
        onChange={() => confirmKey('passphrase')}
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

/** A corrected typo or another region keeps the keys, and another service must not get them, so it asks. */
function StaleKeysQuestion({ editor }: { editor: DestinationEditor }): ReactNode {
  const { form, values, confirmKey } = editor;
  const staleKeys = listStaleKeys(values);
  if (staleKeys.length === 0) return null;

  function keepKeys(): void {
    for (const key of staleKeys) confirmKey(key);
    void form.trigger(staleKeys);
  }

  function removeKeys(): void {
    for (const key of staleKeys) form.setValue(key, '', { shouldDirty: true });
    void form.trigger(staleKeys);
  }

  const keysText = staleKeys.map((key) => KEY_LABELS[key]).join(' and ');
  const hostsText = uniq(staleKeys.map((key) => values.keyHosts[key])).join(' and ');
  return (
    <>
      <Notice tone="warning" text={`The server has changed. Keep the ${keysText} from ${hostsText}?`} />
      <ButtonRow>
        <Button label="Keep" accessibilityLabel={`Keep the ${keysText}`} onPress={keepKeys} />
        <Button label="Remove" accessibilityLabel={`Remove the ${keysText}`} onPress={removeKeys} />
      </ButtonRow>
    </>
  );
}
