import type { HeatReading, ThermalLevel } from 'stream-engine';
import { createStore } from 'zustand/vanilla';
import type { AppContext } from '../runtime/app-context';
import type { Settings } from '../settings/settings';
import { createDerivedStore, type ReadonlyStore } from '../state/store';

export type HeatSeverity = 'unknown' | 'normal' | 'warning' | 'critical';

export interface HeatStatus {
  severity: HeatSeverity;
  /** Includes a word for each abnormal severity, so the state does not depend on colour. */
  label: string;
  temperatureC?: number;
}

const THERMAL_STATUSES: Record<ThermalLevel, HeatStatus> = {
  nominal: { severity: 'normal', label: '— Cool' },
  fair: { severity: 'normal', label: '— Fair' },
  serious: { severity: 'warning', label: '— Warm' },
  critical: { severity: 'critical', label: '— Hot' },
};

export function getHeatStatus(
  { batteryTemperatureC: temperatureC, thermalLevel }: HeatReading,
  { tempWarnC, tempCritC }: Pick<Settings, 'tempWarnC' | 'tempCritC'>,
): HeatStatus {
  if (temperatureC === undefined) {
    return thermalLevel ? THERMAL_STATUSES[thermalLevel] : { severity: 'unknown', label: '—' };
  }
  // Rounding down keeps 39.6 from reading as a green 40.
  const degrees = `${Math.floor(temperatureC)} °C`;
  if (temperatureC >= tempCritC) return { severity: 'critical', label: `${degrees} Hot`, temperatureC };
  if (temperatureC >= tempWarnC) return { severity: 'warning', label: `${degrees} Warm`, temperatureC };
  return { severity: 'normal', label: degrees, temperatureC };
}

export function createHeatMonitor({ deviceEvents, settings }: AppContext): ReadonlyStore<HeatStatus> {
  const reading = createStore<HeatReading>(() => ({}));
  deviceEvents.on('onHeat', (value) => reading.setState(value, true));
  return createDerivedStore([reading, settings], () =>
    getHeatStatus(reading.getState(), settings.getState()),
  );
}
