import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { useFontScale } from './font-scale';
import { colors, lineHeights, sizes, spacing } from './theme';
import { useAnnouncement } from './use-announcement';

const ICONS = { textMuted: Info, good: CircleCheck, warning: TriangleAlert, danger: OctagonAlert };

export interface NoticeProps {
  tone: keyof typeof ICONS;
  text: string;
  /** False for a past event, which a screen reader should not interrupt for. */
  isCurrent?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A status line whose icon, not only its color, gives the severity. */
export function Notice({ tone, text, isCurrent = true, style }: NoticeProps): ReactElement {
  const Icon = ICONS[tone];
  const isProblem = isCurrent && (tone === 'warning' || tone === 'danger');
  const firstLineHeight = lineHeights.caption * useFontScale();
  useAnnouncement(isProblem ? text : undefined);
  return (
    <View accessible role={isProblem ? 'alert' : 'status'} style={[styles.notice, style]}>
      <View style={[styles.icon, { height: firstLineHeight }]}>
        <Icon color={colors[tone]} size={sizes.icon} />
      </View>
      <AppText variant="caption" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm },
  icon: { minHeight: sizes.icon, justifyContent: 'center' },
  text: { minWidth: 0, flexShrink: 1 },
});
