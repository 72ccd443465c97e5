import { clamp } from 'es-toolkit';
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

const MAX_BANNER_COUNT = 3;
/** The limit where banners cover the preview or take height from it. */
const MAX_ERROR_BANNER_COUNT = 2;

/** While idle, both repeat a latched button. During a stream they say what viewers get, and Privacy's includes the audio. */
function listRedundantCodes(isStreaming: boolean, isPrivate: boolean): NoticeCode[] {
  if (!isStreaming) return ['privacyOn', 'muted'];
  return isPrivate ? ['muted'] : [];
}

/** Without `hasFreeSpace`, only errors get more than one banner. */
export function LiveNotices({ hasFreeSpace }: { hasFreeSpace?: boolean }): ReactElement {
  const { notices, privacy, settings } = useRuntime();
  const errorCount = useStore(notices, (list) => list.filter(({ severity }) => severity === 'error').length);
  const maxCount = hasFreeSpace ? MAX_BANNER_COUNT : clamp(errorCount, 1, MAX_ERROR_BANNER_COUNT);
  const isStreaming = useIsStreaming();
  const isPrivate = useStore(privacy, (state) => state.isEnabled);
  const orientation = useStore(settings, (state) => state.orientation);
  const isCropped = useIsLandscape() !== (orientation === 'landscape');
  // The OBS chip says that OBS does not answer.
  const omittedCodes: NoticeCode[] = ['obsOffline', ...listRedundantCodes(isStreaming, isPrivate)];

  return (
    <View style={styles.list}>
      <NoticeList maxCount={maxCount} omittedCodes={omittedCodes} />
      {isCropped && !isStreaming && (
        <Banner tone="textMuted" text={`The stream is ${orientation}. Turn the phone for the widest view.`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { maxWidth: '100%', gap: spacing.xs, pointerEvents: 'box-none' },
});
