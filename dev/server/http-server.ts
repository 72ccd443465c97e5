import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { type WebSocket, WebSocketServer } from 'ws';
import { BACKEND_ERROR_HEADER } from '../backend-protocol';
import { LOOPBACK_ADDRESS } from '../network/udp';
import type { Routes } from './routes';

export interface HttpServer {
  url: string;
  close(): Promise<void>;
}

/** Any website that the developer visits can send requests to loopback, also through a rebound DNS name. */
function isFromOwnPage({ headers, socket }: IncomingMessage): boolean {
  const { host, origin } = headers;
  const isOwnHost = ['localhost', LOOPBACK_ADDRESS].some((name) => host === `${name}:${socket.localPort}`);
  return isOwnHost && (origin === undefined || origin === `http://${host}`);
}

function parseTarget({ url = '/' }: IncomingMessage): URL {
  return new URL(url, 'http://localhost');
}

/** Listens on the loopback address. Port 0 picks a free port. */
export async function startHttpServer(port: number, routes: Routes): Promise<HttpServer> {
  const webSocketServer = new WebSocketServer({ noServer: true, clientTracking: false });
  const connections = new Set<Socket>();

  const server = createServer(async (request, response) => {
    if (!isFromOwnPage(request)) return void response.writeHead(403).end('Foreign Host or Origin');
    try {
      const { pathname, searchParams } = parseTarget(request);
      const handler = routes.requests[`${request.method} ${pathname}`];
      if (!handler) return routes.frontend.handleRequest(request, response);
      await handler(request, response, searchParams);
      response.end();
    } catch (error) {
      if (response.headersSent) response.destroy();
      else
        response
          .writeHead(500, { 'content-type': 'text/plain', [BACKEND_ERROR_HEADER]: '1' })
          .end(String(error));
    }
  });

  server.on('upgrade', async (request, socket, head) => {
    socket.on('error', () => socket.destroy());
    if (!isFromOwnPage(request)) return void socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
    const accept = (): Promise<WebSocket> =>
      new Promise((resolve) => {
        webSocketServer.handleUpgrade(request, socket, head, (webSocket) =>
          resolve(webSocket.on('error', () => webSocket.terminate())),
        );
      });
    try {
      const { pathname, searchParams } = parseTarget(request);
      const handler = routes.sockets[pathname];
      if (handler) await handler(accept, searchParams);
      else if (routes.frontend.handleUpgrade) routes.frontend.handleUpgrade(request, socket, head);
      else socket.end('HTTP/1.1 404 Not Found\r\n\r\n');
    } catch {
      socket.destroy();
    }
  });

  // `closeAllConnections` leaves upgraded connections open.
  server.on('connection', (socket) => connections.add(socket.on('close', () => connections.delete(socket))));

  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  return {
    url: `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`,
    close: async () => {
      const closed = once(server.close(), 'close');
      for (const socket of connections) socket.destroy();
      await closed;
    },
  };
}
