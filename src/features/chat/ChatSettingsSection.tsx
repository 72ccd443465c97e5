import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { LinkRow } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { ChatContext } from './context';

export function ChatSettingsSection(): ReactElement {
  const { chat } = useRequiredContext(ChatContext);
  const connectsAtLaunch = useStore(chat.settings, (settings) => settings.connectsAtLaunch);
  return (
    <Section title="Chat">
      <LinkRow
        label="Chat commands"
        hint="Let your moderators hide the picture or send you a message"
        onPress={() => router.navigate('/chat-commands')}
      />
      <SwitchRow
        label="Reconnect chat at launch"
        hint="When off, you connect it from Overlays. A dropped connection always comes back by itself."
        value={connectsAtLaunch}
        onChange={(isEnabled) => chat.settings.update({ connectsAtLaunch: isEnabled })}
      />
    </Section>
  );
}
