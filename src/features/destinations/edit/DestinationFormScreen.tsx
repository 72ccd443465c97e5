import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useRequiredContext } from '../../../lib/state/use-required-context';
import { useStore } from '../../../lib/state/use-store';
import { SAVE_FAILED_MESSAGE } from '../../../lib/storage/stored-document';
import { useIsStreaming } from '../../../stream/components/use-is-streaming';
import { Button } from '../../../ui/Button';
import { type Choice, ChoiceField } from '../../../ui/ChoiceField';
import { FormScreen } from '../../../ui/FormScreen';
import { LinkRow } from '../../../ui/Row';
import { type DestinationKind, PLATFORMS } from '../address/platforms';
import { DestinationsContext } from '../context';
import { DeleteDestinationDialog } from '../DeleteDestinationDialog';
import type { Destination } from '../destination-rows';
import type { DestinationInput } from '../destinations';
import { NextStreamNotice } from '../NextStreamNotice';
import { returnToList } from '../navigation';
import { ConnectionSection } from './ConnectionSection';
import type { DestinationForm } from './destination-form';
import { KeysSection } from './KeysSection';
import { MoreOptions } from './MoreOptions';
import { ServerSection } from './ServerSection';
import { StreamKeySection } from './StreamKeySection';
import { useDestinationEditor } from './use-destination-editor';

const KIND_CHOICES: Choice<DestinationKind>[] = [
  { value: 'srt', label: 'SRT or SRTLA' },
  { value: 'twitch', label: PLATFORMS.twitch.name },
  { value: 'kick', label: PLATFORMS.kick.name },
  { value: 'youtube', label: PLATFORMS.youtube.name },
  { value: 'rtmp', label: 'Other RTMP' },
];

interface DestinationFormScreenProps {
  /** Absent for a new destination. */
  destination?: Destination;
  defaultValues: DestinationForm;
  autoFocusKeys?: boolean;
}

export function DestinationFormScreen({
  destination,
  defaultValues,
  autoFocusKeys,
}: DestinationFormScreenProps): ReactElement {
  const { destinations } = useRequiredContext(DestinationsContext);
  const others = useStore(destinations).filter(({ id }) => id !== destination?.id);
  const isStreaming = useIsStreaming();
  const editor = useDestinationEditor(
    defaultValues,
    others.map(({ name }) => name),
  );
  const { errors, isDirty, isSubmitting } = editor.form.formState;
  const [isDone, setDone] = useState(false);
  const [isConfirmingDelete, setConfirmingDelete] = useState(false);

  async function saveDestination(input: DestinationInput): Promise<void> {
    try {
      await destinations.saveDestination({ ...input, obs: editor.appliedAddress?.obs }, destination?.id);
      setDone(true);
    } catch {
      editor.form.setError('root', { message: SAVE_FAILED_MESSAGE });
    }
  }

  return (
    <FormScreen
      title={destination ? 'Edit destination' : 'New destination'}
      hasChanges={isDirty}
      isSaving={isSubmitting}
      saveError={errors.root?.message}
      isDone={isDone}
      onSave={() => editor.submitForm(saveDestination)}
      closeScreen={returnToList}
    >
      {isStreaming && <NextStreamNotice />}
      <ChoiceField
        label="Stream to"
        choices={KIND_CHOICES}
        value={editor.values.kind}
        onChange={editor.selectKind}
      />
      {editor.values.kind === 'srt' ? (
        <>
          <ServerSection
            editor={editor}
            canScan={!destination && !isStreaming}
            onImported={() => setDone(true)}
          />
          <KeysSection editor={editor} autoFocus={autoFocusKeys} />
          <ConnectionSection editor={editor} isStreaming={isStreaming} />
        </>
      ) : (
        <>
          <StreamKeySection
            key={editor.values.kind}
            editor={editor}
            autoFocus={autoFocusKeys}
            onImported={() => setDone(true)}
          />
          <MoreOptions
            editor={editor}
            isStreaming={isStreaming}
            isInitiallyOpen={destination !== undefined}
          />
        </>
      )}
      {destination && (
        <LinkRow
          label="OBS remote control"
          hint="See and switch OBS at home from the Live screen"
          onPress={() => router.navigate({ pathname: '/destinations/obs', params: { id: destination.id } })}
        />
      )}
      {destination && (
        <Button label="Delete destination" icon={Trash} onPress={() => setConfirmingDelete(true)} />
      )}
      {destination && isConfirmingDelete && (
        <DeleteDestinationDialog
          destination={destination}
          onDeleted={() => setDone(true)}
          onClose={() => setConfirmingDelete(false)}
        />
      )}
    </FormScreen>
  );
}
