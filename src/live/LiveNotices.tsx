import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime/use-runtime';
import { getStatusMessage, PRIVACY_MESSAGE } from '../stream/messages';
import { useIsStreaming } from '../stream/use-is-streaming';
import { Notice, type NoticeProps } from '../ui/Notice';
import { colors, radii, spacing } from '../ui/theme';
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

function Banner({ tone, text }: Pick<NoticeProps, 'tone' | 'text'>): ReactElement {
  return <Notice tone={tone} text={text} style={[styles.banner, { borderColor: colors[tone] }]} />;
}

const styles = StyleSheet.create({
  list: { alignItems: 'center', gap: spacing.xs, pointerEvents: 'none' },
  banner: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    backgroundColor: colors.scrim,
  },
});
