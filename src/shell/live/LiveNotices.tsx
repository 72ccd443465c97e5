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

/** While idle, both repeat a latched button. During a stream they say what viewers get, and Privacy's includes the audio. */
function listRedundantCodes(isStreaming: boolean, isPrivate: boolean): NoticeCode[] {
  if (!isStreaming) return ['privacyOn', 'muted'];
  return isPrivate ? ['muted'] : [];
}

export function LiveNotices(): ReactElement {
  const { privacy, settings } = useRuntime();
  const isStreaming = useIsStreaming();
  const isPrivate = useStore(privacy, (state) => state.isEnabled);
  const orientation = useStore(settings, (state) => state.orientation);
  const isCropped = useIsLandscape() !== (orientation === 'landscape');

  return (
    <View style={styles.list}>
      <NoticeList maxCount={MAX_BANNER_COUNT} omittedCodes={listRedundantCodes(isStreaming, isPrivate)} />
      {isCropped && !isStreaming && (
        <Banner tone="textMuted" text={`The stream is ${orientation}. Turn the phone for the widest view.`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', maxWidth: '100%', gap: spacing.xs, pointerEvents: 'box-none' },
});
