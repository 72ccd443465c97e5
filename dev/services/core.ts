import type { CoreChannel, CoreCommand, CoreEvent } from 'stream-engine';
import { createStore } from '../../src/lib/state/store';
import { mediaEvents, mediaWorker } from '../device/media-client';
import type { CoreStatus } from '../device/media-events';
import { environmentStore, watchEnvironment } from '../environment/environment-store';
import { listInterfaces, listNetworks } from '../environment/networks';

export const coreStatusStore = createStore<CoreStatus>(() => 'connecting');

/** Resolves once the backend has started a core process for this page. */
export function connectCore(): Promise<CoreChannel> {
  let eventListener: ((json: string) => void) | undefined;
  mediaEvents.on('coreEvent', (json) => eventListener?.(json));

  function queueEvent(event: CoreEvent): void {
    queueMicrotask(() => eventListener?.(JSON.stringify(event)));
  }

  const core: CoreChannel = {
    sendCommand: (json) => {
      // The core would list the computer's interfaces.
      if (JSON.parse(json).type === 'listInterfaces')
        queueEvent({ type: 'interfaces', interfaces: listInterfaces(environmentStore.getState()) });
      else void mediaWorker.sendCommand(json);
    },
    setEventListener: (listener) => {
      eventListener = listener;
      // Like HybridCore.cpp, it queues the latest networks for a new listener.
      queueEvent({ type: 'networks', networks: listNetworks(environmentStore.getState()) });
    },
  };

  /** As on a phone, the core receives the networks before the app sets a listener. */
  function startNetworkMonitor(): void {
    watchEnvironment(listNetworks, (networks) =>
      core.sendCommand(JSON.stringify({ type: 'setNetworks', networks } satisfies CoreCommand)),
    );
  }

  return new Promise((resolve) => {
    mediaEvents.on('coreStatus', (status) => {
      coreStatusStore.setState(status);
      if (status !== 'ready') return;
      startNetworkMonitor();
      resolve(core);
    });
    void mediaWorker.connectCore();
  });
}
