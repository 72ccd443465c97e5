import { type DeviceNetwork, getLinkId, getLinkMode, type LinkModes } from 'stream-engine';
import type { NamedRelay } from '../../links/link-list';
import type { LocalNetwork } from '../common/local-networks';
import type { ConnectedRelay } from './connected-relays';

/** BELABOX's receiver refuses further links of a stream. */
export const MAX_LINK_COUNT = 8;

interface Inputs {
  relays: ConnectedRelay[];
  localNetworks: LocalNetwork[];
  networks: DeviceNetwork[];
  modes: LinkModes;
}

/** The relays that have a tunnel, as far as they fit beside the phone's own links. A link that is off takes no slot. */
export function selectRelayLinks({ relays, localNetworks, networks, modes }: Inputs): NamedRelay[] {
  const links: NamedRelay[] = [];
  let linkCount = networks.filter(
    (network) => getLinkMode(modes, { id: getLinkId(network), type: network.type }) !== 'off',
  ).length;

  for (const { linkId: id, name, remoteAddress, localAddress, tunnelPort } of relays) {
    // Once a hotspot has ended, packets for its relays would take the default route.
    const localNetwork = localNetworks.find(({ address }) => address === localAddress);
    if (!localNetwork || tunnelPort === undefined) continue;
    const isEnabled = getLinkMode(modes, { id, type: 'relay' }) !== 'off';
    if (isEnabled && linkCount >= MAX_LINK_COUNT) continue;
    if (isEnabled) linkCount++;
    links.push({ id, name, host: remoteAddress, port: tunnelPort, networkId: localNetwork.network?.id });
  }
  return links;
}
