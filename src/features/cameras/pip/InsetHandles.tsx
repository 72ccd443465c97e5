import MoveDiagonal from 'lucide-react-native/icons/move-diagonal-2';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { PreviewSize } from '../../../stream/components/PreviewFrame';
import { colors, radii, sizes } from '../../../ui/theme';
import {
  dragInsetCorner,
  type InsetDesign,
  type InsetRect,
  moveInset,
  resizeInset,
  snapInset,
} from '../pip-layout';

interface InsetHandlesProps {
  size: PreviewSize;
  design: InsetDesign;
  onChange: (getRect: (current: InsetDesign) => InsetRect) => void;
}

/** Drag the inset to move it, and drag its corner or pinch anywhere to resize it. */
export function InsetHandles({ size, design, onChange }: InsetHandlesProps): ReactElement {
  const dragOperation = useRef<typeof moveInset>(undefined);
  const frame = {
    left: design.x * size.width,
    top: design.y * size.height,
    width: design.w * size.width,
    height: design.h * size.height,
  };

  function chooseDragOperation({ x, y }: { x: number; y: number }): void {
    const fromRight = frame.left + frame.width - x;
    const fromBottom = frame.top + frame.height - y;
    // On a small inset, the handle's hit area must leave the middle free for moving.
    const handleHitSize = Math.min(sizes.touchTarget * 0.75, Math.max(frame.width, frame.height) * 0.4);
    const isOnHandle =
      Math.max(fromRight, fromBottom) <= handleHitSize &&
      Math.min(fromRight, fromBottom) >= -sizes.touchTarget / 2;
    const isOnInset =
      fromRight >= 0 && fromRight <= frame.width && fromBottom >= 0 && fromBottom <= frame.height;
    if (isOnHandle) dragOperation.current = dragInsetCorner;
    else dragOperation.current = isOnInset ? moveInset : undefined;
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(chooseDragOperation)
      .onChange(({ changeX, changeY }) => {
        const applyDrag = dragOperation.current;
        if (applyDrag) onChange((current) => applyDrag(current, changeX / size.width, changeY / size.height));
      })
      .onEnd(() => {
        if (design.snapsToCorners) onChange(snapInset);
      }),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => onChange((current) => resizeInset(current, current.w * scaleChange))),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View role="img" aria-label="Inset" style={[styles.outline, frame]}>
          <View role="img" aria-label="Resize handle" style={styles.handle}>
            <MoveDiagonal color={colors.textOnLight} size={16} strokeWidth={2.5} />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  outline: { position: 'absolute', borderWidth: 1, borderStyle: 'dashed', borderColor: colors.accent },
  handle: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    padding: 4,
    borderRadius: radii.chip,
    backgroundColor: colors.accent,
  },
});
