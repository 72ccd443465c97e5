import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { ErrorAnchor } from './ErrorAnchor';
import { spacing } from './theme';
import { useAnnouncement } from './use-announcement';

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
  useAnnouncement(error);
  return (
    <ErrorAnchor hasError={error !== undefined} style={styles.field}>
      <View style={styles.header}>
        <AppText style={styles.label}>{label}</AppText>
        {valueText !== undefined && <AppText variant="strong">{valueText}</AppText>}
      </View>
      {children}
      {error !== undefined && (
        <AppText variant="caption" tone="danger" role="alert">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" tone="textMuted">
          {hint}
        </AppText>
      )}
    </ErrorAnchor>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
  header: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  label: { flexGrow: 1, maxWidth: '100%' },
});
