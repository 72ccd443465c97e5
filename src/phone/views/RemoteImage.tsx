import type { ReactElement } from 'react';
import type { RemoteImageProps } from '../../services/services';
import type { PhoneLibraries } from '../libraries/phone-libraries';
import { FILL_PARENT } from './fill';

export function RemoteImage({
  url,
  onError,
  libraries,
}: RemoteImageProps & { libraries: PhoneLibraries }): ReactElement {
  const { Image } = libraries.reactNative;
  return (
    <Image
      source={{ uri: url }}
      resizeMode="contain"
      fadeDuration={0}
      onError={onError}
      style={FILL_PARENT}
    />
  );
}
