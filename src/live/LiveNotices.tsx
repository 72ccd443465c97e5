import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime/use-runtime';
import {
  CALL_PAUSE_MESSAGE,
  CAMERA_STALLED_MESSAGE,
  getStatusMessage,
  PRIVACY_MESSAGE,
} from '../stream/messages';
import { Notice, type NoticeProps } from '../ui/Notice';
import { colors, radii, spacing } from '../ui/theme';
import { useIsLandscape } from '../ui/use-is-landscape';

export function LiveNotices(): ReactElement {
  const { session, privacy, captureStatus, cameraManager, microphone, recorder, settings } = useRuntime();
  const statusMessage = useStore(session.status, getStatusMessage);
  const isStreaming = useStore(session.status, (status) => status.isActive);
  const isPrivate = useStore(privacy, (state) => state.isEnabled);
  const isInterrupted = useStore(captureStatus, (status) => status.isInterrupted);
  const isCameraStalled = useStore(cameraManager.capture, (state) => state.isStalled);
  const microphoneWarning = useStore(microphone.warning);
  const recorderWarning = useStore(recorder, (state) => state.warning);
  const orientation = useStore(settings, (state) => state.orientation);
  const isCropped = useIsLandscape() !== (orientation === 'landscape');

  return (
    <View style={styles.list}>
      <Plate tone="danger" text={statusMessage} />
      {isPrivate && <Plate tone="textMuted" text={PRIVACY_MESSAGE} />}
      {isInterrupted && <Plate tone="warning" text={CALL_PAUSE_MESSAGE} />}
      {isCameraStalled && <Plate tone="warning" text={CAMERA_STALLED_MESSAGE} />}
      <Plate tone="warning" text={microphoneWarning} />
      <Plate tone="warning" text={recorderWarning} />
      {isCropped && !isStreaming && (
        <Plate tone="textMuted" text={`The stream is ${orientation}. Turn the phone for the widest view.`} />
      )}
    </View>
  );
}

function Plate({ tone, text }: { tone: NoticeProps['tone']; text: string | undefined }): ReactNode {
  return (
    text !== undefined && (
      <Notice tone={tone} text={text} style={[styles.plate, { borderColor: colors[tone] }]} />
    )
  );
}

const styles = StyleSheet.create({
  list: { alignItems: 'center', gap: spacing.xs, pointerEvents: 'none' },
  plate: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.key,
    borderWidth: 1,
    backgroundColor: colors.scrim,
  },
});
