import { range } from 'es-toolkit';
import type { PlatformName } from '../native/platform';

/** The only length that iOS offers. */
const PULSE_MS = 400;
const GAP_MS = 250;

/** Android's pattern alternates pauses and pulses. On iOS it lists the delays between pulse starts. */
export function createVibrationPattern(pulseCount: number, platform: PlatformName): number[] {
  return range(pulseCount).flatMap((index) => {
    if (platform === 'ios') return [index === 0 ? 0 : PULSE_MS + GAP_MS];
    return [index === 0 ? 0 : GAP_MS, PULSE_MS];
  });
}
