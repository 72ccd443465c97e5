import { compact } from 'es-toolkit';
import type { RelayHealth } from '../protocol/messages';

const LOW_BATTERY_PCT = 15;
const THERMAL_LABELS = { white: 'Cool', yellow: 'Warm', red: 'Hot' };

/** The protocol does not say whether the relay is charging. */
export function isRelayBatteryLow({ batteryPercentage }: RelayHealth): boolean {
  return batteryPercentage !== undefined && batteryPercentage <= LOW_BATTERY_PCT;
}

export function isRelayHot({ thermalState }: RelayHealth): boolean {
  return thermalState === 'red';
}

/** Undefined if the relay reports neither value. */
export function describeRelayHealth({ batteryPercentage, thermalState }: RelayHealth): string | undefined {
  const parts = compact([
    batteryPercentage !== undefined && `Battery ${batteryPercentage}%`,
    thermalState && THERMAL_LABELS[thermalState],
  ]);
  return parts.join(', ') || undefined;
}
