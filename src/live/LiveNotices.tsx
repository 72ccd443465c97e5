import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime/use-runtime';
import { getStatusMessage, PRIVACY_MESSAGE } from '../stream/messages';
import { useIsStreaming } from '../stream/use-is-streaming';
import { Banner } from '../ui/Banner';
import { spacing } from '../ui/theme';
import { useIsLandscape } from '../ui/use-is-landscape';

export function LiveNotices(): ReactElement {
  const { session, privacy, settings, warnings } = useRuntime();
  const statusMessage = useStore(session.status, getStatusMessage);
  const isStreaming = useIsStreaming();
  const isPrivate = useStore(privacy, (state) => state.isEnabled);
  const warningTexts = useStore(warnings);
  const orientation = useStore(settings, (state) => state.orientation);
  const isCropped = useIsLandscape() !== (orientation === 'landscape');

  return (
    <View style={styles.list}>
      {statusMessage !== undefined && <Banner tone="danger" text={statusMessage} />}
      {isPrivate && <Banner tone="textMuted" text={PRIVACY_MESSAGE} />}
      {warningTexts.map((text) => (
        <Banner key={text} tone="warning" text={text} />
      ))}
      {isCropped && !isStreaming && (
        <Banner tone="textMuted" text={`The stream is ${orientation}. Turn the phone for the widest view.`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignItems: 'center', gap: spacing.xs, pointerEvents: 'none' },
});
