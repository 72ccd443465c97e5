import { router } from 'expo-router';
import Radio from 'lucide-react-native/icons/radio';
import Square from 'lucide-react-native/icons/square';
import { memo, type ReactElement, useState } from 'react';
import { REFUSAL_MESSAGES } from '../../stream/commands/refusal-messages';
import { useIsStreaming } from '../../stream/components/use-is-streaming';
import { Button } from '../../ui/Button';
import { createDoubleTapDetector } from '../../ui/double-tap';
import { useRuntime } from '../runtime/use-runtime';

export const GoLiveButton = memo(function GoLiveButton({
  onRequestStop,
}: {
  onRequestStop: () => void;
}): ReactElement {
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

  function requestStop(): void {
    if (!goLiveTaps.isRepeatTap()) onRequestStop();
  }

  return isActive ? (
    <Button layout="stacked" label="Stop" icon={Square} variant="danger" onPress={requestStop} />
  ) : (
    <Button layout="stacked" label="Go Live" icon={Radio} variant="primary" onPress={goLive} />
  );
});
