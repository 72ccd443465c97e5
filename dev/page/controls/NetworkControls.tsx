import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { LinkName } from '../../world/networks';
import { updateWorld, worldStore } from '../../world/world-store';
import { ChoiceRow, ControlGroup, ControlRow, FlagButton, SliderRow } from './inputs';

/** The slider's last position means no limit. */
const UNLIMITED_KBPS = 10_000;

export function NetworkControls(): ReactElement {
  return (
    <ControlGroup title="Network">
      <LinkControls name="wifi" label="Wi-Fi" />
      <LinkControls name="cellular" label="Cellular" />
      <ControlRow label="Both">
        <FlagButton label="Airplane mode" flag="isAirplaneMode" />
      </ControlRow>
    </ControlGroup>
  );
}

function LinkControls({ name, label }: { name: LinkName; label: string }): ReactElement {
  const world = useStore(worldStore);
  const rateKbps = world[`${name}RateKbps`];
  return (
    <>
      <ChoiceRow
        label={label}
        optionLabels={{ up: 'Up', cut: 'Cut silently', off: 'Off' }}
        value={world[name]}
        onChange={(state) => updateWorld({ [name]: state })}
      />
      <SliderRow
        label={`${label} limit`}
        min={200}
        max={UNLIMITED_KBPS}
        step={200}
        defaultValue={rateKbps ?? UNLIMITED_KBPS}
        valueText={rateKbps === null ? 'None' : `${rateKbps} kbps`}
        onChange={(value) => updateWorld({ [`${name}RateKbps`]: value === UNLIMITED_KBPS ? null : value })}
      />
    </>
  );
}
