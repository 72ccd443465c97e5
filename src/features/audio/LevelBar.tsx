import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { StreamContext } from '../../stream/components/context';
import { colors } from '../../ui/theme';
import { getLevelDbfs, getLevelPct, getLevelTone } from './level';
import type { Microphone } from './microphone';

export function useLevelDbfs(microphone: Microphone): number {
  useEffect(() => microphone.addMeter('phone'), [microphone]);
  const gainDb = useStore(useRequiredContext(StreamContext).settings, (state) => state.audioGainDb);
  return getLevelDbfs(useStore(microphone.peakDbfs, Math.round), gainDb);
}

interface LevelBarProps {
  microphone: Microphone;
  height: number;
  isMuted?: boolean;
}

/** Subscribes by itself, because a voice changes the level ten times a second. */
export function LevelBar({ microphone, height, isMuted }: LevelBarProps): ReactElement {
  const levelDbfs = useLevelDbfs(microphone);
  const levelPct = getLevelPct(levelDbfs);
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
      <View style={{ width: `${levelPct}%`, backgroundColor: colors[getLevelTone(levelDbfs, isMuted)] }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: 4, overflow: 'hidden', backgroundColor: colors.button },
});
