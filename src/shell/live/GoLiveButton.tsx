import { router, useFocusEffect } from 'expo-router';
import Radio from 'lucide-react-native/icons/radio';
import Square from 'lucide-react-native/icons/square';
import { type ReactElement, useCallback, useState } from 'react';
import { REFUSAL_MESSAGES } from '../../stream/commands/refusal-messages';
import { useIsStreaming } from '../../stream/components/use-is-streaming';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { createDoubleTapDetector, type DoubleTapDetector } from '../../ui/double-tap';
import { useRuntime } from '../runtime/use-runtime';

export function GoLiveButton(): ReactElement {
  const { buttons, destinations, showToast } = useRuntime();
  const isActive = useIsStreaming();
  const [goLiveTaps] = useState(createDoubleTapDetector);

  async function goLive(): Promise<void> {
    goLiveTaps.recordTap();
    const refusal = await buttons.startStream();
    if (refusal === 'noDestination') {
      router.navigate(destinations.getState().length === 0 ? '/destinations/edit' : '/destinations');
    } else if (refusal) {
      showToast(REFUSAL_MESSAGES[refusal]);
    }
  }

  return isActive ? (
    <StopButton goLiveTaps={goLiveTaps} />
  ) : (
    <Button layout="stacked" label="Go Live" icon={Radio} variant="primary" onPress={goLive} />
  );
}

function StopButton({ goLiveTaps }: { goLiveTaps: DoubleTapDetector }): ReactElement {
  const { buttons, system } = useRuntime();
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
          onConfirm={buttons.stopStream}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
