import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { createFormResolver } from '../../../lib/parsing/form-resolver';
import { trimPastedText } from '../../../lib/parsing/trim-pasted-text';
import { useRequiredContext } from '../../../lib/state/use-required-context';
import { SAVE_FAILED_MESSAGE } from '../../../lib/storage/stored-document';
import { FormScreen } from '../../../ui/FormScreen';
import { FormTextField } from '../../../ui/FormTextField';
import { Section } from '../../../ui/Section';
import {
  formatStreamerUrl,
  pairingSchema,
  parseStreamerUrl,
  type StreamerEndpoint,
} from '../protocol/pairing';
import { MoblinkContext } from './context';
import { NearbyStreamers } from './NearbyStreamers';

const EXAMPLE_URL = 'ws://192.168.1.20:7777';

const formSchema = z
  .object({
    url: z
      .string()
      .transform(parseStreamerUrl)
      .pipe(z.custom<StreamerEndpoint>(Boolean, `Enter an IPv4 address, such as ${EXAMPLE_URL}`)),
    password: z.string().transform(trimPastedText).pipe(pairingSchema.shape.password),
  })
  .transform(({ url, password }) => ({ ...url, password }));

export function PairingFormScreen(): ReactElement {
  const { relay } = useRequiredContext(MoblinkContext).moblink;
  const savedPairing = relay.pairing.getState();
  const { control, handleSubmit, setError, setFocus, setValue, formState } = useForm({
    resolver: createFormResolver(formSchema),
    defaultValues: {
      url: savedPairing ? formatStreamerUrl(savedPairing) : '',
      password: savedPairing?.password ?? '',
    },
  });
  const savePairing = handleSubmit((pairing) =>
    relay.savePairing(pairing).catch(() => setError('root', { message: SAVE_FAILED_MESSAGE })),
  );

  function selectStreamer(url: string): void {
    setValue('url', url, { shouldDirty: true, shouldValidate: true });
    setFocus('password');
  }

  return (
    <FormScreen
      title="Streamer"
      hasChanges={formState.isDirty}
      isSaving={formState.isSubmitting}
      saveError={formState.errors.root?.message}
      isDone={formState.isSubmitSuccessful}
      onSave={savePairing}
    >
      <Section>
        <FormTextField
          control={control}
          name="url"
          label="Address"
          placeholder={EXAMPLE_URL}
          inputMode="url"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormTextField
          control={control}
          name="password"
          label="Password"
          isSecret
          returnKeyType="done"
          onSubmitEditing={() => savePairing()}
        />
      </Section>
      <NearbyStreamers onSelect={selectStreamer} />
    </FormScreen>
  );
}
