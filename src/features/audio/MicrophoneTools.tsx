import { clamp, unionBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { StreamContext } from '../../stream/components/context';
import { ChoiceField } from '../../ui/ChoiceField';
import { Field } from '../../ui/Field';
import { colors } from '../../ui/theme';
import type { Microphone } from './microphone';

const DEFAULT_INPUT = { value: '', label: 'Default' };
const METER_FLOOR_DBFS = -60;
/** Peaks above this are about to clip. */
const LOUD_DBFS = -3;

export function MicrophoneTools({ microphone }: { microphone: Microphone }): ReactElement {
  const { notices, settings } = useRequiredContext(StreamContext);
  const connectedInputs = useStore(microphone, (state) => state.inputs);
  const chosenInput = useStore(settings, (state) => state.microphone);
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
    </>
  );
}

function LevelMeter({ microphone }: { microphone: Microphone }): ReactElement {
  const levelDbfs = useStore(microphone.peakDbfs, (peak) => Math.round(clamp(peak, METER_FLOOR_DBFS, 0)));
  const levelPct = Math.round(100 * (1 - levelDbfs / METER_FLOOR_DBFS));
  const backgroundColor = levelDbfs > LOUD_DBFS ? colors.danger : colors.good;
  return (
    <Field label="Level" valueText={levelPct === 0 ? 'Silent' : `${levelDbfs} dB`}>
      <View
        accessible
        role="progressbar"
        aria-label="Microphone level"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={levelPct}
        style={styles.track}
      >
        <View style={{ width: `${levelPct}%`, backgroundColor }} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 12,
    flexDirection: 'row',
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
});
