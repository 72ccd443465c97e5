import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { SAVE_FAILED_MESSAGE } from '../../lib/storage/stored-document';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { FormTextField } from '../../ui/FormTextField';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { BrowserSourcesContext } from './context';
import { RoleField } from './RoleField';
import { getDefaultName, type SourceInput, sourceFormSchema } from './source-content';

export function SourceEditScreen(): ReactElement {
  const { browserSources } = useRequiredContext(BrowserSourcesContext);
  const { id } = useLocalSearchParams<{ id?: string }>();
  const source = browserSources.getState().find((candidate) => candidate.id === id);
  const [isContentShown, setContentShown] = useState(!source?.content);
  // A default name is left empty, so that it follows a changed address.
  const hasDefaultName = source?.content && source.name === getDefaultName(source.content);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(sourceFormSchema),
    defaultValues: {
      name: hasDefaultName ? '' : (source?.name ?? ''),
      content: source?.content?.url ?? source?.content?.html ?? '',
      role: source?.role ?? 'overlay',
    },
  });

  async function saveSource(input: SourceInput): Promise<void> {
    await browserSources
      .saveSource(input, source?.id)
      .catch(() => setError('root', { message: SAVE_FAILED_MESSAGE }));
  }

  return (
    <FormScreen
      title={source ? 'Edit source' : 'New source'}
      hasChanges={formState.isDirty}
      isSaving={formState.isSubmitting}
      saveError={formState.errors.root?.message}
      isDone={formState.isSubmitSuccessful}
      onSave={handleSubmit(saveSource)}
    >
      <Section>
        {isContentShown ? (
          <FormTextField
            control={control}
            name="content"
            label="URL or HTML"
            hint="Paste a widget’s address, or a page of your own. Whatever it leaves transparent shows the camera."
            placeholder="https://"
            keyboardType="ascii-capable"
            multiline
          />
        ) : (
          <Row label="URL or HTML" hint="Hidden, because alert addresses hold account tokens">
            <Button label="Show" onPress={() => setContentShown(true)} />
          </Row>
        )}
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="Optional"
          autoCapitalize="sentences"
        />
        <Controller
          control={control}
          name="role"
          render={({ field }) => <RoleField value={field.value} onChange={field.onChange} />}
        />
      </Section>
    </FormScreen>
  );
}
