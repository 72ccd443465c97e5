import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'danger' | 'primary';
  onConfirm: () => void;
  /** Called after either answer. */
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  variant = 'danger',
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  function handleConfirm(): void {
    onConfirm();
    onClose();
  }

  const footer = (
    <ButtonRow>
      <Button label={cancelLabel} onPress={onClose} />
      <Button label={confirmLabel} variant={variant} onPress={handleConfirm} />
    </ButtonRow>
  );

  return (
    <Dialog title={title} footer={footer} onClose={onClose}>
      <AppText tone="textMuted">{message}</AppText>
    </Dialog>
  );
}
