import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { colors, sizes, spacing } from './theme';

interface RowProps extends PropsWithChildren {
  icon?: LucideIcon;
  label: string;
  hint?: string;
}

/** A label and hint, with a value or control at the end. */
export function Row({ icon: Icon, label, hint, children }: RowProps): ReactElement {
  return (
    <View style={styles.row}>
      {Icon && <Icon color={colors.textMuted} size={sizes.icon} />}
      <View style={styles.texts}>
        <AppText>{label}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" tone="textMuted">
            {hint}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

export function LinkRow({ onPress, ...props }: RowProps & { onPress: () => void }): ReactElement {
  return (
    <Pressable role="button" aria-label={props.label} onPress={onPress} style={getPressedStyle}>
      <Row {...props}>
        <ChevronRight color={colors.textMuted} size={sizes.icon} />
      </Row>
    </Pressable>
  );
}

/** The press feedback of anything that is not a button. */
export function getPressedStyle({ pressed }: { pressed: boolean }): { opacity: number } {
  return { opacity: pressed ? 0.6 : 1 };
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
