import { parseJson } from '../../../lib/parsing/parse-json';
import type { NetworkService } from '../../../services/services';

export const REQUEST_TIMEOUT_MS = 10_000;
/** Kick's firewall refuses a client that claims to be a browser and is not one. */
const HEADERS = { Accept: 'application/json', 'User-Agent': 'IrlStreaming' };

export interface JsonResponse {
  status: number;
  /** Undefined if the body is not JSON. */
  json: unknown;
}

/** Sends a GET, or a POST if `body` is given. Rejects on a network error or timeout. */
export async function fetchJson(network: NetworkService, url: string, body?: object): Promise<JsonResponse> {
  const response = await network.fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: body ? { ...HEADERS, 'Content-Type': 'application/json' } : HEADERS,
    body: body && JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  return { status: response.status, json: parseJson(await response.text()) };
}
