import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { type ReactElement, useState } from 'react';
import { useStore } from '../../lib/state/use-store';
import { REFUSAL_MESSAGES } from '../../stream/commands/refusal-messages';
import { Button } from '../../ui/Button';
import { createDoubleTapDetector } from '../../ui/double-tap';
import { useRuntime } from '../runtime/use-runtime';

export function RecordButton(): ReactElement {
  const { buttons, recorder, showToast } = useRuntime();
  const isRecording = useStore(recorder.shouldRecord);
  const [taps] = useState(createDoubleTapDetector);

  async function toggleRecording(): Promise<void> {
    // The second tap of a double tap would undo the first.
    if (taps.recordTap()) return;
    const refusal = await (isRecording ? buttons.stopRecording() : buttons.startRecording());
    if (refusal) showToast(REFUSAL_MESSAGES[refusal]);
  }

  return isRecording ? (
    <Button label="Stop recording" icon={CircleStop} variant="latched" onPress={toggleRecording} />
  ) : (
    <Button label="Start recording" icon={CircleDot} onPress={toggleRecording} />
  );
}
