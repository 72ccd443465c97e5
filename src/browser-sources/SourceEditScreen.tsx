import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useRuntime } from '../runtime/use-runtime';
import { SAVE_FAILED_MESSAGE } from '../storage/stored-document';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { UnsavedChangesGuard } from '../ui/UnsavedChangesGuard';
import { getDefaultName, type SourceInput, sourceFormSchema } from './source-content';

export function SourceEditScreen(): ReactElement {
  const { browserSources } = useRuntime();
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
    },
  });

  async function saveSource(input: SourceInput): Promise<void> {
    await browserSources
      .saveSource(input, source?.id)
      .catch(() => setError('root', { message: SAVE_FAILED_MESSAGE }));
  }

  const saveError = formState.errors.root?.message;
  return (
    <Screen
      title={source ? 'Edit source' : 'New source'}
      action={
        <Button
          label="Save"
          variant="primary"
          disabled={formState.isSubmitting}
          onPress={handleSubmit(saveSource)}
        />
      }
    >
      {saveError !== undefined && <Notice tone="danger" text={saveError} />}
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
      </Section>
      <UnsavedChangesGuard hasChanges={formState.isDirty} isSaved={formState.isSubmitSuccessful} />
    </Screen>
  );
}
