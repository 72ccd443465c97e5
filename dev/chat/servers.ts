import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { noop } from 'es-toolkit';
import { WebSocketServer } from 'ws';
import type { Platform } from '../../src/features/chat/events/chat-events';
import type { ViewerMessage } from './chat-room';
import { startReplay } from './replay';
import { type ChatServices, createChatServices } from './services';

const SERVED_HOST =
  /^(irc-ws\.chat\.twitch\.tv|static-cdn\.jtvnw\.net|((web|files)\.)?kick\.com|ws-[\w-]+\.pusher\.com|7tv\.io|cdn\.7tv\.app|(api|cdn)\.(betterttv\.net|frankerfacez\.com))$/;

export interface ChatServers extends Pick<ChatServices, 'twitch' | 'kick'> {
  /** The loopback URL that stands in for `realUrl`, or undefined if it is not a chat or emote service's. */
  resolveUrl(realUrl: string): string | undefined;
  /** Returns the message's id. */
  postMessage(message: ViewerMessage & { platform: Platform }): string;
  setReplayEnabled(isEnabled: boolean): void;
  close(): Promise<void>;
}

/** Serves the chat services on one loopback port. The real host is the first segment of the path. */
export async function startChatServers(): Promise<ChatServers> {
  const services = createChatServices();
  const { twitch, kick } = services;
  let stopReplay = noop;

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const answer = services.answerRequest(`https:/${request.url}`, await text(request));
    response.writeHead(answer.status, Object.fromEntries(answer.headers)).end(await answer.text());
  }

  const server = createServer((request, response) =>
    handleRequest(request, response).catch(() => response.destroy()),
  );
  const socketServer = new WebSocketServer({ server }).on('connection', (socket, request) => {
    socket.on('error', () => socket.terminate());
    services.acceptSocket(socket, `wss:/${request.url}`);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    twitch,
    kick,
    resolveUrl: (realUrl) => {
      const { protocol, host, pathname, search } = new URL(realUrl);
      if (!SERVED_HOST.test(host)) return undefined;
      return `${protocol === 'wss:' ? 'ws' : 'http'}://127.0.0.1:${port}/${host}${pathname}${search}`;
    },
    postMessage: ({ platform, ...message }) => services[platform].postMessage(message),
    setReplayEnabled: (isEnabled) => {
      stopReplay();
      stopReplay = isEnabled ? startReplay([twitch, kick]) : noop;
    },
    close: async () => {
      stopReplay();
      for (const socket of socketServer.clients) socket.terminate();
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
