import type { DeviceNetwork, LocalInterface } from 'stream-engine';
import type { Environment } from './environment';

/** In the system's order of preference for the default route. */
export const LINK_NAMES = ['firstModem', 'secondModem', 'wifi', 'cellular'] as const;
export type LinkName = (typeof LINK_NAMES)[number];

/** The link emulator tells the links apart by source address. */
export const LINK_ADDRESSES: Record<LinkName, string> = {
  wifi: '127.0.0.2',
  cellular: '127.0.0.3',
  firstModem: '127.0.0.4',
  secondModem: '127.0.0.5',
};

/** As on Android, a network's `id` is a handle, which differs from the id of its link. */
const INTERFACES: Record<LinkName, Required<Pick<DeviceNetwork, 'id' | 'type' | 'interfaceName'>>> = {
  wifi: { id: '432902426637', type: 'wifi', interfaceName: 'wlan0' },
  cellular: { id: '437197393933', type: 'cellular', interfaceName: 'rmnet0' },
  firstModem: { id: '441492361229', type: 'ethernet', interfaceName: 'eth0' },
  secondModem: { id: '445787328525', type: 'ethernet', interfaceName: 'eth1' },
};

/** A socket for a relay on the hotspot is unbound, and this is the source address of such a socket. */
const HOTSPOT_INTERFACE = { name: 'ap0', address: '127.0.0.1' };

function listConnectedLinks(environment: Environment): LinkName[] {
  return LINK_NAMES.filter((name) => !environment.isAirplaneMode && environment[name] !== 'off');
}

/** The networks that the phone's system lists, the default one first. */
export function listNetworks(environment: Environment): DeviceNetwork[] {
  return listConnectedLinks(environment).map((name, index) => ({
    ...INTERFACES[name],
    isDefault: index === 0,
    localAddress: LINK_ADDRESSES[name],
  }));
}

export function listInterfaces(environment: Environment): LocalInterface[] {
  const interfaces = listConnectedLinks(environment).map((name) => ({
    name: INTERFACES[name].interfaceName,
    address: LINK_ADDRESSES[name],
  }));
  if (environment.isHotspotEnabled && !environment.isAirplaneMode) interfaces.push(HOTSPOT_INTERFACE);
  return interfaces.map((entry) => ({ ...entry, prefixLength: 24 }));
}

export function isLinkUp(environment: Environment, name: LinkName): boolean {
  return !environment.isAirplaneMode && environment[name] === 'up';
}

/** The link that carries HTTP and WebSocket traffic, or undefined while that route carries nothing. */
export function findInternetLink(environment: Environment): LinkName | undefined {
  const names = listConnectedLinks(environment);
  const name = names.find((candidate) => INTERFACES[candidate].id === environment.boundNetworkId) ?? names[0];
  return name && isLinkUp(environment, name) ? name : undefined;
}
