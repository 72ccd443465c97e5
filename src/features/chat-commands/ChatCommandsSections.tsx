import { union, uniq, without } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { DraftTextField } from '../../ui/DraftTextField';
import { LinkRow, Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import type { Channel } from '../chat/channels/channel';
import { PLATFORM_NAMES, type Platform } from '../chat/events/chat-events';
import { getChannelKey, replaceTrustedUsers } from './command-settings';
import { ChatCommandsContext } from './context';

export function ChatCommandsSections(): ReactElement {
  const { chat, chatCommands } = useRequiredContext(ChatCommandsContext);
  const { channels } = useStore(chat.channels);
  const { ownChannelKeys } = useStore(chatCommands);
  const ownChannels = channels.filter((channel) => ownChannelKeys.includes(getChannelKey(channel)));

  function setOwnChannel(channel: Channel, isOwn: boolean): void {
    const key = getChannelKey(channel);
    void chatCommands.update({
      ownChannelKeys: isOwn ? union(ownChannelKeys, [key]) : without(ownChannelKeys, key),
    });
  }

  return (
    <>
      <Section
        title="Commands in your channels"
        note="Turn on only channels that are yours. Their moderators can then hide your picture with !irl privacy."
      >
        {channels.map((channel) => (
          <SwitchRow
            key={channel.id}
            label={channel.name}
            hint={`${PLATFORM_NAMES[channel.platform]}${channel.enabled ? '' : ', turned off in Overlays'}`}
            value={ownChannels.includes(channel)}
            onChange={(isOwn) => setOwnChannel(channel, isOwn)}
          />
        ))}
        {channels.length === 0 && (
          <LinkRow label="Add chat channel" onPress={() => router.navigate('/chat-channel')} />
        )}
      </Section>
      {ownChannels.length > 0 && (
        <Section title="Trusted people" note="Like you, they can put your camera and microphone back on air.">
          {uniq(ownChannels.map(({ platform }) => platform)).map((platform) => (
            <TrustedUsersField key={platform} platform={platform} />
          ))}
        </Section>
      )}
      <Section title="Type !irl and then">
        <Row
          label="Moderators"
          hint="privacy, mute, pip off, overlay NAME, reload, bitrate N, fix, say TEXT"
        />
        <Row
          label="You and trusted people"
          hint="Also privacy off, mute off, pip, swap, swap back, overlay NAME off, scene NAME"
        />
      </Section>
    </>
  );
}

function TrustedUsersField({ platform }: { platform: Platform }): ReactElement {
  const { chatCommands } = useRequiredContext(ChatCommandsContext);
  const { trustedUsers } = useStore(chatCommands);
  const logins = trustedUsers.filter((user) => user.platform === platform).map(({ login }) => login);
  return (
    <DraftTextField
      multiline
      submitBehavior="blurAndSubmit"
      label={`${PLATFORM_NAMES[platform]} names`}
      hint="Put commas between names."
      value={logins.join(', ')}
      findError={(text) =>
        chatCommands.findError({ trustedUsers: replaceTrustedUsers(trustedUsers, platform, text) })
      }
      onCommit={(text) =>
        chatCommands.update({ trustedUsers: replaceTrustedUsers(trustedUsers, platform, text) })
      }
    />
  );
}
