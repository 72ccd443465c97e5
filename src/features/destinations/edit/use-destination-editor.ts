import { cloneDeep } from 'es-toolkit';
import { useState } from 'react';
import { type UseFormReturn, useForm } from 'react-hook-form';
import type { StreamServerConfig } from 'stream-engine';
import { createFormResolver } from '../../../lib/parsing/form-resolver';
import { formatUrl, type KeyName } from '../address/address';
import { type ParsedAddress, parseAddress } from '../address/parse-address';
import type { DestinationKind } from '../address/platforms';
import { createServerConfig, type DestinationInput } from '../destinations';
import { createFormSchema, type DestinationForm, getHost } from './destination-form';
import { applyAddress, applyPaste, changeKind, fillName, type PasteTarget, setKey } from './fill-form';

const SERVER_FIELDS = ['url', 'streamId', 'passphrase', 'latencyMs'] as const;
const ONLY_HOST_AND_PORT = /^\s*(?:\w+:\/\/[\w.:[\]-]*|[\w-]+[.:][\w.:-]*)?\/?$/;

export interface DestinationEditor {
  form: UseFormReturn<DestinationForm, unknown, DestinationInput>;
  values: DestinationForm;
  /** The last address that filled the fields, for its warnings and its other destinations. */
  appliedAddress: ParsedAddress | undefined;
  /** The URL field holds an unusable paste, which may contain keys. */
  isUrlSecret: boolean;
  /** Each kind keeps its own values until the form closes. */
  selectKind(kind: DestinationKind): void;
  /** Fills the fields from the text, or shows what is wrong with it. */
  pasteText(text: string, target: PasteTarget): void;
  /** Fills the other fields from a typed URL. Validation calls it too: on a phone, a press causes no blur. */
  commitUrl(): void;
  /** Sets the key, and records that it is meant for the URL's current host. */
  confirmKey(key: KeyName, value: string): void;
  /** Returns the unsaved server, which needs no name, or shows the fields' errors. */
  validateServer(): StreamServerConfig | undefined;
  /** Validates every field, and calls `onValid` only if all pass. */
  submitForm(onValid: (input: DestinationInput) => unknown): Promise<unknown>;
}

export function useDestinationEditor(
  defaultValues: DestinationForm,
  takenNames: string[],
): DestinationEditor {
  const form = useForm({
    resolver: createFormResolver(createFormSchema(takenNames)),
    defaultValues,
    mode: 'onTouched',
  });
  const [appliedAddress, setAppliedAddress] = useState<ParsedAddress>();
  const [hasUnusablePaste, setHasUnusablePaste] = useState(false);
  const [draftsByKind] = useState(() => new Map<DestinationKind, DestinationForm>());
  const values = form.watch();

  function replaceValues(nextValues: DestinationForm): void {
    form.setValues(fillName(nextValues, takenNames), { shouldDirty: true });
    // The new values may have fixed errors that are showing.
    for (const name of ['name', ...SERVER_FIELDS] as const) {
      if (form.getFieldState(name).invalid) void form.trigger(name);
    }
  }

  function saveDraft(): DestinationForm {
    const draft = cloneDeep(form.getValues());
    draftsByKind.set(draft.kind, draft);
    return draft;
  }

  function commitUrl(): void {
    const text = form.getValues('url');
    const address = parseAddress(text);
    if ('error' in address) return;
    if (text !== formatUrl(address)) setAppliedAddress(address);
    setHasUnusablePaste(false);
    replaceValues(applyAddress(form.getValues(), address));
  }

  return {
    form,
    values,
    appliedAddress,
    isUrlSecret: hasUnusablePaste && !ONLY_HOST_AND_PORT.test(values.url),
    commitUrl,
    selectKind: (kind) => {
      const draft = saveDraft();
      setAppliedAddress(undefined);
      form.clearErrors();
      replaceValues(draftsByKind.get(kind) ?? changeKind(draft, kind));
    },
    pasteText: (text, target) => {
      const { form: pasted, address } = applyPaste(saveDraft(), text, target);
      const isUnusable = pasted.url !== '' && getHost(pasted.url) === '';
      setAppliedAddress(address);
      setHasUnusablePaste(isUnusable);
      replaceValues(pasted);
      if (isUnusable) form.setValue('url', pasted.url, { shouldTouch: true, shouldValidate: true });
    },
    confirmKey: (key, value) => replaceValues(setKey(form.getValues(), key, value)),
    validateServer: () => {
      commitUrl();
      void form.trigger(SERVER_FIELDS, { shouldFocus: true });
      const input = createFormSchema([]).safeParse({ ...form.getValues(), name: 'Unnamed' }).data;
      return input && createServerConfig(input);
    },
    submitForm: (onValid) => {
      commitUrl();
      return form.handleSubmit((input) => onValid(input))();
    },
  };
}
