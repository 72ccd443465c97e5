import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

interface DeleteButtonProps {
  /** The name of what is deleted. */
  name: string;
  message: string;
  onDelete: () => void;
  disabled?: boolean;
}

export function DeleteButton({ name, message, onDelete, disabled }: DeleteButtonProps): ReactElement {
  const [isConfirming, setConfirming] = useState(false);
  return (
    <>
      <Button
        label={`Delete ${name}`}
        icon={Trash}
        layout="icon"
        disabled={disabled}
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Delete ${name}?`}
          message={message}
          confirmLabel="Delete"
          onConfirm={onDelete}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
