import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReadonlyStore } from '../../lib/state/store';
import { useStore } from '../../lib/state/use-store';
import { AppText } from '../../ui/AppText';
import { colors, radii, spacing } from '../../ui/theme';
import { LevelBar } from './LevelBar';
import type { Microphone } from './microphone';

interface MicrophoneMeterProps {
  microphone: Microphone;
  isOutputMuted: ReadonlyStore<boolean>;
}

/** A plate over the picture, with the active input's name and level. */
export function MicrophoneMeter({ microphone, isOutputMuted }: MicrophoneMeterProps): ReactElement {
  const name = useStore(microphone.activeInput, (input) => input?.name ?? 'No microphone');
  const isMuted = useStore(isOutputMuted);
  const Icon = isMuted ? MicOff : Mic;
  return (
    <View testID="microphone-meter" style={styles.plate}>
      <Icon color={isMuted ? colors.warning : colors.text} size={16} />
      <View style={styles.reading}>
        <AppText variant="chipCaption" numberOfLines={1}>
          {name}
        </AppText>
        <LevelBar microphone={microphone} height={5} isMuted={isMuted} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    maxWidth: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  reading: { minWidth: 96, flexShrink: 1, gap: 2, paddingBottom: 2 },
});
