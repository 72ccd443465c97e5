import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import type { Chat } from './chat';

export function ChatSettingsSection({ chat }: { chat: Chat }): ReactElement {
  const connectsAtLaunch = useStore(chat.settings, (settings) => settings.connectsAtLaunch);
  return (
    <Section title="Chat">
      <SwitchRow
        label="Reconnect chat at launch"
        hint="When off, you connect it from Overlays. A dropped connection always comes back by itself."
        value={connectsAtLaunch}
        onChange={(isEnabled) => chat.settings.update({ connectsAtLaunch: isEnabled })}
      />
    </Section>
  );
}
