import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ImageField } from '../../stream/components/ImageField';
import { type Choice, ChoiceField } from '../../ui/ChoiceField';
import { FormSwitch } from '../../ui/FormSwitch';
import { FormTextField } from '../../ui/FormTextField';
import { colors } from '../../ui/theme';
import type { FieldsProps } from './PageFields';

const COLOR_CHOICES: Choice<string>[] = [
  { value: colors.white, label: 'White' },
  { value: '#FFDD00', label: 'Yellow' },
  { value: '#53FC18', label: 'Green' },
  { value: '#FF5C8A', label: 'Pink' },
];

export function TextFields({ control }: FieldsProps): ReactElement {
  const { field } = useController({ control, name: 'color' });
  return (
    <>
      <FormTextField control={control} name="text" label="Text" autoCapitalize="sentences" multiline />
      <ChoiceField label="Colour" choices={COLOR_CHOICES} value={field.value} onChange={field.onChange} />
      <FormSwitch control={control} name="hasBackground" label="Dark background" />
    </>
  );
}

export function SourceImageField({ control }: FieldsProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'image' });
  return (
    <ImageField
      value={field.value}
      hint="Its transparent parts show the camera."
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
