import { unionBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { StreamContext } from '../../stream/components/context';
import { MAX_AUDIO_GAIN_DB } from '../../stream/settings';
import { ChoiceField } from '../../ui/ChoiceField';
import { Field } from '../../ui/Field';
import { SliderField } from '../../ui/SliderField';
import { DelayField } from './DelayField';
import { LevelBar, useLevelDbfs } from './LevelBar';
import { describeLevel } from './level';
import type { Microphone } from './microphone';

const DEFAULT_INPUT = { value: '', label: 'Default' };

export function MicrophoneTools({ microphone }: { microphone: Microphone }): ReactElement {
  const { notices, settings } = useRequiredContext(StreamContext);
  const connectedInputs = useStore(microphone, (state) => state.inputs);
  const chosenInput = useStore(settings, (state) => state.microphone);
  const gainDb = useStore(settings, (state) => state.audioGainDb);
  const inputNotices = useStore(notices).filter(
    ({ code }) => code === 'microphoneDisconnected' || code === 'microphoneSilent',
  );
  const inputs = unionBy(connectedInputs, chosenInput ? [chosenInput] : [], ({ id }) => id);
  return (
    <>
      <ChoiceField
        label="Microphone"
        error={inputNotices.map(({ text }) => text).join(' ') || undefined}
        choices={[DEFAULT_INPUT, ...inputs.map(({ id, name }) => ({ value: id, label: name }))]}
        value={chosenInput?.id ?? DEFAULT_INPUT.value}
        onChange={(id) => settings.update({ microphone: inputs.find((input) => input.id === id) ?? null })}
      />
      <LevelMeter microphone={microphone} />
      <SliderField
        label="Gain"
        hint="A limiter keeps loud sounds from distorting."
        value={gainDb}
        min={-MAX_AUDIO_GAIN_DB}
        max={MAX_AUDIO_GAIN_DB}
        formatValue={(value) => `${value > 0 ? '+' : ''}${value} dB`}
        onChange={(audioGainDb) => settings.update({ audioGainDb })}
      />
      <DelayField />
    </>
  );
}

function LevelMeter({ microphone }: { microphone: Microphone }): ReactElement {
  const levelDbfs = useLevelDbfs(microphone);
  return (
    <Field label="Level" valueText={describeLevel(levelDbfs)}>
      <LevelBar microphone={microphone} height={12} />
    </Field>
  );
}
