import { router } from 'expo-router';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { Section } from '../../../ui/Section';
import { NameField } from './NameField';
import { PasteButton } from './PasteButton';
import { PasteNotices } from './PasteNotices';
import { UrlField } from './UrlField';
import type { DestinationEditor } from './use-destination-editor';

interface ServerSectionProps {
  editor: DestinationEditor;
  canScan: boolean;
  /** Called after the destinations of a pasted link were imported together. */
  onImported: () => void;
}

export function ServerSection({ editor, canScan, onImported }: ServerSectionProps): ReactElement {
  return (
    <Section title="Server">
      <ButtonRow>
        <PasteButton editor={editor} />
        {canScan && (
          <Button
            label="Scan"
            accessibilityLabel="Scan QR code"
            icon={ScanQrCode}
            onPress={() => router.replace('/destinations/import')}
          />
        )}
      </ButtonRow>
      <UrlField
        editor={editor}
        label="SRT URL"
        placeholder="srtla://relay.example.com:5000"
        hint="A full address, a stream key, or a Moblin or Larix link fills in the other fields"
      />
      {editor.appliedAddress && <PasteNotices address={editor.appliedAddress} onImported={onImported} />}
      <NameField editor={editor} />
    </Section>
  );
}
