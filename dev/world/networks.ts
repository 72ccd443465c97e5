import type { DeviceNetwork } from 'stream-engine';
import type { World } from './world';

/** In the system's order of preference for the default route. */
export const LINK_NAMES = ['wifi', 'cellular'] as const;
export type LinkName = (typeof LINK_NAMES)[number];

/** The link emulator tells the links apart by source address. */
export const LINK_ADDRESSES: Record<LinkName, string> = { wifi: '127.0.0.2', cellular: '127.0.0.3' };

/** The networks that the phone's system lists, the default one first. */
export function listNetworks(world: World): (DeviceNetwork & { id: LinkName })[] {
  return LINK_NAMES.filter((name) => !world.isAirplaneMode && world[name] !== 'off').map((name, index) => ({
    id: name,
    type: name,
    isDefault: index === 0,
    localAddress: LINK_ADDRESSES[name],
  }));
}

export function isLinkUp(world: World, name: LinkName): boolean {
  return !world.isAirplaneMode && world[name] === 'up';
}

/** The link that carries HTTP and WebSocket traffic, or undefined while the default route carries nothing. */
export function findInternetLink(world: World): LinkName | undefined {
  const name = listNetworks(world)[0]?.id;
  return name && isLinkUp(world, name) ? name : undefined;
}
