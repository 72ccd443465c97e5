import { type ReactElement, useState } from 'react';
import type { Control } from 'react-hook-form';
import { Button } from '../../ui/Button';
import { FormSwitch } from '../../ui/FormSwitch';
import { FormTextField } from '../../ui/FormTextField';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import type { SourceFields, SourceFormOutput } from './source-form';

export interface FieldsProps {
  control: Control<SourceFields, unknown, SourceFormOutput>;
}

export function PageContentField({ control, isSaved }: FieldsProps & { isSaved: boolean }): ReactElement {
  const [isShown, setShown] = useState(!isSaved);
  return isShown ? (
    <FormTextField
      control={control}
      name="page"
      label="URL or HTML"
      hint="Paste a widget’s address, or a page of your own. Whatever it leaves transparent shows the camera."
      placeholder="https://"
      keyboardType="ascii-capable"
      multiline
    />
  ) : (
    <Row label="URL or HTML" hint="Hidden, because alert addresses hold account tokens">
      <Button label="Show" onPress={() => setShown(true)} />
    </Row>
  );
}

export function PageLayoutSection({ control }: FieldsProps): ReactElement {
  return (
    <Section title="Page" note="Use the size and CSS that the widget’s instructions give for OBS.">
      <FormTextField control={control} name="pageWidth" label="Width" unit="px" inputMode="numeric" />
      <FormTextField control={control} name="pageHeight" label="Height" unit="px" inputMode="numeric" />
      <FormSwitch
        control={control}
        name="usesDefaultCss"
        label="Clear background and margin"
        hint="As in OBS. A cover keeps its background."
      />
      <FormTextField
        control={control}
        name="customCss"
        label="Custom CSS"
        placeholder="Optional"
        keyboardType="ascii-capable"
        multiline
      />
    </Section>
  );
}
