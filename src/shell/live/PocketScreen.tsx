import { clamp, noop } from 'es-toolkit';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from '../../lib/state/use-store';
import { STATE_LABELS } from '../../stream/messages';
import { NOTICE_TONES } from '../../stream/notices/definition';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { MaxFontScaleContext } from '../../ui/font-scale';
import { colors, maxFontScales, radii, sizes, spacing } from '../../ui/theme';
import { useRuntime } from '../runtime/use-runtime';
import { BatteryChip, HeatChip } from './DeviceChips';

const TRACK_WIDTH = 280;
const THUMB_SIZE = 56;
const SLIDE_DISTANCE = TRACK_WIDTH - THUMB_SIZE;

/** Cloth can press and hold, so unlocking takes a full slide, and notices have no actions. */
export function PocketScreen(): ReactElement {
  const { notices, pocketMode, recorder, session, system } = useRuntime();
  const currentNotices = useStore(notices);
  const state = useStore(session.status, (status) => status.state);
  const isRecording = useStore(recorder, ({ activeFileName }) => activeFileName !== undefined);
  const [thumbOffset, setThumbOffset] = useState(0);
  useEffect(() => system.interceptBackButton(noop), [system]);

  const slide = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onUpdate(({ translationX }) => setThumbOffset(clamp(translationX, 0, SLIDE_DISTANCE)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX >= SLIDE_DISTANCE) pocketMode.setEnabled(false);
    })
    .onFinalize(() => setThumbOffset(0));

  return (
    <MaxFontScaleContext value={maxFontScales.compact}>
      <SafeAreaView style={styles.screen}>
        <ScrollView style={styles.notices} contentContainerStyle={styles.noticeList}>
          {currentNotices.map(({ id, severity, text }) => (
            <Banner key={id} tone={NOTICE_TONES[severity]} text={text} />
          ))}
        </ScrollView>
        <View style={styles.status}>
          <AppText tone="textMuted">
            Pocket mode · {STATE_LABELS[state]}
            {isRecording && ' · Recording'}
          </AppText>
          <View style={styles.readings}>
            <HeatChip />
            <BatteryChip />
          </View>
        </View>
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
              onAccessibilityAction={() => pocketMode.setEnabled(false)}
              style={[styles.thumb, { left: thumbOffset }]}
            >
              <LockOpen color={colors.textMuted} size={sizes.icon} />
            </View>
          </GestureDetector>
        </View>
      </SafeAreaView>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    backgroundColor: colors.black,
  },
  // Many notices must not push the slider off the screen.
  notices: { width: '100%', maxWidth: sizes.contentMaxWidth, flexGrow: 0 },
  noticeList: { gap: spacing.xs },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  readings: { flexDirection: 'row' },
  track: {
    width: TRACK_WIDTH,
    height: THUMB_SIZE,
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
  hint: { textAlign: 'center', userSelect: 'none' },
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
