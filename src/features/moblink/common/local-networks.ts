import ipaddr from 'ipaddr.js';
import type { CoreClient, DeviceNetwork, LocalInterface } from 'stream-engine';
import { createDerivedStore, createStore, type ReadonlyStore, watchDerived } from '../../../lib/state/store';

/** Neither system tells an app when the hotspot starts. */
export const INTERFACE_POLL_INTERVAL_MS = 2000;

/** The tethering interfaces of iOS and Android. A modem or a VPN can have a private address too. */
const HOTSPOT_NAME_PATTERN = /^(bridge1\d\d|(ap|softap|swlan|wlan|rndis|ncm)\d|ap_br_\w+)$/;
const LOCAL_RANGES = ['private', 'linkLocal', 'loopback'];

export interface LocalNetwork extends LocalInterface {
  /** Absent for this phone's own hotspot. */
  network?: DeviceNetwork;
}

/** The Wi-Fi, Ethernet and hotspot interfaces whose address cannot be reached from the internet. */
export function listLocalNetworks(interfaces: LocalInterface[], networks: DeviceNetwork[]): LocalNetwork[] {
  return interfaces
    .filter(({ address }) => LOCAL_RANGES.includes(ipaddr.parse(address).range()))
    .map((entry) => ({
      ...entry,
      network: networks.find(({ localAddress }) => localAddress === entry.address),
    }))
    .filter(({ name, network }) => (network ? network.type !== 'cellular' : HOTSPOT_NAME_PATTERN.test(name)));
}

/** The network on which `peerAddress` is another device. */
export function findNetworkOfPeer(
  localNetworks: LocalNetwork[],
  peerAddress: string,
): LocalNetwork | undefined {
  return localNetworks.find(
    ({ address, prefixLength }) =>
      address !== peerAddress &&
      ipaddr.IPv4.parse(peerAddress).match(ipaddr.IPv4.parse(address), prefixLength),
  );
}

export interface LocalNetworkDependencies {
  core: CoreClient;
  environment: ReadonlyStore<{ networks: DeviceNetwork[] }>;
}

/** Polls the interfaces while `isNeeded` returns true. */
export function watchLocalNetworks(
  { core, environment }: LocalNetworkDependencies,
  isNeeded: () => boolean,
): ReadonlyStore<LocalNetwork[]> {
  const interfaces = createStore<LocalInterface[]>(() => []);
  const requestInterfaces = (): void => core.send({ type: 'listInterfaces' });
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  core.on('interfaces', (event) => interfaces.setState(event.interfaces, true));
  watchDerived(
    () => isNeeded() && environment.getState().networks,
    (networks) => {
      clearInterval(pollTimer);
      if (!networks) return;
      requestInterfaces();
      pollTimer = setInterval(requestInterfaces, INTERFACE_POLL_INTERVAL_MS);
    },
  );
  return createDerivedStore(() => listLocalNetworks(interfaces.getState(), environment.getState().networks));
}
