import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { type Choice, ChoiceField } from '../../ui/ChoiceField';
import type { FieldsProps } from './PageFields';
import { getDefaultRole, type SourceRole } from './source-role';

const ROLE_CHOICES: Choice<SourceRole>[] = [
  { value: 'overlay', label: 'Overlay' },
  { value: 'alert', label: 'Alert' },
  { value: 'cover', label: 'Cover' },
];

const ROLE_HINTS: Record<SourceRole, string> = {
  overlay: 'Keeps its last picture if the page fails or the screen locks.',
  alert: 'Leaves the stream if the page fails or the screen locks, so no alert freezes on air.',
  cover: 'Keeps its last picture, and the cameras stay hidden until it has loaded.',
};

export function RoleField({ control }: FieldsProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'role' });
  const [kind, name, page] = useWatch({ control, name: ['kind', 'name', 'page'] });
  const role = field.value ?? getDefaultRole({ kind, name, page });
  return (
    <ChoiceField
      label="Use as"
      hint={role && ROLE_HINTS[role]}
      error={role ? undefined : fieldState.error?.message}
      choices={ROLE_CHOICES}
      value={role}
      onChange={field.onChange}
    />
  );
}
