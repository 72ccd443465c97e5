import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { colors, radii, spacing } from './theme';

interface ChipProps {
  /** What the chip shows, for screen readers. */
  name: string;
  text: string;
  icon?: LucideIcon;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ name, text, icon: Icon, color = colors.text, style }: ChipProps): ReactElement {
  return (
    <View accessible aria-label={`${name}: ${text}`} style={[styles.chip, style]}>
      {Icon && (
        <View>
          <Icon color={color} size={15} strokeWidth={2.5} />
        </View>
      )}
      <AppText variant="chip" numberOfLines={1} style={[styles.text, { color }]}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 1,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.scrim,
  },
  text: { flexShrink: 1 },
});
