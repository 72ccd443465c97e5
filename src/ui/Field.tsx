import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { spacing } from './theme';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  valueText,
  children,
}: PropsWithChildren<FieldProps & { valueText?: string }>): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <AppText style={styles.label}>{label}</AppText>
        {valueText !== undefined && <AppText variant="strong">{valueText}</AppText>}
      </View>
      {children}
      {error !== undefined && (
        <AppText variant="caption" tone="danger" role="alert" aria-live="polite">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" tone="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
  header: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
});
