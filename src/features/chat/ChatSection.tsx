import { router } from 'expo-router';
import Plug from 'lucide-react-native/icons/plug';
import { Fragment, type ReactElement } from 'react';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { AddButton } from '../../ui/AddButton';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Divider, Section } from '../../ui/Section';
import { ChannelItem } from './channels/ChannelItem';
import { MAX_CHANNEL_COUNT } from './channels/channel';
import { ChatContext } from './context';
import { StyleSection } from './StyleSection';

export function ChatSection(): ReactElement {
  const { chat } = useRequiredContext(ChatContext);
  const { channels } = useStore(chat.channels);
  const statuses = useStore(chat.channels.statuses);
  return (
    <>
      <Section title="Chat">
        {channels.length === 0 && (
          <AppText tone="textMuted">
            Show your Twitch and Kick chat over the picture. No sign-in is needed.
          </AppText>
        )}
        {channels.map((channel) => (
          <Fragment key={channel.id}>
            <ChannelItem channel={channel} channels={chat.channels} />
            <Divider />
          </Fragment>
        ))}
        {channels.some(({ id, enabled }) => enabled && !statuses[id]) && (
          <Button
            label="Connect chat"
            icon={Plug}
            variant="primary"
            onPress={chat.channels.connectEnabledChannels}
          />
        )}
        <AddButton
          label="Add chat channel"
          itemCount={channels.length}
          maxItemCount={MAX_CHANNEL_COUNT}
          onPress={() => router.navigate('/chat-channel')}
        />
      </Section>
      {channels.length > 0 && <StyleSection />}
    </>
  );
}
