import type { ReactElement } from 'react';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useIsStreaming } from '../../stream/components/use-is-streaming';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { showSaveError } from '../../ui/toast';
import { DestinationsContext } from './context';
import type { Destination } from './destination-rows';

interface DeleteDestinationDialogProps {
  destination: Destination;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteDestinationDialog({
  destination,
  onDeleted,
  onClose,
}: DeleteDestinationDialogProps): ReactElement {
  const { destinations } = useRequiredContext(DestinationsContext);
  const isStreaming = useIsStreaming();
  return (
    <ConfirmDialog
      title={`Delete ${destination.name}?`}
      message={`Its address and keys are removed from this phone.${isStreaming ? ' Your stream goes on.' : ''}`}
      confirmLabel="Delete"
      onConfirm={() => destinations.deleteDestination(destination.id).then(onDeleted, showSaveError)}
      onClose={onClose}
    />
  );
}
