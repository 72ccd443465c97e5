import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { createFormResolver } from '../../lib/parsing/form-resolver';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { ImageField } from '../../stream/components/ImageField';
import { FormScreen } from '../../ui/FormScreen';
import { FormTextField } from '../../ui/FormTextField';
import { Section } from '../../ui/Section';
import { CardPreview } from './CardPreview';
import { cardDesignSchema } from './card-design';
import { PrivacyContext } from './context';

export function PrivacyCardScreen(): ReactElement {
  const { privacyCard } = useRequiredContext(PrivacyContext);
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(cardDesignSchema),
    defaultValues: pick(privacyCard.getState(), ['text', 'image']),
  });
  const { field } = useController({ control, name: 'image' });
  const text = useWatch({ control, name: 'text' });

  return (
    <FormScreen
      title="Privacy card"
      hasChanges={formState.isDirty}
      isSaving={formState.isSubmitting}
      isDone={formState.isSubmitSuccessful}
      onSave={handleSubmit(privacyCard.saveDesign)}
    >
      <Section note="Viewers see only this card while Privacy is on.">
        <FormTextField
          control={control}
          name="text"
          label="Text"
          placeholder="Optional"
          autoCapitalize="sentences"
        />
        <ImageField
          value={field.value}
          hint="Optional. It is shown whole, with the text at the bottom."
          isOptional
          onChange={field.onChange}
        />
      </Section>
      <CardPreview text={text} image={field.value} />
    </FormScreen>
  );
}
