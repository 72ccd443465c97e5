import type { CoreCommand, CoreEvent } from 'stream-engine';
import { createStore } from '../../src/lib/state/store';
import { openBackendSocket } from '../backend-client';
import { CORE_BUSY_MESSAGE, CORE_READY_MESSAGE } from '../backend-protocol';
import { type CoreConnection, createCoreConnection } from '../core/core-connection';
import { environmentStore, watchEnvironment } from '../environment/environment-store';
import { listInterfaces, listNetworks } from '../environment/networks';

/** `busy` means that another tab has the core. */
export type CoreStatus = 'connecting' | 'busy' | 'ready' | 'closed';

export const coreStatusStore = createStore<CoreStatus>(() => 'connecting');

/** Resolves once the backend has started a core process for this page. */
export function connectCore(): Promise<CoreConnection> {
  const socket = openBackendSocket('core');
  const sendMessage = (message: string | Uint8Array<ArrayBuffer>): void => {
    if (socket.readyState === WebSocket.OPEN) socket.send(message);
  };
  const { connection, receiveLine } = createCoreConnection(sendMessage);
  const core: CoreConnection = {
    ...connection,
    sendCommand: (json) => {
      // Commands travel as text, because the backend rewrites some of them.
      if (JSON.parse(json).type !== 'listInterfaces') return sendMessage(json);
      // The core would list the computer's interfaces.
      const event: CoreEvent = {
        type: 'interfaces',
        interfaces: listInterfaces(environmentStore.getState()),
      };
      queueMicrotask(() => receiveLine(JSON.stringify(event)));
    },
    setEventListener: (listener) => {
      connection.setEventListener(listener);
      // Like HybridCore.cpp, it queues the latest networks for a new listener.
      const event: CoreEvent = { type: 'networks', networks: listNetworks(environmentStore.getState()) };
      queueMicrotask(() => listener(JSON.stringify(event)));
    },
  };

  /** As on a phone, the core receives the networks before the app sets a listener. */
  function startNetworkMonitor(): void {
    watchEnvironment(listNetworks, (networks) =>
      sendMessage(JSON.stringify({ type: 'setNetworks', networks } satisfies CoreCommand)),
    );
  }

  return new Promise((resolve) => {
    socket.onclose = () => coreStatusStore.setState('closed');
    socket.onmessage = ({ data }) => {
      if (data === CORE_BUSY_MESSAGE || data === CORE_READY_MESSAGE) coreStatusStore.setState(data);
      else receiveLine(data);
      if (data !== CORE_READY_MESSAGE) return;
      startNetworkMonitor();
      resolve(core);
    };
  });
}
