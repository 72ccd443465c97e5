import type { ReactElement } from 'react';
import { useRequiredContext } from '../../../lib/state/use-required-context';
import { useStore } from '../../../lib/state/use-store';
import { DraftTextField } from '../../../ui/DraftTextField';
import { MoblinkContext } from './context';

export function DeviceNameField(): ReactElement {
  const { settings } = useRequiredContext(MoblinkContext).moblink;
  const value = useStore(settings, ({ deviceName }) => deviceName);
  return (
    <DraftTextField
      label="This phone’s name"
      hint="Other phones on the network see it."
      value={value}
      findError={(deviceName) => settings.findError({ deviceName })}
      onCommit={(deviceName) => settings.update({ deviceName })}
    />
  );
}
