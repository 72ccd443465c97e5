import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { StreamContext } from '../../stream/components/context';
import { MAX_AUDIO_DELAY_MS } from '../../stream/settings';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { SliderField } from '../../ui/SliderField';

const STEP_MS = 20;

function describeDelay(delayMs: number): string {
  return delayMs === 0 ? 'None' : `${Math.abs(delayMs)} ms ${delayMs > 0 ? 'later' : 'earlier'}`;
}

/** The buttons make single steps, which are too small for a thumb on the slider. */
export function DelayField(): ReactElement {
  const { settings } = useRequiredContext(StreamContext);
  const delayMs = useStore(settings, (state) => state.audioDelayMs);

  function setDelay(nextDelayMs: number): void {
    void settings.update({ audioDelayMs: clamp(nextDelayMs, -MAX_AUDIO_DELAY_MS, MAX_AUDIO_DELAY_MS) });
  }

  return (
    <>
      <SliderField
        label="Sound delay"
        hint="If your voice comes after your lips move, make it earlier."
        value={delayMs}
        min={-MAX_AUDIO_DELAY_MS}
        max={MAX_AUDIO_DELAY_MS}
        step={STEP_MS}
        formatValue={describeDelay}
        onCommit={setDelay}
      />
      <ButtonRow>
        <Button label="Earlier" onPress={() => setDelay(delayMs - STEP_MS)} />
        <Button label="No delay" onPress={() => setDelay(0)} />
        <Button label="Later" onPress={() => setDelay(delayMs + STEP_MS)} />
      </ButtonRow>
    </>
  );
}
