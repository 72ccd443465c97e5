import type { ReactElement } from 'react';
import { useStore } from '../../../src/lib/state/use-store';
import { PERMISSIONS } from '../../../src/stream/permissions';
import { environmentStore, updateEnvironment } from '../../environment/environment-store';
import { PERMISSION_LABELS, setPermission } from '../../services/permissions';
import { HeatControls } from './HeatControls';
import { Button, ChoiceRow, ControlGroup, ControlRow, FlagButton, SliderRow } from './inputs';

export function PhoneControls(): ReactElement {
  const { battery, permissions } = useStore(environmentStore);
  const { levelPct = 100, isCharging } = battery;
  return (
    <>
      <ControlGroup title="Phone">
        <ControlRow label="Interruptions">
          <FlagButton label="Phone call" flag="isCallActive" />
          <FlagButton label="Screen locked" flag="isScreenLocked" />
        </ControlRow>
        <ControlRow label="Background">
          <FlagButton label="Refused" flag="isBackgroundRefused" />
        </ControlRow>
        <HeatControls />
        <SliderRow
          label="Battery level"
          min={1}
          max={100}
          defaultValue={levelPct}
          valueText={`${levelPct} %`}
          onChange={(value) => updateEnvironment({ battery: { isCharging, levelPct: value } })}
        />
        <ControlRow label="State">
          <Button
            label="Charging"
            isLatched={isCharging}
            onPress={() => updateEnvironment({ battery: { levelPct, isCharging: !isCharging } })}
          />
          <FlagButton label="Disk nearly full" flag="isDiskNearlyFull" />
        </ControlRow>
      </ControlGroup>
      <ControlGroup title="Permissions">
        {PERMISSIONS.map((permission) => (
          <ChoiceRow
            key={permission}
            label={PERMISSION_LABELS[permission]}
            optionLabels={{ granted: 'Granted', denied: 'Denied', undetermined: 'Not asked' }}
            value={permissions[permission]}
            onChange={(status) => setPermission(permission, status)}
          />
        ))}
      </ControlGroup>
      <ControlGroup title="Hardware (restarts the app)">
        <ControlRow label="Cameras">
          <FlagButton label="Two at once" flag="supportsConcurrentCameras" />
          <FlagButton label="Stabilization" flag="supportsStabilization" />
        </ControlRow>
        <ControlRow label="Encoder">
          <FlagButton label="Offers H.265" flag="supportsHevc" />
        </ControlRow>
      </ControlGroup>
    </>
  );
}
