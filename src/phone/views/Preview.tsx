import { type ReactElement, useState } from 'react';
import type { CameraBridge } from 'stream-engine/native';
import type { PhoneLibraries } from '../libraries/phone-libraries';
import { FILL_PARENT } from './fill';

/** Well below the 5 s after which Android reports a blocked main thread. */
const SURFACE_REMOVAL_TIMEOUT_MS = 1000;

interface PreviewProps {
  libraries: PhoneLibraries;
  cameraBridge: CameraBridge;
}

export function Preview({ libraries, cameraBridge }: PreviewProps): ReactElement {
  const { NativeFrameRendererView } = libraries;
  const { View } = libraries.reactNative;
  // On Android each view has its own renderer, so a view that unmounts late cannot disconnect its successor.
  const [renderer] = useState(() => cameraBridge.createPreviewRenderer(SURFACE_REMOVAL_TIMEOUT_MS));
  return (
    <View style={FILL_PARENT} pointerEvents="none">
      <NativeFrameRendererView renderer={renderer} style={FILL_PARENT} />
    </View>
  );
}
