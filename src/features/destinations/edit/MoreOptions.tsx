import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { LinkRow } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { BondingNote } from './BondingNote';
import { ConnectionSection } from './ConnectionSection';
import { NameField } from './NameField';
import type { DestinationEditor } from './use-destination-editor';

interface MoreOptionsProps {
  editor: DestinationEditor;
  isStreaming: boolean;
  isInitiallyOpen: boolean;
}

/** What a first stream with a stream key does not need. It opens by itself to show an error. */
export function MoreOptions({ editor, isStreaming, isInitiallyOpen }: MoreOptionsProps): ReactElement {
  const [isOpen, setOpen] = useState(isInitiallyOpen);
  const { errors } = editor.form.formState;
  if (!isOpen && (errors.latencyMs || (errors.name && !errors.url))) setOpen(true);

  return (
    <>
      <View>
        <BondingNote />
        {!isOpen && <LinkRow label="Name and connection test" onPress={() => setOpen(true)} />}
      </View>
      {isOpen && (
        <>
          <Section>
            <NameField editor={editor} />
          </Section>
          <ConnectionSection editor={editor} isStreaming={isStreaming} />
        </>
      )}
    </>
  );
}
