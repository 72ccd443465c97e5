import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MicrophoneMeter } from '../../features/audio/MicrophoneMeter';
import { ObsChip } from '../../features/obs/ObsChip';
import { spacing } from '../../ui/theme';
import { useRuntime } from '../runtime/use-runtime';

export function LiveMicrophoneMeter(): ReactElement {
  const { microphone, privacy } = useRuntime();
  return <MicrophoneMeter microphone={microphone} isOutputMuted={privacy.isOutputMuted} />;
}

/** The readings under the top bar. */
export const StatusRow = memo(function StatusRow(): ReactElement {
  return (
    <View style={styles.row}>
      <LiveMicrophoneMeter />
      <ObsChip />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, pointerEvents: 'box-none' },
});
