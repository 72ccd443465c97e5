import { difference, differenceBy, union } from 'es-toolkit';
import { type DeviceNetwork, getLinkId } from 'stream-engine';
import { createStore, type ReadonlyStore } from '../../lib/state/store';
import type { Environment } from '../../stream/environment';

/** Long enough for a loose cable or a modem's own restart. */
export const RECONNECT_TIMEOUT_MS = 60_000;

/**
 * The link ids that are known to name the same Ethernet adapter as at `identifyConnectedAdapters`. An adapter that
 * disconnects stays known for `RECONNECT_TIMEOUT_MS`, unless another has just disconnected and could take its id.
 */
export interface AdapterIdentities extends ReadonlyStore<string[]> {
  identifyConnectedAdapters(): void;
}

function filterAdapters(networks: DeviceNetwork[]): DeviceNetwork[] {
  return networks.filter(({ type }) => type === 'ethernet');
}

export function trackAdapterIdentities(
  environment: ReadonlyStore<Pick<Environment, 'networks'>>,
): AdapterIdentities {
  const store = createStore<string[]>(() => []);
  let disconnectedLinkIds: string[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  const listConnectedLinkIds = (): string[] => filterAdapters(environment.getState().networks).map(getLinkId);
  const removeDisconnectedIds = (): void =>
    store.setState((linkIds) => difference(linkIds, disconnectedLinkIds), true);

  function handleTimeout(): void {
    removeDisconnectedIds();
    disconnectedLinkIds = [];
  }

  environment.subscribe(({ networks }, previous) => {
    const lostAdapters = differenceBy(filterAdapters(previous.networks), networks, ({ id }) => id);
    if (lostAdapters.length > 0) {
      disconnectedLinkIds = union(disconnectedLinkIds, lostAdapters.map(getLinkId));
      if (disconnectedLinkIds.length > 1) removeDisconnectedIds();
      clearTimeout(timer);
      timer = setTimeout(handleTimeout, RECONNECT_TIMEOUT_MS);
    }
    disconnectedLinkIds = difference(disconnectedLinkIds, listConnectedLinkIds());
  });

  return { ...store, identifyConnectedAdapters: () => store.setState(listConnectedLinkIds(), true) };
}
