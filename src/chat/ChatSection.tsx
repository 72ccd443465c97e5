import { router } from 'expo-router';
import Plug from 'lucide-react-native/icons/plug';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Divider, Section } from '../ui/Section';
import { ChannelItem } from './channels/ChannelItem';
import { MAX_CHANNEL_COUNT } from './channels/channel';
import type { Chat } from './chat';
import { StyleSection } from './overlay/StyleSection';

export function ChatSection({ chat }: { chat: Chat }): ReactElement {
  const { channels } = useStore(chat.channels);
  const statuses = useStore(chat.channels.statuses);
  const isFull = channels.length >= MAX_CHANNEL_COUNT;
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
        {isFull && (
          <Notice
            tone="textMuted"
            text={`The limit is ${MAX_CHANNEL_COUNT} channels. Delete one to add another.`}
          />
        )}
        <Button
          label="Add chat channel"
          icon={Plus}
          disabled={isFull}
          onPress={() => router.navigate('/chat-channel')}
        />
      </Section>
      {channels.length > 0 && <StyleSection chat={chat} />}
    </>
  );
}
