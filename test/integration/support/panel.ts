import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { CoreClient } from 'stream-engine';
import { type ClientOptions, WebSocket } from 'ws';
import { clock } from '../../../dev/services/clock';
import { createAuthenticator } from '../../../src/features/remote/authenticator';
import page from '../../../src/features/remote/generated/page.json';
import { createOperators } from '../../../src/features/remote/operators';
import type { PanelMessage } from '../../../src/features/remote/protocol';
import { createStore } from '../../../src/lib/state/store';

export const PANEL_PIN = '482916';

/** Serves the app's page and PIN rules on a free port, without the app: commands succeed and do nothing. */
export function startBarePanel(core: CoreClient, address: string): Promise<URL> {
  const operators = createOperators({
    clock,
    core,
    encoding: { isActive: createStore(() => false), getVideoCodec: () => undefined },
    runCommand: async () => undefined,
    createSnapshot: () => [],
  });
  operators.setAuthenticator(createAuthenticator(PANEL_PIN, randomUUID()));
  core.send({ type: 'startPanel', address, port: 0, pageHtml: page.html });
  return new Promise((resolve) =>
    core.on('panelListening', ({ port }) => resolve(new URL(`http://${address}:${port}`))),
  );
}

export async function openSocket(url: URL, options?: ClientOptions): Promise<WebSocket> {
  const socket = new WebSocket(`ws://${url.host}`, options);
  await once(socket, 'open');
  return socket;
}

/** Resolves with the next message of this type, and rejects if the socket closes first. */
export function waitForMessage<Type extends PanelMessage['type']>(socket: WebSocket, type: Type) {
  return new Promise<Extract<PanelMessage, { type: Type }>>((resolve, reject) => {
    const handleClose = (code: number) =>
      reject(new Error(`The socket closed with code ${code} before a ${type} message`));
    const handleMessage = (data: Buffer) => {
      const message = JSON.parse(data.toString());
      if (message.type !== type) return;
      socket.off('message', handleMessage).off('close', handleClose);
      resolve(message);
    };
    socket.on('message', handleMessage).on('close', handleClose);
  });
}

export async function signInOperator(url: URL): Promise<WebSocket> {
  const socket = await openSocket(url);
  socket.send(JSON.stringify({ pin: PANEL_PIN }));
  await waitForMessage(socket, 'signedIn');
  return socket;
}
