import { createHash } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { WebSocketServer } from 'ws';

export const OBS_PASSWORD = 'secret-obs-password';
const AUTHENTICATION = { salt: 'salt', challenge: 'challenge' };
const OPCODES = { hello: 0, identify: 1, identified: 2, response: 7 };

const hashText = (text: string) => createHash('sha256').update(text).digest('base64');

/** The part of obs-websocket 5 that the app polls. It can hang and drop its clients. */
export async function startObsServer() {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  const state = {
    isHanging: false,
    isStreaming: false,
    isReconnecting: false,
    sceneName: 'Live',
    sceneNames: ['Live', 'BRB', 'Ending'],
  };
  const handlers: Record<string, (requestData: Record<string, unknown>) => unknown> = {
    GetStreamStatus: () => ({ outputActive: state.isStreaming, outputReconnecting: state.isReconnecting }),
    GetSceneList: () => ({
      currentProgramSceneName: state.sceneName,
      scenes: state.sceneNames.map((sceneName) => ({ sceneName })).reverse(),
    }),
    SetCurrentProgramScene: ({ sceneName }) => void Object.assign(state, { sceneName }),
  };

  server.on('connection', (socket) => {
    const sendMessage = (op: number, d: object) => socket.send(JSON.stringify({ op, d }));
    socket.on('message', (data) => {
      const { op, d } = JSON.parse(String(data));
      if (state.isHanging) return;
      if (op === OPCODES.identify) {
        const expected = hashText(hashText(OBS_PASSWORD + AUTHENTICATION.salt) + AUTHENTICATION.challenge);
        if (d.authentication === expected) sendMessage(OPCODES.identified, { negotiatedRpcVersion: 1 });
        else socket.close(4009, 'Authentication failed.');
        return;
      }
      const handler = handlers[d.requestType];
      const requestStatus = { result: Boolean(handler), code: handler ? 100 : 204 };
      sendMessage(OPCODES.response, { ...d, requestStatus, responseData: handler?.(d.requestData) });
    });
    sendMessage(OPCODES.hello, { rpcVersion: 1, authentication: AUTHENTICATION });
  });
  await once(server, 'listening');

  function dropClients() {
    for (const socket of server.clients) socket.terminate();
  }
  function close() {
    server.close();
    dropClients();
  }
  return { url: `ws://127.0.0.1:${(server.address() as AddressInfo).port}`, state, dropClients, close };
}
