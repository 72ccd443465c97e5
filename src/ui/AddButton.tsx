import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from './Button';
import { Notice } from './Notice';

interface AddButtonProps {
  label: string;
  itemCount: number;
  maxItemCount: number;
  onPress: () => void;
}

/** Adds to a list. At the list's limit it is disabled, and says why. */
export function AddButton({ label, itemCount, maxItemCount, onPress }: AddButtonProps): ReactElement {
  const isFull = itemCount >= maxItemCount;
  return (
    <>
      {isFull && (
        <Notice tone="textMuted" text={`The limit is ${maxItemCount}. Delete one to add another.`} />
      )}
      <Button label={label} icon={Plus} disabled={isFull} onPress={onPress} />
    </>
  );
}
