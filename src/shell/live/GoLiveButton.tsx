import { router, useFocusEffect } from 'expo-router';
import Radio from 'lucide-react-native/icons/radio';
import Square from 'lucide-react-native/icons/square';
import { type ReactElement, useCallback, useState } from 'react';
import { useIsStreaming } from '../../stream/components/use-is-streaming';
import { START_REFUSAL_MESSAGES } from '../../stream/messages';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { createDoubleTapDetector, type DoubleTapDetector } from '../../ui/double-tap';
import { useRuntime } from '../runtime/use-runtime';

export function GoLiveButton(): ReactElement {
  const { broadcast, destinations, showToast } = useRuntime();
  const isActive = useIsStreaming();
  const [goLiveTaps] = useState(createDoubleTapDetector);

  async function goLive(): Promise<void> {
    goLiveTaps.recordTap();
    const refusal = await broadcast.startStream();
    if (refusal === 'noDestination') {
      router.navigate(destinations.getState().length === 0 ? '/destinations/edit' : '/destinations');
    } else if (refusal) {
      showToast(START_REFUSAL_MESSAGES[refusal]);
    }
  }

  return isActive ? (
    <StopButton goLiveTaps={goLiveTaps} />
  ) : (
    <Button layout="stacked" label="Go Live" icon={Radio} variant="primary" onPress={goLive} />
  );
}

function StopButton({ goLiveTaps }: { goLiveTaps: DoubleTapDetector }): ReactElement {
  const { broadcast, system } = useRuntime();
  const [isConfirming, setConfirming] = useState(false);
  // Back would destroy Android's activity, and the camera session with it.
  useFocusEffect(useCallback(() => system.interceptBackButton(() => setConfirming(true)), [system]));

  return (
    <>
      <Button
        layout="stacked"
        label="Stop"
        icon={Square}
        variant="danger"
        onPress={() => {
          if (!goLiveTaps.isRepeatTap()) setConfirming(true);
        }}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Stop the stream?"
          message="Your viewers will lose the picture."
          confirmLabel="Stop stream"
          cancelLabel="Keep streaming"
          onConfirm={broadcast.stopStream}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
