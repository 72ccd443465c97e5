import type { ReactElement } from 'react';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { type Choice, ChoiceField } from '../../ui/ChoiceField';
import { Notice, type NoticeProps } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { SpeechContext } from './context';
import type { SpeechOutput } from './speech-output';
import type { DeviceType } from './speech-settings';

const OUTPUT_NOTICES: Record<SpeechOutput, NoticeProps> = {
  headphones: { tone: 'good', text: 'Headphones are connected.' },
  speaker: { tone: 'warning', text: 'Speech plays on the speaker, so viewers may hear it.' },
  none: { tone: 'textMuted', text: 'Connect headphones to hear speech.' },
};

const DEVICE_TYPE_CHOICES: Choice<DeviceType>[] = [
  { value: 'headphones', label: 'Headphones' },
  { value: 'speaker', label: 'Speaker or car' },
];

export function OutputSection(): ReactElement {
  const { audioOutputs, output } = useRequiredContext(SpeechContext).speech;
  const devices = useStore(audioOutputs);
  const currentOutput = useStore(output);
  const isAwaitingAnswer = currentOutput === 'none' && devices.some(({ deviceType }) => !deviceType);
  return (
    <>
      {!isAwaitingAnswer && <Notice {...OUTPUT_NOTICES[currentOutput]} />}
      {devices.map((device) => (
        <Section key={device.id}>
          <ChoiceField
            label={`What is “${device.name}”?`}
            choices={DEVICE_TYPE_CHOICES}
            value={device.deviceType}
            onChange={(deviceType) => audioOutputs.setDeviceType(device, deviceType)}
          />
        </Section>
      ))}
    </>
  );
}
