import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { Field, type FieldProps } from './Field';
import { useFontScale } from './font-scale';
import { colors, fonts, radii, sizes, spacing } from './theme';

const FONT_SIZE = 16;
/** The field grows with its text. `min` is at font scale 1. */
const MULTILINE_HEIGHTS = { min: 72, max: 132 };

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  unit?: string;
  /** Masks the text, with a button to show it. */
  isSecret?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  unit,
  isSecret,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isRevealed, setRevealed] = useState(false);
  const fontScale = useFontScale();
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          disableFullscreenUI
          smartInsertDelete={false}
          // The default iOS keyboard curls quotes and joins hyphens, which would change a key.
          keyboardType={isSecret ? 'ascii-capable' : undefined}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textEdge}
          selectionColor={colors.accent}
          secureTextEntry={isSecret && !isRevealed}
          style={[
            styles.input,
            { fontSize: FONT_SIZE * fontScale },
            inputProps.multiline && [
              styles.multiline,
              { minHeight: Math.min(MULTILINE_HEIGHTS.min * fontScale, MULTILINE_HEIGHTS.max) },
            ],
            inputProps.readOnly && styles.disabled,
            error !== undefined && styles.invalid,
          ]}
          {...inputProps}
        />
        {unit !== undefined && (
          <AppText tone="textMuted" style={styles.unit}>
            {unit}
          </AppText>
        )}
        {isSecret && (
          <Button
            label={`${isRevealed ? 'Hide' : 'Show'} ${label}`}
            icon={isRevealed ? EyeOff : Eye}
            layout="icon"
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
    color: colors.text,
    fontFamily: fonts.medium,
  },
  multiline: { maxHeight: MULTILINE_HEIGHTS.max, paddingVertical: spacing.md, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
  disabled: { opacity: 0.45 },
  unit: { minWidth: 40 },
});
