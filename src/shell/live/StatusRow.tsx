import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MicrophoneMeter } from '../../features/audio/MicrophoneMeter';
import { ObsChip } from '../../features/obs/ObsChip';
import { spacing } from '../../ui/theme';
import { useRuntime } from '../runtime/use-runtime';

/** The readings under the top bar. */
export function StatusRow(): ReactElement {
  const { microphone, privacy } = useRuntime();
  return (
    <View style={styles.row}>
      <MicrophoneMeter microphone={microphone} isOutputMuted={privacy.isOutputMuted} />
      <ObsChip />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, pointerEvents: 'box-none' },
});
