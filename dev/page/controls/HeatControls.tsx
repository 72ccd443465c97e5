import type { ReactElement } from 'react';
import type { HeatReading } from 'stream-engine';
import { useStore } from '../../../src/lib/state/use-store';
import { DEFAULT_ENVIRONMENT } from '../../environment/environment';
import { environmentStore, updateEnvironment } from '../../environment/environment-store';
import { ChoiceRow, SliderRow } from './inputs';

type HeatSensor = 'degrees' | 'level' | 'unreadable';

const INITIAL_READINGS: Record<HeatSensor, HeatReading> = {
  degrees: DEFAULT_ENVIRONMENT.heat,
  level: { thermalLevel: 'nominal' },
  unreadable: {},
};

function getSensor({ batteryTemperatureC, thermalLevel }: HeatReading): HeatSensor {
  if (batteryTemperatureC !== undefined) return 'degrees';
  return thermalLevel ? 'level' : 'unreadable';
}

export function HeatControls(): ReactElement {
  const heat = useStore(environmentStore, (environment) => environment.heat);
  return (
    <>
      <ChoiceRow
        label="Heat sensor"
        optionLabels={{ degrees: 'Degrees', level: 'Level', unreadable: 'Unreadable' }}
        value={getSensor(heat)}
        onChange={(sensor) => updateEnvironment({ heat: INITIAL_READINGS[sensor] })}
      />
      {heat.batteryTemperatureC !== undefined && (
        <SliderRow
          label="Battery heat"
          min={15}
          max={60}
          defaultValue={heat.batteryTemperatureC}
          valueText={`${heat.batteryTemperatureC} °C`}
          onChange={(batteryTemperatureC) => updateEnvironment({ heat: { batteryTemperatureC } })}
        />
      )}
      {heat.thermalLevel && (
        <ChoiceRow
          label="Thermal level"
          optionLabels={{ nominal: 'Nominal', fair: 'Fair', serious: 'Serious', critical: 'Critical' }}
          value={heat.thermalLevel}
          onChange={(thermalLevel) => updateEnvironment({ heat: { thermalLevel } })}
        />
      )}
    </>
  );
}
