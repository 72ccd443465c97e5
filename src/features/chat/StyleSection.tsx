import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { ChoiceField } from '../../ui/ChoiceField';
import { LinkRow } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { SliderField } from '../../ui/SliderField';
import { SwitchRow } from '../../ui/SwitchRow';
import { ChatContext } from './context';
import { STYLE_RANGES } from './overlay/chat-settings';
import { StylePreview } from './StylePreview';

const POSITION_CHOICES = [
  { value: 'left', label: 'Left' },
  { value: 'bottom', label: 'Bottom' },
  { value: 'right', label: 'Right' },
] as const;

export function StyleSection(): ReactElement {
  const { chat } = useRequiredContext(ChatContext);
  const settings = useStore(chat.settings);
  const geometry = useStore(chat.streamGeometry);
  return (
    <Section title="Chat overlay">
      <SwitchRow
        label="Show chat on the stream"
        hint={
          settings.isOnStream
            ? 'Viewers see it. Turn this off to read it on your screen only.'
            : 'Only you see it, on the Live screen.'
        }
        value={settings.isOnStream}
        onChange={chat.setOverlayShown}
      />
      <LinkRow
        label="Chat filters"
        hint="Hide commands, bots and words from viewers"
        onPress={() => router.navigate('/chat-filters')}
      />
      {settings.isOnStream && <StylePreview chatStyle={settings} geometry={geometry} />}
      <SliderField
        label="Font size"
        {...STYLE_RANGES.fontSize}
        value={settings.fontSize}
        onChange={(fontSize) => chat.settings.update({ fontSize })}
      />
      <SliderField
        label="Width"
        {...STYLE_RANGES.widthPct}
        value={settings.widthPct}
        formatValue={(percent) => `${percent} %`}
        // A new width reloads the page, so it waits for the end of the drag.
        onCommit={(widthPct) => chat.settings.update({ widthPct })}
      />
      <SliderField
        label="Maximum lines"
        {...STYLE_RANGES.maxLines}
        value={settings.maxLines}
        onChange={(maxLines) => chat.settings.update({ maxLines })}
      />
      <SliderField
        label="Fade lines after"
        {...STYLE_RANGES.fadeAfterSeconds}
        value={settings.fadeAfterSeconds}
        formatValue={(seconds) => (seconds === 0 ? 'Never' : `${seconds} s`)}
        onCommit={(fadeAfterSeconds) => chat.settings.update({ fadeAfterSeconds })}
      />
      <ChoiceField
        label="Position"
        choices={POSITION_CHOICES}
        value={settings.position}
        onChange={(position) => chat.settings.update({ position })}
      />
    </Section>
  );
}
