import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { AppText } from '../../ui/AppText';
import { getPressedStyle } from '../../ui/Row';
import { colors, radii, sizes, spacing } from '../../ui/theme';
import { ObsContext } from './context';
import { describeStatus } from './describe-status';
import { ObsSheet } from './ObsSheet';

/** Renders nothing unless the destination has an OBS. */
export function ObsChip(): ReactNode {
  const status = useStore(useRequiredContext(ObsContext).obs.status);
  const [isSheetOpen, setSheetOpen] = useState(false);
  if (status.connection === 'none') return null;
  const { text, tone } = describeStatus(status);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`OBS: ${text}`}
        onPress={() => setSheetOpen(true)}
        style={(state) => [styles.chip, getPressedStyle(state)]}
      >
        <AppText variant="chipCaption" tone="textMuted">
          OBS
        </AppText>
        <AppText variant="chip" tone={tone} numberOfLines={1}>
          {text}
        </AppText>
      </Pressable>
      {isSheetOpen && <ObsSheet onClose={() => setSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: 200,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.scrim,
  },
});
