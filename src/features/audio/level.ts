import { clamp } from 'es-toolkit';

export const METER_FLOOR_DBFS = -60;
/** The core's limiter lowers peaks above this. */
const LIMITER_CEILING_DBFS = -1;

/** The peak after the gain and before the limiter, in whole decibels within the meter's range. */
export function getLevelDbfs(peakDbfs: number, gainDb: number): number {
  return clamp(Math.round(peakDbfs) + gainDb, METER_FLOOR_DBFS, 0);
}

export function getLevelPct(levelDbfs: number): number {
  return Math.round(100 * (1 - levelDbfs / METER_FLOOR_DBFS));
}

export function getLevelTone(levelDbfs: number, isMuted = false): 'textMuted' | 'danger' | 'good' {
  if (isMuted) return 'textMuted';
  return levelDbfs > LIMITER_CEILING_DBFS ? 'danger' : 'good';
}

export function describeLevel(levelDbfs: number): string {
  if (levelDbfs > LIMITER_CEILING_DBFS) return 'Too loud';
  return levelDbfs === METER_FLOOR_DBFS ? 'Silent' : `${levelDbfs} dB`;
}
