import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useDerived } from '../../lib/state/use-derived';
import { useStore } from '../../lib/state/use-store';
import { LinkRow } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useRuntime } from '../runtime/use-runtime';
import { listSettingsSections, type SettingsGroup } from './settings-index';

export function SettingsScreen(): ReactElement {
  const { chat, destinations, obs } = useRuntime();
  const activeDestination = useStore(destinations.active);
  const hasChatChannel = useStore(chat.channels, ({ channels }) => channels.length > 0);
  const hasObs = useStore(obs.config, (config) => config !== undefined);
  return (
    <Screen title="Settings">
      {listSettingsSections({ activeDestination, hasChatChannel, hasObs }).map(({ title, groups }) => (
        <Section key={title} isCompact title={title}>
          {groups.map((group) => !group.isHidden && <GroupRow key={group.label} {...group} />)}
        </Section>
      ))}
    </Screen>
  );
}

function GroupRow({ icon, label, href, summarize }: SettingsGroup): ReactElement {
  const runtime = useRuntime();
  const summary = useDerived(() => summarize?.(runtime));
  return <LinkRow icon={icon} label={label} hint={summary} onPress={() => router.navigate(href)} />;
}
