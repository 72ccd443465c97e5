import type { HeatReading, ThermalLevel } from 'stream-engine';
import type { Settings } from '../../stream/settings';
import type { Tone } from '../../ui/theme';

export type HeatSeverity = 'unknown' | 'normal' | 'warning' | 'critical';

export const HEAT_TONES: Record<HeatSeverity, Tone> = {
  unknown: 'textMuted',
  normal: 'good',
  warning: 'warning',
  critical: 'danger',
};

interface HeatLevel {
  severity: HeatSeverity;
  /** Present for every abnormal severity, so the state does not depend on color. */
  levelText?: string;
}

export interface HeatStatus extends HeatLevel {
  temperatureC?: number;
  degreesText: string;
  /** `degreesText` and `levelText` on one line. */
  label: string;
}

type Thresholds = Pick<Settings, 'tempWarnC' | 'tempCritC'>;

const LEVELS: Record<ThermalLevel, HeatLevel> = {
  nominal: { severity: 'normal', levelText: 'Cool' },
  fair: { severity: 'normal', levelText: 'Fair' },
  serious: { severity: 'warning', levelText: 'Warm' },
  critical: { severity: 'critical', levelText: 'Hot' },
};

function getHeatLevel({ batteryTemperatureC, thermalLevel }: HeatReading, thresholds: Thresholds): HeatLevel {
  if (batteryTemperatureC === undefined) return thermalLevel ? LEVELS[thermalLevel] : { severity: 'unknown' };
  if (batteryTemperatureC >= thresholds.tempCritC) return LEVELS.critical;
  return batteryTemperatureC >= thresholds.tempWarnC ? LEVELS.serious : { severity: 'normal' };
}

export function getHeatStatus(reading: HeatReading, thresholds: Thresholds): HeatStatus {
  const { severity, levelText } = getHeatLevel(reading, thresholds);
  const temperatureC = reading.batteryTemperatureC;
  // Rounding down keeps 39.6 from reading as a green 40.
  const degreesText = temperatureC === undefined ? '—' : `${Math.floor(temperatureC)} °C`;
  return {
    severity,
    temperatureC,
    degreesText,
    levelText,
    label: levelText ? `${degreesText} ${levelText}` : degreesText,
  };
}
