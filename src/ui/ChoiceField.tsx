import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { getPressedStyle } from './Row';
import { colors, radii, sizes, spacing } from './theme';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceFieldProps<Value> extends FieldProps {
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function ChoiceField<Value extends string | number>({
  choices,
  value,
  onChange,
  disabled,
  ...fieldProps
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <View
        role="radiogroup"
        aria-label={fieldProps.label}
        style={[styles.group, disabled && styles.disabled]}
      >
        {choices.map((choice) => {
          const isSelected = choice.value === value;
          return (
            <Pressable
              key={choice.value}
              role="radio"
              aria-checked={isSelected}
              disabled={disabled}
              onPress={() => onChange(choice.value)}
              style={(state) => [styles.choice, isSelected && styles.selected, getPressedStyle(state)]}
            >
              <AppText variant="strong" style={[styles.label, isSelected && styles.selectedLabel]}>
                {choice.label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2 },
  choice: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderBottomWidth: sizes.buttonEdge,
    borderBottomColor: colors.buttonEdge,
    backgroundColor: colors.button,
  },
  selected: { backgroundColor: colors.text, borderBottomColor: colors.textEdge },
  label: { textAlign: 'center' },
  selectedLabel: { color: colors.textOnLight },
  disabled: { opacity: 0.45 },
});
