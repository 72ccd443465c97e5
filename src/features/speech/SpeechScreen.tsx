import { round } from 'es-toolkit';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SliderField } from '../../ui/SliderField';
import { SwitchRow } from '../../ui/SwitchRow';
import { SpeechContext } from './context';
import { OutputSection } from './OutputSection';
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from './speech-settings';
import { VoiceList } from './VoiceList';

export function SpeechScreen(): ReactElement {
  return (
    <Screen title="Speech" isScrollable={false}>
      <VoiceList header={<SpeechSections />} />
    </Screen>
  );
}

function SpeechSections(): ReactElement {
  const { settings, output, playSample } = useRequiredContext(SpeechContext).speech;
  const values = useStore(settings);
  const currentOutput = useStore(output);
  return (
    <>
      <OutputSection />
      <Section title="Read aloud">
        <SwitchRow
          label="Notices"
          hint="Trouble with the stream, and messages from your crew"
          value={values.readsNotices}
          onChange={(readsNotices) => settings.update({ readsNotices })}
        />
        <SwitchRow
          label="Paid events"
          hint="Subs, gifts, cheers and Kicks, and also raids"
          value={values.readsPaidEvents}
          onChange={(readsPaidEvents) => settings.update({ readsPaidEvents })}
        />
        <SwitchRow
          label="Chat"
          hint="Moderators and mentions first. Skips links, emotes, commands and what your filters hide."
          value={values.readsChat}
          onChange={(readsChat) => settings.update({ readsChat })}
        />
      </Section>
      <Section title="Sound">
        <SliderField
          label="Speed"
          value={values.rate}
          min={MIN_SPEECH_RATE}
          max={MAX_SPEECH_RATE}
          step={0.1}
          formatValue={(rate) => `${rate.toFixed(1)}×`}
          onCommit={(rate) => {
            void settings.update({ rate: round(rate, 1) });
            playSample();
          }}
        />
        <Button
          label="Play a sample"
          icon={Volume2}
          disabled={currentOutput === 'none'}
          onPress={playSample}
        />
      </Section>
      <Section title="Speakers" note="Messages from your crew are only ever spoken into headphones.">
        <SwitchRow
          label="Speak without headphones"
          hint="The microphone will pick it up, so anyone in chat can talk on your stream"
          value={values.allowsSpeaker}
          onChange={(allowsSpeaker) => settings.update({ allowsSpeaker })}
        />
      </Section>
    </>
  );
}
