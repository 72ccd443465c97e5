import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { useIsLargeText } from './font-scale';
import { colors, radii, sizes, spacing } from './theme';

const VARIANTS = {
  neutral: { background: colors.button, edge: colors.buttonEdge, foreground: colors.text },
  primary: { background: colors.accent, edge: colors.accentEdge, foreground: colors.textOnLight },
  danger: { background: colors.onAir, edge: colors.onAirEdge, foreground: colors.white },
  latched: { background: colors.text, edge: colors.textEdge, foreground: colors.textOnLight },
};

interface ButtonProps {
  label: string;
  /** The accessible name, if the label alone is ambiguous. */
  accessibilityLabel?: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  /** `stacked` puts the label under the icon. `icon` hides the label. */
  layout?: 'row' | 'stacked' | 'icon';
  /** Shows a spinner in place of the icon. The button still takes taps. */
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  icon: Icon,
  variant = 'neutral',
  layout = 'row',
  isBusy,
  disabled,
  style,
}: ButtonProps): ReactElement {
  const { background, edge, foreground } = VARIANTS[variant];
  const isLargeText = useIsLargeText();
  // Beside large text, the icon would make the label wrap.
  const showsIcon = !isBusy && !(isLargeText && layout === 'row');
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.base,
        styles[layout],
        { backgroundColor: background, borderBottomColor: edge },
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={foreground} />}
      {Icon && showsIcon && <Icon color={foreground} size={sizes.icon} strokeWidth={2.25} />}
      {layout !== 'icon' && (
        <AppText
          variant={layout === 'stacked' ? 'iconLabel' : 'strong'}
          numberOfLines={layout === 'stacked' ? 1 : undefined}
          adjustsFontSizeToFit={layout === 'stacked'}
          style={[styles.label, layout === 'row' && styles.rowLabel, { color: foreground }]}
        >
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  base: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderBottomWidth: sizes.buttonEdge,
  },
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  stacked: { minHeight: sizes.stackedButtonHeight, gap: 1, paddingHorizontal: 2 },
  icon: { width: sizes.touchTarget },
  label: { flexShrink: 1, textAlign: 'center' },
  rowLabel: { marginVertical: spacing.xs },
  pressed: { borderBottomWidth: 0, paddingTop: sizes.buttonEdge, opacity: 0.8 },
  disabled: { opacity: 0.45 },
});
