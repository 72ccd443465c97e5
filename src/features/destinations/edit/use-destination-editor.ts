import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type UseFormReturn, useForm } from 'react-hook-form';
import type { ServerConfig } from 'stream-engine';
import { formatUrl } from '../address/address';
import { type ParsedAddress, parseAddress } from '../address/parse-address';
import { createServerConfig, type DestinationInput } from '../destinations';
import {
  applyAddress,
  createFormSchema,
  type DestinationForm,
  getHost,
  type KeyName,
} from './destination-form';

const OPTION_FIELDS = ['streamId', 'passphrase', 'latencyMs'] as const;

export interface DestinationEditor {
  form: UseFormReturn<DestinationForm, unknown, DestinationInput>;
  values: DestinationForm;
  /** The last address that filled the fields, for its warnings and its other destinations. */
  appliedAddress: ParsedAddress | undefined;
  /** Replaces the URL and fills the other fields from it, or shows what is wrong with it. */
  pasteUrl(text: string): void;
  /** Fills the other fields from a typed URL. Validation calls it too: on a phone, a press causes no blur. */
  commitUrl(): void;
  /** Records that the key's value is meant for the URL's current host. */
  confirmKey(key: KeyName): void;
  /** Returns the unsaved server, which needs no name, or shows the fields' errors. */
  validateServer(): ServerConfig | undefined;
  /** Validates every field, and calls `onValid` only if all pass. */
  submitForm(onValid: (input: DestinationInput) => unknown): Promise<unknown>;
}

export function useDestinationEditor(
  defaultValues: DestinationForm,
  takenNames: string[],
): DestinationEditor {
  const form = useForm({
    resolver: zodResolver(createFormSchema(takenNames)),
    defaultValues,
    mode: 'onTouched',
  });
  const [appliedAddress, setAppliedAddress] = useState<ParsedAddress>();

  function commitUrl(): void {
    const text = form.getValues('url');
    const address = parseAddress(text);
    if ('error' in address) return;
    if (text !== formatUrl(address)) setAppliedAddress(address);
    form.setValues(applyAddress(form.getValues(), address), { shouldDirty: true });
    // The new values may have fixed errors that are showing.
    for (const name of ['name', ...OPTION_FIELDS] as const) {
      if (form.getFieldState(name).invalid) void form.trigger(name);
    }
  }

  return {
    form,
    values: form.watch(),
    appliedAddress,
    commitUrl,
    pasteUrl: (text) => {
      setAppliedAddress(undefined);
      form.setValue('url', text, { shouldDirty: true, shouldTouch: true });
      commitUrl();
      void form.trigger('url');
    },
    confirmKey: (key) => form.setValue(`keyHosts.${key}`, getHost(form.getValues('url'))),
    validateServer: () => {
      commitUrl();
      void form.trigger(['url', ...OPTION_FIELDS], { shouldFocus: true });
      const input = createFormSchema([]).safeParse({ ...form.getValues(), name: 'Unnamed' }).data;
      return input && createServerConfig(input);
    },
    submitForm: (onValid) => {
      commitUrl();
      return form.handleSubmit((input) => onValid(input))();
    },
  };
}
