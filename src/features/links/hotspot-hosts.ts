import { type DeviceNetwork, getLinkId, type RelayLink } from 'stream-engine';
import { createDerivedStore, type ReadonlyStore } from '../../lib/state/store';

type HostsByLinkId = Record<string, RelayLink | undefined>;

/**
 * For each of the phone's own links, the relay that is its network's gateway. An entry lasts as long as that
 * network, because the hotspot goes on using the other phone's data after its relay has disconnected.
 */
export function trackHotspotHosts(
  environment: ReadonlyStore<{ networks: DeviceNetwork[] }>,
  relays: ReadonlyStore<RelayLink[]>,
): ReadonlyStore<HostsByLinkId> {
  return createDerivedStore<HostsByLinkId>((previousHosts = {}) => {
    const hosts: HostsByLinkId = {};
    for (const network of environment.getState().networks) {
      const linkId = getLinkId(network);
      hosts[linkId] = [...relays.getState(), previousHosts[linkId]].find(
        (relay) => relay?.networkId === network.id && relay.host === network.gatewayAddress,
      );
    }
    return hosts;
  });
}
