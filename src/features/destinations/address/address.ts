import type { KeyLengthBytes } from './limits';

export interface Endpoint {
  /** In lower case. An IPv6 address has no brackets. */
  host: string;
  port: number;
}

/** Null means that the text gave no value. */
export interface SrtOptions {
  streamId: string | null;
  passphrase: string | null;
  latencyMs: number | null;
  keyLengthBytes: KeyLengthBytes | null;
}

export interface Address extends Endpoint, SrtOptions {
  protocol: 'srt' | 'srtla';
  name: string | null;
  warnings: AddressWarning[];
}

/** About a value, however it was entered. */
export type ValueWarning =
  | 'loopback-host'
  | 'playback-stream-id'
  | 'placeholder-stream-id'
  | 'stray-text-in-stream-id'
  | 'high-latency';

/** About how the text was interpreted. */
export type ParseWarning = 'latency-converted' | 'unknown-parameter' | 'text-ignored';

export type AddressWarning = ValueWarning | ParseWarning;

export type AddressError =
  | 'empty'
  | 'too-long'
  | 'contains-space'
  | 'missing-scheme'
  | 'unsupported-scheme'
  | 'rtmp-unsupported'
  | 'login-unsupported'
  | 'bad-host'
  | 'ipv6-needs-brackets'
  | 'missing-port'
  | 'bad-port'
  | 'unexpected-path'
  | 'listener-address'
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
  /** Options given beside the URL, by their query parameter names. Those in the URL take precedence. */
  options?: Record<string, string | undefined>;
}

/** The URL without its options, and so without secrets. */
export function formatUrl({ protocol, host, port }: Address): string {
  return `${protocol}://${host.includes(':') ? `[${host}]` : host}:${port}`;
}
