import { randomUUID } from 'node:crypto';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import { parseJson } from '../../src/lib/parsing/parse-json';
import { type ChatRoom, getNumericId, type RoomTarget } from './chat-room';
import { PLATFORM_EMOTE } from './emote-services';
import { getKickIds, type KickState } from './kick-api';

const UNKNOWN_APP_CODE = 4001;
const clientFrameSchema = z.object({ event: z.string(), data: z.object({ channel: z.string().optional() }) });

export interface KickServer extends ChatRoom {
  state: KickState;
  acceptSocket(socket: WebSocket, url: string): void;
}

function sendEvent(socket: WebSocket, event: string, data: object, feed?: string): void {
  socket.send(JSON.stringify({ event, data: JSON.stringify(data), channel: feed }));
}

function createUser(username: string): object {
  return { id: getNumericId(username), username, slug: username.toLowerCase() };
}

/** Kick's chat events over version 7 of Pusher's protocol. */
export function createKickServer(): KickServer {
  // Not the app's built-in key, so a client that does not ask for it is refused.
  const state: KickState = { appKey: 'local-app-key', isLookupBlocked: false };
  const feedsBySocket = new Map<WebSocket, Set<string>>();

  function broadcastToFeeds(feedPrefix: string, event: string, data: object): void {
    for (const [socket, feeds] of feedsBySocket) {
      for (const feed of feeds) {
        if (feed.startsWith(feedPrefix)) sendEvent(socket, event, data, feed);
      }
    }
  }

  function broadcastEvent({ channel }: RoomTarget, name: string, data: object): void {
    const feedSuffix = channel === undefined ? '' : `${getKickIds(channel).chatroomId}.v2`;
    broadcastToFeeds(`chatrooms.${feedSuffix}`, `App\\Events\\${name}`, data);
  }

  function acceptSocket(socket: WebSocket, url: string): void {
    if (new URL(url).pathname !== `/app/${state.appKey}`) {
      socket.send(
        JSON.stringify({ event: 'pusher:error', data: { code: UNKNOWN_APP_CODE, message: 'Unknown key' } }),
      );
      socket.close(UNKNOWN_APP_CODE);
      return;
    }
    const feeds = new Set<string>();
    feedsBySocket.set(socket, feeds);
    socket.on('close', () => feedsBySocket.delete(socket));
    socket.on('message', (frame) => {
      const { event, data } = clientFrameSchema.safeParse(parseJson(String(frame))).data ?? {};
      if (event === 'pusher:ping') sendEvent(socket, 'pusher:pong', {});
      if (event === 'pusher:subscribe' && data?.channel) {
        feeds.add(data.channel);
        sendEvent(socket, 'pusher_internal:subscription_succeeded', {}, data.channel);
      }
    });
    sendEvent(socket, 'pusher:connection_established', { socket_id: '1.1', activity_timeout: 120 });
  }

  return {
    state,
    acceptSocket,
    postMessage: ({ author, text, color = '', badge, ...target }) => {
      const id = randomUUID();
      broadcastEvent(target, 'ChatMessageEvent', {
        id,
        type: 'message',
        content: text.replace(PLATFORM_EMOTE.pattern, `[emote:${PLATFORM_EMOTE.id}:$&]`),
        created_at: new Date().toISOString(),
        sender: {
          ...createUser(author),
          identity: { color: color, badges: badge ? [{ type: badge }] : [] },
        },
      });
      return id;
    },
    postSubscription: ({ author, months, ...target }) =>
      broadcastEvent(target, 'SubscriptionEvent', { username: author, months }),
    postTip: ({ author, amount, text, channel }) =>
      broadcastToFeeds(
        `channel_${channel === undefined ? '' : getKickIds(channel).channelId}`,
        'KicksGifted',
        {
          sender: createUser(author),
          gift: { amount },
          message: text,
        },
      ),
    postRaid: ({ author, viewerCount, ...target }) =>
      broadcastEvent(target, 'StreamHostEvent', { host_username: author, number_viewers: viewerCount }),
    deleteMessage: ({ id, ...target }) =>
      broadcastEvent(target, 'MessageDeletedEvent', { id: randomUUID(), message: { id } }),
    banUser: ({ author, ...target }) =>
      broadcastEvent(target, 'UserBannedEvent', {
        user: createUser(author),
        banned_by: createUser('Moderator'),
        permanent: true,
      }),
  };
}
