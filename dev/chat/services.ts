import type { WebSocket } from 'ws';
import { answerEmoteRequest } from './emote-services';
import { answerKickRequest } from './kick-api';
import { createKickServer, type KickServer } from './kick-server';
import { createTwitchServer, type TwitchServer } from './twitch-server';

/** Every service that chat uses, addressed by its real URL. It opens no port, so unit tests use it too. */
export interface ChatServices {
  twitch: TwitchServer;
  kick: KickServer;
  answerRequest(url: string, body: string): Response;
  acceptSocket(socket: WebSocket, url: string): void;
}

export function createChatServices(): ChatServices {
  const twitch = createTwitchServer();
  const kick = createKickServer();
  return {
    twitch,
    kick,
    answerRequest: (url, body) =>
      answerKickRequest(url, body, kick.state) ??
      answerEmoteRequest(url) ??
      new Response(null, { status: 404 }),
    acceptSocket: (socket, url) =>
      url.startsWith('wss://irc-ws.chat.twitch.tv')
        ? twitch.acceptSocket(socket)
        : kick.acceptSocket(socket, url),
  };
}
