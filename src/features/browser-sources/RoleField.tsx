import type { ReactElement } from 'react';
import { type Choice, ChoiceField } from '../../ui/ChoiceField';
import type { SourceRole } from './source-role';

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

interface RoleFieldProps {
  value?: SourceRole;
  onChange: (role: SourceRole) => void;
}

export function RoleField({ value = 'overlay', onChange }: RoleFieldProps): ReactElement {
  return (
    <ChoiceField
      label="Use as"
      hint={ROLE_HINTS[value]}
      choices={ROLE_CHOICES}
      value={value}
      onChange={onChange}
    />
  );
}
