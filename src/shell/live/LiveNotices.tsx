import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoticeList } from '../../features/alerts/NoticeList';
import { useStore } from '../../lib/state/use-store';
import { useIsStreaming } from '../../stream/components/use-is-streaming';
import type { NoticeCode } from '../../stream/notices/catalog';
import { Banner } from '../../ui/Banner';
import { spacing } from '../../ui/theme';
import { useIsLandscape } from '../../ui/use-is-landscape';
import { useRuntime } from '../runtime/use-runtime';

/** More would cover the preview on a small phone. */
const MAX_BANNER_COUNT = 3;
/** While idle, these only repeat a latched button. During a stream they also say what viewers get. */
const BUTTON_STATE_CODES: NoticeCode[] = ['privacyOn', 'muted'];

export function LiveNotices(): ReactElement {
  const isStreaming = useIsStreaming();
  const orientation = useStore(useRuntime().settings, (state) => state.orientation);
  const isCropped = useIsLandscape() !== (orientation === 'landscape');

  return (
    <View style={styles.list}>
      <NoticeList maxCount={MAX_BANNER_COUNT} omittedCodes={isStreaming ? [] : BUTTON_STATE_CODES} />
      {isCropped && !isStreaming && (
        <Banner tone="textMuted" text={`The stream is ${orientation}. Turn the phone for the widest view.`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', maxWidth: '100%', gap: spacing.xs, pointerEvents: 'box-none' },
});
