import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from '../../lib/state/use-store';
import type { Point } from '../../services/camera-service';
import type { PreviewSize } from '../../stream/components/PreviewFrame';
import { findCameraLayers, mapPointToSource } from '../../stream/scene';
import { TapTarget } from '../../ui/TapTarget';
import { colors, radii } from '../../ui/theme';
import { useRuntime } from '../runtime/use-runtime';

const FOCUS_MARKER_SIZE = 64;
const FOCUS_MARKER_DURATION_MS = 1200;

/** Pinch to zoom, tap to focus, and tap the inset to swap. */
export function PreviewGestures({ size }: { size: PreviewSize }): ReactElement {
  const { buttons, compositor, cameraControls } = useRuntime();
  const scene = useStore(compositor.scene);
  const { mainLayer, insetLayer } = findCameraLayers(scene);
  const [focusPoint, setFocusPoint] = useState<Point>();
  const scale = size.width / scene.widthPx;

  useEffect(() => {
    const timer = focusPoint && setTimeout(() => setFocusPoint(undefined), FOCUS_MARKER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [focusPoint]);

  function focusAt({ x, y }: Point): void {
    const { mainCamera, isStalled } = cameraControls.getState();
    if (!mainLayer || !mainCamera?.supportsFocus || isStalled) return;
    setFocusPoint({ x, y });
    cameraControls.focusAt(mapPointToSource(mainLayer, { x: x / size.width, y: y / size.height }));
  }

  const gesture = Gesture.Race(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) =>
        cameraControls.setZoom(cameraControls.getState().zoomFactor * scaleChange),
      ),
    Gesture.Tap().runOnJS(true).onStart(focusAt),
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      {focusPoint && <View style={[styles.focusMarker, { left: focusPoint.x, top: focusPoint.y }]} />}
      {insetLayer && (
        <TapTarget
          label="Make the inset the main camera"
          onTap={buttons.swapCameras}
          style={{
            left: insetLayer.frame.x * scale,
            top: insetLayer.frame.y * scale,
            width: insetLayer.frame.width * scale,
            height: insetLayer.frame.height * scale,
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  focusMarker: {
    position: 'absolute',
    width: FOCUS_MARKER_SIZE,
    height: FOCUS_MARKER_SIZE,
    margin: -FOCUS_MARKER_SIZE / 2,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
});
