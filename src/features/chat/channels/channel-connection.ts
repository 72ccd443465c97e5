import type { ChatSource, ChatSourceListener } from '../connection/chat-source';
import { createEmoteCatalog } from '../emotes/emote-catalog';
import type { FeedEvent } from '../events/chat-events';
import type { ChatHistory, EventOrigin } from '../history/chat-history';
import { createKickSource, type KickDependencies, type KickIdCache } from '../kick/kick-source';
import { createTwitchSource } from '../twitch/twitch-source';
import type { Channel } from './channel';

export interface ChannelConnection extends Pick<ChatSource, 'checkConnection' | 'reconnect'> {
  /** Also removes the channel's posts from the history. */
  close(): void;
}

interface Dependencies extends KickDependencies, Pick<ChatSourceListener, 'onStatus'> {
  history: ChatHistory;
  kickIdCache: KickIdCache;
  onEvent(event: FeedEvent, origin: EventOrigin): void;
}

/** Sends one channel's events to `onEvent`, with an origin that holds the channel's emotes. */
export function openChannelConnection(
  { platform, name }: Channel,
  dependencies: Dependencies,
): ChannelConnection {
  const { network, history, kickIdCache, onEvent, onStatus } = dependencies;
  const emoteController = new AbortController();
  const origin: EventOrigin = { platform };
  const listener: ChatSourceListener = {
    onStatus,
    onEvent: (event) => onEvent(event, origin),
    onJoin: (emoteOwnerId) => {
      origin.findEmote ??= createEmoteCatalog(network, platform, emoteOwnerId, {
        signal: emoteController.signal,
        onSetLoaded: () => history.invalidateEntries(origin),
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
    reconnect: source.reconnect,
    close: () => {
      source.disconnect();
      emoteController.abort();
      history.applyEvent({ type: 'clear' }, origin);
    },
  };
}
