import type { ReactElement, ReactNode } from 'react';
import { useStore } from '../../../src/lib/state/use-store';
import type { Environment } from '../../environment/environment';
import { environmentStore, updateEnvironment } from '../../environment/environment-store';

type EnvironmentFlag = {
  [Name in keyof Environment]: Environment[Name] extends boolean ? Name : never;
}[keyof Environment];

export function ControlGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section className="control-group">
      <h3>{title}</h3>
      <div>{children}</div>
    </section>
  );
}

export function ControlRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <fieldset className="control-row">
      <legend>{label}</legend>
      {children}
    </fieldset>
  );
}

interface ButtonProps {
  label: string;
  isLatched?: boolean;
  onPress(): unknown;
}

export function Button({ label, isLatched, onPress }: ButtonProps): ReactElement {
  return (
    <button type="button" className="button" aria-pressed={isLatched} onClick={onPress}>
      {label}
    </button>
  );
}

export function FlagButton({ label, flag }: { label: string; flag: EnvironmentFlag }): ReactElement {
  const isSet = useStore(environmentStore, (environment) => environment[flag]);
  return <Button label={label} isLatched={isSet} onPress={() => updateEnvironment({ [flag]: !isSet })} />;
}

interface ChoiceRowProps<Value extends string> {
  label: string;
  optionLabels: Record<Value, string>;
  value: Value;
  onChange(value: Value): unknown;
}

export function ChoiceRow<Value extends string>({
  label,
  optionLabels,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <ControlRow label={label}>
      {(Object.keys(optionLabels) as Value[]).map((option) => (
        <Button
          key={option}
          label={optionLabels[option]}
          isLatched={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ControlRow>
  );
}

interface SliderRowProps {
  label: string;
  min: number;
  max: number;
  step?: number;
  defaultValue: number;
  valueText: string;
  onChange(value: number): unknown;
}

/** Uncontrolled, because the environment changes only after the backend has answered. */
export function SliderRow({ label, valueText, onChange, ...range }: SliderRowProps): ReactElement {
  return (
    <ControlRow label={label}>
      <input
        type="range"
        aria-label={label}
        {...range}
        onChange={({ target }) => onChange(target.valueAsNumber)}
      />
      <output>{valueText}</output>
    </ControlRow>
  );
}
