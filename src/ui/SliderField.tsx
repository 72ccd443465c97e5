import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Field, type FieldProps } from './Field';
import { colors, sizes } from './theme';

interface SliderFieldProps extends FieldProps {
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  /** Called on every step of a drag. */
  onChange?: (value: number) => void;
  /** Called when the thumb is released. Use it for changes that are costly to apply. */
  onCommit?: (value: number) => void;
}

export function SliderField({
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
  onCommit,
  ...fieldProps
}: SliderFieldProps): ReactElement {
  const [draggedValue, setDraggedValue] = useState<number>();
  // The library treats a value of 0 as unset, so a range that starts below 0 is shifted to start at 0.
  const offset = Math.max(0, -min);
  return (
    <Field {...fieldProps} valueText={formatValue(draggedValue ?? value)}>
      <Slider
        aria-label={fieldProps.label}
        tapToSeek
        value={value + offset}
        minimumValue={min + offset}
        maximumValue={max + offset}
        step={step}
        onValueChange={(nextValue) => {
          setDraggedValue(nextValue - offset);
          onChange?.(nextValue - offset);
        }}
        onSlidingComplete={(finalValue) => {
          setDraggedValue(undefined);
          onCommit?.(finalValue - offset);
        }}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.text}
        style={styles.slider}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ slider: { height: sizes.touchTarget } });
