import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { createFormResolver } from '../../lib/parsing/form-resolver';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { SAVE_FAILED_MESSAGE } from '../../lib/storage/stored-document';
import { getFrameSize } from '../../stream/frame-size';
import { FormScreen } from '../../ui/FormScreen';
import { FormSwitch } from '../../ui/FormSwitch';
import { FormTextField } from '../../ui/FormTextField';
import { Section } from '../../ui/Section';
import { BrowserSourcesContext } from './context';
import { SourceImageField, TextFields } from './GraphicFields';
import { PageContentField, PageLayoutSection } from './PageFields';
import { RoleField } from './RoleField';
import { getSourceKind, sourceKindSchema } from './source-content';
import { createFormFields, createSourceInput, type SourceFormOutput, sourceFormSchema } from './source-form';

export function SourceEditScreen(): ReactElement {
  const { browserSources, settings } = useRequiredContext(BrowserSourcesContext);
  const parameters = useLocalSearchParams<{ id?: string; kind?: string }>();
  const source = browserSources.getState().find(({ id }) => id === parameters.id);
  const kind = source ? getSourceKind(source.content) : sourceKindSchema.catch('page').parse(parameters.kind);
  const frame = getFrameSize(settings.getState());
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: createFormResolver(sourceFormSchema),
    defaultValues: createFormFields(kind, source, frame),
  });

  async function saveSource(output: SourceFormOutput): Promise<void> {
    await browserSources
      .saveSource(createSourceInput(output, source?.placement, frame), source?.id)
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
        {kind === 'page' && <PageContentField control={control} isSaved={source?.content !== undefined} />}
        {kind === 'text' && <TextFields control={control} />}
        {kind === 'image' && <SourceImageField control={control} />}
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="Optional"
          autoCapitalize="sentences"
        />
        <FormSwitch
          control={control}
          name="isPrivate"
          label="Only for me"
          hint="Shows on your screen, and not on the stream"
        />
        <RoleField control={control} />
      </Section>
      {kind === 'page' && <PageLayoutSection control={control} />}
    </FormScreen>
  );
}
