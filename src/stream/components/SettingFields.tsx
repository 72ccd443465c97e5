import type { ReactElement } from 'react';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { type Choice, ChoiceField } from '../../ui/ChoiceField';
import { NumberField } from '../../ui/NumberField';
import { SwitchRow } from '../../ui/SwitchRow';
import type { Settings } from '../settings';
import { StreamContext } from './context';

type SettingName<Value> = {
  [Name in keyof Settings]: Settings[Name] extends Value ? Name : never;
}[keyof Settings];

interface SettingProps<Name> {
  name: Name;
  label: string;
  hint?: string;
  disabled?: boolean;
}

export function SettingSwitch({ name, ...props }: SettingProps<SettingName<boolean>>): ReactElement {
  const { settings } = useRequiredContext(StreamContext);
  const value = useStore(settings, (state) => state[name]);
  return (
    <SwitchRow {...props} value={value} onChange={(nextValue) => settings.update({ [name]: nextValue })} />
  );
}

interface SettingNumberProps extends SettingProps<SettingName<number>> {
  unit?: string;
  /** A rule that the schema does not enforce. If the stored value breaks it, the error replaces `hint`. */
  findExtraError?: (changes: Partial<Settings>) => string | undefined;
}

export function SettingNumber({ name, findExtraError, ...props }: SettingNumberProps): ReactElement {
  const { settings } = useRequiredContext(StreamContext);
  // The whole state, because a field's error can depend on another setting.
  const value = useStore(settings)[name];
  const findError = (changes: Partial<Settings>): string | undefined =>
    settings.findError(changes) ?? findExtraError?.(changes);
  return (
    <NumberField
      {...props}
      hint={findExtraError?.({ [name]: value }) ?? props.hint}
      value={value}
      findError={(nextValue) => findError({ [name]: nextValue })}
      onCommit={(nextValue) => settings.update({ [name]: nextValue })}
    />
  );
}

interface SettingChoiceProps<Name extends keyof Settings> extends SettingProps<Name> {
  choices: readonly Choice<Settings[Name]>[];
  /** The value in use, where the device may not support the stored one. */
  effectiveValue?: Settings[Name];
}

export function SettingChoice<Name extends SettingName<string | number>>({
  name,
  effectiveValue,
  ...props
}: SettingChoiceProps<Name>): ReactElement {
  const { settings } = useRequiredContext(StreamContext);
  const value = useStore(settings, (state) => state[name]);
  return (
    <ChoiceField
      {...props}
      value={effectiveValue ?? value}
      onChange={(nextValue) => settings.update({ [name]: nextValue })}
    />
  );
}
