import { type Endpoint, type EndpointError, formatHost } from './endpoint';
import type { KeyLengthBytes } from './limits';
import type { ObsConfig } from './obs-address';

export const DEFAULT_RTMP_PORTS = { rtmp: 1935, rtmps: 443 };

/** Null means that the text gave no value. */
export interface SrtOptions {
  /** For RTMP, the stream key. */
  streamId: string | null;
  passphrase: string | null;
  latencyMs: number | null;
  keyLengthBytes: KeyLengthBytes | null;
}

export interface Address extends Endpoint, SrtOptions {
  protocol: 'srt' | 'srtla' | 'rtmp' | 'rtmps';
  /** RTMP only: the path before the key, with no slash at either end. */
  app?: string;
  name: string | null;
  obs?: ObsConfig;
  warnings: AddressWarning[];
}

export type KeyName = 'streamId' | 'passphrase';

/** One possible reading of a key. */
export interface KeyCandidate {
  key: KeyName;
  /** As the text has it. */
  label: string;
  value: string;
}

/** About a value, however it was entered. */
export type ValueWarning =
  | 'loopback-host'
  | 'playback-stream-id'
  | 'placeholder-stream-id'
  | 'stray-text-in-stream-id'
  | 'high-latency';

/** About how the text was interpreted. */
export type ParseWarning =
  | 'latency-converted'
  | 'unknown-parameter'
  | 'text-ignored'
  | 'playback-left-out'
  | 'stream-id-left-out'
  | 'passphrase-left-out'
  | 'latency-left-out';

export type AddressWarning = ValueWarning | ParseWarning;

export type AddressError =
  | 'empty'
  | 'too-long'
  | 'contains-space'
  | 'missing-scheme'
  | 'unsupported-scheme'
  | 'key-needs-address'
  | 'playback-address'
  | EndpointError
  | 'unexpected-path'
  | 'rendezvous-unsupported'
  | 'conflicting-parameter'
  | 'latency-not-a-number'
  | 'latency-out-of-range'
  | 'passphrase-length'
  | 'bad-key-length'
  | 'stream-id-too-long'
  | 'link-malformed'
  | 'link-has-no-destination'
  | 'too-many-destinations';

/** It holds no part of the text, which may contain secrets. */
export interface AddressFailure {
  error: AddressError;
}

/** One destination as a link lists it, before validation. */
export interface LinkEntry {
  url: string;
  name?: string;
  isSelected?: boolean;
  obs?: ObsConfig;
  /** Options given beside the URL, by their query parameter names. Those in the URL take precedence. */
  options?: Record<string, string | undefined>;
}

export function isRtmpUrl(url: string): boolean {
  return /^\s*rtmps?:\/\//i.test(url);
}

/** The URL without its options or stream key, and so without secrets. */
export function formatUrl({ protocol, host, port, app }: Address): string {
  const origin = `${protocol}://${formatHost(host)}`;
  if (protocol === 'srt' || protocol === 'srtla') return `${origin}:${port}`;
  const portText = port === DEFAULT_RTMP_PORTS[protocol] ? '' : `:${port}`;
  // Without the final slash, the last of several segments would be read back as the key.
  return `${origin}${portText}/${app}${app?.includes('/') ? '/' : ''}`;
}
