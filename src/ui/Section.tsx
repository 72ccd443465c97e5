import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { useIsLargeText } from './font-scale';
import { colors, radii, spacing } from './theme';

interface SectionProps extends PropsWithChildren {
  title?: string;
  note?: string;
  /** For a list of link rows, whose own height separates them unless large text fills it. */
  isCompact?: boolean;
}

export function Section({ title, note, isCompact, children }: SectionProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View role="group" aria-label={title} style={styles.section}>
      {title !== undefined && (
        <AppText variant="heading" tone="textMuted" role="heading">
          {title}
        </AppText>
      )}
      <View style={[styles.panel, isCompact && !isLargeText && styles.compactPanel]}>{children}</View>
      {note !== undefined && (
        <AppText variant="caption" tone="textMuted">
          {note}
        </AppText>
      )}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  panel: { gap: spacing.lg, padding: spacing.lg, borderRadius: radii.panel, backgroundColor: colors.surface },
  compactPanel: { gap: spacing.xs, paddingVertical: spacing.sm },
  divider: { height: 1, backgroundColor: colors.divider },
});
