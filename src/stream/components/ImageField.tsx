import { attemptAsync } from 'es-toolkit';
import ImageIcon from 'lucide-react-native/icons/image';
import { type ReactElement, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Field } from '../../ui/Field';
import { colors, radii } from '../../ui/theme';
import type { PickedImage } from '../graphic/graphic';
import { pickImage } from './pick-image';

interface ImageFieldProps {
  value: PickedImage | null;
  hint?: string;
  error?: string;
  isOptional?: boolean;
  onChange: (image: PickedImage | null) => void;
}

export function ImageField({ value, hint, error, isOptional, onChange }: ImageFieldProps): ReactElement {
  const [hasPickFailed, setPickFailed] = useState(false);

  async function chooseImage(): Promise<void> {
    const [pickError, image] = await attemptAsync(pickImage);
    setPickFailed(pickError !== null);
    if (image) onChange(image);
  }

  return (
    <Field
      label="Image"
      hint={hint}
      error={hasPickFailed ? 'That image could not be read. Choose another.' : error}
    >
      {value && (
        <Image
          accessible
          aria-label="Chosen image"
          source={{ uri: value.dataUrl }}
          resizeMode="contain"
          style={styles.image}
        />
      )}
      <ButtonRow>
        <Button label="Choose image" icon={ImageIcon} onPress={chooseImage} />
        {value && isOptional && <Button label="Remove image" onPress={() => onChange(null)} />}
      </ButtonRow>
    </Field>
  );
}

const styles = StyleSheet.create({
  image: { height: 120, borderRadius: radii.chip, backgroundColor: colors.button },
});
