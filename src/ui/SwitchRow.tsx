import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { getPressedStyle, Row } from './Row';
import { colors, radii } from './theme';

interface SwitchRowProps {
  label: string;
  accessibilityLabel?: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so it can be hit while walking. */
export function SwitchRow({
  label,
  accessibilityLabel = label,
  hint,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={getPressedStyle}
    >
      <Row label={label} hint={hint}>
        <View style={[styles.track, value && styles.trackOn, disabled && styles.disabled]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 54,
    padding: 3,
    borderRadius: radii.chip + 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radii.chip - 1, backgroundColor: colors.textMuted },
  thumbOn: { backgroundColor: colors.textOnLight },
  disabled: { opacity: 0.45 },
});
