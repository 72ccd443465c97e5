import { openBackendSocket } from '../backend-client';
import { CORE_BUSY_MESSAGE, CORE_READY_MESSAGE } from '../backend-protocol';
import { type CoreConnection, createCoreConnection } from '../core/core-connection';
import { postMediaEvent } from './media-events';

export interface CoreSocket extends CoreConnection {
  connect(): void;
}

/** The page's commands travel on the socket of the frames, so that neither overtakes the other. */
export function createCoreSocket(): CoreSocket {
  let socket: WebSocket | undefined;

  function sendMessage(message: string | Uint8Array<ArrayBuffer>): void {
    if (socket?.readyState === WebSocket.OPEN) socket.send(message);
  }

  const { connection, receiveLine } = createCoreConnection(sendMessage);
  connection.setEventListener((json) => postMediaEvent('coreEvent', json));

  return {
    ...connection,
    // Commands travel as text, because the backend rewrites some of them.
    sendCommand: sendMessage,
    connect: () => {
      socket = openBackendSocket('core');
      socket.onclose = () => postMediaEvent('coreStatus', 'closed');
      socket.onmessage = ({ data }) => {
        if (data === CORE_BUSY_MESSAGE || data === CORE_READY_MESSAGE) postMediaEvent('coreStatus', data);
        else receiveLine(data);
      };
    },
  };
}
