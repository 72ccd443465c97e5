import { clamp } from 'es-toolkit';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../ui/AppText';
import { colors, radii, sizes } from '../../ui/theme';

const TRACK_WIDTH = 280;
const THUMB_SIZE = 56;
const SLIDE_DISTANCE = TRACK_WIDTH - THUMB_SIZE;

/** Cloth can press and hold, so unlocking takes a full slide. */
export function UnlockSlider({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const [thumbOffset, setThumbOffset] = useState(0);
  const slide = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onUpdate(({ translationX }) => setThumbOffset(clamp(translationX, 0, SLIDE_DISTANCE)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX >= SLIDE_DISTANCE) onUnlock();
    })
    .onFinalize(() => setThumbOffset(0));

  return (
    <View style={styles.track}>
      <AppText variant="caption" tone="textMuted" style={styles.hint}>
        Slide to unlock
      </AppText>
      <GestureDetector gesture={slide}>
        <View
          accessible
          role="button"
          aria-label="Unlock"
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={onUnlock}
          style={[styles.thumb, { left: thumbOffset }]}
        >
          <LockOpen color={colors.textMuted} size={sizes.icon} />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'center',
    width: TRACK_WIDTH,
    height: THUMB_SIZE,
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
  hint: { marginLeft: THUMB_SIZE, textAlign: 'center' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.button,
  },
});
