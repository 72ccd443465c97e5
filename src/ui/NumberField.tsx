import type { ReactElement } from 'react';
import { parseNumber } from '../lib/parsing/parse-number';
import { DraftTextField } from './DraftTextField';

interface NumberFieldProps {
  label: string;
  hint?: string;
  unit?: string;
  placeholder?: string;
  disabled?: boolean;
  /** Null is an empty field. */
  value: number | null;
  findError: (value: number | null) => string | undefined;
  /** Called with a valid value when editing ends. */
  onCommit: (value: number | null) => void;
}

export function NumberField({
  value,
  findError,
  onCommit,
  disabled,
  ...props
}: NumberFieldProps): ReactElement {
  const parseText = (text: string): number | null => (text.trim() ? parseNumber(text, props.unit) : null);
  return (
    <DraftTextField
      {...props}
      inputMode="decimal"
      readOnly={disabled}
      value={String(value ?? '')}
      findError={(text) => findError(parseText(text))}
      onCommit={(text) => onCommit(parseText(text))}
    />
  );
}
