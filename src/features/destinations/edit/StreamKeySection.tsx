import type { ReactElement } from 'react';
import { Notice } from '../../../ui/Notice';
import { Section } from '../../../ui/Section';
import { getPlatform } from '../address/platforms';
import { hasSrtOptions } from './destination-form';
import { KeyField } from './KeyField';
import { PasteButton } from './PasteButton';
import { PasteNotices } from './PasteNotices';
import { StaleKeysQuestion } from './StaleKeysQuestion';
import { UrlField } from './UrlField';
import type { DestinationEditor } from './use-destination-editor';

interface StreamKeySectionProps {
  editor: DestinationEditor;
  autoFocus?: boolean;
  onImported: () => void;
}

/** All that a platform or an RTMP server needs. */
export function StreamKeySection({ editor, autoFocus, onImported }: StreamKeySectionProps): ReactElement {
  const { form, values } = editor;
  const platform = getPlatform(values.kind);
  const streamKey = values.streamId.trim();
  const isKeyUnusual = platform && streamKey !== '' && !platform.keyPattern.test(streamKey);
  return (
    <Section>
      {values.kind === 'kick' && (
        <UrlField editor={editor} label="Stream URL" placeholder="rtmps://… or srt://…" />
      )}
      {values.kind === 'rtmp' && (
        <UrlField
          editor={editor}
          label="RTMP URL"
          placeholder="rtmp://example.com/live"
          hint="A key at its end moves to the field below. End it with / to keep it whole."
        />
      )}
      <StaleKeysQuestion editor={editor} />
      <KeyField
        editor={editor}
        name="streamId"
        label="Stream key"
        hint={platform?.keyLocation}
        autoFocus={autoFocus}
      />
      {isKeyUnusual && !form.formState.errors.streamId && (
        <Notice
          tone="warning"
          text={`This does not look like a ${platform.name} key. Check that it is complete.`}
        />
      )}
      {hasSrtOptions(values) && <KeyField editor={editor} name="passphrase" label="Passphrase" />}
      <PasteButton editor={editor} />
      {editor.appliedAddress && <PasteNotices address={editor.appliedAddress} onImported={onImported} />}
    </Section>
  );
}
