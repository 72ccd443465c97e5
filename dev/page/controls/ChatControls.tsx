import { type ReactElement, useState } from 'react';
import { PLATFORM_NAMES, PLATFORMS } from '../../../src/features/chat/events/chat-events';
import { requestBackend } from '../../backend-client';
import type { PhoneHandle } from '../../phone/phone-handle';
import { Button, ControlGroup, ControlRow, FlagButton } from './inputs';

const SAMPLE_CHANNEL_NAME = 'citywalks';

function addSampleChannels({ runtime: { chat } }: PhoneHandle): void {
  for (const platform of PLATFORMS) {
    const hasChannel = chat.channels.getState().channels.some((channel) => channel.platform === platform);
    if (!hasChannel) chat.channels.saveChannel({ platform, name: SAMPLE_CHANNEL_NAME });
  }
}

export function ChatControls({ phone }: { phone: PhoneHandle | undefined }): ReactElement {
  const [text, setText] = useState('What a view irlHeart');
  const [badge, setBadge] = useState('');
  return (
    <ControlGroup title="Chat">
      <ControlRow label="Channels">
        <Button label="Add samples" onPress={() => phone && addSampleChannels(phone)} />
        <FlagButton label="Real services" flag="usesRealChatServices" />
      </ControlRow>
      <ControlRow label="Message">
        <input
          type="text"
          aria-label="Chat message"
          value={text}
          onChange={({ target }) => setText(target.value)}
        />
      </ControlRow>
      <ControlRow label="From">
        <select aria-label="Chat author" value={badge} onChange={({ target }) => setBadge(target.value)}>
          <option value="">Viewer</option>
          <option value="moderator">Moderator</option>
          <option value="broadcaster">Broadcaster</option>
        </select>
      </ControlRow>
      <ControlRow label="Post">
        {PLATFORMS.map((platform) => (
          <Button
            key={platform}
            label={PLATFORM_NAMES[platform]}
            onPress={() =>
              requestBackend('POST', 'chat/messages', {
                body: { platform, author: badge || 'viewer1', badge, text },
              })
            }
          />
        ))}
        <FlagButton label="Replay samples" flag="isChatReplayEnabled" />
      </ControlRow>
    </ControlGroup>
  );
}
