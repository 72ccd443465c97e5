import { isRtmpUrl, type KeyName } from './address/address';
import type { Destination } from './destination-rows';

/** Two lines: the address, then SRT's latency or RTMP's protocol, and whether the links are bonded. */
export function describeDestination({
  url,
  latencyMs,
  bonding,
}: Pick<Destination, 'url' | 'latencyMs' | 'bonding'>): string {
  const [scheme = '', address] = url.split('://');
  const transport = isRtmpUrl(url) ? scheme.toUpperCase() : `${latencyMs} ms`;
  return `${address}\n${transport} · ${bonding ? 'Bonded' : 'One link'}`;
}

/** The key's name inside a sentence. */
export function getKeyLabel(key: KeyName, url: string): string {
  if (key === 'passphrase') return 'passphrase';
  return isRtmpUrl(url) ? 'stream key' : 'stream ID';
}
