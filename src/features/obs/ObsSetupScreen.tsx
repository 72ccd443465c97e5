import { attemptAsync } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { SAVE_FAILED_MESSAGE } from '../../lib/storage/stored-document';
import { ScannerScreen } from '../../stream/components/ScannerScreen';
import { useIsStreaming } from '../../stream/components/use-is-streaming';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { FormTextField } from '../../ui/FormTextField';
import { Section } from '../../ui/Section';
import { UnsavedChangesGuard } from '../../ui/UnsavedChangesGuard';
import { watchQrCodesWhileIdle } from '../destinations/import/qr-scanner';
import { ObsContext } from './context';
import { parseObsText } from './parse-obs-text';

const KEYS_MISSING_MESSAGE = 'This destination’s keys are missing. Go back, enter them and save it first.';

interface ObsForm {
  url: string;
  password: string;
  privacySceneName?: string;
}

export function ObsSetupScreen(): ReactElement {
  const dependencies = useRequiredContext(ObsContext);
  const { destinations } = dependencies;
  const { id } = useLocalSearchParams<{ id: string }>();
  const destination = destinations.getState().find((candidate) => candidate.id === id);
  const isStreaming = useIsStreaming();
  const [isScanning, setScanning] = useState(false);
  const { control, formState, handleSubmit, setError, setValues } = useForm<ObsForm>({
    defaultValues: async () => {
      const [, saved] = await attemptAsync(
        async () => destination && destinations.readObsConfig(destination),
      );
      return saved ?? { url: '', password: '' };
    },
  });

  useEffect(() => {
    if (!isScanning) return undefined;
    return watchQrCodesWhileIdle(dependencies, (text) => {
      const config = /^(obswss?|moblin):/i.test(text) && parseObsText(text);
      if (!config) return;
      setValues(config, { shouldDirty: true });
      setScanning(false);
    });
  }, [dependencies, isScanning, setValues]);

  async function saveForm({ url, password, privacySceneName }: ObsForm): Promise<void> {
    const parsed = parseObsText(url);
    if (url.trim() && !parsed)
      return setError('url', { message: 'Enter an address such as 100.64.0.2:4455' });
    const config = parsed
      ? { url: parsed.url, password: parsed.password || password, privacySceneName }
      : null;
    const [error, refusal] = await attemptAsync(
      async () => destination && destinations.saveObsConfig(destination, config),
    );
    if (error) setError('root', { message: SAVE_FAILED_MESSAGE });
    if (refusal) setError('root', { message: KEYS_MISSING_MESSAGE });
  }

  if (isScanning) {
    return (
      <ScannerScreen title="Scan OBS’s code" onSwapCameras={dependencies.buttons.swapCameras}>
        <Button label="Cancel" onPress={() => setScanning(false)} />
        <UnsavedChangesGuard hasChanges={formState.isDirty} />
      </ScannerScreen>
    );
  }
  return (
    <FormScreen
      title="OBS remote control"
      hasChanges={formState.isDirty}
      isSaving={formState.isSubmitting || formState.isLoading}
      saveError={formState.errors.root?.message}
      isDone={formState.isSubmitSuccessful}
      onSave={() => handleSubmit(saveForm)()}
    >
      {!formState.isLoading && (
        <Section note="In OBS, open Tools > WebSocket Server Settings > Show Connect Info. Away from home, use the computer’s VPN address, such as Tailscale’s.">
          <Button
            label="Scan OBS’s code"
            icon={ScanQrCode}
            disabled={isStreaming}
            onPress={() => setScanning(true)}
          />
          <FormTextField
            isSecret
            control={control}
            name="url"
            label="Address"
            hint="Leave it empty to turn this off."
          />
          <FormTextField isSecret control={control} name="password" label="Password" maxLength={500} />
        </Section>
      )}
    </FormScreen>
  );
}
