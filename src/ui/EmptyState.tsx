import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { useIsLargeText } from './font-scale';
import { colors, spacing } from './theme';

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function EmptyState({ icon: Icon, title, message, children }: EmptyStateProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, isLargeText && styles.largeTextContainer]}>
      <Icon color={colors.accent} size={44} strokeWidth={1.75} />
      <AppText variant="title" role="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText tone="textMuted" style={styles.text}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
  largeTextContainer: { padding: 0 },
  text: { maxWidth: 420, textAlign: 'center' },
});
