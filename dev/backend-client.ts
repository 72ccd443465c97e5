import { BACKEND_ERROR_HEADER } from './backend-protocol';

type Query = Record<string, string | number>;

export function getBackendUrl(route: string, query: Query = {}): string {
  const url = new URL(`/backend/${route}`, location.origin);
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, String(value));
  return url.href;
}

export async function requestBackend(
  method: string,
  route: string,
  { query, body, signal }: { query?: Query; body?: unknown; signal?: AbortSignal } = {},
): Promise<Response> {
  const response = await fetch(getBackendUrl(route, query), { method, body: JSON.stringify(body), signal });
  // A TypeError, as from `fetch` when the network fails.
  if (response.headers.has(BACKEND_ERROR_HEADER)) throw new TypeError(await response.text());
  return response;
}

export function openBackendSocket(route: string, query?: Query): WebSocket {
  const socket = new WebSocket(getBackendUrl(route, query).replace(/^http/, 'ws'));
  socket.binaryType = 'arraybuffer';
  return socket;
}
