import type { NetworkService } from '../../src/services/services';
import { openBackendSocket, requestBackend } from '../backend-client';

export const network: NetworkService = {
  fetch: async (url, init = {}) =>
    requestBackend('POST', 'fetch', {
      signal: init.signal ?? undefined,
      body: {
        url,
        method: init.method,
        headers: Object.fromEntries(new Headers(init.headers)),
        body: init.body ? await new Response(init.body).text() : undefined,
      },
    }),
  openWebSocket: (url) => openBackendSocket('websocket', { url }),
};
