import { attemptAsync } from 'es-toolkit';
import { getStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { FormTextField } from '../../../ui/FormTextField';
import { Section } from '../../../ui/Section';
import { TextField } from '../../../ui/TextField';
import { showToast } from '../../../ui/toast';
import { findHostWarning } from '../address/value-warnings';
import { AddressCorrection } from './AddressCorrection';
import { getHost } from './destination-form';
import { isPaste } from './is-paste';
import { PasteNotices } from './PasteNotices';
import type { DestinationEditor } from './use-destination-editor';
import { ValueWarningNotice } from './ValueWarningNotice';

interface ServerSectionProps {
  editor: DestinationEditor;
  canScan: boolean;
  /** Called after the destinations of a pasted link were imported together. */
  onImported: () => void;
}

export function ServerSection({ editor, canScan, onImported }: ServerSectionProps): ReactElement {
  const { control } = editor.form;
  const { field, fieldState } = useController({ control, name: 'url' });

  async function pasteClipboard(): Promise<void> {
    const [, text] = await attemptAsync(() => getStringAsync());
    if (text) editor.pasteUrl(text);
    else showToast('Nothing to paste. Copy the address first, and allow pasting.');
  }

  function handleBlur(): void {
    editor.commitUrl();
    if (field.value !== '') field.onBlur();
  }

  return (
    <Section title="Server">
      <ButtonRow>
        <Button label="Paste" icon={ClipboardPaste} onPress={pasteClipboard} />
        {canScan && (
          <Button
            label="Scan"
            accessibilityLabel="Scan QR code"
            icon={ScanQrCode}
            onPress={() => router.replace('/destinations/import')}
          />
        )}
      </ButtonRow>
      <TextField
        ref={field.ref}
        label="SRT URL"
        placeholder="srtla://relay.example.com:5000"
        hint="A full address, or a Moblin or Larix link, fills in the other fields"
        inputMode="url"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={(text) =>
          isPaste(editor.form.getValues('url'), text) ? editor.pasteUrl(text) : field.onChange(text)
        }
        onBlur={handleBlur}
      />
      {fieldState.invalid && (
        <AddressCorrection key={field.value} text={field.value} onCorrect={editor.pasteUrl} />
      )}
      <ValueWarningNotice warning={findHostWarning(getHost(field.value))} />
      {editor.appliedAddress && <PasteNotices address={editor.appliedAddress} onImported={onImported} />}
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="My relay"
        autoCapitalize="sentences"
      />
    </Section>
  );
}
