import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { StreamContext } from '../../stream/components/context';
import { colors } from '../../ui/theme';
import type { Microphone } from './microphone';

const METER_FLOOR_DBFS = -60;
/** The core's limiter lowers peaks above this. */
const LIMITER_CEILING_DBFS = -1;

/** The peak after the gain and before the limiter, within the meter's range. */
export function useLevelDbfs(microphone: Microphone): number {
  const gainDb = useStore(useRequiredContext(StreamContext).settings, (state) => state.audioGainDb);
  const peakDbfs = useStore(microphone.peakDbfs, Math.round);
  return clamp(peakDbfs + gainDb, METER_FLOOR_DBFS, 0);
}

export function describeLevel(levelDbfs: number): string {
  if (levelDbfs > LIMITER_CEILING_DBFS) return 'Too loud';
  return levelDbfs === METER_FLOOR_DBFS ? 'Silent' : `${levelDbfs} dB`;
}

interface LevelBarProps {
  levelDbfs: number;
  height: number;
  isMuted?: boolean;
}

export function LevelBar({ levelDbfs, height, isMuted }: LevelBarProps): ReactElement {
  const levelPct = Math.round(100 * (1 - levelDbfs / METER_FLOOR_DBFS));
  const levelColor = levelDbfs > LIMITER_CEILING_DBFS ? colors.danger : colors.good;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Microphone level"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={levelPct}
      style={[styles.track, { height }]}
    >
      <View style={{ width: `${levelPct}%`, backgroundColor: isMuted ? colors.textMuted : levelColor }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: 4, overflow: 'hidden', backgroundColor: colors.button },
});
