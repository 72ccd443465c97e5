import { vi } from 'vitest';
import type { ChannelInput } from '../../src/features/chat/channels/channel-form';
import type { Platform } from '../../src/features/chat/events/chat-events';
import { MAX_COOLDOWN_MS } from '../../src/features/chat/history/chat-history';
import { type createTestStorage, launchTestApp } from './app';
import { createTestChatNetwork } from './chat-network';

interface ChatAppOptions {
  storage?: Awaited<ReturnType<typeof createTestStorage>>;
  network?: ReturnType<typeof createTestChatNetwork>;
}

/** The real runtime, connected to the local chat services. */
export async function launchChatApp({ storage, network = createTestChatNetwork() }: ChatAppOptions = {}) {
  const app = await launchTestApp({ storage, network: network.service });
  const { chat } = app.runtime;
  return {
    ...app,
    chat,
    network,
    /** Returns the channel's id once its first connection attempt has settled. */
    addChannel: async (platform: Platform, overrides: Partial<ChannelInput> = {}) => {
      const id = `${platform}-${overrides.name ?? 'walks'}`;
      chat.channels.saveChannel({ platform, name: 'walks', ...overrides }, id);
      await vi.advanceTimersByTimeAsync(0);
      return id;
    },
    listStatuses: () => Object.values(chat.channels.statuses.getState()),
    /** Each line's text after the cooldown, with emotes in brackets. */
    waitForTexts: async () => {
      await vi.advanceTimersByTimeAsync(2 * MAX_COOLDOWN_MS);
      return chat.lines
        .getState()
        .map(({ headline = '', parts }) =>
          parts.reduce<string>(
            (text, part) => text + (typeof part === 'string' ? part : `[${part.map(({ name }) => name)}]`),
            headline,
          ),
        );
    },
  };
}
