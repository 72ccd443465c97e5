import ipaddr from 'ipaddr.js';
import { type ReadonlyStore, type Store, watchDerived } from '../../lib/state/store';

const LOCAL_RANGES = ['private', 'linkLocal', 'uniqueLocal'];
/** A name without a domain, or in one that only a local resolver serves. */
const LOCAL_NAME_PATTERN = /^[^.]+$|\.(local|lan|internal|home\.arpa)$/;

interface Dependencies {
  hasLocalPeer: Store<boolean>;
  isRelayEnabled: ReadonlyStore<boolean>;
  obs: { config: ReadonlyStore<{ url: string } | undefined> };
}

function isLocalUrl(url: string): boolean {
  const [, ipv6Address, otherHost = ''] = /^\w+:\/\/(?:\[(.+?)\]|([^:/]+))/.exec(url) ?? [];
  const host = ipv6Address ?? otherHost.toLowerCase();
  if (!ipaddr.isValid(host)) return LOCAL_NAME_PATTERN.test(host);
  return LOCAL_RANGES.includes(ipaddr.parse(host).range());
}

/** Sets `hasLocalPeer` while the app opens WebSockets to the local network: to OBS, or as a relay to its streamer. */
export function trackLocalPeers({ hasLocalPeer, isRelayEnabled, obs }: Dependencies): void {
  watchDerived(
    () => isRelayEnabled.getState() || isLocalUrl(obs.config.getState()?.url ?? ''),
    hasLocalPeer.setState,
  );
}
