import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useRequiredContext } from '../../../lib/state/use-required-context';
import { useStore } from '../../../lib/state/use-store';
import { SAVE_FAILED_MESSAGE } from '../../../lib/storage/stored-document';
import { useIsStreaming } from '../../../stream/components/use-is-streaming';
import { Button } from '../../../ui/Button';
import { FormScreen } from '../../../ui/FormScreen';
import { DestinationsContext } from '../context';
import { DeleteDestinationDialog } from '../DeleteDestinationDialog';
import type { Destination } from '../destination-rows';
import type { DestinationInput } from '../destinations';
import { NextStreamNotice } from '../NextStreamNotice';
import { returnToList } from '../navigation';
import { ConnectionSection } from './ConnectionSection';
import type { DestinationForm } from './destination-form';
import { KeysSection } from './KeysSection';
import { ServerSection } from './ServerSection';
import { useDestinationEditor } from './use-destination-editor';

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
      await destinations.saveDestination(input, destination?.id);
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
      <ServerSection
        editor={editor}
        canScan={!destination && !isStreaming}
        onImported={() => setDone(true)}
      />
      <KeysSection editor={editor} autoFocus={autoFocusKeys} />
      <ConnectionSection editor={editor} isStreaming={isStreaming} />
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
