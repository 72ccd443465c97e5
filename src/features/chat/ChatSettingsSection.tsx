import type { ReactElement } from 'react';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { ChatContext } from './context';

export function ChatSettingsSection(): ReactElement {
  const { chat } = useRequiredContext(ChatContext);
  const connectsAtLaunch = useStore(chat.settings, (settings) => settings.connectsAtLaunch);
  return (
    <Section title="Connection">
      <SwitchRow
        label="Reconnect chat at launch"
        hint="When off, you connect it from Overlays. A dropped connection always comes back by itself."
        value={connectsAtLaunch}
        onChange={(isEnabled) => chat.settings.update({ connectsAtLaunch: isEnabled })}
      />
    </Section>
  );
}
