import MoveDiagonal from 'lucide-react-native/icons/move-diagonal-2';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { LayerRect } from 'stream-engine';
import { colors, radii, sizes } from '../../ui/theme';
import { getAreaStyle, type PreviewSize } from './PreviewFrame';

/** `area` and all deltas are fractions of the frame. */
interface AreaHandlesProps {
  label: string;
  size: PreviewSize;
  area: LayerRect;
  onMove: (deltaX: number, deltaY: number) => void;
  onCornerDrag: (deltaX: number, deltaY: number) => void;
  onDragEnd?: () => void;
  onPinch: (scaleFactor: number) => void;
}

/** Drag the area to move it, and drag its corner or pinch anywhere to resize it. */
export function AreaHandles({ label, size, area, ...handlers }: AreaHandlesProps): ReactElement {
  const dragOperation = useRef<'onMove' | 'onCornerDrag'>(undefined);
  const frame = getAreaStyle(area, size);

  function chooseDragOperation({ x, y }: { x: number; y: number }): void {
    const fromRight = frame.left + frame.width - x;
    const fromBottom = frame.top + frame.height - y;
    // On a small area, the handle's hit area must leave the middle free for moving.
    const handleHitSize = Math.min(sizes.touchTarget * 0.75, Math.max(frame.width, frame.height) * 0.4);
    const isOnHandle =
      Math.max(fromRight, fromBottom) <= handleHitSize &&
      Math.min(fromRight, fromBottom) >= -sizes.touchTarget / 2;
    const isOnArea =
      fromRight >= 0 && fromRight <= frame.width && fromBottom >= 0 && fromBottom <= frame.height;
    if (isOnHandle) dragOperation.current = 'onCornerDrag';
    else dragOperation.current = isOnArea ? 'onMove' : undefined;
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(chooseDragOperation)
      .onChange(({ changeX, changeY }) => {
        if (dragOperation.current)
          handlers[dragOperation.current](changeX / size.width, changeY / size.height);
      })
      .onEnd(() => handlers.onDragEnd?.()),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => handlers.onPinch(scaleChange)),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View role="img" aria-label={label} style={[styles.outline, frame]}>
          <View role="img" aria-label="Resize handle" style={styles.handle}>
            <MoveDiagonal color={colors.textOnLight} size={16} strokeWidth={2.5} />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  outline: { position: 'absolute', borderWidth: 2, borderStyle: 'dashed', borderColor: colors.accent },
  handle: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: 4,
    borderTopLeftRadius: radii.chip,
    backgroundColor: colors.accent,
  },
});
