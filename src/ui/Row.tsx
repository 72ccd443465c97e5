import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { useFontScale, useIsLargeText } from './font-scale';
import { colors, sizes, spacing } from './theme';

/** At font scale 1. With less room than this, the control moves under the label. */
const MIN_LABEL_WIDTH = 88;

interface RowProps extends PropsWithChildren {
  icon?: LucideIcon;
  label: string;
  hint?: string;
}

/** A label and hint, with a value or control at the end. */
export function Row({ icon: Icon, label, hint, children }: RowProps): ReactElement {
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();
  const hintText = hint !== undefined && (
    <AppText variant="caption" tone="textMuted" style={isLargeText && styles.stackedHint}>
      {hint}
    </AppText>
  );
  return (
    <View style={[styles.row, isLargeText && styles.wrappingRow]}>
      {Icon && !isLargeText && <Icon color={colors.textMuted} size={sizes.icon} />}
      <View style={[styles.texts, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
        <AppText>{label}</AppText>
        {!isLargeText && hintText}
      </View>
      {children}
      {isLargeText && hintText}
    </View>
  );
}

export function LinkRow({ onPress, ...props }: RowProps & { onPress: () => void }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={props.label}
      accessibilityHint={props.hint}
      onPress={onPress}
      style={(state) => [styles.row, getPressedStyle(state)]}
    >
      <View style={styles.linkLabel}>
        <Row {...props} />
      </View>
      <ChevronRight color={colors.textMuted} size={sizes.icon} />
    </Pressable>
  );
}

/** The press feedback of anything that is not a button. */
export function getPressedStyle({ pressed }: { pressed: boolean }): { opacity: number } {
  return { opacity: pressed ? 0.6 : 1 };
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrappingRow: { flexWrap: 'wrap', alignContent: 'center', rowGap: spacing.xs },
  stackedHint: { width: '100%' },
  linkLabel: { flex: 1 },
  texts: { flexGrow: 1, flexShrink: 1 },
});
