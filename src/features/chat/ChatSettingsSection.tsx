import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../shell/runtime/use-runtime';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';

export function ChatSettingsSection(): ReactElement {
  const { chat } = useRuntime();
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
