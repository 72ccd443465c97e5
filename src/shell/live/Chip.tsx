import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../../ui/AppText';
import { colors, spacing, type Tone } from '../../ui/theme';

interface ChipProps {
  caption: string;
  text: string;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** One reading of the top bar: a caption above a value. */
export function Chip({
  caption,
  text,
  accessibilityLabel = `${caption}: ${text}`,
  icon: Icon,
  tone = 'text',
  style,
}: ChipProps): ReactElement {
  return (
    <View accessible aria-label={accessibilityLabel} style={[styles.chip, style]}>
      <AppText variant="chipCaption" tone="textMuted" numberOfLines={1}>
        {caption}
      </AppText>
      <View style={styles.value}>
        <AppText variant="chip" tone={tone} numberOfLines={1} style={styles.text}>
          {text}
        </AppText>
        <View>{Icon && <Icon color={colors[tone]} size={13} strokeWidth={2.5} />}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Wide enough for every value, so the bar does not shift when one changes.
  chip: { minWidth: 56, flexGrow: 1, justifyContent: 'center', paddingLeft: spacing.sm },
  value: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  text: { flexShrink: 1 },
});
