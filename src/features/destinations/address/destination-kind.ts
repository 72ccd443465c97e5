import type { Address } from './address';
import { type DestinationKind, findPlatformKind } from './platforms';

export function detectKind({ host, protocol }: Address): DestinationKind {
  return findPlatformKind(host) ?? (protocol.startsWith('rtmp') ? 'rtmp' : 'srt');
}
