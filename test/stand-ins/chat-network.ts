import { EventEmitter } from 'node:events';
import type { WebSocket as ServerSocket } from 'ws';
import { createChatServices } from '../../dev/chat/services';
import type { NetworkService } from '../../src/services/services';

/** Both ends of an in-memory WebSocket. */
function createSocketPair(url: string) {
  const serverEvents = new EventEmitter();
  const client = {
    onopen: () => {},
    onmessage: (_event: { data: unknown }) => {},
    onclose: (_event: { code: number }) => {},
    send: (frame: string) => {
      connection.sentFrames.push(frame);
      if (!connection.isSilent) serverEvents.emit('message', frame);
    },
    close: () => connection.close(1000),
  };
  const connection = {
    url,
    openedAtMs: Date.now(),
    sentFrames: [] as string[],
    isClosed: false,
    /** Drops every frame in both directions, as a lost mobile link does. */
    isSilent: false,
    receiveFrame: (data: unknown) => client.onmessage({ data }),
    close: (code = 1006) => {
      if (connection.isClosed) return;
      connection.isClosed = true;
      serverEvents.emit('close');
      queueMicrotask(() => client.onclose({ code }));
    },
  };
  const server = Object.assign(serverEvents, {
    send: (frame: string) => connection.isSilent || queueMicrotask(() => connection.receiveFrame(frame)),
    close: connection.close,
  });
  return { client, server: server as unknown as ServerSocket, connection };
}

type RequestHandler = (signal: AbortSignal) => Response | Promise<Response>;

export const answerNever: RequestHandler = (signal) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));

/** The local chat services without ports, so they run on a virtual clock. */
export function createTestChatNetwork() {
  const services = createChatServices();
  const state = { isOnline: true };
  const requestedUrls: string[] = [];
  const sockets: ReturnType<typeof createSocketPair>['connection'][] = [];
  /** A handler replaces the service for each URL that contains its key. */
  const overrides = new Map<string, RequestHandler>();

  const service: NetworkService = {
    fetch: async (url, init = {}) => {
      requestedUrls.push(url);
      if (!state.isOnline) throw new TypeError('Network request failed');
      const [, handler] = [...overrides].find(([urlPart]) => url.includes(urlPart)) ?? [];
      return handler?.(init.signal as AbortSignal) ?? services.answerRequest(url, String(init.body));
    },
    openWebSocket: (url) => {
      const { client, server, connection } = createSocketPair(url);
      sockets.push(connection);
      queueMicrotask(() => {
        if (!state.isOnline) return connection.close();
        services.acceptSocket(server, url);
        client.onopen();
      });
      return client as unknown as WebSocket;
    },
  };
  return { service, state, requestedUrls, sockets, overrides, twitch: services.twitch, kick: services.kick };
}
