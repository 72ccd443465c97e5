import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { NativeFrameRendererView } from 'react-native-vision-camera';
import { getEngine } from '../native/engine';

/** Well below the 5 s after which Android reports a blocked main thread. */
const SURFACE_REMOVAL_TIMEOUT_MS = 1000;

export function Preview(): ReactElement {
  // On Android each view has its own renderer, so a view that unmounts late cannot disconnect its successor.
  const [renderer] = useState(() =>
    getEngine().cameraBridge.createPreviewRenderer(SURFACE_REMOVAL_TIMEOUT_MS),
  );
  return (
    <View style={StyleSheet.absoluteFill} pointerEvents="none">
      <NativeFrameRendererView renderer={renderer} style={StyleSheet.absoluteFill} />
    </View>
  );
}
