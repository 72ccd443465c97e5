import { type ReactElement, useState } from 'react';
import { PLATFORM_NAMES, PLATFORMS } from '../../../src/chat/chat-events';
import { requestBackend } from '../../backend-client';
import type { PhoneHandle } from '../../phone/phone-handle';
import { ControlGroup, ControlRow, FlagKey, Key } from './inputs';

const SAMPLE_CHANNEL_NAME = 'citywalks';

function addSampleChannels({ runtime: { chat } }: PhoneHandle): void {
  for (const platform of PLATFORMS) {
    const hasChannel = chat.channels.getState().channels.some((channel) => channel.platform === platform);
    if (!hasChannel) chat.channels.saveChannel({ platform, name: SAMPLE_CHANNEL_NAME });
  }
}

export function ChatControls({ phone }: { phone: PhoneHandle | undefined }): ReactElement {
  const [text, setText] = useState('What a view irlHeart');
  return (
    <ControlGroup title="Chat">
      <ControlRow label="Channels">
        <Key label="Add samples" onPress={() => phone && addSampleChannels(phone)} />
        <FlagKey label="Real services" flag="usesRealChatServices" />
      </ControlRow>
      <ControlRow label="Message">
        <input
          type="text"
          aria-label="Chat message"
          value={text}
          onChange={({ target }) => setText(target.value)}
        />
      </ControlRow>
      <ControlRow label="Post">
        {PLATFORMS.map((platform) => (
          <Key
            key={platform}
            label={PLATFORM_NAMES[platform]}
            onPress={() =>
              requestBackend('POST', 'chat/messages', { body: { platform, author: 'viewer1', text } })
            }
          />
        ))}
        <FlagKey label="Replay samples" flag="isChatReplayEnabled" />
      </ControlRow>
    </ControlGroup>
  );
}
