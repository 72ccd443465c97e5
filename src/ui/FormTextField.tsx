import type { ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Form extends FieldValues, Output> extends TextFieldProps {
  control: Control<Form, unknown, Output>;
  name: FieldPathByValue<Form, string>;
}

export function FormTextField<Form extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Form, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
