import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Duplex } from 'node:stream';
import type { WebSocket } from 'ws';

export type RequestHandler = (
  request: IncomingMessage,
  response: ServerResponse,
  query: URLSearchParams,
) => unknown;

/** Calls `accept` to complete the handshake. Throwing or rejecting refuses the connection. */
export type SocketHandler = (accept: () => Promise<WebSocket>, query: URLSearchParams) => Promise<void>;

/** Serves the page and its bundle. */
export interface Frontend {
  handleRequest(request: IncomingMessage, response: ServerResponse): void;
  handleUpgrade?(request: IncomingMessage, socket: Duplex, head: Buffer): void;
}

export interface Routes {
  /** By method and path, such as `GET /backend/recordings`. */
  requests: Record<string, RequestHandler>;
  /** By path. */
  sockets: Record<string, SocketHandler>;
  /** Receives everything else. */
  frontend: Frontend;
}

export function getParameter(query: URLSearchParams, name: string): string {
  const value = query.get(name);
  if (value === null) throw new Error(`Missing query parameter "${name}"`);
  return value;
}

export function sendJson(response: ServerResponse, value: unknown): void {
  response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(value));
}
