import type { ValueWarning } from './address';
import { isLoopbackHost } from './endpoint';

/** The sample configurations of the irlserver and OpenIRL relays disconnect a sender above this. */
export const HIGH_LATENCY_MS = 5000;

/** srt-live-server's prefixes, MediaMTX's action, and the access-control mode. */
const PLAYBACK_ID = /^play[/_]|^read:|[:,{]m=request(?:[,}]|$)/i;
const PLACEHOLDER = /<[\w -]+>|\{[\w -]+\}|\[[\w -]+\]|\byour[_-]/i;
const STRAY_TEXT = /\s|[.,;!?]$/;

export function findHostWarning(host: string): ValueWarning | undefined {
  return isLoopbackHost(host) ? 'loopback-host' : undefined;
}

export function findStreamIdWarning(streamId: string): ValueWarning | undefined {
  if (PLAYBACK_ID.test(streamId)) return 'playback-stream-id';
  if (PLACEHOLDER.test(streamId)) return 'placeholder-stream-id';
  return STRAY_TEXT.test(streamId) ? 'stray-text-in-stream-id' : undefined;
}

export function findLatencyWarning(latencyMs: number): ValueWarning | undefined {
  return latencyMs > HIGH_LATENCY_MS ? 'high-latency' : undefined;
}
