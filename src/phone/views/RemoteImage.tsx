import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { RemoteImageProps } from '../../services/services';

export function RemoteImage({ url, onError }: RemoteImageProps): ReactElement {
  return (
    <Image
      source={{ uri: url }}
      resizeMode="contain"
      fadeDuration={0}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
