import type { Settings } from '../../stream/settings';

/** The ports from 1024 up that browsers refuse to open: https://fetch.spec.whatwg.org/#port-blocking */
const BLOCKED_PORTS = new Set([
  1719, 1720, 1723, 2049, 3659, 4045, 4190, 5060, 5061, 6000, 6566, 6665, 6666, 6667, 6668, 6669, 6679, 6697,
  10_080,
]);

/** Not a rule of the stored schema, because a script may already use a stored port that browsers block. */
export function findBlockedPortError({ remotePort }: Partial<Settings>): string | undefined {
  if (remotePort === undefined || !BLOCKED_PORTS.has(remotePort)) return undefined;
  return `Browsers block port ${remotePort}. Choose another.`;
}
