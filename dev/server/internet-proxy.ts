import { once } from 'node:events';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { omit } from 'es-toolkit';
import { WebSocket } from 'ws';
import type { Store } from '../../src/lib/state/store';
import type { Environment } from '../environment/environment';
import { findInternetLink } from '../environment/networks';

/** `fetch` has already decoded the body, and a service's cookies must not be set on the dev page. */
const DROPPED_HEADERS = [
  'connection',
  'content-encoding',
  'content-length',
  'set-cookie',
  'transfer-encoding',
];
/** RFC 6455 reserves these for a close without a status and a lost connection. They cannot be sent. */
const RESERVED_CLOSE_CODES = [1005, 1006];

/** Returns the URL to request in place of the app's. Throws if the phone cannot reach it. */
export type RouteUrl = (url: string) => string;

/** Makes the request that the body describes, so that CORS does not apply, as on a phone. */
export async function proxyFetch(
  request: IncomingMessage,
  response: ServerResponse,
  routeUrl: RouteUrl,
): Promise<void> {
  const { url, ...init } = (await json(request)) as RequestInit & { url: string };
  const abortController = new AbortController();
  response.on('close', () => abortController.abort());
  const upstream = await fetch(routeUrl(url), { ...init, signal: abortController.signal });
  const body = Buffer.from(await upstream.arrayBuffer());
  response.writeHead(upstream.status, omit(Object.fromEntries(upstream.headers), DROPPED_HEADERS)).end(body);
}

/** Accepts the page's socket once `url` has accepted ours. A change of route drops both. */
export async function proxyWebSocket(
  accept: () => Promise<WebSocket>,
  url: string,
  environment: Store<Environment>,
): Promise<void> {
  const upstream = new WebSocket(url);
  // A service may send its first message with the handshake, before the page's socket exists.
  upstream.on('open', () => upstream.pause()).on('error', () => upstream.terminate());
  const stopWatching = environment.subscribe((state, previous) => {
    const hasRouteChanged =
      findInternetLink(state) !== findInternetLink(previous) ||
      state.usesRealChatServices !== previous.usesRealChatServices;
    if (hasRouteChanged) upstream.terminate();
  });
  upstream.on('close', stopWatching);
  await once(upstream, 'open');
  const client = await accept();
  forwardMessages(client, upstream);
  forwardMessages(upstream, client);
  upstream.resume();
}

function forwardMessages(source: WebSocket, target: WebSocket): void {
  source.on('message', (data, binary) => target.send(data, { binary }));
  source.on('close', (code, reason) => {
    if (RESERVED_CLOSE_CODES.includes(code)) target.terminate();
    else target.close(code, reason);
  });
}
