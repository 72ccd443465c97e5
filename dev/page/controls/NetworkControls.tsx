import type { ReactElement } from 'react';
import { useStore } from '../../../src/lib/state/use-store';
import { environmentStore, updateEnvironment } from '../../environment/environment-store';
import type { RelayName } from '../../environment/moblink-peers';
import type { LinkName } from '../../environment/networks';
import { ChoiceRow, ControlGroup, ControlRow, FlagButton, SliderRow } from './inputs';

/** The slider's last position means no limit. */
const UNLIMITED_KBPS = 10_000;

export function NetworkControls(): ReactElement {
  return (
    <ControlGroup title="Network">
      <LinkControls name="wifi" label="Wi-Fi" />
      <LinkControls name="cellular" label="Cellular" />
      <LinkControls name="firstModem" label="Modem 1" />
      <LinkControls name="secondModem" label="Modem 2" />
      <ControlRow label="All">
        <FlagButton label="Airplane mode" flag="isAirplaneMode" />
      </ControlRow>
    </ControlGroup>
  );
}

export function LinkControls({ name, label }: { name: LinkName | RelayName; label: string }): ReactElement {
  const environment = useStore(environmentStore);
  const rateKbps = environment[`${name}RateKbps`];
  return (
    <>
      <ChoiceRow
        label={label}
        optionLabels={{ up: 'Up', cut: 'Cut silently', off: 'Off' }}
        value={environment[name]}
        onChange={(state) => updateEnvironment({ [name]: state })}
      />
      <SliderRow
        label={`${label} limit`}
        min={200}
        max={UNLIMITED_KBPS}
        step={200}
        defaultValue={rateKbps ?? UNLIMITED_KBPS}
        valueText={rateKbps === null ? 'None' : `${rateKbps} kbps`}
        onChange={(value) =>
          updateEnvironment({ [`${name}RateKbps`]: value === UNLIMITED_KBPS ? null : value })
        }
      />
    </>
  );
}
