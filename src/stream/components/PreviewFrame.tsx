import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LayerRect } from 'stream-engine';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { StreamContext } from './context';

/** In density-independent pixels. */
export interface PreviewSize {
  width: number;
  height: number;
}

/** Positions a child of the preview. `area` is in fractions of the frame. */
export function getAreaStyle(
  area: LayerRect,
  size: PreviewSize,
): PreviewSize & { left: number; top: number } {
  return {
    left: area.x * size.width,
    top: area.y * size.height,
    width: area.width * size.width,
    height: area.height * size.height,
  };
}

/** The whole outgoing frame, as large as fits. The children are laid over it. */
export function PreviewFrame({ children }: { children?: (size: PreviewSize) => ReactNode }): ReactElement {
  const { views, compositor } = useRequiredContext(StreamContext);
  const aspectRatio = useStore(compositor.scene, (scene) => scene.widthPx / scene.heightPx);
  // Screens below the top one stay mounted, and the device layer draws to one preview.
  const isFocused = useIsFocused();
  const [available, setAvailable] = useState<PreviewSize>({ width: 0, height: 0 });
  const width = Math.min(available.width, available.height * aspectRatio);
  const size = { width, height: width / aspectRatio };

  return (
    <View style={styles.container} onLayout={(event) => setAvailable(event.nativeEvent.layout)}>
      {width > 0 && (
        <View style={size}>
          {isFocused && <views.Preview />}
          {children?.(size)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
