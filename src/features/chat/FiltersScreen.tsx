import type { ReactElement } from 'react';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { DraftTextField } from '../../ui/DraftTextField';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { ChatContext } from './context';
import { parseUserList, parseWordList } from './filters/filter-rules';

export function FiltersScreen(): ReactElement {
  const { settings } = useRequiredContext(ChatContext).chat;
  const { hidesCommands, hiddenUsers, hiddenWords } = useStore(settings);
  return (
    <Screen title="Chat filters">
      <Section title="Hide from viewers" note="You still see these lines. Tap chat on the Live screen.">
        <SwitchRow
          label="Hide commands"
          hint="Messages such as !uptime"
          value={hidesCommands}
          onChange={(isEnabled) => settings.update({ hidesCommands: isEnabled })}
        />
        <DraftTextField
          multiline
          submitBehavior="blurAndSubmit"
          label="Hidden users"
          hint="Put commas between names."
          placeholder="Nightbot, StreamElements, BotRix"
          value={hiddenUsers.join(', ')}
          findError={(text) => settings.findError({ hiddenUsers: parseUserList(text) })}
          onCommit={(text) => settings.update({ hiddenUsers: parseUserList(text) })}
        />
        <DraftTextField
          multiline
          submitBehavior="blurAndSubmit"
          label="Hidden words"
          hint="Put commas between words or phrases. spoil* also hides “spoiler”."
          value={hiddenWords.join(', ')}
          findError={(text) => settings.findError({ hiddenWords: parseWordList(text) })}
          onCommit={(text) => settings.update({ hiddenWords: parseWordList(text) })}
        />
      </Section>
    </Screen>
  );
}
