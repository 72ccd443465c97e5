import type { ReactElement } from 'react';
import { useStore } from '../../lib/state/use-store';
import { DraftTextField } from '../../ui/DraftTextField';
import { showSaveError } from '../../ui/toast';
import { PIN_FORMAT_MESSAGE, parsePin } from './pin';
import type { Remote } from './remote';

export function PinField({ pin }: Pick<Remote, 'pin'>): ReactElement {
  const savedPin = useStore(pin);
  return (
    <DraftTextField
      label="PIN"
      hint="4 to 8 digits. Changing it signs everyone out."
      isSecret
      inputMode="numeric"
      value={savedPin ?? ''}
      findError={(text) => (parsePin(text) ? undefined : PIN_FORMAT_MESSAGE)}
      onCommit={(text) => pin.savePin(text).catch(showSaveError)}
    />
  );
}
