import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { NativeFrameRendererView } from 'react-native-vision-camera';
import { getEngine } from '../native/engine';

export function Preview(): ReactElement {
  // On Android each view has its own renderer, so a view that unmounts late cannot disconnect its successor.
  const [renderer] = useState(() => getEngine().cameraBridge.createPreviewRenderer());
  return (
    <View style={StyleSheet.absoluteFill} pointerEvents="none">
      <NativeFrameRendererView renderer={renderer} style={StyleSheet.absoluteFill} />
    </View>
  );
}
