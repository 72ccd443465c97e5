import type { ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { SwitchRow } from './SwitchRow';

interface FormSwitchProps<Form extends FieldValues, Output> {
  control: Control<Form, unknown, Output>;
  name: FieldPathByValue<Form, boolean>;
  label: string;
  hint?: string;
}

export function FormSwitch<Form extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormSwitchProps<Form, Output>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...props} />;
}
