import type { Destination } from './destination-rows';

/** Two lines: the host and port, then the latency and whether the links are bonded. */
export function describeDestination({
  url,
  latencyMs,
  bonding,
}: Pick<Destination, 'url' | 'latencyMs' | 'bonding'>): string {
  return `${url.replace(/^\w+:\/\//, '')}\n${latencyMs} ms · ${bonding ? 'Bonded' : 'One link'}`;
}
