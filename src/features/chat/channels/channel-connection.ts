import type { ChatSource, ChatSourceListener } from '../connection/chat-source';
import { createEmoteCatalog } from '../emotes/emote-catalog';
import { createKickSource, type KickDependencies, type KickIdCache } from '../kick/kick-source';
import type { ChatFeed } from '../overlay/chat-feed';
import type { LineOrigin } from '../overlay/chat-line';
import { createTwitchSource } from '../twitch/twitch-source';
import type { Channel } from './channel';

export interface ChannelConnection extends Pick<ChatSource, 'checkConnection'> {
  /** Also takes the channel's lines off the overlay. */
  close(): void;
}

interface Dependencies extends KickDependencies, Pick<ChatSourceListener, 'onEvent' | 'onStatus'> {
  feed: ChatFeed;
  kickIdCache: KickIdCache;
}

/** Sends one channel's events to `onEvent`, and then to the feed with that channel's emotes. */
export function openChannelConnection(
  { platform, name }: Channel,
  dependencies: Dependencies,
): ChannelConnection {
  const { network, feed, kickIdCache, onEvent, onStatus } = dependencies;
  const emoteController = new AbortController();
  const origin: LineOrigin = { platform };
  const listener: ChatSourceListener = {
    onStatus,
    onEvent: (event) => {
      onEvent(event);
      feed.applyEvent(event, origin);
    },
    onJoin: (emoteOwnerId) => {
      origin.findEmote ??= createEmoteCatalog(network, platform, emoteOwnerId, {
        signal: emoteController.signal,
        onSetLoaded: feed.refreshLines,
      });
    },
  };
  const source =
    platform === 'twitch'
      ? createTwitchSource(dependencies, listener)
      : createKickSource(dependencies, kickIdCache, listener);
  source.connect(name);

  return {
    checkConnection: source.checkConnection,
    close: () => {
      source.disconnect();
      emoteController.abort();
      feed.applyEvent({ type: 'clear' }, origin);
    },
  };
}
